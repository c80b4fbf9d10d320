import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '@theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ text, tone = 'neutral', icon }) {
  const { fill, text: color } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
  },
  text: { flexShrink: 1 },
});

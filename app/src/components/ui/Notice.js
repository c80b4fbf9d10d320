import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '@theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export function Notice({ tone = 'info', icon, title, text, own, style, children }) {
  const look = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: look.fill, borderColor: look.edge }, style]}
    >
      <Icon name={icon ?? look.icon} size={20} color={look.text} />
      <Stack gap="xs" grow>
        {Boolean(title) && (
          <Text variant="label" color={look.text}>
            {title}
          </Text>
        )}
        {Boolean(text) && (
          <Text variant="small" color={look.text} own={own}>
            {text}
          </Text>
        )}
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});

import { StyleSheet, View } from 'react-native';
import { useCramped } from '@device/text-size';
import { colors, radius, space } from '@theme';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Hint, Text } from './Text';

export const IconTile = ({ name, color }) => (
  <View style={styles.tile}>
    <Icon name={name} size={20} color={color} />
  </View>
);

/** A line of a card or a menu. With `onPress` it ends in an arrow. Large text takes the room of `icon` and `trailing`. */
export function ListRow({ icon, leading, title, subtitle, trailing, own, onPress, ...props }) {
  const cramped = useCramped();
  const Box = onPress ? Tappable : View;
  return (
    <Box onPress={onPress} style={styles.row} {...props}>
      {icon ? !cramped && <IconTile name={icon} /> : leading}
      <Stack gap="none" grow>
        <Text variant="strong" own={own}>
          {title}
        </Text>
        {Boolean(subtitle) && <Hint>{subtitle}</Hint>}
        {trailing && cramped && <Row style={styles.under}>{trailing}</Row>}
      </Stack>
      {trailing && !cramped && <View style={styles.trailing}>{trailing}</View>}
      {onPress && <Icon name="chevron-right" color={colors.secondary} />}
    </Box>
  );
}

/** A label and its value on one line. */
export const Fact = ({ label, value, own, children }) => (
  <Row spread wrap gap="xs">
    <Hint>{label}</Hint>
    {children ?? (
      <Text variant="strong" own={own} style={styles.value}>
        {value}
      </Text>
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  under: { paddingTop: space.xs },
  trailing: { maxWidth: '45%' },
  value: { flexShrink: 1 },
});

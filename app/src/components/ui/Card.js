import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, tones } from '@theme';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `action` sits at the end of the title's line. A card with `onPress` must hold no other button. */
export function Card({ title, action, tone, onPress, style, children, ...props }) {
  const Box = onPress ? Tappable : View;
  const tint = tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].edge };
  return (
    <Box onPress={onPress} style={[styles.card, tint, style]} {...props}>
      {title && (
        <Row spread wrap gap="sm">
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      )}
      {children}
    </Box>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadows.faint,
  },
  title: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.border },
});

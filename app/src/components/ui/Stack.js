import { StyleSheet, View } from 'react-native';
import { space } from '@theme';

/** Children one under another. `gap` names a step of the spacing scale. */
export const Stack = ({ gap = 'md', grow = false, style, ...props }) => (
  <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...props} />
);

/** Children side by side, from start to end. */
export const Row = ({ wrap = false, spread = false, style, ...props }) => (
  <Stack style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

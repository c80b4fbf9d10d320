import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '@device/text-size';
import { space } from '@theme';

/** Children one under another. `gap` names a step of the spacing scale. */
export const Stack = ({ gap = 'md', grow = false, style, ...props }) => (
  <View style={[{ gap: space[gap] }, grow && styles.grow, style]} {...props} />
);

/** Children side by side, from start to end. */
export const Row = ({ wrap = false, spread = false, style, ...props }) => (
  <Stack style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
);

/** Equal columns, which large text puts one under another. */
export function Columns({ children, ...props }) {
  const cramped = useCramped();
  return (
    <Stack style={!cramped && styles.columns} {...props}>
      {Children.map(children, child => (
        <Stack grow={!cramped}>{child}</Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

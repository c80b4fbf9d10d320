import { StyleSheet, View } from 'react-native';
import { useCramped } from '@device/text-size';
import { colors, radius, shadows, space } from '@theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Switches between the `{value, label}` views of one screen. */
export function Segments({ label, options, value, onChange }) {
  const cramped = useCramped();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !cramped && styles.across]}>
      {options.map(option => (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          style={[styles.segment, !cramped && styles.equal, option.value === value && styles.chosen]}
          onPress={() => onChange(option.value)}
        >
          <Text variant="label" align="center" color={option.value === value ? colors.tealDeep : colors.ink}>
            {option.label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: space.xs, borderRadius: radius.lg, backgroundColor: colors.border },
  across: { flexDirection: 'row' },
  segment: {
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  equal: { flex: 1 },
  chosen: { borderColor: colors.teal, backgroundColor: colors.card, ...shadows.faint },
});

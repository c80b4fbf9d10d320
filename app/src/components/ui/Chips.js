import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@theme';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const Chip = ({ title, selected = false, ...props }) => (
  <Tappable label={title} style={[styles.chip, selected && styles.selected]} {...props}>
    <Text variant="label" align="center" color={selected ? colors.onFill : colors.ink}>
      {title}
    </Text>
  </Tappable>
);

/** One choice among a few `{value, label}` options. */
export const Chips = ({ label, options, value, onChange }) => (
  <Row wrap gap="sm" role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        selected={option.value === value}
        title={option.label}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.teal, backgroundColor: colors.teal },
});

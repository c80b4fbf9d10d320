import { StyleSheet, View } from 'react-native';
import { colors, typeScale } from '@theme';

const INPUT = {
  ...typeScale.body,
  lineHeight: 'normal',
  color: colors.ink,
  flex: 1,
  minWidth: 0,
  height: 48,
  border: 0,
  padding: 0,
  background: 'none',
};

export function DateTimeInput({ mode, value, onChange, label, style }) {
  return (
    <View style={StyleSheet.flatten(style)}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '2199-12-31' : undefined}
        onChange={event => onChange(event.target.value)}
        style={INPUT}
      />
    </View>
  );
}

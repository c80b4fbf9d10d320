import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, typeScale } from '@theme';
import { scalingType } from './text-size';

const INPUT = {
  ...scalingType(typeScale.body),
  lineHeight: 'normal',
  color: colors.ink,
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  border: 0,
  padding: 0,
  background: 'none',
};

const UNSEEN = { position: 'absolute', inset: 0, width: '100%', opacity: 0 };

/** The browser writes dates its own way, so its input shows only while it is being edited. */
export function DateTimeInput({ mode, value, onChange, label, style, children }) {
  const [editing, setEditing] = useState(false);
  return (
    <View style={StyleSheet.flatten(style)}>
      {!editing && children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? '2199-12-31' : undefined}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        style={editing ? INPUT : { ...INPUT, ...UNSEEN }}
      />
    </View>
  );
}

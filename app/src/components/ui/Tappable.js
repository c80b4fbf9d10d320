import { Pressable, StyleSheet } from 'react-native';
import { size } from '@theme';

/** The base of everything that can be tapped: a role, room for a thumb, and a pressed look. */
export const Tappable = ({
  role = 'button',
  label,
  disabled,
  style,
  pressedStyle = styles.pressed,
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle, disabled && styles.disabled]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { toFailure } from '@api/failure';
import { toast } from '@store/overlays';
import { colors, radius, size, space, tones } from '@theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const look = (fill, edge, text) => ({ box: { backgroundColor: fill, borderColor: edge }, text });

const LOOKS = {
  filled: look(colors.teal, colors.teal, colors.onFill),
  outlined: look(colors.card, colors.teal, colors.teal),
  tinted: look(colors.tint, colors.tint, colors.tealDeep),
  danger: look(tones.danger.fill, tones.danger.edge, colors.danger),
  plain: look(colors.clear, colors.clear, colors.tealDeep),
  muted: look(colors.muted, colors.muted, colors.ink),
};

/** While a promise from `onPress` is open, shows progress and ignores taps. If it fails, says why. */
function usePress(onPress) {
  const running = useRef(false);
  const [working, setWorking] = useState(false);

  async function press() {
    if (running.current) return;
    running.current = true;
    try {
      const result = onPress();
      if (result?.then) {
        setWorking(true);
        await result;
      }
    } catch (error) {
      toast(toFailure(error).message, 'danger');
    } finally {
      running.current = false;
      setWorking(false);
    }
  }
  return [press, working];
}

export function Button({
  title,
  label = title,
  icon,
  variant = 'filled',
  compact = false,
  busy = false,
  onPress,
  style,
  ...props
}) {
  const [press, working] = usePress(onPress);
  const { box, text } = LOOKS[variant];
  return (
    <Tappable
      label={label}
      aria-busy={busy || working}
      onPress={busy ? undefined : press}
      style={[styles.button, title && (compact ? styles.compact : styles.full), box, style]}
      {...props}
    >
      {busy || working ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={title ? 20 : 22} color={text} />
      )}
      {title && (
        <Text variant={compact ? 'label' : 'strong'} color={text} align="center" style={styles.title}>
          {title}
        </Text>
      )}
    </Tappable>
  );
}

/** Needs a `label`, since it shows no words. */
export const IconButton = props => <Button variant="muted" {...props} />;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  full: { minHeight: size.control, paddingHorizontal: space.lg, paddingVertical: space.xs },
  compact: { paddingHorizontal: space.md, maxWidth: '100%' },
  title: { flexShrink: 1 },
});

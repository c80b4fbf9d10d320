import { Text as NativeText, StyleSheet } from 'react-native';
import { textAlignFor, textDirectionProps } from '@device/direction';
import { scalingType } from '@device/text-size';
import { useDirection } from '@hooks/useDirection';
import { colors, mostScale, typeScale } from '@theme';

/** `own` marks a person's own words, which run in their own direction whatever the app's language. */
export function Text({
  variant = 'body',
  color = colors.ink,
  align = 'start',
  own = false,
  maxFontSizeMultiplier = mostScale[variant],
  style,
  ...props
}) {
  const direction = useDirection();
  const writingDirection = own ? 'auto' : direction;
  const limit = props.allowFontScaling === false ? 1 : maxFontSizeMultiplier;
  return (
    <NativeText
      {...textDirectionProps(writingDirection)}
      maxFontSizeMultiplier={limit}
      style={[
        scalingType(typeScale[variant], limit),
        styles.text,
        { color, writingDirection, textAlign: textAlignFor(align, direction) },
        style,
      ]}
      {...props}
    />
  );
}

export const Hint = props => <Text variant="small" color={colors.secondary} {...props} />;

const styles = StyleSheet.create({ text: { maxWidth: '100%' } });

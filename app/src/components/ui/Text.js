import { Text as NativeText } from 'react-native';
import { textAlignFor, textDirectionProps } from '@device/direction';
import { useDirection } from '@hooks/useDirection';
import { colors, typeScale } from '@theme';

/** `own` marks a person's own words, which run in their own direction whatever the app's language. */
export function Text({
  variant = 'body',
  color = colors.ink,
  align = 'start',
  own = false,
  style,
  ...props
}) {
  const direction = useDirection();
  const writingDirection = own ? 'auto' : direction;
  return (
    <NativeText
      {...textDirectionProps(writingDirection)}
      style={[
        typeScale[variant],
        { color, writingDirection, textAlign: textAlignFor(align, direction) },
        style,
      ]}
      {...props}
    />
  );
}

export const Hint = props => <Text variant="small" color={colors.secondary} {...props} />;

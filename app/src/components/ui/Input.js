import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { textDirectionProps } from '@device/direction';
import { scalingType } from '@device/text-size';
import { useDirection } from '@hooks/useDirection';
import { colors, radius, size, space, typeScale } from '@theme';
import { Icon } from './Icon';

export const inputBox = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  minHeight: size.control,
  paddingHorizontal: space.md,
  borderRadius: radius.md,
  borderWidth: 1,
  borderColor: colors.fieldBorder,
  backgroundColor: colors.card,
};

/** `ltr` is for emails, numbers and codes, which run left to right in Arabic too. */
export function Input({
  label,
  ltr = false,
  invalid = false,
  leading,
  trailing,
  onBlur,
  style,
  inputStyle,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const writingDirection = ltr ? 'ltr' : 'auto';
  // An input's sides are never swapped, on any platform.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';

  return (
    <View style={[inputBox, focused && styles.focused, invalid && styles.invalid, style]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.secondary}
        {...textDirectionProps(writingDirection)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { writingDirection, textAlign },
          inputStyle,
        ]}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function SearchInput({ label, ...props }) {
  const { t } = useTranslation();
  const name = label ?? t('search');
  return (
    <Input
      label={name}
      placeholder={name}
      inputMode="search"
      autoCorrect={false}
      maxLength={120}
      leading={<Icon name="magnify" color={colors.secondary} />}
      style={styles.search}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The box shows focus, in place of the browser's ring.
  input: {
    ...scalingType(typeScale.body),
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, verticalAlign: 'top' },
  focused: { borderColor: colors.teal, boxShadow: `0 0 0 1px ${colors.teal}` },
  invalid: { borderColor: colors.danger },
  search: { borderRadius: radius.pill },
});

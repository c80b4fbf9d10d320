import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { colors } from '@theme';
import { Hint, Stack, Text } from '../ui';

/** A field's value, and its error once it has been visited or the form sent. */
export function useFormField(name) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  return {
    value,
    error: touched && typeof error === 'string' ? error : null,
    setValue,
    touch: () => setTouched(true),
  };
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, optional = false, hint, error, grow, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="label" color={colors.secondary}>
        {optional ? t('optional', { label }) : label}
      </Text>
      {children}
      {error ? (
        <Hint role="alert" color={colors.danger}>
          {error}
        </Hint>
      ) : (
        Boolean(hint) && <Hint>{hint}</Hint>
      )}
    </Stack>
  );
}

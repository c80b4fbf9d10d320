import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '@components/form';
import { Hint, Stack, Text } from '@components/ui';
import { colors, radius, space } from '@theme';
import { asPrinted, mayShowReordered } from '#rules/prescribing/direction.js';
import { unprintable } from '#rules/prescribing/printable.js';
import { isolated } from '#rules/text.js';

/** A field whose text goes on the PDF. It says where the paper will differ from what the field shows. */
export function PrintedField(props) {
  const { t } = useTranslation('prescriptions');
  const [{ value }] = useField(props.name);
  const missing = unprintable(value);
  return (
    <Stack gap="xs">
      <TextField inputStyle={props.multiline && styles.short} {...props} />
      {mayShowReordered(value) && (
        <Stack gap="none" style={styles.printed}>
          <Hint variant="caption">{t('asPrinted')}</Hint>
          <Text own>{asPrinted(value)}</Text>
        </Stack>
      )}
      {missing.length > 0 && (
        <Hint color={colors.warning}>{t('unprintable', { characters: isolated(missing.join(' ')) })}</Hint>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  short: { minHeight: 72 },
  printed: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.muted },
});

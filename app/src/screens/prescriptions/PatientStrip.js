import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Hint, Row, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { colors, size, space, tones } from '@theme';
import { isolated } from '#rules/text.js';
import { ageOn, dateIn, MINUTE } from '#rules/time.js';

/** Who the prescription is for, and their allergies. `at` is the moment of the age, where that is not now. */
export function PatientStrip({ patient, at, children }) {
  const { t } = useTranslation('prescriptions');
  const { zone } = useFormats();
  const now = useNow(MINUTE);
  const { allergies } = patient;
  return (
    <ScrollView tabIndex={0} style={[styles.strip, Boolean(allergies) && styles.allergic]}>
      <Stack gap="none" style={styles.content}>
        <Row spread>
          <Stack grow>
            <Text variant="strong" own>
              {patient.full_name}
            </Text>
          </Stack>
          <Hint>{t('common:years', { count: ageOn(patient.birth_date, dateIn(at ?? now, zone)) })}</Hint>
        </Row>
        <Text variant="label" color={allergies ? colors.danger : colors.secondary}>
          {allergies ? t('allergies', { allergies: isolated(allergies) }) : t('noAllergies')}
        </Text>
        {children}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A long list of allergies scrolls here, and is never cut short.
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '36%',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
  allergic: { backgroundColor: tones.danger.fill },
  content: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});

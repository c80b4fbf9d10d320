import { useTranslation } from 'react-i18next';
import { Hint } from '@components/ui';
import { colors } from '@theme';
import { useCourses } from './useCourses';
import { useLineWording } from './useLineWording';

/** Current medicines in one line, for the strip above a draft. */
export function TakenNow({ patientId }) {
  const { t } = useTranslation('prescriptions');
  const { nameAndDose } = useLineWording();
  const { query, courses } = useCourses(patientId);

  if (!query.data) return query.isError && <Hint color={colors.warning}>{t('current.unknown')}</Hint>;
  if (courses.length === 0) return <Hint>{t('current.noneInBrief')}</Hint>;
  const medicines = courses.map(({ item, started }) =>
    started ? nameAndDose(item) : t('current.later', { medicine: nameAndDose(item) }),
  );
  return <Hint color={colors.ink}>{t('current.inBrief', { medicines: medicines.join(t('comma')) })}</Hint>;
}

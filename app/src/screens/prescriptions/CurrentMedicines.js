import { useTranslation } from 'react-i18next';
import { useSignedPrescriptions } from '@api/services/prescriptions';
import { Card, Hint, Loaded } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { runningCourses } from '#rules/prescribing/courses.js';
import { MINUTE } from '#rules/time.js';
import { MedicineLine } from './MedicineLine';

export function CurrentMedicines({ patient }) {
  const { t } = useTranslation('prescriptions');
  const formats = useFormats();
  const now = useNow(MINUTE);
  const query = useSignedPrescriptions(patient.id);

  function renderCourses(prescriptions) {
    const courses = runningCourses(prescriptions, now, formats.zone);
    if (courses.length === 0) return <Hint>{t('current.none')}</Hint>;
    return courses.map(course => (
      <MedicineLine key={course.id} item={course}>
        <Hint>{t('current.until', { date: formats.on(course.last_day) })}</Hint>
      </MedicineLine>
    ));
  }

  return (
    <Card title={t('current.title')}>
      <Loaded query={query} rows={1} height={40}>
        {renderCourses}
      </Loaded>
    </Card>
  );
}

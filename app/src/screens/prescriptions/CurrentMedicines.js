import { useTranslation } from 'react-i18next';
import { Card, Hint, Loaded } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { isolated } from '#rules/text.js';
import { MedicineLine } from './MedicineLine';
import { useCourses } from './useCourses';
import { useLineWording } from './useLineWording';

export function CurrentMedicines({ patient }) {
  const { t } = useTranslation('prescriptions');
  const formats = useFormats();
  const { joined, taken } = useLineWording();
  const { query, courses } = useCourses(patient.id);

  function renderCourse({ item, prescription, started, firstDay, lastDay }) {
    const dates = t(started ? 'current.until' : 'current.between', {
      from: formats.on(firstDay),
      date: formats.on(lastDay),
    });
    return (
      <MedicineLine key={item.id} item={{ ...item, follows_previous: !started }}>
        <Hint>{joined([taken(item), isolated(prescription.provider_name)])}</Hint>
        <Hint>{dates}</Hint>
      </MedicineLine>
    );
  }

  return (
    <Card title={t('current.title')}>
      <Loaded query={query} rows={1} height={40}>
        {() => (courses.length > 0 ? courses.map(renderCourse) : <Hint>{t('current.none')}</Hint>)}
      </Loaded>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { DateField } from '@components/form';
import { Columns } from '@components/ui';

export function TimeRangeFields() {
  const { t } = useTranslation('schedule');
  return (
    <Columns>
      <DateField mode="time" name="start_time" label={t('startTime')} />
      <DateField mode="time" name="end_time" label={t('endTime')} />
    </Columns>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateField } from '@components/form';
import { Row } from '@components/ui';

export function TimeRangeFields() {
  const { t } = useTranslation('schedule');
  return (
    <Row style={styles.pair}>
      <DateField grow mode="time" name="start_time" label={t('startTime')} />
      <DateField grow mode="time" name="end_time" label={t('endTime')} />
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });

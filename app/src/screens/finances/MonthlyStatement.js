import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { fetchStatementCsv, statementPdfPath } from '@api/services/finances';
import { Button, Card, IconButton, Row, Stack, Text } from '@components/ui';
import { shareFile } from '@device/share';
import { useFormats } from '@hooks/useFormats';

export function MonthlyStatement({ month, thisMonth, currency, onMonthChange }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const monthName = useFormats().on(month, 'MMMM YYYY');
  const step = months => onMonthChange(moment.utc(month).add(months, 'months').format('YYYY-MM'));
  const openPdf = () =>
    navigation.navigate('Document', {
      path: statementPdfPath(month, currency),
      title: t('statement.of', { month: monthName }),
    });
  const shareCsv = async () =>
    shareFile(await fetchStatementCsv(month, currency), `statement-${month}-${currency}`);

  return (
    <Card title={t('statement.title')}>
      <Row>
        <IconButton icon="chevron-left" label={t('statement.earlier')} onPress={() => step(-1)} />
        <Stack grow>
          <Text variant="strong" align="center">
            {monthName}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('statement.later')}
          disabled={month >= thisMonth}
          onPress={() => step(1)}
        />
      </Row>
      <Row wrap spread gap="sm">
        <Button
          compact
          variant="tinted"
          icon="file-document-outline"
          title={t('statement.pdf')}
          onPress={openPdf}
        />
        <Button compact variant="tinted" icon="table" title={t('statement.csv')} onPress={shareCsv} />
      </Row>
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '@api/failure';
import { statementPdfPath, useShareStatementCsv } from '@api/services/finances';
import { Button, Hint, IconButton, Notice, Row, Sheet, Stack, Text } from '@components/ui';
import { useFormats } from '@hooks/useFormats';

export function StatementSheet({ firstShown, thisMonth, currency, onClose }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const sharing = useShareStatementCsv();
  const [month, setMonth] = useState(firstShown);
  const monthName = useFormats().on(month, 'MMMM YYYY');
  const step = months => setMonth(moment.utc(month).add(months, 'months').format('YYYY-MM'));

  function openPdf() {
    onClose();
    navigation.navigate('Document', {
      path: statementPdfPath(month, currency),
      title: t('statement.of', { month: monthName }),
    });
  }

  const footer = (
    <>
      {sharing.error && <Notice tone="danger" text={toFailure(sharing.error).message} />}
      <Button icon="file-document-outline" title={t('statement.pdf')} onPress={openPdf} />
      <Button
        variant="outlined"
        icon="table"
        title={t('statement.csv')}
        busy={sharing.isPending}
        onPress={() => sharing.mutate({ month, currency })}
      />
    </>
  );

  return (
    <Sheet title={t('statement.title')} footer={footer} onClose={onClose}>
      <Row>
        <IconButton icon="chevron-left" label={t('statement.earlier')} onPress={() => step(-1)} />
        <Stack grow>
          <Text variant="heading" align="center" aria-live="polite">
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
      <Hint>{t('statement.hint', { currency })}</Hint>
    </Sheet>
  );
}

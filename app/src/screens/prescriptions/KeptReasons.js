import { useTranslation } from 'react-i18next';
import { Card, Fact, Stack } from '@components/ui';
import { WarningNotice } from './WarningNotice';

export function KeptReasons({ overrides }) {
  const { t, i18n } = useTranslation('prescriptions');
  if (overrides.length === 0) return null;
  return (
    <Card title={t('checks.kept')}>
      {overrides.map(({ warning_id: id, kind, text, reason }) => (
        <Stack key={id} gap="sm">
          <WarningNotice kind={kind} serious message={text[i18n.language]} />
          <Fact label={t('checks.reasonGiven')} value={reason} own />
        </Stack>
      ))}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, Notice } from '@components/ui';
import { useFormats } from '@hooks/useFormats';

const TONES = { requested: 'warning', processing: 'info', paid: 'success', failed: 'danger' };

export function PayoutLine({ payout }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  return (
    <Card>
      <ListRow
        icon="bank-transfer-out"
        title={formats.money(payout.amount_minor, payout.currency)}
        subtitle={formats.dateTime(payout.requested_at)}
        trailing={<Badge tone={TONES[payout.status]} text={t(`payouts.status.${payout.status}`)} />}
      />
      {payout.status === 'failed' && (
        <Notice tone="warning" title={t('payouts.returned')} text={payout.failure_reason} own />
      )}
    </Card>
  );
}

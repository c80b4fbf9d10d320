import { useTranslation } from 'react-i18next';
import { Badge, Card, Divider, ListRow } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { PayoutTimeline } from './PayoutTimeline';

const TONES = { requested: 'warning', processing: 'info', paid: 'success', failed: 'danger' };

export function PayoutLine({ payout }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  return (
    <Card>
      <ListRow
        icon="bank-transfer-out"
        title={formats.money(payout.amount_minor, payout.currency)}
        trailing={<Badge tone={TONES[payout.status]} text={t(`payouts.status.${payout.status}`)} />}
      />
      <Divider />
      <PayoutTimeline payout={payout} />
    </Card>
  );
}

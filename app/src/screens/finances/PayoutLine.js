import { useTranslation } from 'react-i18next';
import { Badge, Card, Divider, Fact, ListRow, Notice, Stack } from '@components/ui';
import { useFormats } from '@hooks/useFormats';

const TONES = { requested: 'warning', processing: 'info', paid: 'success', failed: 'danger' };
const STEPS = ['requested_at', 'paid_at', 'failed_at'];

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
      <Stack gap="xs">
        {STEPS.filter(step => payout[step]).map(step => (
          <Fact key={step} label={t(`payouts.timeline.${step}`)} value={formats.dateTime(payout[step])} />
        ))}
      </Stack>
      {payout.status === 'failed' && (
        <Notice tone="warning" title={t('payouts.returned')} text={payout.failure_reason} own />
      )}
    </Card>
  );
}

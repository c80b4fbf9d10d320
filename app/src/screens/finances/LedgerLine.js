import { useTranslation } from 'react-i18next';
import { Badge, Card, Hint, IconTile, Row, Stack, Text } from '@components/ui';
import { useCramped } from '@device/text-size';
import { useFormats } from '@hooks/useFormats';
import { colors } from '@theme';
import { titleKeyOf } from './entry-title';

const ICONS = {
  fee: 'video-outline',
  commission: 'percent-outline',
  refund: 'cash-refund',
  payout: 'bank-transfer-out',
};

export function LedgerLine({ entry, onPress }) {
  const { t } = useTranslation('finances');
  const formats = useFormats();
  const cramped = useCramped();
  const credit = entry.amount_minor > 0;
  const title = t(titleKeyOf(entry));

  return (
    <Stack role="group" aria-label={title}>
      <Card onPress={onPress}>
        <Row>
          {!cramped && <IconTile name={ICONS[entry.kind]} />}
          <Stack gap="xs" grow>
            <Row spread wrap gap="xs">
              <Text variant="strong">{title}</Text>
              <Text variant="strong" color={credit ? colors.success : colors.ink}>
                {formats.money(entry.amount_minor, entry.currency)}
              </Text>
            </Row>
            <Row spread wrap gap="xs">
              <Hint own={Boolean(entry.patient_name)}>
                {entry.patient_name ?? formats.time(entry.created_at)}
              </Hint>
              {entry.state === 'pending' && (
                <Badge
                  tone="warning"
                  text={t('transactions.pendingUntil', { date: formats.at(entry.available_at, 'D MMM') })}
                />
              )}
              {entry.state === 'paid_out' && <Badge tone="success" text={t('payouts.status.paid')} />}
            </Row>
          </Stack>
        </Row>
      </Card>
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge } from '@components/ui';

const TONES = { pending: 'warning', verified: 'success', rejected: 'danger' };

export function BankAccountBadge({ status }) {
  const { t } = useTranslation('finances');
  return <Badge tone={TONES[status]} text={t(`bank.status.${status}`)} />;
}

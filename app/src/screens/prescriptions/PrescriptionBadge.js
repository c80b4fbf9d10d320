import { useTranslation } from 'react-i18next';
import { Badge } from '@components/ui';

const LOOKS = {
  draft: { tone: 'warning', icon: 'pencil-outline' },
  signed: { tone: 'success', icon: 'lock-outline' },
  voided: { tone: 'danger', icon: 'cancel' },
};

export function PrescriptionBadge({ status }) {
  const { t } = useTranslation('prescriptions');
  return <Badge text={t(`status.${status}`)} {...LOOKS[status]} />;
}

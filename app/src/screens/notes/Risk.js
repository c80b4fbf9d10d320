import { useTranslation } from 'react-i18next';
import { Badge, Notice } from '@components/ui';

const RISK_TONES = { none: 'neutral', low: 'warning', high: 'danger' };

export function RiskBadge({ risk }) {
  const { t } = useTranslation('notes');
  return <Badge tone={RISK_TONES[risk]} text={t(`risks.${risk}`)} />;
}

export function RiskReminder({ risk }) {
  const { t } = useTranslation('notes');
  return risk === 'high' && <Notice tone="danger" title={t('reminder.title')} text={t('reminder.body')} />;
}

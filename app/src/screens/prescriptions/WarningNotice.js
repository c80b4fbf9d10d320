import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';

export function WarningNotice({ kind, serious, message }) {
  const { t } = useTranslation('prescriptions');
  const title = t(serious ? 'checks.serious' : 'checks.caution', { kind: t(`checks.kinds.${kind}`) });
  return <Notice tone={serious ? 'danger' : 'warning'} title={title} text={message} />;
}

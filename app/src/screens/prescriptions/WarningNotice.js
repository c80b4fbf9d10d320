import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Notice } from '@components/ui';

function useLook({ kind, serious }) {
  const { t } = useTranslation('prescriptions');
  return {
    tone: serious ? 'danger' : 'warning',
    title: t(serious ? 'checks.serious' : 'checks.caution', { kind: t(`checks.kinds.${kind}`) }),
  };
}

export const WarningNotice = memo(function WarningNotice(warning) {
  return <Notice {...useLook(warning)} text={warning.message} />;
});

export function WarningBadge(warning) {
  const { tone, title } = useLook(warning);
  return <Badge tone={tone} icon="alert-outline" text={title} />;
}

import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useLicenceFacts } from '@screens/account';
import { isolated } from '#rules/text.js';

/** A new name or specialty must not pass unseen as a mere renewal: specialty decides who may prescribe. */
export function RenewalChanges({ licence }) {
  const { t } = useTranslation('review');
  const before = useLicenceFacts(licence.on_file);
  const lines = useLicenceFacts(licence).flatMap(({ label, value }, at) =>
    value === before[at].value
      ? []
      : t('changed', { label, from: isolated(before[at].value), to: isolated(value) }),
  );
  return lines.length > 0 && <Notice tone="warning" title={t('changes')} text={lines.join('\n')} />;
}

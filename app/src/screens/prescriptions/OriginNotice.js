import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { leftToRight } from '#rules/text.js';

/** Says what signing a draft will do to the prescription that it was copied from. */
export function OriginNotice({ serial, replaces }) {
  const { t } = useTranslation('prescriptions');
  const text = t(replaces ? 'replace.notice' : 'renew.notice', { serial: leftToRight(serial) });
  return replaces ? (
    <Notice tone="warning" icon="swap-horizontal" text={text} />
  ) : (
    <Notice icon="autorenew" text={text} />
  );
}

import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { usePrescribingHistory } from '@api/services/prescriptions';
import { Hint } from '@components/ui';
import { useFormats } from '@hooks/useFormats';
import { useNow } from '@hooks/useNow';
import { useProvider } from '@store/account';
import { checkPrescription } from '#rules/prescribing/checks.js';
import { ageOn, dateIn, MINUTE } from '#rules/time.js';
import { WarningNotice } from './WarningNotice';

/** An early look, from what this device holds. The review screen has the server's full answer. */
export function TypingWarnings({ patient }) {
  const { t, i18n } = useTranslation('prescriptions');
  const { values } = useFormikContext();
  const provider = useProvider();
  const { zone } = useFormats();
  const now = useNow(MINUTE);
  const { data: prescriptions = [] } = usePrescribingHistory(patient.id);
  const { warnings } = checkPrescription({
    draft: { provider_id: provider.id, items: values.items },
    history: prescriptions.filter(({ status }) => status !== 'draft'),
    allergies: patient.allergies,
    age: ageOn(patient.birth_date, dateIn(now, zone)),
    now,
  });

  return (
    <>
      {warnings.map(warning => (
        <WarningNotice key={warning.id} {...warning} message={warning.text[i18n.language]} />
      ))}
      <Hint>{t('checks.unreviewed')}</Hint>
    </>
  );
}

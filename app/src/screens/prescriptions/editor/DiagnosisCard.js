import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { useRecentPrescribing } from '@api/services/prescriptions';
import { Card } from '@components/ui';
import { MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { isolated, searchKey } from '#rules/text.js';
import { Offers } from './Offers';
import { PrintedField } from './PrintedField';
import { typedFirst } from './typedFirst';

const MAX_OFFERS = 3;
// A longer one is a note about one patient, and would not be read through on a chip.
const MAX_OFFER_LENGTH = 80;

function Diagnosis({ history = [] }) {
  const { t } = useTranslation('prescriptions');
  const [{ value }, , { setValue }] = useField('diagnosis');
  const recent = useRecentPrescribing().data?.diagnoses ?? [];
  const patientsLast = history.find(({ status }) => status === 'signed')?.diagnosis;
  const known = [...new Set([patientsLast, ...recent])].filter(
    text => text && text.length <= MAX_OFFER_LENGTH,
  );
  const typed = searchKey(value);
  const offers = (known.includes(value) ? [] : known)
    .filter(text => searchKey(text).includes(typed))
    .slice(0, MAX_OFFERS)
    .map(text => ({ title: isolated(text), label: text, onPress: () => setValue(text) }));

  return (
    <Card>
      <PrintedField
        name="diagnosis"
        label={t('fields.diagnosis')}
        multiline
        autoFocus={!value}
        maxLength={MAX_LENGTHS.diagnosis}
      />
      <Offers label={t('offers.diagnoses')} offers={offers} />
    </Card>
  );
}

export const DiagnosisCard = typedFirst({ shows: ['diagnosis'] }, Diagnosis);

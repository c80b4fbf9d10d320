import { useTranslation } from 'react-i18next';
import { PickerField, TextField } from '@components/form';
import { Columns } from '@components/ui';
import { normaliseDose } from '#rules/prescribing/dose.js';
import { strengthsOf } from '#rules/prescribing/quantity.js';
import { MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { FORMS } from '#rules/prescribing/vocabulary.js';
import { leftToRight } from '#rules/text.js';
import { useLineWording } from '../useLineWording';
import { Offers } from './Offers';
import { typedFirst } from './typedFirst';
import { useLine } from './useLine';

function Dose({ index }) {
  const { t } = useTranslation('prescriptions');
  const { line, change, field } = useLine(index);
  const { optionsOf } = useLineWording();
  const doses = (line.dose ? [] : strengthsOf(line))
    .map(mg => `${mg} mg`)
    .map(dose => ({ title: leftToRight(dose), label: dose, onPress: () => change({ dose }) }));

  function hint() {
    if (!line.dose) return doses.length === 0 && t('doseHint');
    const printed = normaliseDose(line.dose);
    return printed !== line.dose && t('readAs', { dose: leftToRight(printed) });
  }

  return (
    <>
      <Columns>
        <TextField
          {...field('dose')}
          ltr
          hint={hint()}
          autoFocus={Boolean(line.follows_previous) && !line.dose}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_LENGTHS.dose}
        />
        <PickerField {...field('form')} options={optionsOf(FORMS)} />
      </Columns>
      <Offers label={t('offers.doses')} offers={doses} />
    </>
  );
}

export const DoseFields = typedFirst({ shows: ['dose', 'form'], reads: ['name', 'follows_previous'] }, Dose);

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, TextField } from '@components/form';
import { Columns } from '@components/ui';
import { countOf, strengthChoices, suggestQuantity } from '#rules/prescribing/quantity.js';
import { FREQUENCIES } from '#rules/prescribing/vocabulary.js';
import { leftToRight } from '#rules/text.js';
import { useLineWording } from '../useLineWording';
import { Offers } from './Offers';
import { typedFirst } from './typedFirst';
import { useLine } from './useLine';

const USUAL_FREQUENCIES = ['once_daily', 'twice_daily', 'at_bedtime', 'as_needed'];
const COUNT = { ltr: true, inputMode: 'numeric', maxLength: 4 };

/** How often, for how long, and how much that comes to. */
function Course({ index }) {
  const { t } = useTranslation('prescriptions');
  const { line, change, field } = useLine(index);
  const frequencies = useLineWording().optionsOf(FREQUENCIES);
  const daysInput = useRef(null);
  const suggested = suggestQuantity(line);
  const isSuggested = line.quantity === null && suggested !== null;

  function pickFrequency(frequency) {
    change({ frequency });
    if (frequency !== 'as_needed' && !line.duration_days) daysInput.current.focus();
  }
  const frequencyOffers = frequencies
    .filter(({ value }) => !line.frequency && USUAL_FREQUENCIES.includes(value))
    .map(({ value, label }) => ({ title: label, onPress: () => pickFrequency(value) }));

  const differs = suggested && !isSuggested && countOf(line.quantity) !== suggested;
  const quantityOffers = differs
    ? [{ title: t('quantity.use', { quantity: suggested }), onPress: () => change({ quantity: null }) }]
    : strengthChoices(line).map(({ name, quantity, strengthMg }) => ({
        title: leftToRight(`${quantity} × ${strengthMg} mg`),
        onPress: () => change({ name, quantity: null }),
      }));

  return (
    <>
      <PickerField {...field('frequency')} options={frequencies} />
      <Offers label={t('offers.frequencies')} offers={frequencyOffers} />
      {line.frequency === 'as_needed' && <TextField {...field('max_per_day')} {...COUNT} />}
      <Columns>
        <TextField {...field('duration_days')} {...COUNT} ref={daysInput} />
        <TextField
          {...field('quantity')}
          {...COUNT}
          value={String(line.quantity ?? suggested ?? '')}
          hint={isSuggested && t('quantity.suggested')}
        />
      </Columns>
      <Offers label={t('offers.quantities')} offers={quantityOffers} />
    </>
  );
}

export const CourseFields = typedFirst(
  { shows: ['frequency', 'max_per_day', 'duration_days', 'quantity'], reads: ['name', 'dose', 'form'] },
  Course,
);

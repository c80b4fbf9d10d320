// What a pharmacist reads for each line. The PDF and the public page must say the same, in both languages.
import { toCardinal as inArabic } from 'n2words/ar-SA';
import { toCardinal as inEnglish } from 'n2words/en-US';
import { FORMS, FREQUENCIES, ROUTES } from '#rules/prescribing/vocabulary.js';
import { taperStepsOf } from './taper-steps.js';

const CONTROLLED = {
  en: 'Controlled medicine. This record does not replace the national prescribing system.',
  ar: 'دواء خاضع للرقابة. هذا السجل لا يغني عن النظام الوطني للوصفات.',
};

const ARABIC_PLURALS = new Intl.PluralRules('ar');
const ARABIC_DAYS = { one: 'يوم واحد', two: 'يومين', few: '# أيام', many: '# يومًا', other: '# يوم' };
const ARABIC_DOSES = { one: 'جرعة واحدة', two: 'جرعتان', few: '# جرعات', many: '# جرعة', other: '# جرعة' };

const englishCount = (count, noun) => `${count}\u00A0${noun}${count === 1 ? '' : 's'}`;
const arabicCount = (count, forms) => forms[ARABIC_PLURALS.select(count)].replace('# ', `${count}\u00A0`);

const durationOf = days => ({
  en: `For ${englishCount(days, 'day')}`,
  ar: `لمدة ${arabicCount(days, ARABIC_DAYS)}`,
});

const limitOf = doses => ({
  en: `At most ${englishCount(doses, 'dose')} a day`,
  ar: `الحد الأقصى ${arabicCount(doses, ARABIC_DOSES)} في اليوم`,
});

function stepOf({ number, of, firstDay, lastDay }) {
  const [en, ar] =
    firstDay === lastDay
      ? [`day ${firstDay}`, `اليوم ${firstDay}`]
      : [`days ${firstDay} to ${lastDay}`, `الأيام من ${firstDay} إلى ${lastDay}`];
  return { en: `Step ${number} of ${of}: ${en}`, ar: `المرحلة ${number} من ${of}: ${ar}` };
}

function directionsOf(item) {
  const parts = [
    FORMS[item.form],
    ROUTES[item.route],
    FREQUENCIES[item.frequency],
    item.max_per_day && limitOf(item.max_per_day),
    durationOf(item.duration_days),
  ].filter(Boolean);
  // In Arabic a raised dot could be read as a zero.
  return { en: parts.map(({ en }) => en).join(' · '), ar: parts.map(({ ar }) => ar).join('، ') };
}

// Words are harder to alter on paper than figures.
const quantityOf = quantity => ({
  en: `Quantity: ${quantity} (${inEnglish(quantity)})`,
  ar: `الكمية: ${quantity} (${inArabic(quantity)})`,
});

/** For each complete line, `{step, directions, quantity, controlled}`. Each is `{en, ar}` or null. */
export function wordingOf(items) {
  const steps = taperStepsOf(items);
  return items.map((item, index) => ({
    step: steps[index] && stepOf(steps[index]),
    directions: directionsOf(item),
    quantity: quantityOf(item.quantity),
    controlled: item.controlled ? CONTROLLED : null,
  }));
}

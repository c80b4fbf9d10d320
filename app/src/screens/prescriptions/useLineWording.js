import { useTranslation } from 'react-i18next';
import { normaliseDose } from '#rules/prescribing/dose.js';
import { drugsNamedIn } from '#rules/prescribing/formulary.js';
import { countOf } from '#rules/prescribing/quantity.js';
import { FORMS, FREQUENCIES, ROUTES } from '#rules/prescribing/vocabulary.js';
import { isolated, leftToRight } from '#rules/text.js';

/** Look-alike names stand out in tall-man letters. */
export const inTallMan = name =>
  drugsNamedIn(name).reduce(
    (text, drug) => text.replace(new RegExp(`\\b${drug.id}\\b`, 'i'), drug.tallMan),
    name,
  );

/** As `isolated`, but it keeps the marks that hold a dose in order. */
const inOneRun = text => `\u2068${text}\u2069`;

/** The words for a line, which may be unfinished. */
export function useLineWording() {
  const { t, i18n } = useTranslation('prescriptions');
  // Arabic takes a comma, since there a raised dot could be read as a zero.
  const joined = parts => parts.filter(Boolean).join(t('separator'));
  const wordFor = entry => entry?.[i18n.language];
  const counted = (key, typed) => countOf(typed) && t(key, { count: countOf(typed) });
  const days = item => counted('common:days', item.duration_days);
  const often = ({ frequency, max_per_day: limit }) =>
    joined([wordFor(FREQUENCIES[frequency]), frequency === 'as_needed' && counted('atMost', limit)]);
  const doseOf = item => leftToRight(normaliseDose(item.dose).replace(' ', '\u00A0'));
  // Beside a strength, a bare dose would read "Sertraline 100 mg 200 mg".
  const nameAndDose = item =>
    /\p{Nd}/u.test(item.name)
      ? t('withDose', { name: isolated(inTallMan(item.name)), dose: doseOf(item) })
      : inOneRun(`${inTallMan(item.name)} ${doseOf(item)}`);

  return {
    joined,
    nameAndDose,
    optionsOf: codes => Object.entries(codes).map(([value, entry]) => ({ value, label: wordFor(entry) })),
    dosing: item => joined([item.dose && t('doseOf', { dose: doseOf(item) }), often(item)]),
    taken: item => joined([wordFor(FORMS[item.form]), wordFor(ROUTES[item.route])]),
    supply: item =>
      joined([days(item), countOf(item.quantity) && t('quantity.of', { quantity: countOf(item.quantity) })]),
    inBrief: item => joined([nameAndDose(item), often(item), days(item)]),
  };
}

// Reads a dose as typed, and writes it the one way that cannot be misread: 0.5 mg, never .5 or 0.50.
import { cleanTyped, searchKey } from '../text.js';
import { prescribingRefusals } from './refusals.js';

const SPELLINGS = {
  mg: ['milligram', 'milligrams', 'ملغ', 'مغ', 'ملجم', 'مجم', 'ملغم', 'مج'],
  mcg: ['µg', 'ug', 'microgram', 'micrograms', 'مكغ', 'ميكروغرام', 'ميكروجرام'],
  g: ['gm', 'gram', 'grams', 'غ', 'جم', 'غرام', 'جرام'],
  mL: ['مل'],
  mmol: [],
  units: ['unit', 'iu', 'وحدة', 'وحدات'],
  tablets: ['tablet', 'tab', 'tabs', 'قرص', 'أقراص', 'حبة', 'حبات'],
  capsules: ['capsule', 'cap', 'caps', 'كبسولة', 'كبسولات'],
  drops: ['drop', 'نقطة', 'نقط', 'قطرة', 'قطرات'],
  sprays: ['spray', 'بخة', 'بخات'],
  patches: ['patch', 'لصقة', 'لصقات'],
};
const SINGULARS = {
  units: 'unit',
  tablets: 'tablet',
  capsules: 'capsule',
  drops: 'drop',
  sprays: 'spray',
  patches: 'patch',
};
const UNITS = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, others]) =>
    [unit, ...others].map(word => [searchKey(word), unit]),
  ),
);

const NUMBER = String.raw`(\d{1,6}(?:[.,]\d{1,4})?|[.,]\d{1,4})`;
const DOSE = new RegExp(String.raw`^${NUMBER}(?:\s*[-–]\s*${NUMBER})?\s*(\D*)$`);
// The comma marks thousands to some readers and decimals to others.
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;

const withPlainFigures = typed => cleanTyped(typed).replace(/٫/g, '.').replace(/[،٬]/g, ',');
const unitOf = word => UNITS.get(word) ?? UNITS.get(searchKey(word).replace(/\.$/, ''));
const toNumber = digits => Number(digits.replace(',', '.'));

/** Gives `{amount, upTo, unit, text}`, where `upTo` is the top of a range or the amount again; or `{refusal}`. */
export function readDose(typed) {
  const match = DOSE.exec(withPlainFigures(typed));
  if (!match) return { refusal: prescribingRefusals.dose_unreadable() };

  const [, low, high, unitTyped] = match;
  const ambiguous = [low, high].find(digits => AMBIGUOUS.test(digits));
  if (ambiguous) {
    const readings = { whole: ambiguous.replace(',', ''), decimal: toNumber(ambiguous) };
    return { refusal: prescribingRefusals.dose_ambiguous(readings) };
  }

  const [amount, upTo] = [toNumber(low), toNumber(high ?? low)];
  const unit = unitOf(unitTyped);
  if (amount === 0) return { refusal: prescribingRefusals.dose_zero() };
  if (upTo < amount) return { refusal: prescribingRefusals.dose_range_reversed() };
  if (!unitTyped) return { refusal: prescribingRefusals.dose_needs_unit() };
  if (!unit) return { refusal: prescribingRefusals.dose_unreadable() };

  const figures = upTo > amount ? `${amount}-${upTo}` : amount;
  return { amount, upTo, unit, text: `${figures} ${(upTo <= 1 && SINGULARS[unit]) || unit}` };
}

/** A dose that cannot be read yet stays as typed, so that a draft loses nothing. */
export const normaliseDose = typed => readDose(typed).text ?? typed;

const MG_PER_UNIT = { mg: 1, g: 1000, mcg: 0.001 };

/** Null for a unit that is not a weight. */
export const inMg = (amount, unit) =>
  MG_PER_UNIT[unit] ? Number((amount * MG_PER_UNIT[unit]).toFixed(7)) : null;

const STRENGTH = new RegExp(String.raw`^\D*?${NUMBER}\s*(\p{L}*)(?:\s*/\s*${NUMBER}?\s*(\p{L}+))?\D*$`, 'u');

/**
 * The one strength that a name holds: `{amount, unit}` for `Lustral 50 mg tablets`, with no unit for `Lustral 50`,
 * and with `perMl` for `Depakine 200 mg/5 mL`. Null for none, or for several, as in `Sinemet 25/250 mg`.
 */
export function readStrength(name) {
  const match = /\p{Nd}/u.test(name) && STRENGTH.exec(withPlainFigures(name));
  if (!match || AMBIGUOUS.test(match[1])) return null;
  const [, amount, unit, volume = '1', per] = match;
  if (per && (unitOf(per) !== 'mL' || toNumber(volume) === 0)) return null;
  return { amount: toNumber(amount), unit: unitOf(unit), perMl: per && toNumber(volume) };
}

// How much of a medicine a line comes to, in a day and over its course.
import { cleanTyped } from '../text.js';
import { inMg, readDose, readStrength } from './dose.js';
import { drugsNamedIn } from './formulary.js';
import { FREQUENCIES, PIECES, usualRouteOf } from './vocabulary.js';

// The formulary's maximums are by mouth. Drops with no route are taken to be.
const BY_MOUTH = ['oral', 'sublingual'];
const COUNTED_UNITS = ['tablets', 'capsules'];
const MAX_PIECES_A_DOSE = 4;

/** A whole number as typed, or null. */
export const countOf = typed =>
  (/^\d+$/.test(cleanTyped(String(typed))) && Number(cleanTyped(String(typed)))) || null;

/** `doses` are taken every `days`. Null where the line does not say. */
function rhythmOf({ frequency, max_per_day: maxPerDay }) {
  const { doses, days = 1 } = FREQUENCIES[frequency] ?? {};
  const count = frequency === 'as_needed' ? countOf(maxPerDay) : doses;
  return count ? { doses: count, days } : null;
}

/** The mg in one tablet or capsule, where the name says. A bare figure must be one of the drug's strengths. */
function pieceMgIn(name) {
  const strength = readStrength(name);
  if (!strength || strength.perMl) return null;
  if (strength.unit) return inMg(strength.amount, strength.unit);
  return drugsNamedIn(name).some(drug => drug.strengthsMg.includes(strength.amount)) ? strength.amount : null;
}

function mgPerMlIn(name) {
  const strength = readStrength(name);
  return strength?.perMl ? inMg(strength.amount, strength.unit) / strength.perMl : null;
}

function doseMgOf({ name, dose }) {
  const { upTo, unit } = readDose(dose);
  if (COUNTED_UNITS.includes(unit)) return upTo * pieceMgIn(name) || null;
  return unit === 'mL' ? upTo * mgPerMlIn(name) || null : inMg(upTo, unit);
}

/** The most that a line allows in one day, or null if it cannot be worked out. With no limit, it is one dose. */
export function dailyMgOf(item) {
  const route = item.route || usualRouteOf(item.form);
  if (route ? !BY_MOUTH.includes(route) : item.form === 'injection') return null;
  const doseMg = doseMgOf(item);
  return doseMg && doseMg * (rhythmOf(item)?.doses ?? 1);
}

/** The formulary's strengths are those of the drug's usual form, and give way to any figure in the name. */
export function strengthsOf({ name, form }) {
  const [drug, another] = drugsNamedIn(name);
  return drug && !another && drug.form === form && !/\p{Nd}/u.test(name) ? drug.strengthsMg : [];
}

/** Null unless the dose is a few whole pieces, or halves of a plain tablet. */
function piecesADose(item, strengthMg) {
  const { upTo, unit } = readDose(item.dose);
  if (!PIECES[item.form]) return null;
  if (unit === PIECES[item.form]) return upTo;
  const pieces = Number((inMg(upTo, unit) / strengthMg).toFixed(4));
  const canBeTaken = Number.isInteger(item.form === 'tablet' ? pieces * 2 : pieces);
  return canBeTaken && pieces > 0 && pieces <= MAX_PIECES_A_DOSE ? pieces : null;
}

function quantityAt(item, strengthMg) {
  const [pieces, rhythm, days] = [piecesADose(item, strengthMg), rhythmOf(item), countOf(item.duration_days)];
  if (!pieces || !rhythm || !days) return null;
  return Math.ceil(Number((pieces * rhythm.doses * Math.ceil(days / rhythm.days)).toFixed(4)));
}

/** The quantity, where the line leaves a pharmacist in no doubt about the strength. Otherwise null. */
export function suggestQuantity(item) {
  const { upTo, amount, unit } = readDose(item.dose);
  const isOnePiece = mg => amount === upTo && mg === inMg(upTo, unit);
  return quantityAt(item, pieceMgIn(item.name) ?? strengthsOf(item).find(isOnePiece));
}

/** For a dose that is not one piece: each strength that makes it up, as the `name` that says so and its `quantity`. */
export function strengthChoices(item) {
  if (suggestQuantity(item)) return [];
  const [drug] = drugsNamedIn(item.name);
  return strengthsOf(item)
    .map(mg => ({ strengthMg: mg, name: `${item.name.trim()} ${mg} mg`, quantity: quantityAt(item, mg) }))
    .filter(({ name, quantity }) => quantity && drugsNamedIn(name).includes(drug));
}

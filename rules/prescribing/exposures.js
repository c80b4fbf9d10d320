// Turns prescription lines into what the checks compare: which drug, how much a day, and until when.
import { DAY, toMs } from '../time.js';
import { readDose } from './dose.js';
import { drugsNamedIn } from './formulary.js';

const MG_PER_UNIT = { mg: 1, g: 1000, mcg: 0.001 };
const DOSES_A_DAY = { twice_daily: 2, three_times_daily: 3, four_times_daily: 4 };
const NOT_BY_MOUTH = ['injection', 'patch', 'nasal_spray'];

function dailyMgOf({ dose, frequency, form }) {
  const { upTo, unit } = readDose(dose ?? '');
  if (!MG_PER_UNIT[unit] || NOT_BY_MOUTH.includes(form)) return null;
  return upTo * MG_PER_UNIT[unit] * (DOSES_A_DAY[frequency] ?? 1);
}

/** Lines do not mark tapers, so a new dose of the same drug, straight below and taken alike, is read as a step. */
const isNextStep = (previous, drug, item) =>
  previous?.drug === drug &&
  previous.item.frequency === item.frequency &&
  previous.item.form === item.form &&
  previous.item.dose !== item.dose;

/** One exposure for each known drug of each line. */
export function exposuresOf(prescription, start) {
  const stoppedAt = prescription.voided_at ? toMs(prescription.voided_at) : Infinity;
  const exposures = [];
  for (const item of prescription.items) {
    const drugs = drugsNamedIn(item.name);
    for (const drug of drugs) {
      const previous = exposures.at(-1);
      const isStep = isNextStep(previous, drug, item);
      const from = isStep ? previous.until : toMs(start);
      const until = Math.min(from + (Number(item.duration_days) || 1) * DAY, stoppedAt);
      const dailyMg = drugs.length === 1 ? dailyMgOf(item) : null;
      exposures.push({ drug, item, from, until, dailyMg, providerId: prescription.provider_id });
    }
  }
  return exposures;
}

export const overlap = (one, other) => one.from < other.until && other.from < one.until;

export const totalMg = exposures =>
  Number(exposures.reduce((sum, { dailyMg }) => sum + (dailyMg ?? 0), 0).toFixed(4));

/** The highest daily total on any day from `since`. A total only rises when an exposure starts. */
export function peakMg(exposures, since) {
  const totalAt = at => totalMg(exposures.filter(({ from, until }) => from <= at && at < until));
  return Math.max(...exposures.map(({ from }) => totalAt(Math.max(from, since))));
}

// Turns prescription lines into what the checks compare: which drug, how much a day, and until when.
import { DAY, toMs } from '../time.js';
import { scheduleOf } from './courses.js';
import { drugsNamedIn } from './formulary.js';
import { dailyMgOf } from './quantity.js';

/** Each line with the instants between which it is taken. Voiding stops it. */
export function periodsOf(prescription, signedAt) {
  const start = toMs(signedAt);
  const stoppedAt = prescription.voided_at ? toMs(prescription.voided_at) : Infinity;
  return scheduleOf(prescription.items).map(({ item, startDay, endDay, isGuess }) => ({
    item,
    prescription,
    drugs: drugsNamedIn(item.name),
    from: start + startDay * DAY,
    earliestFrom: isGuess ? start : start + startDay * DAY,
    until: Math.min(start + endDay * DAY, stoppedAt),
  }));
}

/** One exposure for each known drug of each period. */
export const exposuresOf = periods =>
  periods.flatMap(({ drugs, item, from, earliestFrom, until }) => {
    // In a line of several drugs, the dose could be that of any.
    const dailyMg = drugs.length === 1 ? dailyMgOf(item) : null;
    return drugs.map(drug => ({ drug, item, from, earliestFrom, until, dailyMg }));
  });

export const overlap = (one, other) => one.from < other.until && other.from < one.until;

const totalMg = exposures =>
  Number(exposures.reduce((sum, { dailyMg }) => sum + (dailyMg ?? 0), 0).toFixed(4));

/** The highest daily total on a day when one of `lines` is taken. A total only rises when an exposure starts. */
export function peakMg(lines, others) {
  const all = [...lines, ...others];
  const takenAt = (exposures, at) => exposures.filter(({ from, until }) => from <= at && at < until);
  const starts = all.map(({ from }) => from).filter(at => takenAt(lines, at).length > 0);
  return Math.max(...starts.map(at => totalMg(takenAt(all, at))));
}

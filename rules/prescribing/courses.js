// When each line of a prescription runs.
import { searchKey } from '../text.js';
import { addDays, dateIn } from '../time.js';
import { drugsNamedIn } from './formulary.js';

/** What tells one medicine from another, whichever of its names was written. */
export const medicineKey = ({ name }) =>
  drugsNamedIn(name)
    .map(drug => drug.id)
    .join() || searchKey(name);

/** For a client that does not mark tapers: a new dose of the same medicine, straight below and taken alike. */
const looksLikeStep = (item, above) =>
  item.frequency === above.frequency &&
  item.form === above.form &&
  item.dose !== above.dose &&
  medicineKey(item) === medicineKey(above);

/** Each line with its days counted from signing: from `startDay` up to, but not including, `endDay`. */
export function scheduleOf(items) {
  const schedule = [];
  for (const item of items) {
    const above = schedule.at(-1);
    const isStep = Boolean(above) && (item.follows_previous ?? looksLikeStep(item, above.item));
    const startDay = isStep ? above.endDay : 0;
    const endDay = startDay + (Number(item.duration_days) || 1);
    schedule.push({ item, startDay, endDay, isGuess: isStep && !item.follows_previous });
  }
  return schedule;
}

/** A signed prescription's lines, each with its first and last date. The day of signing is day one. */
export function coursesOf(prescription, zone) {
  const signedOn = dateIn(prescription.signed_at, zone);
  return scheduleOf(prescription.items).map(({ item, startDay, endDay }) => ({
    item,
    prescription,
    firstDay: addDays(signedOn, startDay),
    lastDay: addDays(signedOn, endDay - 1),
  }));
}

/**
 * A medicine that was renewed before it ran out is taken once, so only the renewal's line counts.
 * Replacing the renewal does not bring the older line back.
 */
export function withoutRenewed(running, replaced) {
  const renewals = [
    ...running,
    ...replaced.flatMap(prescription => prescription.items.map(item => ({ prescription, item }))),
  ].filter(({ prescription }) => prescription.renews_id);
  return running.filter(
    ({ prescription, item }) =>
      !renewals.some(
        later =>
          later.prescription.renews_id === prescription.id && medicineKey(later.item) === medicineKey(item),
      ),
  );
}

export const replacedBy = (successors, prescriptions) =>
  prescriptions.filter(({ id }) => id && successors.some(successor => successor.replaces_id === id));

/** The signed lines that have not ended. A taper's later steps have not `started`. */
export function runningCourses(prescriptions, now, zone) {
  const today = dateIn(now, zone);
  const running = prescriptions
    .filter(({ status }) => status === 'signed')
    .flatMap(prescription => coursesOf(prescription, zone))
    .filter(({ lastDay }) => lastDay >= today);
  const signed = prescriptions.filter(({ status }) => status !== 'draft');
  return withoutRenewed(running, replacedBy(signed, prescriptions)).map(course => ({
    ...course,
    started: course.firstDay <= today,
  }));
}

import { addDays, dateIn, MINUTE, minutesOfDay, toMs, wallClockInstant, weekdayOf } from '../time.js';

export const rulesOverlap = (one, other) =>
  one.weekday === other.weekday && one.start_time < other.end_time && other.start_time < one.end_time;

function* slotsOfRule(rule, date, zone) {
  const end = minutesOfDay(rule.end_time);
  for (let minute = minutesOfDay(rule.start_time); minute < end; minute += rule.session_minutes) {
    const start = wallClockInstant(date, minute, zone);
    if (!start) continue;
    yield {
      starts_at: start,
      ends_at: new Date(start.getTime() + rule.session_minutes * MINUTE),
      price_minor: rule.price_minor,
      currency: rule.currency,
    };
  }
}

/** The rules' slots that start in [from, to), in order, less those that touch a `busy` period. */
export function openSlots({ rules, busy, zone, from, to }) {
  const [first, last] = [toMs(from), toMs(to)];
  const periods = busy.map(period => [toMs(period.starts_at), toMs(period.ends_at)]);
  const isOpen = (start, end) =>
    start >= first && start < last && !periods.some(period => period[0] < end && start < period[1]);

  const slots = [];
  const lastDate = dateIn(last, zone);
  for (let date = dateIn(first, zone); date <= lastDate; date = addDays(date, 1)) {
    const weekday = weekdayOf(date);
    for (const rule of rules.filter(candidate => candidate.weekday === weekday)) {
      for (const slot of slotsOfRule(rule, date, zone)) {
        if (isOpen(slot.starts_at.getTime(), slot.ends_at.getTime())) slots.push(slot);
      }
    }
  }
  return slots.sort((one, other) => one.starts_at - other.starts_at);
}

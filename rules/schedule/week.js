// Lays a week out in wall-clock minutes, as a calendar shows it.
import moment from 'moment-timezone';
import { addDays, endOfDate, minutesOfDay, startOfDate, toMs, weekdayOf } from '../time.js';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const MINUTES_IN_DAY = 24 * 60;

/** The Sunday on or before a date. */
export const startOfWeek = date => addDays(date, -weekdayOf(date));

function minuteOf(instant, zone) {
  const clock = moment.tz(instant, zone);
  return clock.hours() * 60 + clock.minutes();
}

/** The periods that touch a date, each with the minutes `from` and `to` that it covers on it. */
function periodsOn(date, zone, periods) {
  const [dayStart, dayEnd] = [toMs(startOfDate(date, zone)), toMs(endOfDate(date, zone))];
  return periods.flatMap(period => {
    const [start, end] = [toMs(period.starts_at), toMs(period.ends_at)];
    if (start >= dayEnd || end <= dayStart) return [];
    const from = start <= dayStart ? 0 : minuteOf(start, zone);
    const shownEnd = end >= dayEnd ? MINUTES_IN_DAY : minuteOf(end, zone);
    // When clocks go back, a period can end at an earlier time than it began.
    const to =
      shownEnd > from ? shownEnd : Math.min(from + moment(end).diff(start, 'minutes'), MINUTES_IN_DAY);
    return [{ ...period, from, to }];
  });
}

/** Seven days from `sunday`, each with its rules, blocks and uncancelled sessions. */
export function layOutWeek({ sunday, zone, rules, blocks, sessions }) {
  const held = sessions.filter(session => session.status !== 'cancelled');
  return WEEKDAYS.map(weekday => {
    const date = addDays(sunday, weekday);
    return {
      date,
      rules: rules
        .filter(rule => rule.weekday === weekday)
        .map(rule => ({ ...rule, from: minutesOfDay(rule.start_time), to: minutesOfDay(rule.end_time) })),
      blocks: periodsOn(date, zone, blocks),
      sessions: periodsOn(date, zone, held),
    };
  });
}

/** The hours of the day in which any rule or session of the week falls. */
export function hoursInUse(days) {
  const spans = days.flatMap(day => [...day.rules, ...day.sessions]);
  return Array.from({ length: 24 }, (_, hour) => hour).filter(hour =>
    spans.some(({ from, to }) => from < (hour + 1) * 60 && to > hour * 60),
  );
}

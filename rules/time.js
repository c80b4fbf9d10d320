import moment from 'moment-timezone';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Takes a Date, an ISO instant or milliseconds, so that rules serve server and app alike. */
export const toMs = instant => new Date(instant).getTime();

export const isTimeZone = name => moment.tz.zone(name) !== null;

/** The calendar date, as YYYY-MM-DD, that an instant has in a zone. */
export const dateIn = (instant, zone) => moment.tz(toMs(instant), zone).locale('en').format('YYYY-MM-DD');

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/** 0 is Sunday. */
export const weekdayOf = date => new Date(date).getUTCDay();

export const startOfDate = (date, zone) => moment.tz(date, zone).toDate();

export const endOfDate = (date, zone) => startOfDate(addDays(date, 1), zone);

export const minutesOfDay = time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The instant at which a zone's clocks show a time: the first if it repeats, null if it is skipped. */
export function wallClockInstant(date, minutes, zone) {
  const offsets = moment.tz.zone(zone);
  const shown = Date.parse(date) + minutes * MINUTE;
  const instant = shown + offsets.parse(shown) * MINUTE;
  return instant - offsets.utcOffset(instant) * MINUTE === shown ? new Date(instant) : null;
}

/** Whole years between two calendar dates. */
export const ageOn = (birthDate, date) =>
  Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (date.slice(5) < birthDate.slice(5) ? 1 : 0);

import moment from 'moment-timezone';

/** A time that reads the same in both languages, in the prescriber's zone. */
export const timeIn = (instant, zone) =>
  moment.tz(instant, zone).locale('en').format('YYYY-MM-DD HH:mm [UTC]Z');

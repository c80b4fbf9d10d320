// How dates, times and amounts are shown. Digits are 0–9 in both languages.
import moment from 'moment-timezone';
import 'moment/locale/ar';
import { displayAmount } from '#rules/money/amounts.js';
import { leftToRight } from '#rules/text.js';

moment.updateLocale('ar', { postformat: text => text.replace(/,/g, '،') });
// Loading a locale also makes it the global one.
moment.locale('en');

export function createFormats(language, zone) {
  const at = (instant, pattern) => moment.tz(new Date(instant), zone).locale(language).format(pattern);
  const on = (date, pattern = 'D MMM YYYY') => moment.utc(date).locale(language).format(pattern);
  return {
    zone,
    /** An instant in the provider's zone, by a moment pattern. */
    at,
    /** A calendar date or month (YYYY-MM-DD, YYYY-MM), which has no zone. */
    on,
    time: instant => at(instant, 'h:mm A'),
    date: instant => at(instant, 'D MMM YYYY'),
    day: instant => at(instant, 'dddd, D MMMM'),
    dateTime: instant => at(instant, 'D MMM YYYY, h:mm A'),
    /** A wall-clock HH:mm. */
    clock: time => on(`2000-01-01T${time}`, 'h:mm A'),
    money: (amountMinor, currency) => leftToRight(displayAmount(amountMinor, currency)),
  };
}

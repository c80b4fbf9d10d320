import { DAY, toMs } from '../time.js';

export const DELETION_STATUSES = ['open', 'done'];

// We promise 30 days. The wait lets the last earnings clear and be paid; the rest is room for an outage.
const ERASURE_WAIT = 28 * DAY;

export const erasureDueAt = request => new Date(toMs(request.requested_at) + ERASURE_WAIT);

/** What a patient reads as the reason for the cancellation. */
export const PRACTICE_CLOSED = {
  en: 'The provider has left the platform.',
  ar: 'غادر مقدم الرعاية المنصة.',
};

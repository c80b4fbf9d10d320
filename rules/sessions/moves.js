// What may happen to a session at a given moment. Each `whyNot…` gives a refusal, or null for yes.
import { MINUTE, toMs } from '../time.js';
import { sessionRefusals } from './refusals.js';

export const SESSION_STATUSES = ['booked', 'in_progress', 'completed', 'cancelled', 'no_show'];
export const PAYMENT_STATUSES = ['unpaid', 'paid', 'refunded'];
export const SECONDS_TO_COMPLETE = 5 * 60;
export const JOIN_OPENS_BEFORE = 10 * MINUTE;
export const JOIN_CLOSES_AFTER = 30 * MINUTE;

export const joinOpensAt = session => toMs(session.starts_at) - JOIN_OPENS_BEFORE;
export const joinClosesAt = session => toMs(session.ends_at) + JOIN_CLOSES_AFTER;
const noShowOpensAt = session => toMs(session.starts_at) + 15 * MINUTE;

export const isUnfinished = session => session.status === 'booked' || session.status === 'in_progress';

/** Only the time with both sides connected counts. */
export const tookPlace = session => session.together_seconds >= SECONDS_TO_COMPLETE;

export const needsAction = (session, now) => isUnfinished(session) && toMs(now) >= joinClosesAt(session);

export function whyNotJoin(session, now) {
  if (!isUnfinished(session)) return sessionRefusals.session_closed();
  if (toMs(now) < joinOpensAt(session)) return sessionRefusals.join_not_open();
  return toMs(now) >= joinClosesAt(session) ? sessionRefusals.join_closed() : null;
}

export function whyNotCancel(session) {
  if (!isUnfinished(session)) return sessionRefusals.session_closed();
  return tookPlace(session) ? sessionRefusals.session_took_place() : null;
}

export function whyNotNoShow(session, now) {
  if (!isUnfinished(session)) return sessionRefusals.session_closed();
  if (session.patient_joined) return sessionRefusals.patient_joined();
  return toMs(now) < noShowOpensAt(session) ? sessionRefusals.no_show_too_early() : null;
}

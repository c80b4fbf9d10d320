// How long provider and patient have been connected together, from a session's call columns.
import { SECOND } from '../time.js';

export const CALL_ROLES = ['provider', 'patient'];
export const HEARTBEAT_INTERVAL = 15 * SECOND;
export const RETRY_CALL_FOR = 60 * SECOND;
const SILENCE_LIMIT = 3 * HEARTBEAT_INTERVAL;

/** A side whose server stopped vouching for it has left, though nobody recorded it. */
export const isPresent = (call, role, now) =>
  call[`${role}_connection`] !== null && now - call[`${role}_seen_at`] <= SILENCE_LIMIT;

export const countPresent = (call, now) => CALL_ROLES.filter(role => isPresent(call, role, now)).length;

export function togetherMs(call, now) {
  if (!call.together_since) return call.together_ms;
  const until = Math.min(
    ...CALL_ROLES.map(role => (isPresent(call, role, now) ? now : call[`${role}_seen_at`])),
  );
  return call.together_ms + Math.max(0, until - call.together_since);
}

/** The columns after one side connects, or leaves (with a null connection). */
export function withConnection(call, role, connection, now) {
  const change = { [`${role}_connection`]: connection, [`${role}_seen_at`]: now };
  const together = countPresent({ ...call, ...change }, now) === CALL_ROLES.length;
  return { ...change, together_ms: togetherMs(call, now), together_since: together ? now : null };
}

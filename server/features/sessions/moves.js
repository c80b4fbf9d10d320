// Every way that a session ends. Other features join in through `session.<status>` reactions.
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { tellPatientApp } from '#platform/patient-events.js';
import { react } from '#platform/reactions.js';
import { announce, announceChange } from '#platform/realtime/bus.js';
import { togetherMs, withConnection } from '#rules/sessions/call-time.js';
import {
  JOIN_CLOSES_AFTER,
  SECONDS_TO_COMPLETE,
  tookPlace,
  whyNotCancel,
  whyNotNoShow,
} from '#rules/sessions/moves.js';
import { SECOND } from '#rules/time.js';
import { lockSession, presentSession, readSession } from './queries.js';

export const roomTopic = sessionId => `room:${sessionId}`;

/** Changes a locked session, and gives it as it now stands. */
export async function updateSession(tx, session, columns) {
  await tx.db.updateTable('sessions').set(columns).where('id', '=', session.id).execute();
  announceChange(tx, session.provider_id, 'sessions');
  return presentSession(tx, { ...session, ...columns });
}

async function close(tx, session, status, columns = {}) {
  const now = tx.clock.now();
  const stoppedCall = { together_ms: togetherMs(session, now), together_since: null };
  const closed = await updateSession(tx, session, { ...columns, ...stoppedCall, status, closed_at: now });
  await audit(tx, `session.${status}`, session.id);
  await tellPatientApp(tx, `session.${status}`, {
    session_id: session.id,
    provider_id: session.provider_id,
    patient_id: session.patient_id,
    ...columns,
  });
  await react(tx, `session.${status}`, closed);
  // Read again, since a reaction may have refunded it.
  return readSession(tx, session.id);
}

const hangUp = (tx, sessionId) => announce(tx, roomTopic(sessionId), { frame: { type: 'call.ended' } });

/** `by` is `provider` or `patient`. A repeat by the same side changes nothing. */
export const cancelSession = (context, sessionId, { by, reason }) =>
  transact(context, async tx => {
    const session = await lockSession(tx, sessionId);
    if (session.cancelled_by === by && session.cancel_reason === reason) return session;
    const refusal = whyNotCancel(session);
    if (refusal) throw refusal;
    hangUp(tx, sessionId);
    return close(tx, session, 'cancelled', { cancelled_by: by, cancel_reason: reason });
  });

export const markNoShow = (context, sessionId) =>
  transact(context, async tx => {
    const session = await lockSession(tx, sessionId);
    if (session.status === 'no_show') return session;
    const refusal = whyNotNoShow(session, tx.clock.now());
    if (refusal) throw refusal;
    hangUp(tx, sessionId);
    return close(tx, session, 'no_show');
  });

/** The provider hangs up. A call too short to count leaves the session in progress. */
export const endCall = (context, sessionId) =>
  transact(context, async tx => {
    const session = await lockSession(tx, sessionId);
    hangUp(tx, sessionId);
    if (session.status !== 'in_progress') return session;
    if (tookPlace(session)) return close(tx, session, 'completed');
    return updateSession(tx, session, withConnection(session, 'provider', null, tx.clock.now()));
  });

/** A call that is still running goes on; only the session's state moves. */
export async function completeOverdueSessions(context) {
  const overdue = await context.db
    .selectFrom('sessions')
    .select('id')
    .where('status', '=', 'in_progress')
    .where('ends_at', '<=', new Date(context.clock.now() - JOIN_CLOSES_AFTER))
    .where(where =>
      where.or([
        where('together_ms', '>=', SECONDS_TO_COMPLETE * SECOND),
        where('together_since', 'is not', null),
      ]),
    )
    .execute();
  for (const { id } of overdue) {
    await transact(context, async tx => {
      const session = await lockSession(tx, id);
      if (session.status === 'in_progress' && tookPlace(session)) await close(tx, session, 'completed');
    });
  }
}

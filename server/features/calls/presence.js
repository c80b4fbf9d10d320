// Who is in a call. It is kept on the session's row, so that any server can time it.
import { sql } from 'kysely';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { announce } from '#platform/realtime/bus.js';
import { CALL_ROLES, countPresent, withConnection } from '#rules/sessions/call-time.js';
import { isUnfinished, whyNotJoin } from '#rules/sessions/moves.js';
import { roomTopic, updateSession } from '../sessions/moves.js';
import { lockSession } from '../sessions/queries.js';

async function seat(tx, session, role, connectionId, columns = {}) {
  const now = tx.clock.now();
  const change = withConnection(session, role, connectionId, now);
  if (!isUnfinished(session)) change.together_since = null;
  const updated = await updateSession(tx, session, { ...change, ...columns });
  announce(tx, roomTopic(session.id), { frame: { type: 'call.peers', count: countPresent(updated, now) } });
}

/** A side has one seat: a new connection takes it from the old one. */
export const enterCall = (context, { sessionId, role, connectionId }) =>
  transact(context, async tx => {
    const session = await lockSession(tx, sessionId);
    const refusal = whyNotJoin(session, tx.clock.now());
    if (refusal) throw refusal;
    announce(tx, roomTopic(sessionId), { seated: { role, connectionId } });
    await seat(tx, session, role, connectionId, { status: 'in_progress' });
    await audit(tx, 'call.joined', sessionId, { role });
    tx.seatsHere.set(connectionId, { sessionId, role });
  });

export const leaveCall = (context, { sessionId, role, connectionId }) =>
  transact(context, async tx => {
    tx.seatsHere.delete(connectionId);
    const session = await lockSession(tx, sessionId);
    if (session[`${role}_connection`] === connectionId) await seat(tx, session, role, null);
  });

/** Vouches for this server's connections. If it dies, their calls count up to the last of these. */
export async function confirmPresence({ db, clock, seatsHere }) {
  for (const role of CALL_ROLES) {
    const seats = [...seatsHere].filter(([, held]) => held.role === role);
    if (seats.length === 0) continue;
    await db
      .updateTable('sessions')
      .set({ [`${role}_seen_at`]: clock.now() })
      .where('id', '=', sql`any(${seats.map(([, held]) => held.sessionId)})`)
      .where(`${role}_connection`, '=', sql`any(${seats.map(([connectionId]) => connectionId)})`)
      .execute();
  }
}

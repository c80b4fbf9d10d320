import { sql } from 'kysely';
import { readPage } from '#platform/database/paging.js';
import { oneOrNotFound } from '#platform/database/rows.js';
import { togetherMs } from '#rules/sessions/call-time.js';
import { SECOND } from '#rules/time.js';

/** Adds what the rules and the app read of the call. */
export const presentSession = ({ clock }, row) =>
  Object.assign(row, {
    together_seconds: Math.floor(togetherMs(row, clock.now()) / SECOND),
    patient_joined: row.patient_seen_at !== null,
  });

/** A provider sees their own sessions. The patient app and timed work see all. */
const selectSessions = ({ db, provider }) =>
  db
    .selectFrom('sessions')
    .innerJoin('patients', 'patients.id', 'sessions.patient_id')
    .selectAll('sessions')
    .select('patients.full_name as patient_name')
    .$if(Boolean(provider), sessions => sessions.where('provider_id', '=', provider.id));

const byId = (context, sessionId) => selectSessions(context).where('sessions.id', '=', sessionId);

// Written as literals, so that the partial index applies to a prepared statement.
const onlyUnfinished = sessions => sessions.where(sql`status in ('booked', 'in_progress')`);

export const readSession = async (context, sessionId) =>
  presentSession(context, await oneOrNotFound(byId(context, sessionId)));

/** Every change to a session, and to its money, starts here. */
export const lockSession = async (context, sessionId) =>
  presentSession(context, await oneOrNotFound(byId(context, sessionId).forNoKeyUpdate('sessions')));

export async function listSessions(context, { from, to, patient_id: patientId, unfinished, order, ...page }) {
  const query = selectSessions(context)
    .$if(Boolean(from), sessions => sessions.where('starts_at', '>=', from))
    .$if(Boolean(to), sessions => sessions.where('starts_at', '<', to))
    .$if(Boolean(patientId), sessions => sessions.where('patient_id', '=', patientId))
    .$if(Boolean(unfinished), onlyUnfinished);
  const list = await readPage(query, page, { by: ['starts_at', 'sessions.id'], order });
  return { ...list, items: list.items.map(row => presentSession(context, row)) };
}

export const listUnfinishedBetween = (context, from, to) =>
  selectSessions(context)
    .clearSelect()
    .select([
      'sessions.id',
      'patient_id',
      'patients.full_name as patient_name',
      'starts_at',
      'ends_at',
      'status',
    ])
    .$call(onlyUnfinished)
    .where('starts_at', '<', to)
    .where('ends_at', '>', from)
    .orderBy('starts_at')
    .execute();

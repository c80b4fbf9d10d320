import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { readSession } from '#features/sessions/queries.js';
import { audit, auditEach } from '#platform/audit.js';
import { findRepeat, insertOnce } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { announceChange } from '#platform/realtime/bus.js';
import { noteRefusals } from '#rules/notes/refusals.js';
import { readNote } from './queries.js';

/**
 * Stores, pins and audits in one statement. It gives nothing if the session is someone else's or has a note.
 * High risk always pins. Writing up an older session never lifts the pin of a newer one.
 */
async function storeNote(context, { id = randomUUID(), session_id: sessionId, text, mood, risk }) {
  const { rows } = await sql`
    with session as (
      select id, provider_id, patient_id, starts_at from sessions
      where id = ${sessionId} and provider_id = ${context.provider.id}
    ), note as (
      insert into session_notes (id, session_id, text, mood, risk, submitted_at)
      select ${id}, id, ${text}, ${mood}, ${risk}, ${context.clock.now()} from session
      on conflict do nothing
      returning *
    ), pin as (
      update care_links set
        pinned = risk = 'high' or (pinned and coalesce(latest_noted_start > starts_at, false)),
        latest_noted_start = greatest(latest_noted_start, starts_at)
      from session, note
      where care_links.provider_id = session.provider_id and care_links.patient_id = session.patient_id
    ), audited as (${auditEach(context, 'note.submitted', 'note')})
    select note.*, patient_id, starts_at from note, session`.execute(context.db);
  return rows[0];
}

export async function submitNote(context, note) {
  const stored = await storeNote(context, note);
  if (stored) {
    announceChange(context, context.provider.id, 'session-notes', 'patients');
    return { ...stored, addenda: [] };
  }
  await readSession(context, note.session_id);
  if (await findRepeat(context, 'session_notes', note)) return readNote(context, note.id);
  throw noteRefusals.note_locked();
}

export const addAddendum = (context, noteId, addendum) =>
  transact(context, async tx => {
    const note = await readNote(tx, noteId);
    const { created } = await insertOnce(
      tx,
      'note_addenda',
      { ...addendum, note_id: note.id },
      { created_at: tx.clock.now() },
    );
    if (created) await audit(tx, 'note.addendum_added', note.id);
    announceChange(tx, tx.provider.id, 'session-notes');
    return readNote(tx, note.id);
  });

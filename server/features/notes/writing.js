import { lockOwnPatient } from '#features/patients/care-lock.js';
import { setPinned } from '#features/patients/care.js';
import { readSession } from '#features/sessions/queries.js';
import { audit } from '#platform/audit.js';
import { findRepeat, insertOnce } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { announceChange } from '#platform/realtime/bus.js';
import { noteRefusals } from '#rules/notes/refusals.js';
import { readNote, selectOwnNotes } from './queries.js';

/** High risk always pins. Writing up an older session never lifts the pin of a newer one. */
async function pinByRisk(tx, session, risk) {
  if (risk === 'high') return setPinned(tx, session.patient_id, true);
  const newer = await selectOwnNotes(tx)
    .where('patient_id', '=', session.patient_id)
    .where('starts_at', '>', session.starts_at)
    .limit(1)
    .executeTakeFirst();
  if (!newer) await setPinned(tx, session.patient_id, false);
}

export const submitNote = (context, note) =>
  transact(context, async tx => {
    const session = await readSession(tx, note.session_id);
    await lockOwnPatient(tx, session.patient_id);
    if (await findRepeat(tx, 'session_notes', note)) return readNote(tx, note.id);
    if (await selectOwnNotes(tx).where('session_id', '=', session.id).executeTakeFirst())
      throw noteRefusals.note_locked();

    const { row } = await insertOnce(tx, 'session_notes', note, { submitted_at: tx.clock.now() });
    await pinByRisk(tx, session, note.risk);
    await audit(tx, 'note.submitted', row.id);
    announceChange(tx, tx.provider.id, 'session-notes');
    return readNote(tx, row.id);
  });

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

import { requireOwnPatient } from '#features/patients/care.js';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { oneOrNotFound } from '#platform/database/rows.js';

/** Notes are their author's alone. */
const selectOwnNotes = ({ db, provider }) =>
  db
    .selectFrom('session_notes')
    .innerJoin('sessions', 'sessions.id', 'session_notes.session_id')
    .selectAll('session_notes')
    .select(['patient_id', 'starts_at'])
    .where('provider_id', '=', provider.id);

async function withAddenda({ db }, notes) {
  if (notes.length === 0) return [];
  const noteIds = notes.map(note => note.id);
  const addenda = await db
    .selectFrom('note_addenda')
    .selectAll()
    .where('note_id', 'in', noteIds)
    .orderBy('created_at')
    .execute();
  return notes.map(note => ({ ...note, addenda: addenda.filter(addendum => addendum.note_id === note.id) }));
}

export async function readNote(context, noteId) {
  const row = await oneOrNotFound(selectOwnNotes(context).where('session_notes.id', '=', noteId));
  const [note] = await withAddenda(context, [row]);
  return note;
}

export async function listNotes(context, { patient_id: patientId, session_id: sessionId, ...page }) {
  await requireOwnPatient(context, patientId);
  const query = selectOwnNotes(context)
    .where('patient_id', '=', patientId)
    .$if(Boolean(sessionId), notes => notes.where('session_id', '=', sessionId));
  const list = await readPage(query, page, { by: ['starts_at', 'session_notes.id'], order: 'desc' });
  if (list.items.length > 0) await audit(context, 'notes.read', patientId);
  return { ...list, items: await withAddenda(context, list.items) };
}

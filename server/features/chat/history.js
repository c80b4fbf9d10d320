import { readPage } from '#platform/database/paging.js';
import { oneOrNotFound } from '#platform/database/rows.js';
import { readPatient } from '../patients/records.js';
import { MESSAGE_FIELDS } from './replies.js';
import { ownThreadKey, selectThread } from './threads.js';

const selectMessages = ({ db }) => db.selectFrom('messages').select(MESSAGE_FIELDS);

async function listInThread(context, key, { before_seq: beforeSeq, order, ...page }) {
  const thread = await oneOrNotFound(selectThread(context, key));
  const query = selectMessages(context)
    .where('thread_id', '=', thread.id)
    .$if(beforeSeq !== undefined, messages => messages.where('seq', '<', beforeSeq));
  return readPage(query, page, { by: ['seq'], order });
}

export const listThreadMessages = (context, threadId, search) =>
  listInThread(context, ownThreadKey(context, threadId), search);

/** With one provider or with all. Within a thread `sent_at` rises with `seq`, so both give one order. */
export async function listPatientMessages(context, patientId, { provider_id: providerId, ...search }) {
  if (providerId) return listInThread(context, { provider_id: providerId, patient_id: patientId }, search);

  await readPatient(context, patientId);
  const query = selectMessages(context).where('patient_id', '=', patientId);
  return readPage(query, search, { by: ['sent_at', 'id'], order: search.order });
}

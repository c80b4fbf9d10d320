import { sql } from 'kysely';
import { selectThread } from './threads.js';

/** Events lose their text but keep their place, since the patient app's cursor counts on it. */
export async function eraseChats(tx, { id: providerId }) {
  // A message on its way in is stored first, and so is erased with the rest.
  await selectThread(tx, { provider_id: providerId }).forUpdate().execute();
  await sql`
    update patient_events
    set data = data || '{"body": "", "attachment_path": null, "attachment_name": null, "erased": true}'
    from chat_threads join messages on messages.thread_id = chat_threads.id
    where chat_threads.provider_id = ${providerId} and patient_events.id = messages.event_id`.execute(tx.db);
  await tx.db.deleteFrom('chat_threads').where('provider_id', '=', providerId).execute();
  await tx.db
    .deleteFrom('files')
    .where('owner_id', '=', providerId)
    .where('purpose', '=', 'attachment')
    .execute();
}

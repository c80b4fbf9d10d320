// Once a message holds a file, the file is the thread's provider's, whichever side uploaded it.
import { idOfFile, pathOfFile } from '#platform/files.js';
import { fileRefusals } from '#rules/files.js';

const selectHolders = (db, path) =>
  db.selectFrom('messages').select('id').where('attachment_path', '=', path);

/** Takes the sender's own new upload, or a file of this thread, so that none crosses to another patient. */
export function claimAttachment({ db }, thread, { sender_role: role, attachment_path: path }) {
  const uploaderId = role === 'provider' ? thread.provider_id : null;
  return db
    .updateTable('files')
    .set({ claimed: true, owner_id: thread.provider_id })
    .where('id', '=', idOfFile(path))
    .where('purpose', '=', 'attachment')
    .where(({ or, and, exists }) =>
      or([
        and({ owner_id: uploaderId, claimed: false }),
        exists(selectHolders(db, path).where('thread_id', '=', thread.id)),
      ]),
    )
    .returning(['content_type as attachment_type', 'size as attachment_size'])
    .executeTakeFirstOrThrow(() => fileRefusals.file_unavailable().at('attachment_path'));
}

/** The patient app reads its own uploads, and a provider's only once they are sent. */
export async function mayReadAttachment({ db, provider }, file) {
  if (provider) return file.owner_id === provider.id;
  return file.owner_id === null || Boolean(await selectHolders(db, pathOfFile(file.id)).executeTakeFirst());
}

// Files live in the database, sealed, so that they commit and restore with their records.
import { createHash, randomUUID } from 'node:crypto';
import { fileRefusals } from '#rules/files.js';

export const pathOfFile = fileId => fileId && `/files/${fileId}`;

export const idOfFile = path => path && path.slice('/files/'.length);

/** A file that is not `claimed` by a record is swept after a day. Gives `{id, path, sha256}`. */
export async function storeFile(
  { db, clock, vault },
  { purpose, ownerId = null, contentType, bytes, claimed = false },
) {
  const id = randomUUID();
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  await db
    .insertInto('files')
    .values({
      id,
      purpose,
      owner_id: ownerId,
      content_type: contentType,
      size: bytes.length,
      sha256,
      sealed_bytes: vault.seal(bytes),
      claimed,
      created_at: clock.now(),
    })
    .execute();
  return { id, path: pathOfFile(id), sha256 };
}

/**
 * Attaches an upload to a record. It must be the owner's own, or an unclaimed one with no owner
 * (a sign-up's, or the patient app's). Gives `{id, content_type, size}`.
 */
export const claimFile = ({ db }, { path, purpose, ownerId, field }) =>
  db
    .updateTable('files')
    .set({ claimed: true, owner_id: ownerId })
    .where('id', '=', idOfFile(path))
    .where('purpose', '=', purpose)
    .where(({ or, and }) => or([and({ owner_id: ownerId }), and({ owner_id: null, claimed: false })]))
    .returning(['id', 'content_type', 'size'])
    .executeTakeFirstOrThrow(() => fileRefusals.file_unavailable().at(field));

export async function readFileBytes({ db, vault }, fileId) {
  const file = await db
    .selectFrom('files')
    .select('sealed_bytes')
    .where('id', '=', fileId)
    .executeTakeFirstOrThrow();
  return vault.unseal(file.sealed_bytes);
}

import { fileTypeFromBuffer } from 'file-type';
import { storeFile } from '#platform/files.js';
import { requireAccess } from '#platform/http/access.js';
import { FILE_TYPES, fileRefusals, UPLOAD_PURPOSES } from '#rules/files.js';
import { DAY } from '#rules/time.js';

const UPLOADERS = { licence: 'public', attachment: ['practice', 'patient_service'], bank_letter: 'practice' };

const tooLarge = () => fileRefusals.file_too_large().at('file');

function refuseBrokenForm(error) {
  throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : fileRefusals.upload_incomplete();
}

export async function receiveUpload(context, request) {
  const part = await request.file().catch(refuseBrokenForm);
  const purpose = part?.fields.purpose?.value;
  if (!UPLOAD_PURPOSES.includes(purpose)) throw fileRefusals.upload_incomplete();
  requireAccess(UPLOADERS[purpose], context.caller);

  const bytes = await part.toBuffer().catch(refuseBrokenForm);
  // `toBuffer` misses the cut when a chunk ends exactly at the limit.
  if (part.file.truncated) throw tooLarge();
  const contentType = (await fileTypeFromBuffer(bytes))?.mime;
  if (!FILE_TYPES.includes(contentType)) throw fileRefusals.file_type_unsupported().at('file');

  const file = await storeFile(context, { purpose, ownerId: context.provider?.id, contentType, bytes });
  return { ...file, content_type: contentType };
}

export const sweepUnclaimedFiles = ({ db, clock }) =>
  db
    .deleteFrom('files')
    .where('claimed', '=', false)
    .where('created_at', '<', new Date(clock.now() - DAY))
    .execute();

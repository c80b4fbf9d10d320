import { audit } from '#platform/audit.js';
import { oneOrNotFound } from '#platform/database/rows.js';
import { readFileBytes } from '#platform/files.js';
import { generalRefusals } from '#rules/general-refusals.js';

/** The feature that holds a file decides who reads it, by a function under `fileReaders[purpose]`. */
export async function download(context, { params }, reply) {
  const file = await oneOrNotFound(
    context.db
      .selectFrom('files')
      .select(['id', 'purpose', 'owner_id', 'content_type'])
      .where('id', '=', params.id),
  );
  const mayRead = context.features.map(feature => feature.fileReaders?.[file.purpose]).find(Boolean);
  if (!(await mayRead?.(context, file))) throw generalRefusals.not_found();

  await audit(context, 'file.opened', file.id);
  const extension = file.content_type.split('/')[1];
  return reply
    .type(file.content_type)
    .header('content-disposition', `attachment; filename="${file.purpose}-${file.id}.${extension}"`)
    .header('x-content-type-options', 'nosniff')
    .send(await readFileBytes(context, file.id));
}

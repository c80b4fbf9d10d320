import { audit } from '#platform/audit.js';
import { oneOrNotFound } from '#platform/database/rows.js';
import { readFileBytes } from '#platform/files.js';
import { generalRefusals } from '#rules/general-refusals.js';

const hookFor = ({ features }, kind, { purpose }) =>
  features.map(feature => feature[kind]?.[purpose]).find(Boolean);

/**
 * The feature that holds a file decides who reads it, by a function under `fileReaders[purpose]`.
 * One under `fileStandIns[purpose]` may give the id of a file of the same type to send in its place.
 */
export async function download(context, { params }, reply) {
  const file = await oneOrNotFound(
    context.db
      .selectFrom('files')
      .select(['id', 'purpose', 'owner_id', 'content_type'])
      .where('id', '=', params.id),
  );
  const mayRead = hookFor(context, 'fileReaders', file);
  if (!(await mayRead?.(context, file))) throw generalRefusals.not_found();

  const sentId = (await hookFor(context, 'fileStandIns', file)?.(context, file)) ?? file.id;
  await audit(context, 'file.opened', sentId);
  const extension = file.content_type.split('/')[1];
  return reply
    .type(file.content_type)
    .header('content-disposition', `attachment; filename="${file.purpose}-${sentId}.${extension}"`)
    .header('x-content-type-options', 'nosniff')
    .send(await readFileBytes(context, sentId));
}

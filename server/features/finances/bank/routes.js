import { z } from 'zod';
import { instant, listOf, string, uuid } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { choice, id, pageQuery } from '#rules/fields.js';
import { MAX_FILE_BYTES } from '#rules/files.js';
import { listBatches, makeBatch, readBatchFile } from './batches.js';
import { importBankFile } from './import.js';
import { TRANSFER_FILE_VERSIONS } from './transfer-file.js';

const batchReply = z.object({ id: uuid, payout_ids: z.array(uuid), created_at: instant });

const importReply = z.object({
  applied: z.array(z.object({ payout_id: uuid, status: string, reason: string.nullable() })),
  unmatched: z.array(
    z
      .object({
        reference: string,
        payout_id: uuid,
        status: string,
        reason: string,
        amount: string,
        currency: string,
      })
      .partial()
      .extend({ problem: string, message: string }),
  ),
});

export const bankRoutes = [
  post(
    '/operator/payout-batches',
    {
      access: 'operator',
      summary: 'Put every requested payout in a new batch',
      body: z.object({ id: id.optional() }),
      reply: batchReply,
    },
    (context, { body }) => makeBatch(context, body),
  ),
  get(
    '/operator/payout-batches',
    { access: 'operator', summary: 'Batches, newest first', query: pageQuery, reply: listOf(batchReply) },
    (context, { query }) => listBatches(context, query),
  ),
  get(
    '/operator/payout-batches/:id/file',
    {
      access: 'operator',
      summary: 'A batch as a pain.001 file',
      query: z.object({ version: choice(TRANSFER_FILE_VERSIONS).default('03') }),
      produces: ['application/xml'],
    },
    async (context, { params, query }, reply) => {
      const file = await readBatchFile(context, params.id, query.version);
      return reply.type('application/xml; charset=utf-8').send(file);
    },
  ),
  post(
    '/operator/bank-files',
    {
      access: 'operator',
      summary: 'Settle payouts from a pain.002 or camt.053',
      consumes: ['application/xml'],
      bodyLimit: MAX_FILE_BYTES,
      reply: importReply,
    },
    (context, { body }) => importBankFile(context, body),
  ),
];

import { z } from 'zod';
import { owedReply } from '#features/finances/replies.js';
import { instant, listOf, string, uuid } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { DELETION_STATUSES } from '#rules/accounts/deletion.js';
import { deletionRequest } from '#rules/accounts/schemas.js';
import { pageQuery } from '#rules/fields.js';
import { carryOutDeletions } from './carrying-out.js';
import { requestDeletion } from './closing-account.js';
import { listDeletionRequests, presentRequest } from './queries.js';

const requestReply = z.object({
  id: uuid,
  provider_id: uuid,
  status: z.enum(DELETION_STATUSES),
  requested_at: instant,
  due_at: instant,
  done_at: instant.nullable(),
});

const listedRequestReply = requestReply.extend({
  owed: owedReply.shape.items,
  payee: z
    .object({ full_name: string, email: string.nullable(), bank_account: owedReply.shape.bank_account })
    .nullable(),
});

export const deletion = {
  name: 'deletion',
  jobs: [carryOutDeletions],
  routes: [
    post(
      '/deletion-requests',
      {
        access: 'account',
        summary: 'Close your account now, and have its data erased within 30 days',
        body: deletionRequest,
        reply: requestReply,
      },
      (context, { body }) => requestDeletion(context, body).then(presentRequest),
    ),
    get(
      '/operator/deletion-requests',
      {
        access: 'operator',
        summary: 'Deletion requests, open and done, with anything still owed',
        query: pageQuery,
        reply: listOf(listedRequestReply),
      },
      (context, { query }) => listDeletionRequests(context, query),
    ),
  ],
};

import { lockProvider } from '#features/accounts/providers.js';
import { eraseBankDetails, owedTo, payOutClosedAccount } from '#features/finances/closing.js';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { erasureDueAt } from '#rules/accounts/deletion.js';
import { eraseProvider } from './erasure.js';

const selectUnsettled = ({ db }) =>
  db.selectFrom('deletion_requests').selectAll().where('contact_email', 'is not', null);

const updateRequest = ({ db }, request, columns) =>
  db.updateTable('deletion_requests').set(columns).where('id', '=', request.id).execute();

async function eraseOnceDue(tx, provider, request) {
  const now = tx.clock.now();
  if (request.status === 'done' || now < erasureDueAt(request)) return;
  await eraseProvider(tx, provider);
  await updateRequest(tx, request, { status: 'done', done_at: now });
  await audit(tx, 'deletion.done', provider.id);
}

const payWhatHasCleared = (tx, provider) => payOutClosedAccount(tx, provider.id);

async function forgetPayeeOnceSettled(tx, provider, request) {
  if (request.status !== 'done' || (await owedTo(tx, provider.id)).items.length > 0) return;
  await eraseBankDetails(tx, provider.id);
  await updateRequest(tx, request, { contact_email: null });
  await audit(tx, 'deletion.settled', provider.id);
}

const STEPS = [eraseOnceDue, payWhatHasCleared, forgetPayeeOnceSettled];

/** Reads the request under its provider's lock, since another server may be taking the same step. */
const takeStep = (context, providerId, step) =>
  transact(context, async tx => {
    const provider = await lockProvider(tx, providerId);
    const request = await selectUnsettled(tx).where('provider_id', '=', providerId).executeTakeFirst();
    if (request) await step(tx, provider, request);
  });

/** Each step commits alone, so a failure holds up neither another request nor, in paying, an erasure. */
export async function carryOutDeletions(context) {
  for (const request of await selectUnsettled(context).orderBy('requested_at').execute()) {
    for (const step of STEPS) {
      await takeStep(context, request.provider_id, step).catch(error =>
        context.log.error({ err: error, request: request.id, step: step.name }, 'deletion step failed'),
      );
    }
  }
}

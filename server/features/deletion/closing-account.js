// What a deletion request does at once.
import { lockProvider } from '#features/accounts/providers.js';
import { announceToReviewers } from '#features/accounts/reviewers.js';
import { closeSignIns } from '#features/accounts/sign-ins.js';
import { payOutClosedAccount } from '#features/finances/closing.js';
import { cancelSession, endCall } from '#features/sessions/moves.js';
import { listUnfinishedBetween, lockSession } from '#features/sessions/queries.js';
import { audit } from '#platform/audit.js';
import { insertOnce } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { PRACTICE_CLOSED } from '#rules/accounts/deletion.js';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { JOIN_CLOSES_AFTER, whyNotCancel } from '#rules/sessions/moves.js';

/** Cancels, and so refunds, whatever could still be joined. A call that has already counted is completed. */
async function endComingSessions(tx, provider) {
  const reason = PRACTICE_CLOSED[provider.language];
  const stillOpen = new Date(tx.clock.now() - JOIN_CLOSES_AFTER);
  for (const { id } of await listUnfinishedBetween(tx, stillOpen, 'infinity')) {
    if (whyNotCancel(await lockSession(tx, id))) await endCall(tx, id);
    else await cancelSession(tx, id, { by: 'provider', reason });
  }
}

export const requestDeletion = (context, { id, email }) =>
  transact(context, async tx => {
    // A booking takes this lock too, so none can slip in behind the cancellations.
    const provider = await lockProvider(tx, tx.provider.id);
    if (provider.closed_at) throw generalRefusals.not_signed_in();
    if (email !== provider.email) throw accountRefusals.email_mismatch().at('email');

    const now = tx.clock.now();
    await tx.db
      .updateTable('providers')
      .set({ closed_at: now, is_reviewer: false })
      .where('id', '=', provider.id)
      .execute();
    await closeSignIns(tx, provider.id);
    await endComingSessions(tx, provider);
    await payOutClosedAccount(tx, provider.id);

    const content = { id, provider_id: provider.id, contact_email: email };
    const { row: request } = await insertOnce(tx, 'deletion_requests', content, { requested_at: now });
    await audit(tx, 'deletion.requested', provider.id);
    await announceToReviewers(tx, 'review');
    return request;
  });

import { confirmPassword } from '#features/accounts/passwords.js';
import { lockProvider } from '#features/accounts/providers.js';
import { announceToReviewers } from '#features/accounts/reviewers.js';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { findRepeat, insertOnce, oneOrNotFound } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { claimFile } from '#platform/files.js';
import { announceChange } from '#platform/realtime/bus.js';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { maskIban } from '#rules/money/iban.js';
import { BANK_ACCOUNT_CHANGED, moneyRefusals } from '#rules/money/refusals.js';
import { failUnsentPayouts } from './payouts.js';

const selectAccounts = ({ db }) => db.selectFrom('bank_accounts').selectAll('bank_accounts');

const inFull = ({ vault }, row) => ({
  ...row,
  iban: vault.unseal(row.sealed_iban).toString(),
  verified: row.status === 'verified',
});

function masked(context, row) {
  const account = inFull(context, row);
  return { ...account, iban: maskIban(account.iban) };
}

/** Replaces `context.provider`'s account with one that waits for review. */
export async function addBankAccount(context, request) {
  // Outside the transaction, or a refusal would roll back the count of wrong passwords.
  await confirmPassword(context, request.password);
  return transact(context, async tx => {
    const provider = await lockProvider(tx, tx.provider.id);
    const content = {
      id: request.id,
      provider_id: provider.id,
      holder_name: request.holder_name,
      iban_fingerprint: tx.vault.fingerprint(request.iban),
      letter_path: request.letter_path ?? null,
    };
    const repeat = await findRepeat(tx, 'bank_accounts', content);
    if (repeat) return masked(tx, repeat);

    if (content.letter_path) {
      const letter = { path: content.letter_path, purpose: 'bank_letter', field: 'letter_path' };
      await claimFile(tx, { ...letter, ownerId: provider.id });
    }
    await tx.db
      .updateTable('bank_accounts')
      .set({ status: 'replaced' })
      .where('provider_id', '=', provider.id)
      .where('status', '<>', 'replaced')
      .execute();
    await failUnsentPayouts(tx, provider.id, BANK_ACCOUNT_CHANGED[provider.language]);
    const { row } = await insertOnce(tx, 'bank_accounts', content, {
      sealed_iban: tx.vault.seal(request.iban),
      created_at: tx.clock.now(),
    });
    await audit(tx, 'bank_account.added', row.id);
    announceChange(tx, provider.id, 'bank-accounts');
    await announceToReviewers(tx, 'review');
    return masked(tx, row);
  });
}

/** Newest first, so the current account leads. */
export async function listOwnBankAccounts(context, page) {
  const own = selectAccounts(context).where('provider_id', '=', context.provider.id);
  const list = await readPage(own, page, { by: ['position'], order: 'desc' });
  return { ...list, items: list.items.map(row => masked(context, row)) };
}

export async function listBankAccountsToReview(context, page) {
  const waiting = selectAccounts(context)
    .innerJoin('providers', 'providers.id', 'bank_accounts.provider_id')
    .select('providers.full_name as provider_name')
    .where('bank_accounts.status', '=', 'pending')
    .where('provider_id', '<>', context.provider.id);
  const list = await readPage(waiting, page, { by: ['position'] });
  return { ...list, items: list.items.map(row => inFull(context, row)) };
}

const review = (context, accountId, verdict) =>
  transact(context, async tx => {
    const read = () => oneOrNotFound(selectAccounts(tx).where('id', '=', accountId));
    const owner = await lockProvider(tx, (await read()).provider_id);
    if (owner.id === tx.provider.id) throw accountRefusals.own_review();
    const account = await read();
    if (account.status === verdict.status) return masked(tx, account);
    if (account.status !== 'pending') throw moneyRefusals.bank_account_not_pending();

    const columns = { ...verdict, reviewer_id: tx.provider.id, reviewed_at: tx.clock.now() };
    await tx.db.updateTable('bank_accounts').set(columns).where('id', '=', accountId).execute();
    await audit(tx, `bank_account.${verdict.status}`, accountId);
    announceChange(tx, owner.id, 'bank-accounts');
    await announceToReviewers(tx, 'review');
    return masked(tx, { ...account, ...columns });
  });

/** `context.provider` is the reviewer. */
export const approveBankAccount = (context, accountId) => review(context, accountId, { status: 'verified' });

export const rejectBankAccount = (context, accountId, reason) =>
  review(context, accountId, { status: 'rejected', rejection_reason: reason });

/** A reviewer sees a letter once it is attached to an account. */
export async function mayReadBankLetter({ db, provider }, file) {
  if (provider?.id === file.owner_id) return true;
  if (!provider?.is_reviewer) return false;
  const { claimed } = await db
    .selectFrom('files')
    .select('claimed')
    .where('id', '=', file.id)
    .executeTakeFirstOrThrow();
  return claimed;
}

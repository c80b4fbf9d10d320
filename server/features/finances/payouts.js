// Every change to a payout runs under its provider's lock.
import { lockProvider } from '#features/accounts/providers.js';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { findRepeat, insertOnce, oneOrNotFound } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { announceChange } from '#platform/realtime/bus.js';
import { whyNotAmount } from '#rules/money/payouts.js';
import { moneyRefusals } from '#rules/money/refusals.js';
import { postForPayout } from './journal.js';
import { readBalances } from './ledger.js';

const selectPayouts = ({ db }) => db.selectFrom('payouts').selectAll('payouts');

const readPayout = (context, payoutId) => oneOrNotFound(selectPayouts(context).where('id', '=', payoutId));

async function recordChange(tx, payout) {
  await audit(tx, `payout.${payout.status}`, payout.id);
  announceChange(tx, payout.provider_id, 'payouts', 'balances', 'ledger-entries');
  return payout;
}

async function requirePayable(tx, request) {
  const balances = await readBalances(tx, request.provider_id);
  const refusal = whyNotAmount({
    amountMinor: request.amount_minor,
    availableMinor: balances.find(({ currency }) => currency === request.currency)?.available_minor ?? 0,
    currency: request.currency,
  });
  if (refusal) throw refusal;
  if (!request.bank_account_id) throw moneyRefusals.bank_account_unverified();
  const account = await oneOrNotFound(
    tx.db
      .selectFrom('bank_accounts')
      .select('status')
      .where('provider_id', '=', request.provider_id)
      .where('id', '=', request.bank_account_id),
  );
  if (account.status !== 'verified') throw moneyRefusals.bank_account_unverified();
}

/** The caller holds the provider's lock, and has checked the amount. */
export async function openPayout(tx, content) {
  const { row } = await insertOnce(tx, 'payouts', content, { requested_at: tx.clock.now() });
  await postForPayout(tx, row, 'payout_requested');
  return recordChange(tx, row);
}

/** For money that the operator has already sent by other means. */
export async function recordPayoutByHand(tx, content) {
  const payout = await openPayout(tx, { ...content, status: 'paid', paid_at: tx.clock.now() });
  await postForPayout(tx, payout, 'payout_paid');
}

/** Takes the amount from `context.provider`'s available balance at once. */
export const requestPayout = (context, request) =>
  transact(context, async tx => {
    const provider = await lockProvider(tx, tx.provider.id);
    const content = {
      id: request.id,
      provider_id: provider.id,
      amount_minor: request.amount_minor,
      currency: request.currency,
      bank_account_id: request.bank_account_id ?? null,
    };
    const repeat = await findRepeat(tx, 'payouts', content);
    if (repeat) return repeat;

    await requirePayable(tx, content);
    return openPayout(tx, content);
  });

const updatePayout = async (tx, payout, columns) =>
  recordChange(
    tx,
    await tx.db
      .updateTable('payouts')
      .set(columns)
      .where('id', '=', payout.id)
      .returningAll()
      .executeTakeFirst(),
  );

/** The payouts whose columns equal `match`. Providers are locked in one order, so that two callers cannot deadlock. */
export async function lockAndRead(tx, match) {
  const read = () =>
    selectPayouts(tx)
      .where(({ and }) => and(match))
      .orderBy('position')
      .execute();
  const providerIds = new Set((await read()).map(payout => payout.provider_id));
  for (const providerId of [...providerIds].sort()) await lockProvider(tx, providerId);
  return (await read()).filter(payout => providerIds.has(payout.provider_id));
}

export const markSent = (tx, payout, batch) =>
  updatePayout(tx, payout, { status: 'processing', batch_id: batch.id, sent_at: batch.created_at });

async function markPaid(tx, payout) {
  await postForPayout(tx, payout, 'payout_paid');
  return updatePayout(tx, payout, { status: 'paid', paid_at: tx.clock.now() });
}

async function markFailed(tx, payout, reason) {
  if (payout.status === 'paid') await postForPayout(tx, payout, 'payout_returned');
  await postForPayout(tx, payout, 'payout_failed');
  return updatePayout(tx, payout, { status: 'failed', failure_reason: reason, failed_at: tx.clock.now() });
}

/** A bank can return a paid payout, but a failed one stays failed. A repeat changes nothing. */
export const settlePayout = (context, payoutId, { status, reason }) =>
  transact(context, async tx => {
    await lockProvider(tx, (await readPayout(tx, payoutId)).provider_id);
    const payout = await readPayout(tx, payoutId);
    if (payout.status === status) return payout;
    if (payout.status === 'failed') throw moneyRefusals.payout_already_failed();
    return status === 'paid' ? markPaid(tx, payout) : markFailed(tx, payout, reason);
  });

export async function failUnsentPayouts(tx, providerId, reason) {
  const unsent = await selectPayouts(tx)
    .where('provider_id', '=', providerId)
    .where('status', '=', 'requested')
    .orderBy('position')
    .execute();
  for (const payout of unsent) await markFailed(tx, payout, reason);
}

export function listOwnPayouts(context, { id, ...page }) {
  const own = selectPayouts(context)
    .where('provider_id', '=', context.provider.id)
    .$if(Boolean(id), payouts => payouts.where('id', '=', id));
  return readPage(own, page, { by: ['position'], order: 'desc' });
}

/** Oldest first, with what a transfer needs. */
export async function listWaitingPayouts(context, page) {
  const waiting = selectPayouts(context)
    .innerJoin('bank_accounts', 'bank_accounts.id', 'payouts.bank_account_id')
    .select(['holder_name', 'sealed_iban'])
    .where('payouts.status', 'in', ['requested', 'processing']);
  const list = await readPage(waiting, page, { by: ['payouts.position'] });
  const withIban = row => ({ ...row, iban: context.vault.unseal(row.sealed_iban).toString() });
  return { ...list, items: list.items.map(withIban) };
}

// The money of an account whose owner has asked for deletion.
import { randomUUID } from 'node:crypto';
import { lockProvider } from '#features/accounts/providers.js';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { displayAmount } from '#rules/money/amounts.js';
import { moneyRefusals } from '#rules/money/refusals.js';
import { postWriteOff } from './journal.js';
import { readBalances } from './ledger.js';
import { openPayout, recordPayoutByHand } from './payouts.js';

const currentAccount = ({ db }, providerId) =>
  db
    .selectFrom('bank_accounts')
    .selectAll()
    .where('provider_id', '=', providerId)
    .where('status', '<>', 'replaced')
    .executeTakeFirst();

const failedSince = ({ db }, account, since) =>
  db
    .selectFrom('payouts')
    .select('currency')
    .where('provider_id', '=', account.provider_id)
    .where('bank_account_id', '=', account.id)
    .where('failed_at', '>=', since)
    .execute();

/**
 * Requests whatever is available, with no minimum, and gives the new payouts. Call it again as money clears.
 * Nobody can correct a closed account's IBAN, so a currency that has failed once is left to the operator.
 */
export async function payOutClosedAccount(tx, providerId) {
  const provider = await lockProvider(tx, providerId);
  const account = await currentAccount(tx, providerId);
  if (account?.status !== 'verified') return [];

  const failed = (await failedSince(tx, account, provider.closed_at)).map(payout => payout.currency);
  const payouts = [];
  for (const { currency, available_minor: amount } of await readBalances(tx, providerId)) {
    if (amount <= 0 || failed.includes(currency)) continue;
    const content = { provider_id: providerId, amount_minor: amount, currency, bank_account_id: account.id };
    payouts.push(await openPayout(tx, content));
  }
  return payouts;
}

/**
 * Gives `{items, bank_account}`; nothing is owed when `items` is empty. An item's `amount_minor` is the sum
 * of its three parts, and is negative where the provider owes the platform. `bank_account` may be null.
 */
export async function owedTo(context, providerId) {
  const items = (await readBalances(context, providerId))
    .filter(balance => balance.available_minor || balance.pending_minor || balance.in_transit_minor)
    .map(({ currency, available_minor, pending_minor, in_transit_minor }) => ({
      currency,
      amount_minor: available_minor + pending_minor + in_transit_minor,
      available_minor,
      pending_minor,
      in_transit_minor,
    }));
  const account = await currentAccount(context, providerId);
  const payee = account && {
    holder_name: account.holder_name,
    iban: context.vault.unseal(account.sealed_iban).toString(),
    status: account.status,
  };
  return { items, bank_account: payee ?? null };
}

/** Erases the names, IBANs and letters of all the provider's accounts. Refused while anything is owed. */
export async function eraseBankDetails(tx, providerId) {
  await lockProvider(tx, providerId);
  if ((await owedTo(tx, providerId)).items.length > 0) throw moneyRefusals.money_still_owed();
  await tx.db
    .updateTable('bank_accounts')
    .set({
      status: 'replaced',
      holder_name: '',
      sealed_iban: null,
      iban_fingerprint: null,
      letter_path: null,
      rejection_reason: null,
    })
    .where('provider_id', '=', providerId)
    .execute();
  await tx.db
    .deleteFrom('files')
    .where('owner_id', '=', providerId)
    .where('purpose', '=', 'bank_letter')
    .execute();
}

/**
 * Clears a closed account's available balance: one above zero was paid by other means, and one below is
 * written off. The operator names the amount, so a repeat or a stale list is refused. Gives what is left.
 */
export const settleDebt = (context, providerId, { amount_minor: amount, currency, note }) =>
  transact(context, async tx => {
    const provider = await lockProvider(tx, providerId);
    if (!provider.closed_at) throw moneyRefusals.account_not_closed();
    const balance = (await readBalances(tx, providerId)).find(row => row.currency === currency);
    const available = balance?.available_minor ?? 0;
    if (amount !== available) {
      throw moneyRefusals.debt_differs({ available: displayAmount(available, currency) }).at('amount_minor');
    }
    // Money that is pending, or that a bank may still send back, would fill the hole.
    if (amount < 0 && (balance.pending_minor || balance.in_transit_minor))
      throw moneyRefusals.debt_not_final();

    const debt = { id: randomUUID(), provider_id: providerId, amount_minor: Math.abs(amount), currency };
    await (amount > 0 ? recordPayoutByHand(tx, debt) : postWriteOff(tx, debt));
    await audit(tx, 'debt.settled', providerId, { subject_id: debt.id, note });
    return owedTo(tx, providerId);
  });

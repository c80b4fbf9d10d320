import { MINUTE } from '#rules/time.js';
import { api } from '../client';
import { useAction, usePages, useWholeList } from '../queries';

const MONEY = ['balances', 'ledger-entries', 'payouts'];

export const useBalances = () => useWholeList('/balances');

export const useEarnings = currency =>
  useWholeList('/earnings', { currency }, { enabled: Boolean(currency) });

export const useLedgerEntries = filters => usePages('/ledger-entries', filters);

/** Every entry of the session or payout that `entry` belongs to, newest first. */
export const useRelatedEntries = ({ session_id, payout_id }) =>
  useWholeList('/ledger-entries', session_id ? { session_id } : { payout_id });

export const statementPdfPath = (month, currency) => `/statements/${month}?currency=${currency}&format=pdf`;

/** Read as bytes, since reading it as text would drop the byte order mark that Excel needs. */
export async function fetchStatementCsv(month, currency) {
  const bytes = await api.get(
    `/statements/${month}`,
    { currency, format: 'csv' },
    { responseType: 'arraybuffer', timeout: MINUTE },
  );
  const base64 = btoa(Array.from(new Uint8Array(bytes), byte => String.fromCharCode(byte)).join(''));
  return { type: 'text/csv', extension: 'csv', base64 };
}

export const usePayouts = () => usePages('/payouts');

const currentAccount = accounts => accounts.find(account => account.status !== 'replaced') ?? null;

/** `data` is null until an account has been saved. */
export const useBankAccount = () => useWholeList('/bank-accounts', undefined, { select: currentAccount });

export const useRequestPayout = () => useAction(request => api.post('/payouts', request), MONEY);

// A change of account fails the payouts that have not been sent yet.
export const useSaveBankAccount = () =>
  useAction(request => api.post('/bank-accounts', request), ['bank-accounts', ...MONEY]);

export const useBankAccountsToReview = () => usePages('/review/bank-accounts');

/** Takes `{verdict: 'approve' or 'reject', reason}`. */
export const useBankAccountVerdict = accountId =>
  useAction(
    ({ verdict, reason }) => api.post(`/review/bank-accounts/${accountId}/${verdict}`, { reason }),
    ['review'],
  );

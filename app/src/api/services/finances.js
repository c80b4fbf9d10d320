import { api } from '../client';
import { useAction, usePages, useWholeList } from '../queries';

const MONEY = ['balances', 'ledger-entries', 'payouts'];

export const useBalances = () => useWholeList('/balances');

export const useEarnings = currency =>
  useWholeList('/earnings', { currency }, { enabled: Boolean(currency) });

export const useLedgerEntries = () => usePages('/ledger-entries');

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

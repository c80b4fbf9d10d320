import { shareFile } from '@device/share';
import { MINUTE } from '#rules/time.js';
import { api } from '../client';
import { useAction, usePages, useWholeList } from '../queries';

const MONEY = ['balances', 'ledger-entries', 'payouts'];

export const useBalances = () => useWholeList('/balances');

export const useEarnings = currency =>
  useWholeList('/earnings', { currency }, { enabled: Boolean(currency) });

export const useLedgerEntries = filters => usePages('/ledger-entries', filters);

export const useSessionEntries = sessionId => useWholeList('/ledger-entries', { session_id: sessionId });

export const statementPdfPath = (month, currency) => `/statements/${month}?currency=${currency}&format=pdf`;

/** Read as bytes, since reading it as text would drop the byte order mark that Excel needs. */
async function shareStatementCsv({ month, currency }) {
  const bytes = await api.get(
    `/statements/${month}`,
    { currency, format: 'csv' },
    { responseType: 'arraybuffer', timeout: MINUTE },
  );
  const base64 = btoa(Array.from(new Uint8Array(bytes), byte => String.fromCharCode(byte)).join(''));
  await shareFile({ type: 'text/csv', extension: 'csv', base64 }, `statement-${month}-${currency}`);
}

export const useShareStatementCsv = () => useAction(shareStatementCsv);

export const usePayouts = () => usePages('/payouts');

export const usePayout = id => useWholeList('/payouts', { id }, { select: ([payout]) => payout });

/** Replaced accounts too, since old payouts went to them. */
export const useBankAccounts = () => useWholeList('/bank-accounts');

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

import { mayReadBankLetter } from './bank-accounts.js';
import { earnIfDue, refundIfProviderCancelled } from './payments.js';
import { routes } from './routes.js';

export { addBankAccount, approveBankAccount } from './bank-accounts.js';
export { recordPayment } from './payments.js';
export { requestPayout, settlePayout } from './payouts.js';

export const finances = {
  name: 'finances',
  routes,
  reactions: { 'session.completed': earnIfDue, 'session.cancelled': refundIfProviderCancelled },
  fileReaders: { bank_letter: mayReadBankLetter },
};

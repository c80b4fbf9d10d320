import { bankRoutes } from './bank/routes.js';
import { settings } from './bank/settings.js';
import { mayReadBankLetter } from './bank-accounts.js';
import { earnIfDue, refundIfProviderCancelled } from './payments.js';
import { routes } from './routes.js';

export const finances = {
  name: 'finances',
  settings,
  routes: [...routes, ...bankRoutes],
  reactions: { 'session.completed': earnIfDue, 'session.cancelled': refundIfProviderCancelled },
  fileReaders: { bank_letter: mayReadBankLetter },
};

import { BankAccount } from './BankAccount';
import { RequestPayout } from './RequestPayout';

export const financeScreens = { RequestPayout, BankAccount };
export { BankAccountQueue } from './BankAccountQueue';
export { BankAccountReview } from './BankAccountReview';
export { FinancesTab } from './FinancesTab';

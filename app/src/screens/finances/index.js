export const financeScreens = {};
export const FinancesTab = () => null;
export const BankAccountQueue = () => null;
export const BankAccountReview = () => null;

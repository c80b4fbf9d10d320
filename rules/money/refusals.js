import { defineRefusals } from '../refusal.js';
import { leftToRight } from '../text.js';

export const moneyRefusals = defineRefusals({
  iban_invalid: {
    en: 'This IBAN is not valid. Check it against your bank’s letter or app.',
    ar: 'رقم الآيبان غير صحيح. طابقه مع خطاب البنك أو تطبيقه.',
  },
  payout_below_minimum: {
    en: ({ minimum }) => `The minimum payout is ${minimum}.`,
    ar: ({ minimum }) => `الحد الأدنى للسحب ${leftToRight(minimum)}.`,
  },
  payout_exceeds_balance: {
    en: ({ available }) => `This is more than your available balance of ${available}.`,
    ar: ({ available }) => `المبلغ أكبر من رصيدك المتاح، وهو ${leftToRight(available)}.`,
  },
  bank_account_unverified: {
    en: 'A payout needs a verified bank account.',
    ar: 'يتطلب السحب حسابًا بنكيًا موثّقًا.',
  },
  bank_account_not_pending: {
    status: 409,
    en: 'This bank account was already reviewed, or a newer one has replaced it.',
    ar: 'سبقت مراجعة هذا الحساب البنكي، أو حلّ محله حساب أحدث.',
  },
  payout_already_failed: {
    status: 409,
    en: 'This payout has failed, and its amount is back in the balance.',
    ar: 'تعذّر هذا السحب، وأُعيد مبلغه إلى الرصيد.',
  },
  reference_reused: {
    status: 409,
    en: 'This reference was already reported with other details.',
    ar: 'سبق الإبلاغ عن هذا المرجع ببيانات مختلفة.',
  },
});

export const BANK_ACCOUNT_CHANGED = {
  en: 'The bank account was changed before this payout was sent.',
  ar: 'تغيّر الحساب البنكي قبل إرسال هذا السحب.',
};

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
  account_not_closed: {
    status: 409,
    en: 'This account is open. Its owner requests their own payouts.',
    ar: 'هذا الحساب مفتوح، وصاحبه هو من يطلب السحب.',
  },
  debt_differs: {
    status: 409,
    en: ({ available }) => `The available balance is ${available}. Settle exactly that amount.`,
    ar: ({ available }) => `الرصيد المتاح ${leftToRight(available)}. أدخل هذا المبلغ بعينه.`,
  },
  debt_not_final: {
    status: 409,
    en: 'Some of this account’s money is still pending or on its way. Write off what remains after it settles.',
    ar: 'بعض أموال هذا الحساب معلّق أو في الطريق. اشطب ما يتبقى بعد تسويته.',
  },
  money_still_owed: {
    status: 409,
    en: 'Bank details are kept until everything owed is settled.',
    ar: 'تُحفظ البيانات البنكية حتى تُسوّى كل المستحقات.',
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

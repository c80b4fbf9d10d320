import { defineRefusals } from '#rules/refusal.js';

export const bankRefusals = defineRefusals({
  paying_account_missing: {
    status: 409,
    en: 'Set PAYER_NAME and PAYER_IBAN to the account that pays, then restart the server.',
    ar: 'اضبط PAYER_NAME وPAYER_IBAN على الحساب الدافع، ثم أعد تشغيل الخادم.',
  },
  no_payouts_waiting: {
    status: 409,
    en: 'No payout is waiting for a batch.',
    ar: 'لا توجد سحوبات تنتظر الإرسال.',
  },
  not_a_bank_file: {
    en: 'This is not a complete pain.002 status report or camt.053 statement. Nothing was changed.',
    ar: 'هذا الملف ليس تقرير حالة pain.002 كاملًا ولا كشف حساب camt.053. لم يتغيّر شيء.',
  },
});

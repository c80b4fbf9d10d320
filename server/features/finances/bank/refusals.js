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
  batch_file_erased: {
    status: 409,
    en: 'This file can no longer be made: a payee in it has had their bank details erased.',
    ar: 'لم يعد إنشاء هذا الملف ممكنًا، فقد مُحيت البيانات البنكية لأحد المستفيدين فيه.',
  },
  not_a_bank_file: {
    en: 'This is not a complete pain.002 status report or camt.053 statement, saved as UTF-8. Nothing was changed.',
    ar: 'هذا الملف ليس تقرير حالة pain.002 كاملًا ولا كشف حساب camt.053 بترميز UTF-8. لم يتغيّر شيء.',
  },
});

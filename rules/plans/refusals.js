import { defineRefusals } from '../refusal.js';

export const planRefusals = defineRefusals({
  plan_changed: {
    status: 409,
    en: 'A newer version of this plan is active. Read it before you save.',
    ar: 'توجد نسخة أحدث سارية من هذه الخطة. اقرأها قبل الحفظ.',
  },
});

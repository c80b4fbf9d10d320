import { defineRefusals } from '../refusal.js';

export const chatRefusals = defineRefusals({
  chat_closed: {
    status: 409,
    en: 'This provider has closed their account and no longer receives messages.',
    ar: 'أغلق مقدّم الرعاية حسابه ولم يعد يستقبل الرسائل.',
  },
});

import { defineRefusals } from '../refusal.js';

export const referralRefusals = defineRefusals({
  referral_to_self: {
    en: 'Choose a colleague other than yourself.',
    ar: 'اختر زميلًا غيرك.',
  },
  colleague_not_practising: {
    en: 'This colleague is not taking patients. Choose another from the team.',
    ar: 'هذا الزميل لا يستقبل مرضى حاليًا. اختر غيره من الفريق.',
  },
});

import { defineRefusals } from '../refusal.js';

export const patientRefusals = defineRefusals({
  born_in_future: {
    en: 'A birth date cannot be in the future.',
    ar: 'لا يمكن أن يكون تاريخ الميلاد في المستقبل.',
  },
});

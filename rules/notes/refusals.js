import { defineRefusals } from '../refusal.js';

export const noteRefusals = defineRefusals({
  note_locked: {
    status: 409,
    en: 'This session already has a submitted note. Add an addendum instead.',
    ar: 'لهذه الجلسة ملاحظة معتمدة. أضف ملحقًا بدلًا من ذلك.',
  },
});

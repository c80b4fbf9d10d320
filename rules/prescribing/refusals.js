import { defineRefusals } from '../refusal.js';

const wrongState = (en, ar) => ({ status: 409, en, ar });

export const prescribingRefusals = defineRefusals({
  dose_unreadable: {
    en: 'Enter an amount and a unit, such as 50 mg.',
    ar: 'أدخل المقدار والوحدة، مثل \u206650 mg\u2069.',
  },
  dose_needs_unit: { en: 'Add a unit, such as mg.', ar: 'أضف الوحدة، مثل mg.' },
  dose_zero: { en: 'A dose must be more than zero.', ar: 'يجب أن تكون الجرعة أكبر من صفر.' },
  dose_range_reversed: { en: 'Put the smaller dose first.', ar: 'اكتب الجرعة الأصغر أولًا.' },
  dose_ambiguous: {
    en: ({ whole, decimal }) => `This dose can be read in two ways. Enter ${whole} or ${decimal}.`,
    ar: ({ whole, decimal }) => `يمكن قراءة هذه الجرعة بطريقتين. أدخل ${whole} أو ${decimal}.`,
  },
  prescription_incomplete: {
    en: 'Complete or correct the prescription before signing it.',
    ar: 'أكمل الوصفة أو صحّحها قبل توقيعها.',
  },
  warnings_unanswered: {
    en: 'A serious warning has no reason yet. Review the warnings and give a reason for each.',
    ar: 'يوجد تحذير خطير دون سبب. راجع التحذيرات واكتب سببًا لكل منها.',
  },
  renews_and_replaces: {
    en: 'A prescription can renew another or replace it, but not both.',
    ar: 'يمكن للوصفة أن تجدّد وصفة أخرى أو تستبدلها، لا الأمرين معًا.',
  },
  original_not_signed: {
    en: 'Only a prescription that was signed for this patient can be renewed or replaced.',
    ar: 'لا تُجدَّد ولا تُستبدل إلا وصفة موقّعة لهذا المريض.',
  },
  already_replaced: wrongState(
    'The original has already been replaced by another prescription. Discard this draft.',
    'استُبدلت الوصفة الأصلية بوصفة أخرى بالفعل. احذف هذه المسودة.',
  ),
  stale_revision: wrongState(
    'This draft has changed since you opened it. Review the latest version.',
    'تغيّرت هذه المسودة منذ فتحتها. راجع أحدث نسخة.',
  ),
  prescription_not_draft: wrongState(
    'A signed prescription cannot be changed. Void it and write a new one.',
    'لا يمكن تعديل وصفة موقّعة. ألغِها واكتب وصفة جديدة.',
  ),
  prescription_not_signed: wrongState(
    'Only a signed prescription can be voided. Discard the draft instead.',
    'لا تُلغى إلا الوصفة الموقّعة. يمكنك حذف المسودة.',
  ),
  prescription_voided: wrongState('This prescription has been voided.', 'أُلغيت هذه الوصفة بالفعل.'),
});

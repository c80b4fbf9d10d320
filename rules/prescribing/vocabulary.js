// What a prescription line picks from. Each code prints in both languages.

export const FORMS = {
  tablet: { en: 'Tablet', ar: 'قرص' },
  extended_release_tablet: { en: 'Extended-release tablet', ar: 'قرص ممتد المفعول' },
  orodispersible_tablet: { en: 'Orodispersible tablet', ar: 'قرص يذوب في الفم' },
  capsule: { en: 'Capsule', ar: 'كبسولة' },
  extended_release_capsule: { en: 'Extended-release capsule', ar: 'كبسولة ممتدة المفعول' },
  oral_solution: { en: 'Oral solution', ar: 'محلول فموي' },
  syrup: { en: 'Syrup', ar: 'شراب' },
  drops: { en: 'Drops', ar: 'نقط' },
  injection: { en: 'Injection', ar: 'حقنة' },
  patch: { en: 'Patch', ar: 'لصقة جلدية' },
  nasal_spray: { en: 'Nasal spray', ar: 'بخاخ أنفي' },
};

export const FREQUENCIES = {
  once_daily: { en: 'Once daily', ar: 'مرة يوميًا' },
  twice_daily: { en: 'Twice daily', ar: 'مرتين يوميًا' },
  three_times_daily: { en: 'Three times daily', ar: 'ثلاث مرات يوميًا' },
  four_times_daily: { en: 'Four times daily', ar: 'أربع مرات يوميًا' },
  every_morning: { en: 'Every morning', ar: 'كل صباح' },
  at_bedtime: { en: 'At bedtime', ar: 'عند النوم' },
  every_other_day: { en: 'Every other day', ar: 'يومًا بعد يوم' },
  once_weekly: { en: 'Once weekly', ar: 'مرة أسبوعيًا' },
  every_two_weeks: { en: 'Every two weeks', ar: 'كل أسبوعين' },
  every_four_weeks: { en: 'Every four weeks', ar: 'كل أربعة أسابيع' },
  as_needed: { en: 'As needed', ar: 'عند اللزوم' },
};

export const PRESCRIPTION_STATUSES = ['draft', 'signed', 'voided'];

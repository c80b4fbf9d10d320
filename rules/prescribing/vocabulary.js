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

export const ROUTES = {
  oral: { en: 'By mouth', ar: 'عن طريق الفم' },
  sublingual: { en: 'Under the tongue', ar: 'تحت اللسان' },
  intramuscular: { en: 'Intramuscular', ar: 'في العضل' },
  subcutaneous: { en: 'Subcutaneous', ar: 'تحت الجلد' },
  intravenous: { en: 'Intravenous', ar: 'في الوريد' },
  transdermal: { en: 'On the skin', ar: 'على الجلد' },
  nasal: { en: 'In the nose', ar: 'في الأنف' },
};

/** The unit of a dose that is counted in what the pharmacist hands over. */
export const PIECES = {
  tablet: 'tablets',
  extended_release_tablet: 'tablets',
  orodispersible_tablet: 'tablets',
  capsule: 'capsules',
  extended_release_capsule: 'capsules',
  patch: 'patches',
};

// Every other form is taken by mouth.
const ROUTES_OF_FORMS = {
  tablet: ['oral', 'sublingual'],
  drops: ['oral', 'sublingual', 'nasal'],
  injection: ['intramuscular', 'subcutaneous', 'intravenous'],
  patch: ['transdermal'],
  nasal_spray: ['nasal'],
};
const WITHOUT_USUAL_ROUTE = ['drops', 'injection'];

export const routesOf = form => (FORMS[form] ? (ROUTES_OF_FORMS[form] ?? ['oral']) : []);

/** The route that a form implies, or null. */
export const usualRouteOf = form => (WITHOUT_USUAL_ROUTE.includes(form) ? null : (routesOf(form)[0] ?? null));

/** So many `doses` a day, or every so many `days`. */
export const FREQUENCIES = {
  once_daily: { doses: 1, en: 'Once daily', ar: 'مرة يوميًا' },
  twice_daily: { doses: 2, en: 'Twice daily', ar: 'مرتين يوميًا' },
  three_times_daily: { doses: 3, en: 'Three times daily', ar: 'ثلاث مرات يوميًا' },
  four_times_daily: { doses: 4, en: 'Four times daily', ar: 'أربع مرات يوميًا' },
  every_morning: { doses: 1, en: 'Every morning', ar: 'كل صباح' },
  at_bedtime: { doses: 1, en: 'At bedtime', ar: 'عند النوم' },
  every_other_day: { doses: 1, days: 2, en: 'Every other day', ar: 'يومًا بعد يوم' },
  once_weekly: { doses: 1, days: 7, en: 'Once weekly', ar: 'مرة أسبوعيًا' },
  every_two_weeks: { doses: 1, days: 14, en: 'Every two weeks', ar: 'كل أسبوعين' },
  every_four_weeks: { doses: 1, days: 28, en: 'Every four weeks', ar: 'كل أربعة أسابيع' },
  as_needed: { en: 'As needed', ar: 'عند اللزوم' },
};

export const PRESCRIPTION_STATUSES = ['draft', 'signed', 'voided'];

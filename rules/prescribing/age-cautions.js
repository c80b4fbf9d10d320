// Model-compiled and not clinically reviewed. A caution holds from age `from` and below age `under`.

export const AGE_CAUTIONS = [
  {
    id: 'young_antidepressant',
    classes: ['antidepressant', 'atomoxetine'],
    under: 25,
    en: 'under 25, watch for suicidal thoughts early in treatment.',
    ar: 'دون 25 عامًا، راقب الأفكار الانتحارية في بداية العلاج.',
  },
  {
    id: 'child_opioid',
    classes: ['codeine', 'tramadol'],
    under: 12,
    serious: true,
    en: 'under 12, risk of respiratory depression.',
    ar: 'دون 12 عامًا، خطر تثبيط التنفس.',
  },
  {
    id: 'child_aspirin',
    classes: ['aspirin'],
    under: 16,
    serious: true,
    en: "under 16, risk of Reye's syndrome.",
    ar: 'دون 16 عامًا، خطر متلازمة راي.',
  },
  {
    id: 'infant_promethazine',
    classes: ['promethazine'],
    under: 6,
    serious: true,
    en: 'under 6, risk of respiratory depression and agitation.',
    ar: 'دون 6 أعوام، خطر تثبيط التنفس والهياج.',
  },
  {
    id: 'child_lamotrigine',
    classes: ['lamotrigine'],
    under: 17,
    en: 'a severe rash is more likely in children. Raise the dose slowly.',
    ar: 'الطفح الجلدي الشديد أكثر احتمالًا لدى الأطفال. ارفع الجرعة ببطء.',
  },
  {
    id: 'valproate',
    classes: ['valproate', 'topiramate'],
    under: 55,
    en: 'it harms an unborn child. Ask about pregnancy and contraception.',
    ar: 'يضر بالجنين. اسأل عن الحمل ووسائل منعه.',
  },
  {
    id: 'older_falls',
    classes: ['benzodiazepine', 'z_drug', 'anticholinergic'],
    from: 65,
    en: 'from 65, risk of falls and confusion.',
    ar: 'من سن 65، خطر السقوط والتشوش.',
  },
  {
    id: 'older_lithium',
    classes: ['lithium'],
    from: 65,
    en: 'from 65, toxicity comes at lower doses. Check the level and kidney function.',
    ar: 'من سن 65، يحدث التسمم بجرعات أقل. افحص مستواه ووظائف الكلى.',
  },
  {
    id: 'older_antipsychotic',
    classes: ['antipsychotic'],
    from: 65,
    en: 'stroke and death are more likely in older people with dementia.',
    ar: 'يزداد خطر السكتة والوفاة لدى كبار السن المصابين بالخرف.',
  },
];

const OLDER_ADULT_MAXIMUMS_MG = {
  citalopram: 20,
  escitalopram: 10,
  zolpidem: 5,
  eszopiclone: 2,
  triazolam: 0.25,
  hydroxyzine: 50,
};

export const maximumAt = (drug, age) => (age >= 65 && OLDER_ADULT_MAXIMUMS_MG[drug.id]) || drug.maxDailyMg;

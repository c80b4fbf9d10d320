// Model-compiled and not clinically reviewed. A rule fires when one drug has a class of `between` and
// the other a class of `and`. `washoutDays` is the wait after stopping a drug that has none of its own.

const serious = (id, between, and, en, ar, more) => ({
  id,
  between: between.split(' '),
  and: and.split(' '),
  serious: true,
  en,
  ar,
  ...more,
});
const caution = (...rule) => ({ ...serious(...rule), serious: false });

/** `unless` names the graver rule that makes this one redundant. */
export const INTERACTIONS = [
  serious(
    'maoi',
    'maoi',
    'maoi serotonergic tricyclic avoid_maoi opioid',
    'risk of serotonin syndrome or hypertensive crisis.',
    'خطر متلازمة السيروتونين أو نوبة ارتفاع ضغط الدم.',
    { washoutDays: 14 },
  ),
  serious(
    'serotonin',
    'serotonergic',
    'serotonergic',
    'risk of serotonin syndrome.',
    'خطر متلازمة السيروتونين.',
  ),
  serious('qt', 'qt', 'qt', 'both prolong the QT interval.', 'كلاهما يطيل فترة QT.'),
  serious(
    'qt_strict',
    'qt_strict',
    'qt_lesser',
    'risk of QT prolongation and arrhythmia.',
    'خطر إطالة فترة QT واضطراب نظم القلب.',
  ),
  caution(
    'qt_lesser',
    'qt',
    'qt_lesser',
    'may prolong the QT interval. Consider an ECG.',
    'قد تطول فترة QT. يُنظر في تخطيط القلب.',
    { unless: 'qt_strict' },
  ),
  serious(
    'qt_levels',
    'pimozide thioridazine',
    'ssri 2d6_inhibitor duloxetine propranolol',
    'the antipsychotic level rises, with a risk of arrhythmia.',
    'يرتفع مستوى مضاد الذهان، مع خطر اضطراب نظم القلب.',
  ),
  serious(
    'breathing',
    'opioid',
    'depressant opioid',
    'risk of deep sedation and respiratory depression.',
    'خطر التهدئة الشديدة وتثبيط التنفس.',
  ),
  serious(
    'sedative_stack',
    'benzodiazepine z_drug',
    'benzodiazepine z_drug clozapine',
    'risk of deep sedation, falls and respiratory depression.',
    'خطر التهدئة الشديدة والسقوط وتثبيط التنفس.',
  ),
  caution('sedation', 'depressant opioid', 'sedating', 'sedation adds up.', 'يزداد التأثير المهدئ.', {
    unless: 'breathing sedative_stack',
  }),
  serious(
    'opioid_withdrawal',
    'opioid_blocker',
    'opioid',
    'risk of sudden opioid withdrawal.',
    'خطر انسحاب أفيوني مفاجئ.',
  ),
  serious(
    'lithium',
    'lithium',
    'nsaid ace_inhibitor arb diuretic metronidazole',
    'the lithium level rises, with a risk of toxicity.',
    'يرتفع مستوى الليثيوم، مع خطر التسمم.',
  ),
  caution(
    'lithium_serotonin',
    'lithium',
    'serotonergic maoi',
    'watch for serotonin syndrome.',
    'راقب ظهور متلازمة السيروتونين.',
  ),
  serious(
    'clozapine_level',
    'clozapine',
    '1a2_inhibitor',
    'the clozapine level can rise several times over.',
    'قد يرتفع مستوى الكلوزابين أضعافًا.',
  ),
  serious('clozapine_marrow', 'clozapine', 'carbamazepine', 'risk of agranulocytosis.', 'خطر ندرة المحببات.'),
  serious(
    'lamotrigine_rash',
    'lamotrigine',
    'valproate',
    'the lamotrigine level doubles, with a risk of severe rash.',
    'يتضاعف مستوى اللاموتريجين، مع خطر طفح جلدي شديد.',
  ),
  caution(
    'lamotrigine_level',
    'lamotrigine',
    'inducer oestrogen',
    'the lamotrigine level falls.',
    'ينخفض مستوى اللاموتريجين.',
  ),
  serious(
    'carbamazepine_level',
    'carbamazepine',
    '3a4_inhibitor fluvoxamine fluoxetine',
    'the carbamazepine level rises, with a risk of toxicity.',
    'يرتفع مستوى الكاربامازيبين، مع خطر التسمم.',
  ),
  serious(
    'induction',
    'inducer',
    '3a4_sensitive clozapine oestrogen anticoagulant methadone',
    'enzyme induction can make treatment or contraception fail.',
    'قد يُفشل تحفيز الإنزيمات العلاج أو منع الحمل.',
  ),
  caution(
    'induction_lesser',
    'inducer',
    'antipsychotic tricyclic valproate sertraline mirtazapine bupropion',
    'enzyme induction lowers drug levels.',
    'يخفض تحفيز الإنزيمات مستوى الدواء.',
    { unless: 'induction' },
  ),
  serious(
    '1a2',
    '1a2_inhibitor',
    '1a2_sensitive duloxetine',
    'CYP1A2 inhibition raises drug levels sharply.',
    'يرفع تثبيط CYP1A2 مستوى الدواء بشدة.',
  ),
  caution(
    'fluvoxamine',
    'fluvoxamine',
    'olanzapine melatonin alprazolam diazepam tricyclic propranolol methadone',
    'fluvoxamine raises the level of the other drug.',
    'يرفع الفلوفوكسامين مستوى الدواء الآخر.',
  ),
  serious(
    '3a4',
    '3a4_inhibitor',
    '3a4_sensitive',
    'CYP3A4 inhibition raises drug levels sharply.',
    'يرفع تثبيط CYP3A4 مستوى الدواء بشدة.',
  ),
  caution(
    '2d6',
    '2d6_inhibitor',
    '2d6_substrate tricyclic risperidone vortioxetine clozapine',
    'CYP2D6 inhibition raises drug levels. Consider a lower dose.',
    'يرفع تثبيط CYP2D6 مستوى الدواء. يُنظر في خفض الجرعة.',
  ),
  caution('bleeding', 'ssri snri', 'bleeding', 'bleeding is more likely.', 'يزداد احتمال النزف.'),
  caution(
    'anticholinergic',
    'anticholinergic',
    'anticholinergic',
    'anticholinergic effects add up.',
    'تزداد الآثار المضادة للكولين.',
  ),
  serious(
    'disulfiram',
    'disulfiram',
    'metronidazole',
    'risk of psychosis and confusion.',
    'خطر الذهان والتشوش.',
  ),
];

export const isIn = (drug, classes) => classes.some(name => drug.classes.includes(name));

export function interactionsBetween(one, other) {
  const fits = (rule, first, second) => isIn(first, rule.between) && isIn(second, rule.and);
  const fired = INTERACTIONS.filter(rule => fits(rule, one, other) || fits(rule, other, one));
  return fired.filter(rule => !fired.some(graver => rule.unless?.split(' ').includes(graver.id)));
}

// Heart rhythm and blood pressure. Model-compiled and not clinically reviewed.
import { caution, serious } from './interaction-rule.js';

const ARRHYTHMIA = ['risk of QT prolongation and arrhythmia.', 'خطر إطالة فترة QT واضطراب نظم القلب.'];
const LOW_PRESSURE = ['blood pressure can fall sharply.', 'قد ينخفض ضغط الدم بشدة.'];

export const HEART_RULES = [
  serious('qt', 'qt', 'qt', 'both prolong the QT interval.', 'كلاهما يطيل فترة QT.'),
  serious('qt_strict', 'qt_strict', 'qt_lesser', ...ARRHYTHMIA, { except: 'ziprasidone lithium' }),
  serious('qt_citalopram', 'citalopram escitalopram', 'tricyclic phenothiazine', ...ARRHYTHMIA, {
    unless: 'qt',
  }),
  serious('qt_antipsychotic', 'haloperidol benzamide', 'phenothiazine ketoconazole', ...ARRHYTHMIA, {
    unless: 'qt',
  }),
  caution(
    'qt_lesser',
    'qt',
    'qt_lesser',
    'may prolong the QT interval. Consider an ECG.',
    'قد تطول فترة QT. يُنظر في تخطيط القلب.',
    { unless: 'qt_strict qt_citalopram qt_antipsychotic' },
  ),
  serious(
    'qt_levels',
    'pimozide thioridazine',
    'ssri 2d6_inhibitor duloxetine propranolol ritonavir 3a4_moderate',
    'the antipsychotic level rises, with a risk of arrhythmia.',
    'يرتفع مستوى مضاد الذهان، مع خطر اضطراب نظم القلب.',
  ),
  serious(
    'heart_block',
    'beta_blocker',
    'rate_limiting',
    'risk of bradycardia and heart block.',
    'خطر بطء القلب وإحصاره.',
  ),
  caution(
    'bradycardia',
    'beta_blocker',
    'clonidine guanfacine cholinesterase_inhibitor',
    'the pulse may slow.',
    'قد يتباطأ النبض.',
  ),
  serious('isocarboxazid_pressure', 'isocarboxazid', 'antihypertensive', ...LOW_PRESSURE),
  caution('maoi_pressure', 'phenelzine tranylcypromine', 'antihypertensive', ...LOW_PRESSURE, {
    unless: 'maoi',
  }),
  caution(
    'esketamine_pressure',
    'esketamine',
    'maoi stimulant',
    'blood pressure can rise sharply.',
    'قد يرتفع ضغط الدم بشدة.',
  ),
  serious(
    'dual_blockade',
    'ace_inhibitor',
    'arb',
    'risk of kidney injury and high potassium.',
    'خطر أذية الكلى وارتفاع البوتاسيوم.',
  ),
];

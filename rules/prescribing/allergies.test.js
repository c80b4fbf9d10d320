import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAllergies } from './allergies.js';
import { drugsNamedIn, FORMULARY } from './formulary.js';

function assertEach(expected, cases) {
  const matchOf = ([text, name]) => readAllergies(text)(drugsNamedIn(name)[0]);
  assert.deepEqual(
    cases.filter(row => matchOf(row) !== expected),
    [],
  );
}

test('a drug is found by generic or brand, in either script, however it is spelled', () =>
  assertEach('named', [
    ['حساسية من السيرترالين', 'Lustral'],
    ['طفح بسبب سرترالين', 'sertraline'],
    ['حساسية للوسترال', 'sertraline'],
    ['ZOLOFT (rash)', 'sertraline'],
    ['peanuts/sertaline', 'sertraline'],
    ['amitryptilline', 'amitriptyline'],
    ['الكربامازبين والبنسلين', 'carbamazepine'],
    ['لاموتريغين', 'lamotrigine'],
    ['ڤاليوم', 'diazepam'],
    ['حمض الفالبرويك', 'valproate'],
    ['الميثيل فينيديت', 'methylphenidate'],
    ["St John's Wort tea", 'hypericum'],
  ]));

test('a class, or a drug that may cross-react, implicates its members', () =>
  assertEach('related', [
    ['SSRIs', 'escitalopram'],
    ['مثبطات استرداد السيروتونين', 'sertraline'],
    ['Prozac', 'sertraline'],
    ['سيتالوبرام', 'escitalopram'],
    ['anti-depressants', 'mirtazapine'],
    ['مضادات الاكتئاب', 'venlafaxine'],
    ['tricyclic antidepressants', 'amitriptyline'],
    ['amitriptyline', 'carbamazepine'],
    ['Tegretol: Stevens-Johnson', 'oxcarbazepine'],
    ['risperidone', 'paliperidone'],
    ['البنزوديازيبينات', 'lorazepam'],
    ['penicilin', 'amoxicillin'],
    ['البنسلين', 'amoxicillin'],
    ['aspirin', 'ibuprofen'],
    ['sulpha drugs', 'co-trimoxazole'],
    ['beta blockers', 'propranolol'],
    ['penicillin and antipsychotics', 'olanzapine'],
  ]));

test('an unrelated allergy, or a plain denial, implicates nothing', () =>
  assertEach(null, [
    ['Penicillin', 'sertraline'],
    ['haloperidol', 'olanzapine'],
    ['tricyclic antidepressants', 'sertraline'],
    ['مضادات الاكتئاب ثلاثية الحلقات', 'sertraline'],
    ['ferrous sulfate', 'celecoxib'],
    ['Not allergic to sertraline', 'sertraline'],
    ['No known allergy to penicillin or sertraline.', 'sertraline'],
    ['Penicillin; tolerates sertraline well', 'sertraline'],
    ['لا توجد حساسية من السيرترالين', 'sertraline'],
    ['ليس لديه حساسية تجاه البنسلين', 'amoxicillin'],
  ]));

test('a denial hides nothing beside it, and what is unclear still warns', () =>
  assertEach('named', [
    ['No known allergies except sertraline', 'sertraline'],
    ['Not allergic to penicillin but sertraline gave a rash', 'sertraline'],
    ['Not allergic to penicillin\nSertraline', 'sertraline'],
    ['No sertraline', 'sertraline'],
    ['Not allergic to sertraline?', 'sertraline'],
    ['Tolerates sertraline poorly', 'sertraline'],
    ['Tolerates sertraline. Sertraline rash in May', 'sertraline'],
    ['لا يتحمل السيرترالين', 'sertraline'],
    ['لا توجد حساسية إلا من السيرترالين', 'sertraline'],
  ]));

test('everyday notes match no drug at all', () => {
  const notes = [
    'No known allergies',
    'NKDA',
    'None. Denies any drug reaction',
    'Peanuts, shellfish, eggs, latex, pollen, dust mites, cats, lactose, gluten, strawberries and bee stings',
    'Seasonal rhinitis with itching and swelling of the face',
    'لا يوجد',
    'لا توجد حساسية معروفة لأي دواء',
    'الفول السوداني والبيض والحليب والسمك والفراولة والمانجو والموز والسمسم واللوز والقمح',
    'حساسية موسمية من الغبار وحبوب اللقاح والقطط، مع طفح جلدي وضيق في التنفس منذ الطفولة',
  ];
  for (const note of notes)
    assert.deepEqual(
      FORMULARY.filter(readAllergies(note)).map(({ id }) => id),
      [],
      note,
    );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { AGE_CAUTIONS } from './age-cautions.js';
import { checkPrescription } from './checks.js';
import { drugsNamedIn, FORMULARY, searchFormulary } from './formulary.js';
import { INTERACTIONS } from './interactions.js';
import { FORMS } from './vocabulary.js';

const now = Date.parse('2027-01-06T09:00:00Z');
const line = (name, dose = '0.5 mg', more) => ({
  name,
  dose,
  form: 'tablet',
  frequency: 'once_daily',
  duration_days: 30,
  ...more,
});
const signed = (daysAgo, items, more) => ({
  provider_id: 'colleague',
  signed_at: now - daysAgo * DAY,
  items,
  ...more,
});
const check = (items, more) =>
  checkPrescription({
    draft: { provider_id: 'me', items },
    history: [],
    allergies: '',
    age: 40,
    now,
    ...more,
  });
const kinds = (...given) =>
  check(...given).warnings.map(({ kind, serious }) => (serious ? `serious ${kind}` : kind));
const fires = (rule, ...given) => check(...given).warnings.some(({ id }) => id.endsWith(`:${rule}`));

test('the formulary has 80 psychiatric drugs, complete entries and no name that means two drugs', () => {
  assert.ok(FORMULARY.filter(drug => drug.psychiatric).length >= 80);
  for (const drug of FORMULARY) {
    assert.match(drug.name.ar, /^[\u0621-\u064A ]+$/);
    assert.ok(
      FORMS[drug.form] && drug.strengthsMg.every(mg => mg > 0 && mg <= (drug.maxDailyMg ?? mg)),
      drug.id,
    );
    for (const name of [drug.tallMan, drug.name.ar, ...drug.brands])
      assert.deepEqual(drugsNamedIn(name), [drug], name);
  }
});

test('every class that a rule names has a member', () => {
  const known = new Set(FORMULARY.flatMap(drug => drug.classes));
  const named = [
    ...INTERACTIONS.flatMap(rule => [...rule.between, ...rule.and]),
    ...AGE_CAUTIONS.flatMap(rule => rule.classes),
  ];
  assert.deepEqual(
    named.filter(name => !known.has(name)),
    [],
  );
});

test('search forgives a typo, a brand and either script', () => {
  for (const typed of ['sert', 'setraline', 'sertarline', 'LUSTRAL', 'سرترالين', 'لوستر'])
    assert.equal(searchFormulary(typed)[0].id, 'sertraline', typed);
  assert.deepEqual(searchFormulary('zzzzzz'), []);
});

test('a stopped drug interacts until its washout has passed', () => {
  const after = (name, history) => kinds([line(name)], { history: [history] });
  assert.deepEqual(after('Sertraline', signed(5, [line('Phenelzine')])), ['serious interaction']);
  assert.deepEqual(after('Sertraline', signed(5, [line('Phenelzine')], { voided_at: now })), [
    'serious interaction',
  ]);
  assert.deepEqual(after('Phenelzine', signed(30 + 21, [line('Fluoxetine')])), ['serious interaction']);
  assert.deepEqual(after('Phenelzine', signed(30 + 42, [line('Fluoxetine')])), []);
});

test('allergies are read by generic, brand or class, in either language', () => {
  for (const allergies of [
    'حساسية من السيرترالين',
    'Zoloft (rash)',
    'sertralin',
    'SSRIs',
    'البنسلين والفلوكسيتين',
  ])
    assert.deepEqual(kinds([line('Lustral')], { allergies }), ['serious allergy'], allergies);
  for (const allergies of ['', 'None known', 'لا يوجد', 'Penicillin, peanuts'])
    assert.deepEqual(kinds([line('Lustral')], { allergies }), [], allergies);
});

test('a duplicate needs a line that is still current', () => {
  const history = [
    signed(30, [
      line('Sertraline', '50 mg', { duration_days: 90 }),
      line('Melatonin', '2 mg', { duration_days: 7 }),
    ]),
  ];
  assert.deepEqual(kinds([line('Zoloft')], { history }), ['duplicate']);
  assert.deepEqual(kinds([line('Melatonin')], { history }), []);
  assert.deepEqual(kinds([line('Zoloft')], { history: [{ ...history[0], voided_at: now }] }), []);
});

test('daily doses are summed over lines that overlap', () => {
  const sertraline = (dose, more) => line('Sertraline', dose, more);
  assert.deepEqual(kinds([sertraline('100 mg', { frequency: 'three_times_daily' })]), ['serious dose']);
  assert.deepEqual(kinds([sertraline('100 mg', { frequency: 'twice_daily' })]), []);
  assert.deepEqual(kinds(['100 mg', '50 mg'].map(dose => sertraline(dose, { duration_days: 7 }))), []);
  assert.deepEqual(kinds([sertraline('200 mg'), sertraline('100 mg')]), ['dose']);
  const earlier = signed(5, [sertraline('150 mg')]);
  assert.deepEqual(kinds([sertraline('150 mg')], { history: [earlier] }), ['serious dose', 'duplicate']);
  assert.deepEqual(kinds([line('Citalopram', '40 mg')], { age: 70 }), ['serious dose']);
});

test('a current line counts towards the total, whoever wrote it and however it is spelt', () => {
  const solution = line('Zoloft 20 mg/mL', '5 mL', { form: 'oral_solution' });
  for (const provider of ['me', 'colleague']) {
    for (const earlier of [line('لوسترال ٥٠ ملغ', '2 tablets'), line('Lustral', '0.1 g'), solution]) {
      const history = [signed(5, [earlier], { provider_id: provider })];
      assert.deepEqual(kinds([line('Sertraline', '100 mg')], { history }), ['duplicate']);
      const [{ serious, text }] = check([line('Sertraline', '150000 mcg')], { history }).warnings;
      assert.ok(serious);
      assert.match(text.en, /together with a current prescription, 250 mg a day/);
    }
  }
});

test('a total that takes in a current line of unknown amount is named as not fully checked', () => {
  const history = [signed(5, [line('Zoloft', '2 tablets')])];
  assert.deepEqual(check([line('Sertraline', '50 mg')], { history }).uncheckedDoses, ['Sertraline']);
  assert.deepEqual(check([line('Melatonin', '2 mg')], { history }).uncheckedDoses, []);
});

test('each age caution starts and stops at its age', () => {
  for (const { id, classes, from, under } of AGE_CAUTIONS) {
    const items = [line(FORMULARY.find(drug => drug.classes.includes(classes[0])).id)];
    assert.ok(fires(id, items, { age: from ?? under - 1 }), id);
    assert.ok(!fires(id, items, { age: under ?? from - 1 }), id);
  }
});

test('what could not be checked is named', () => {
  const result = check([line('Zuranolone'), line('Sertraline', '2 tablets')], {
    history: [signed(1, [line('Kava')])],
  });
  assert.deepEqual(result, {
    warnings: [],
    checked: ['Sertraline'],
    unchecked: ['Zuranolone', 'Kava'],
    uncheckedDoses: ['Sertraline'],
  });
});

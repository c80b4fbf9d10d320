import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dailyMgOf, strengthChoices, suggestQuantity } from './quantity.js';

const line = (dose, more) => ({
  name: 'Sertraline',
  dose,
  form: 'tablet',
  frequency: 'once_daily',
  duration_days: 7,
  ...more,
});

test('1.5 tablets daily for 7 days suggests 11', () => {
  assert.equal(suggestQuantity(line('1.5 tablets')), 11);
  assert.equal(suggestQuantity(line('١٫٥ قرص', { name: 'Zuranolone', duration_days: '٧' })), 11);
  assert.equal(suggestQuantity(line('75 mg', { name: 'Sertraline 50 mg' })), 11);
});

test('the quantity covers every dose that the line allows', () => {
  assert.equal(suggestQuantity(line('50 mg', { frequency: 'twice_daily' })), 14);
  assert.equal(suggestQuantity(line('50 mg', { frequency: 'every_other_day' })), 4);
  assert.equal(
    suggestQuantity(line('1 patch', { form: 'patch', frequency: 'once_weekly', duration_days: 30 })),
    5,
  );
  assert.equal(suggestQuantity(line('1-2 tablets', { frequency: 'as_needed', max_per_day: '3' })), 42);
});

test('nothing is suggested where it would be a guess', () => {
  for (const item of [
    line('75 mg'),
    line('50 mg', { frequency: 'as_needed' }),
    line('50 mg', { duration_days: '' }),
    line('50 mg', { name: 'Zuranolone' }),
    line('50 mg', { form: 'syrup' }),
    line('50 mg', { name: 'Sertraline 30 mg' }),
    line('25 mg', { name: 'Sertraline 50 mg', form: 'extended_release_tablet' }),
    line('100 mg', { name: 'Sertraline 50 mg/mL' }),
    line('', { form: '' }),
  ]) {
    assert.equal(suggestQuantity(item), null, JSON.stringify(item));
  }
});

test('a dose that is not one tablet offers the strengths that make it up', () => {
  const choices = strengthChoices(line('150 mg'));
  assert.deepEqual(
    choices.find(({ strengthMg }) => strengthMg === 100),
    { strengthMg: 100, name: 'Sertraline 100 mg', quantity: 11 },
  );
  for (const { name, quantity } of choices) assert.equal(suggestQuantity(line('150 mg', { name })), quantity);
  assert.deepEqual(strengthChoices(line('50 mg')), []);
});

test('the daily amount counts tablets by their strength, and only what is taken by mouth', () => {
  assert.equal(dailyMgOf(line('2 tablets', { name: 'Sertraline 50mg', frequency: 'twice_daily' })), 200);
  assert.equal(dailyMgOf(line('0.1 g', { frequency: 'as_needed', max_per_day: 3 })), 300);
  for (const item of [
    line('2 tablets'),
    line('50 mg', { form: 'injection' }),
    line('50 mg', { route: 'nasal' }),
  ])
    assert.equal(dailyMgOf(item), null);
});

test('a strength is read from the name as people write it, and never guessed', () => {
  const cases = [
    ['Lustral 50mg tablets', '3 tablets', 150],
    ['Lustral 50', '3 tabs', 150],
    ['لوسترال ٥٠ مجم أقراص', '٣ أقراص', 150],
    ['Effexor XR (37,5 mg)', '2 capsules', 75],
    ['Xanax .5mg', '2 tablets', 1],
    ['Paracetamol 1 g', '2 tablets', 2000],
    ['Levothyroxine 50 mcg', '2 tablets', 0.1],
    ['Depakine 200 mg/5 mL', '10 mL', 400],
    ['Risperdal 1mg/ml', '2 ml', 2],
    ['Lustral 50 mg', '100 mg', 100],
    ['Levothyroxine 50', '2 tablets', null],
    ['Sinemet 25/250 mg', '1 tablet', null],
    ['Codeine 30 mg/500 mg', '1 tablet', null],
    ['Paracetamol 1,000 mg', '1 tablet', null],
    ['Depakine 200 mg/5 mL', '1 tablet', null],
    ['Depakine 200 mg/0 mL', '5 mL', null],
    ['Depakine 200 mg', '10 mL', null],
  ];
  for (const [name, dose, mg] of cases) assert.equal(dailyMgOf(line(dose, { name })), mg, `${name}, ${dose}`);
});

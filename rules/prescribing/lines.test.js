import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validate } from '../validation.js';
import { toItem, toLine, withoutLine, withStepAfter } from './lines.js';
import { completePrescription, fullPrescription } from './schemas.js';

const MONTH = {
  name: 'Sertraline',
  dose: '50 mg',
  form: 'tablet',
  frequency: 'once_daily',
  duration_days: 30,
  quantity: 30,
};

test('a suggested quantity follows the line, and a chosen one stays', () => {
  assert.equal(toItem({ ...toLine(MONTH), duration_days: '60' }).quantity, 60);
  assert.equal(toItem({ ...toLine({ ...MONTH, quantity: 10 }), duration_days: '60' }).quantity, 10);
});

test('a route never outlives the form that it was picked for', () => {
  const line = toLine({ ...MONTH, route: 'sublingual' });
  const routes = ['tablet', 'capsule', 'patch', 'injection'].map(form => toItem({ ...line, form }).route);
  assert.deepEqual(routes, ['sublingual', 'oral', 'transdermal', null]);
});

test('steps are added below their line, and removing the first starts the next at once', () => {
  const lines = withStepAfter(withStepAfter([toLine({ name: 'Melatonin' }), toLine(MONTH)], 1), 2);
  const follows = list => list.map(line => Boolean(line.follows_previous));
  assert.deepEqual([lines[2].name, lines[2].dose], ['Sertraline', '']);
  assert.deepEqual(follows(withoutLine(lines, 1)), [false, false, true]);
  assert.deepEqual(follows(withoutLine(lines, 2)), [false, false, true]);
  assert.deepEqual(follows(withoutLine(lines, 0)), [false, true, true]);
});

test('the editor asks for a route and an as-needed limit, which other clients may leave out', () => {
  const content = {
    diagnosis: 'Agitation',
    items: [{ ...MONTH, form: 'injection', frequency: 'as_needed' }],
  };
  assert.equal(validate(completePrescription, content).refusal, undefined);
  assert.deepEqual(Object.keys(validate(fullPrescription, content).refusal.fields), [
    'items.0.route',
    'items.0.max_per_day',
  ]);
});

// The checks for lines that follow, renew or replace others.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../time.js';
import { checkPrescription } from './checks.js';

const now = Date.parse('2027-01-06T09:00:00Z');
const line = (name, dose, more) => ({
  name,
  dose,
  form: 'tablet',
  frequency: 'once_daily',
  duration_days: 30,
  ...more,
});
const signed = (id, daysAgo, items, more) => ({
  id,
  provider_id: 'colleague',
  signed_at: now - daysAgo * DAY,
  items,
  ...more,
});
const check = (draft, ...history) =>
  checkPrescription({ draft: { provider_id: 'me', ...draft }, history, allergies: '', age: 40, now });
const kinds = (...given) =>
  check(...given).warnings.map(({ kind, serious }) => (serious ? `serious ${kind}` : kind));

const SERTRALINE = [line('Sertraline', '150 mg')];

test("a taper's steps are not summed, and the same lines taken together are", () => {
  const steps = follows => ({
    items: [line('Sertraline', '200 mg'), line('Sertraline', '150 mg', { follows_previous: follows })],
  });
  assert.deepEqual(kinds(steps(true)), []);
  assert.deepEqual(kinds(steps(null)), ['dose']);
  assert.deepEqual(kinds(steps(false)), ['serious dose', 'duplicate']);
});

test('a step still counts for interactions, before it starts too', () => {
  const items = [line('Phenelzine', '15 mg'), line('Sertraline', '50 mg', { follows_previous: true })];
  assert.deepEqual(kinds({ items }), ['serious interaction']);
  const earlier = signed('a', 1, [line('Melatonin', '2 mg'), { ...items[0], follows_previous: true }]);
  assert.deepEqual(kinds({ items: SERTRALINE }, earlier), ['serious interaction']);
});

test('an earlier dose is summed only with the days that it shares with the draft', () => {
  const step = line('Sertraline', '250 mg', { follows_previous: true });
  const earlier = signed('a', 1, [line('Sertraline', '50 mg'), step]);
  const forDays = days => ({ items: [line('Sertraline', '50 mg', { duration_days: days })] });
  assert.deepEqual(kinds(forDays(7), earlier), ['duplicate']);
  assert.deepEqual(kinds(forDays(40), earlier), ['serious dose', 'duplicate']);
});

test('an as-needed line counts at its daily maximum, and without one is named as not fully checked', () => {
  const asNeeded = limit => ({
    items: [line('Sertraline', '100 mg', { frequency: 'as_needed', max_per_day: limit })],
  });
  assert.deepEqual(
    [kinds(asNeeded(2)), kinds(asNeeded(3)), kinds(asNeeded(null))],
    [[], ['serious dose'], []],
  );
  assert.deepEqual(
    [check(asNeeded(2)).uncheckedDoses, check(asNeeded(null)).uncheckedDoses],
    [[], ['Sertraline']],
  );
});

for (const link of ['renews_id', 'replaces_id']) {
  test(`the original named by ${link} is exempt from the duplicate and dose checks only`, () => {
    const original = signed('a', 5, SERTRALINE);
    assert.deepEqual(kinds({ items: SERTRALINE, [link]: 'a' }, original), []);
    assert.deepEqual(kinds({ items: SERTRALINE, [link]: 'a' }, original, signed('b', 5, SERTRALINE)), [
      'serious dose',
      'duplicate',
    ]);
    assert.deepEqual(kinds({ items: [line('Sertraline', '250 mg')], [link]: 'a' }, original), [
      'serious dose',
    ]);
    assert.deepEqual(kinds({ items: [line('Phenelzine', '15 mg')], [link]: 'a' }, original), [
      'serious interaction',
    ]);
  });
}

test('replacing phenelzine with sertraline says that the washout has not passed', () => {
  const { warnings } = check(
    { items: SERTRALINE, replaces_id: 'a' },
    signed('a', 5, [line('Phenelzine', '15 mg')]),
  );
  assert.match(warnings[0].text.en, /14-day washout has not passed/);
});

test('a drug that is still taken is never said to have stopped', () => {
  const phenelzine = [line('Phenelzine', '15 mg')];
  const { warnings } = check(
    { items: SERTRALINE },
    signed('b', 1, phenelzine, { voided_at: now }),
    signed('a', 5, phenelzine),
  );
  assert.doesNotMatch(warnings[0].text.en, /stopped/);
});

test('a renewal of a renewal is not held against the first prescription', () => {
  const history = [signed('b', 1, SERTRALINE, { renews_id: 'a' }), signed('a', 20, SERTRALINE)];
  assert.deepEqual(kinds({ items: SERTRALINE, renews_id: 'b' }, ...history), []);
  assert.deepEqual(kinds({ items: [line('Sertraline', '50 mg')] }, ...history), ['duplicate']);
});

test('replacing a renewal is not held against the prescription that it renewed, except for interactions', () => {
  const [first, renewal] = [signed('a', 20, SERTRALINE), signed('b', 2, SERTRALINE, { renews_id: 'a' })];
  assert.deepEqual(kinds({ items: SERTRALINE, replaces_id: 'b' }, renewal, first), []);
  const voided = { ...renewal, voided_at: now - DAY };
  const replacement = signed('c', 1, [line('Melatonin', '2 mg')], { replaces_id: 'b' });
  assert.deepEqual(kinds({ items: SERTRALINE }, replacement, voided, first), []);
  assert.deepEqual(kinds({ items: SERTRALINE }, voided, first), ['serious dose', 'duplicate']);
  assert.deepEqual(kinds({ items: [line('Phenelzine', '15 mg')] }, replacement, voided, first), [
    'serious interaction',
  ]);
});

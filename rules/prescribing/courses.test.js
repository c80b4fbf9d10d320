import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runningCourses } from './courses.js';

const line = (name, days, more) => ({ name, dose: '50 mg', duration_days: days, ...more });
// Signed at 01:00 on 2 March in Riyadh.
const signed = (items, more) => ({
  id: 'first',
  status: 'signed',
  signed_at: '2027-03-01T22:00:00Z',
  items,
  ...more,
});
const runningAt = (now, ...prescriptions) =>
  runningCourses(prescriptions, now, 'Asia/Riyadh').map(
    ({ item, started, firstDay, lastDay }) =>
      `${item.name} ${item.dose} ${started ? 'now' : firstDay} to ${lastDay}`,
  );

test("a course runs through its last day in the provider's zone", () => {
  const week = signed([line('Sertraline', 7)]);
  assert.deepEqual(runningAt('2027-03-08T20:59:00Z', week), ['Sertraline 50 mg now to 2027-03-08']);
  assert.deepEqual(runningAt('2027-03-08T21:00:00Z', week), []);
  assert.deepEqual(runningAt('2027-03-03', { ...week, status: 'voided' }), []);
});

test('a 90-day line above a 7-day line is still current 30 days on', () => {
  assert.deepEqual(runningAt('2027-04-01', signed([line('Sertraline', 90), line('Melatonin', 7)])), [
    'Sertraline 50 mg now to 2027-05-30',
  ]);
});

test("a taper's steps follow one another, unless a line says that it does not", () => {
  const taper = follows =>
    signed([line('Sertraline', 7, { dose: '100 mg' }), line('Zoloft', 7, { follows_previous: follows })]);
  for (const follows of [true, null]) {
    assert.deepEqual(runningAt('2027-03-03', taper(follows)), [
      'Sertraline 100 mg now to 2027-03-08',
      'Zoloft 50 mg 2027-03-09 to 2027-03-15',
    ]);
    assert.deepEqual(runningAt('2027-03-10', taper(follows)), ['Zoloft 50 mg now to 2027-03-15']);
  }
  assert.deepEqual(runningAt('2027-03-10', taper(false)), []);
});

test('a medicine that was renewed early shows once, and one left out of the renewal runs on', () => {
  const original = signed([line('Sertraline', 30), line('Melatonin', 30)]);
  const renewal = signed([line('Lustral', 30)], {
    id: 'second',
    renews_id: 'first',
    signed_at: '2027-03-25T09:00:00Z',
  });
  assert.deepEqual(runningAt('2027-03-26', renewal, original), [
    'Lustral 50 mg now to 2027-04-23',
    'Melatonin 50 mg now to 2027-03-31',
  ]);
  assert.equal(runningAt('2027-03-26', { ...renewal, status: 'voided' }, original).length, 2);
  const replacement = {
    ...renewal,
    id: 'third',
    renews_id: null,
    replaces_id: 'second',
    items: [line('Prozac', 30)],
  };
  assert.deepEqual(runningAt('2027-03-26', replacement, { ...renewal, status: 'voided' }, original), [
    'Prozac 50 mg now to 2027-04-23',
    'Melatonin 50 mg now to 2027-03-31',
  ]);
});

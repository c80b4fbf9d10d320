import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runningCourses } from './courses.js';

// Signed at 01:00 on 2 March in Riyadh.
const week = { status: 'signed', signed_at: '2027-03-01T22:00:00Z', items: [{ duration_days: 7 }] };
const lastDaysAt = (now, prescription = week) =>
  runningCourses([prescription], now, 'Asia/Riyadh').map(course => course.last_day);

test("a course runs through its last day in the provider's zone", () => {
  assert.deepEqual(lastDaysAt('2027-03-08T20:59:00Z'), ['2027-03-08']);
  assert.deepEqual(lastDaysAt('2027-03-08T21:00:00Z'), []);
});

test('a voided prescription has no running course', () => {
  assert.deepEqual(lastDaysAt('2027-03-03T00:00:00Z', { ...week, status: 'voided' }), []);
});

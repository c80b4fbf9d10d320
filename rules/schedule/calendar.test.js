import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validate } from '../validation.js';
import { blockForm, ruleForm } from './forms.js';
import { openSlots } from './slots.js';
import { hoursInUse, layOutWeek } from './week.js';

const inCairo = (rule, from, to) =>
  openSlots({ rules: [{ session_minutes: 60, ...rule }], busy: [], zone: 'Africa/Cairo', from, to }).map(
    slot => slot.starts_at.toISOString(),
  );

test('a rule keeps its wall-clock time when the clocks change', () => {
  assert.deepEqual(
    inCairo({ weekday: 1, start_time: '09:00', end_time: '10:00' }, '2027-04-25', '2027-05-05'),
    ['2027-04-26T07:00:00.000Z', '2027-05-03T06:00:00.000Z'],
  );
});

test('a start time that the clocks skip gives no slot', () => {
  assert.deepEqual(
    inCairo({ weekday: 5, start_time: '00:00', end_time: '02:00' }, '2027-04-28', '2027-05-02'),
    ['2027-04-29T22:00:00.000Z'],
  );
});

test('the week splits a period at local midnight and leaves out cancelled sessions', () => {
  const overnight = { starts_at: '2027-01-04T20:30Z', ends_at: '2027-01-04T21:30Z' };
  const sessions = ['booked', 'cancelled'].map(status => ({ ...overnight, status }));
  const days = layOutWeek({ sunday: '2027-01-03', zone: 'Asia/Riyadh', rules: [], blocks: [], sessions });
  const spans = days.map(day => day.sessions.flatMap(({ from, to }) => [from, to]));
  assert.deepEqual(spans, [[], [1410, 1440], [0, 30], [], [], [], []]);
  assert.deepEqual(hoursInUse(days), [0, 23]);
});

test('the rule form reads a typed price, and midnight as the end of the day', () => {
  const form = { weekday: 1, start_time: '22:00', end_time: '00:00', session_minutes: 60, currency: 'SAR' };
  const { value } = validate(ruleForm, { ...form, price_minor: '200.50' });
  assert.deepEqual([value.price_minor, value.end_time], [20_050, '24:00']);
  const refusedFields = fields => Object.keys(validate(ruleForm, { ...form, ...fields }).refusal.fields);
  assert.deepEqual(refusedFields({ price_minor: 'free' }), ['price_minor']);
  assert.deepEqual(refusedFields({ price_minor: '0' }), ['price_minor']);
  assert.deepEqual(refusedFields({ price_minor: '200', end_time: '22:45' }), ['end_time']);
});

test('a block of whole days includes its last day', () => {
  const form = {
    starts_at: '2027-03-01',
    ends_at: '2027-03-02',
    all_day: true,
    start_time: '09:00',
    end_time: '17:00',
  };
  assert.deepEqual(validate(blockForm('Asia/Riyadh'), form).value, {
    starts_at: new Date('2027-02-28T21:00Z'),
    ends_at: new Date('2027-03-02T21:00Z'),
    reason: '',
  });
});

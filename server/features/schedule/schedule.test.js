import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startOfWeek } from '#rules/schedule/week.js';
import { addDays, dateIn } from '#rules/time.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';

const clinic = clinicForTests();

const MONDAY_MORNING = {
  weekday: 1,
  start_time: '09:00',
  end_time: '12:00',
  session_minutes: 60,
  price_minor: 20_000,
};

/** A provider in Riyadh who works on Monday mornings. `at` gives a UTC time on a coming Monday. */
async function practice(rule) {
  const provider = await clinic.provider();
  const monday = addDays(startOfWeek(dateIn(clinic.now(), 'UTC')), 15);
  const at = time => `${monday}T${time}:00.000Z`;
  const slotsPath = `/patient-service/providers/${provider.id}/slots?from=${at('00:00')}&to=${at('23:59')}`;
  return {
    provider,
    at,
    rule: await provider.post('/availability-rules', { ...MONDAY_MORNING, ...rule }),
    slots: async () =>
      (await clinic.patientApp.get(slotsPath)).items.map(slot => slot.starts_at.slice(11, 16)),
    book: (patient, time) =>
      clinic.patientApp.send('POST', '/patient-service/sessions', {
        provider_id: provider.id,
        patient_id: patient.id,
        starts_at: at(time),
      }),
  };
}

test('rules may touch but not overlap, and must divide into sessions', async () => {
  const { provider } = await practice();
  const add = fields => provider.send('POST', '/availability-rules', { ...MONDAY_MORNING, ...fields });
  await assertRefused(add({ start_time: '11:00', end_time: '13:00' }), 422, 'rule_overlap');
  await assertRefused(add({ start_time: '14:00', end_time: '13:00' }), 422, 'end_before_start');
  await assertRefused(add({ start_time: '14:00', end_time: '15:30' }), 422, 'rule_not_multiple');
  await assertRefused(add({ weekday: 2, session_minutes: 36 }), 400, 'invalid_input');
  await assertRefused(add({ weekday: 2, start_time: null }), 400, 'invalid_input');
  assert.equal((await add({ start_time: '12:00', end_time: '13:00' })).status, 200);
  assert.equal((await add({ weekday: 2 })).status, 200);
});

test('a rule that is sent twice is stored once', async () => {
  const id = randomUUID();
  const { provider } = await practice({ id });
  await provider.post('/availability-rules', { ...MONDAY_MORNING, id });
  assert.equal((await provider.get('/availability-rules')).items.length, 1);
});

test('a rule may end at midnight', async () => {
  const { slots } = await practice({ start_time: '22:00', end_time: '24:00' });
  assert.deepEqual(await slots(), ['19:00', '20:00']);
});

test('open slots are the rules less blocks and bookings', async () => {
  const { provider, at, slots, book } = await practice();
  await book(await clinic.patient(), '06:00');
  const block = await provider.post('/availability-blocks', { starts_at: at('07:30'), ends_at: at('08:00') });
  assert.deepEqual(await slots(), ['08:00']);
  await assertRefused(book(await clinic.patient(), '07:00'), 409, 'slot_not_open');
  await provider.post(`/availability-blocks/${block.id}/remove`);
  assert.deepEqual(await slots(), ['07:00', '08:00']);
});

test('of two bookings of one slot at once, one succeeds', async () => {
  const { book } = await practice();
  const patients = [await clinic.patient(), await clinic.patient()];
  const replies = await Promise.all(patients.map(patient => book(patient, '06:00')));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
});

test('a block over a booking is refused and lists it, until it is cancelled', async () => {
  const { provider, at, book } = await practice();
  const { body: session } = await book(await clinic.patient(), '06:00');
  const block = () =>
    provider.send('POST', '/availability-blocks', { starts_at: at('06:30'), ends_at: at('09:00') });
  const { sessions } = await assertRefused(block(), 422, 'block_has_sessions');
  assert.deepEqual(
    sessions.map(({ id }) => id),
    [session.id],
  );
  await provider.post(`/sessions/${session.id}/cancel`, { reason: 'Away' });
  assert.equal((await block()).status, 200);
});

test('changing the rule or the zone neither moves nor reprices a booking', async () => {
  const { provider, rule, at, book } = await practice();
  const { body: session } = await book(await clinic.patient(), '06:00');
  await provider.post(`/availability-rules/${rule.id}/remove`);
  await provider.post('/availability-rules', { ...MONDAY_MORNING, price_minor: 50_000 });
  await provider.post('/me', { timezone: 'Asia/Dubai' });
  const kept = await provider.get(`/sessions/${session.id}`);
  assert.deepEqual([kept.starts_at, kept.price_minor], [at('06:00'), 20_000]);
});

test("a provider cannot remove a colleague's rule", async () => {
  const { rule } = await practice();
  const colleague = await clinic.provider();
  await assertRefused(colleague.send('POST', `/availability-rules/${rule.id}/remove`, {}), 404, 'not_found');
});

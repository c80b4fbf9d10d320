import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';

const clinic = clinicForTests();

async function booked(options) {
  const provider = await clinic.provider();
  const session = await clinic.book(provider, options);
  const act = (action, body = {}) => provider.send('POST', `/sessions/${session.id}/${action}`, body);
  return { provider, session, act, read: () => provider.get(`/sessions/${session.id}`) };
}

test('Join opens 10 minutes before the start and closes 30 after the end', async () => {
  const { act } = await booked({ inMinutes: 20 });
  await assertRefused(act('call-token'), 409, 'join_not_open');
  await clinic.advance(11 * 60);
  assert.equal((await act('call-token')).status, 200);
  await clinic.advance(69 * 60);
  await assertRefused(act('call-token'), 409, 'join_closed');
});

test('the first join starts the session, and 5 minutes together complete it', async () => {
  const { provider, session, act, read } = await booked();
  const own = await clinic.joinCall(session, provider);
  assert.equal((await read()).status, 'in_progress');
  await clinic.joinCall(session);
  await own.next('call.peers', ({ count }) => count === 2);
  await clinic.advance(300);
  await assertRefused(act('cancel', { reason: 'Too late' }), 409, 'session_took_place');
  assert.equal((await act('end')).body.status, 'completed');
  assert.equal((await act('end')).body.status, 'completed');
});

test('waiting alone counts for nothing, and can end as a no-show', async () => {
  const { provider, session, act } = await booked({ inMinutes: 1 });
  await clinic.joinCall(session, provider);
  await clinic.advance(10 * 60);
  await assertRefused(act('no-show'), 409, 'no_show_too_early');
  await clinic.advance(10 * 60);
  const { body } = await act('end');
  assert.deepEqual([body.status, body.together_seconds], ['in_progress', 0]);
  assert.equal((await act('no-show')).body.status, 'no_show');
});

test('time together is summed over reconnections, without the gaps', async () => {
  const { provider, session, act, read } = await booked({ inMinutes: 1 });
  const own = await clinic.joinCall(session, provider);
  const first = await clinic.joinCall(session);
  await clinic.advance(180);
  await first.close();
  await own.next('call.peers', ({ count }) => count === 1);
  await clinic.advance(20 * 60);
  assert.equal(Math.floor((await read()).together_seconds / 60), 3);
  await assertRefused(act('no-show'), 409, 'patient_joined');

  await clinic.joinCall(session);
  await clinic.advance(120);
  assert.equal((await act('end')).body.status, 'completed');
});

test('a session that nobody ended completes by itself when Join closes', async () => {
  const { provider, session, read } = await booked();
  await clinic.joinCall(session, provider);
  await clinic.joinCall(session);
  await clinic.advance(66 * 60);
  assert.equal((await read()).status, 'completed');
});

test('a cancellation needs a reason, and the patient app hears of it once', async () => {
  const { session, act } = await booked();
  await assertRefused(act('cancel', { reason: '   ' }), 400, 'invalid_input');
  await act('cancel', { reason: 'Unwell' });
  const { body } = await act('cancel', { reason: 'Unwell' });
  assert.deepEqual([body.status, body.cancel_reason, body.cancelled_by], ['cancelled', 'Unwell', 'provider']);
  await assertRefused(act('call-token'), 409, 'session_closed');

  const told = (await clinic.events()).filter(event => event.data.session_id === session.id);
  assert.deepEqual(
    told.map(event => event.type),
    ['session.cancelled'],
  );
});

test('sessions page in order, with none repeated or missed', async () => {
  const provider = await clinic.provider();
  const ids = [];
  for (const inMinutes of [60, 120, 180]) ids.push((await clinic.book(provider, { inMinutes })).id);
  const first = await provider.get('/sessions?limit=2');
  const second = await provider.get(`/sessions?limit=2&cursor=${first.next_cursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    ids,
  );
  assert.equal(second.next_cursor, null);

  const forged = Buffer.from('["soon","x"]').toString('base64url');
  await assertRefused(provider.send('GET', `/sessions?cursor=${forged}`), 400, 'invalid_cursor');
});

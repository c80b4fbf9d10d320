import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { openSocket } from '#test/socket.js';
import { settings } from './turn.js';

const TURN_SECRET = 'a secret shared with coturn';
const TURN_URLS = 'turn:turn.example:3478, turns:turn.example:443?transport=tcp';
const clinic = clinicForTests({ env: { TURN_SECRET, TURN_URLS } });

test("TURN credentials are coturn's kind, and last only while Join is open, by the real clock", async () => {
  await clinic.advance(7 * 86_400);
  const provider = await clinic.provider();
  const before = Date.now();
  const session = await clinic.book(provider, { inMinutes: 5 });
  const pass = await provider.post(`/sessions/${session.id}/call-token`);
  const [{ urls, username, credential }] = pass.ice_servers;

  assert.deepEqual(urls, ['turn:turn.example:3478', 'turns:turn.example:443?transport=tcp']);
  assert.equal(pass.ice_transport_policy, 'all');
  assert.equal(credential, createHmac('sha1', TURN_SECRET).update(username).digest('base64'));
  const issuedAt = (Number(username.split(':')[0]) - (5 + 30 + 30) * 60) * 1000;
  assert.ok(issuedAt >= before - 1000 && issuedAt <= Date.now() + 1000);
});

test('half-made TURN settings are refused by name', () => {
  const problemsOf = env =>
    settings()
      .safeParse(env)
      .error?.issues.map(issue => issue.path[0]);
  assert.equal(problemsOf({}), undefined);
  assert.deepEqual(problemsOf({ TURN_URLS }), ['TURN_SECRET']);
  assert.deepEqual(problemsOf({ TURN_SECRET }), ['TURN_URLS']);
  assert.deepEqual(problemsOf({ TURN_RELAY_ONLY: 'true' }), ['TURN_URLS']);
  assert.deepEqual(problemsOf({ TURN_SECRET, TURN_URLS: 'https://turn.example' }), ['TURN_URLS']);
});

test('a signal reaches the other side only, and only from a seat', async context => {
  const provider = await clinic.provider();
  const session = await clinic.book(provider);
  const sockets = [
    await clinic.joinCall(session, provider),
    await clinic.joinCall(session),
    await openSocket(clinic.url),
  ];
  context.after(() => Promise.all(sockets.map(socket => socket.close())));
  const [providerSide, patientSide, outsider] = sockets;

  outsider.send({ type: 'call.signal', data: 'from outside' });
  assert.equal((await outsider.next('error')).code, 'not_in_call');
  providerSide.send({ type: 'call.signal', data: { kind: 'offer' } });
  assert.deepEqual((await patientSide.next('call.signal')).data, { kind: 'offer' });
  providerSide.send({ type: 'call.ping' });
  await providerSide.next('call.pong');
  assert.ok(!providerSide.frames.some(frame => frame.type === 'call.signal'));
});

test("a new connection takes a side's seat, and the old one is told", async context => {
  const provider = await clinic.provider();
  const session = await clinic.book(provider);
  const first = await clinic.joinCall(session);
  const second = await clinic.joinCall(session);
  context.after(second.close);
  assert.equal((await first.next('error')).code, 'joined_elsewhere');
  await first.close();
  const providerSide = await clinic.joinCall(session, provider);
  context.after(providerSide.close);
  assert.equal(providerSide.peers, 2);
});

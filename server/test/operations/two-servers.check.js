import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { openBus } from '#platform/realtime/bus.js';
import { assertRefused, createClient } from '#test/client.js';
import { PASSWORD } from '#test/clinic.js';
import { query } from '#test/database.js';
import { openSocket } from '#test/socket.js';
import { eventually, temporaryDatabase } from './support/machine.js';
import { callersAt, messageFromPatient, preparePractice } from './support/practice.js';
import { newKeys, serve } from './support/servers.js';
import { assertTimedWorkRuns } from './support/timed-work.js';

const LIMIT = 300;
const RESET_LIMIT = 6;

let practice;
let servers;
before(async () => {
  practice = await preparePractice({ DATABASE_URL: await temporaryDatabase() });
  const env = { ...practice.env, RATE_LIMIT_PER_MINUTE: String(LIMIT) };
  servers = await Promise.all([serve(env), serve(env)]);
});

const callersOf = doctor => servers.map(server => callersAt(server, practice, doctor));

test('servers start together on an empty database, and do each minute’s work once', async () => {
  const env = { ...newKeys(), DATABASE_URL: await temporaryDatabase() };
  const rivals = await Promise.all([serve(env), serve(env), serve(env)]);
  for (const { url } of rivals) assert.equal((await createClient(url).get('/health')).status, 'ok');
  await assertTimedWorkRuns(env.DATABASE_URL);
  for (const server of rivals) assert.equal(await server.stop(), 0, server.output());

  const minutes = await query(
    env.DATABASE_URL,
    'select count(*)::int as runs from pgboss.job group by singleton_on',
  );
  assert.deepEqual(new Set(minutes.map(({ runs }) => runs)), new Set([1]));
  for (const server of rivals) assert.doesNotMatch(server.output(), /"level":50/);
});

test('a message sent through one server is heard on the other, and a repeat there is the same message', async () => {
  const [doctor] = practice.doctors;
  const [here, there] = callersOf(doctor);
  const [phone, tablet] = [await here.openSignedInSocket(), await there.openSignedInSocket()];

  // Longer than one NOTIFY can carry.
  const long = { ...messageFromPatient(doctor), body: '🙂'.repeat(1000) };
  const sent = await Promise.all(
    [long, { ...long, id: randomUUID() }].map(message =>
      here.patientApp.post('/patient-service/messages', message),
    ),
  );
  for (const message of sent)
    assert.equal(
      (await tablet.next('message.new', frame => frame.message.id === message.id)).message.body,
      long.body,
    );

  const frame = { type: 'message.send', id: randomUUID(), thread_id: doctor.threadId, body: 'Hello' };
  const heardOn = async socket =>
    (await socket.next('message.new', ({ message }) => message.id === frame.id)).message;
  tablet.send(frame);
  const first = await heardOn(phone);
  phone.send(frame);
  assert.deepEqual(await heardOn(phone), first);
  assert.equal((await here.provider.get(`/chat-threads/${doctor.threadId}/messages`)).items.length, 3);
});

test('the two sides of a call may be on different servers', async () => {
  const [doctor] = practice.doctors;
  const [here, there] = callersOf(doctor);
  const path = `/sessions/${doctor.sessionId}`;
  const tickets = [
    await there.provider.post(`${path}/call-token`),
    await here.patientApp.post(`/patient-service${path}/call-token`),
  ];
  const [provider, patient] = await Promise.all(servers.map(({ url }) => openSocket(url)));
  provider.send({ type: 'call.join', token: tickets[0].token });
  await provider.next('call.peers');
  patient.send({ type: 'call.join', token: tickets[1].token });
  for (const side of [provider, patient]) await side.next('call.peers', ({ count }) => count === 2);

  const offer = { sdp: 'a=candidate\r\n'.repeat(2000) };
  provider.send({ type: 'call.signal', data: offer });
  assert.deepEqual((await patient.next('call.signal')).data, offer);
  patient.send({ type: 'call.signal', data: 'answer' });
  assert.equal((await provider.next('call.signal')).data, 'answer');
  await here.provider.post(`${path}/end`);
  await patient.next('call.ended');
});

test('requests count against one limit, whichever server takes them', async t => {
  // Asking the other server too early would add to the count, so the test listens in on the exchange.
  const bus = await openBus({ databaseUrl: practice.env.DATABASE_URL }, console);
  t.after(bus.close);
  let told = 0;
  bus.subscribe(
    'requests-counted',
    counts => (told += new Map(counts).get('127.0.0.1 POST /auth/reset') ?? 0),
  );

  const strangers = servers.map(({ url }) => createClient(url));
  const askForReset = stranger => stranger.send('POST', '/auth/reset', { email: 'nobody@example.com' });
  for (let count = 0; count < RESET_LIMIT; count++)
    assert.equal((await askForReset(strangers[0])).status, 200);

  await eventually('the counts have travelled', () => told === RESET_LIMIT);
  await strangers[1].get('/health');
  const refused = await askForReset(strangers[1]);
  await assertRefused(refused, 429, 'too_fast');
  assert.ok(refused.headers.get('retry-after') > 0);
});

test('wrong passwords count against one throttle, and a sign-out holds on both servers', async () => {
  const [here, there] = servers.map(({ url }) => createClient(url));
  const { email } = practice.doctors[1];
  const signIn = await here.post('/auth/login', { email, password: PASSWORD });
  const signedIn = createClient(servers[1].url, () => signIn.access_token);
  await signedIn.get('/me');
  await here.post('/auth/logout', { refresh_token: signIn.refresh_token });
  await eventually('the sign-out is known', async () => (await signedIn.send('GET', '/me')).status === 401);

  const guess = (stranger, password) => stranger.send('POST', '/auth/login', { email, password });
  for (let count = 0; count < 4; count++)
    for (const stranger of [here, there])
      assert.equal((await guess(stranger, 'not the password')).status, 401);
  for (const stranger of [here, there])
    await assertRefused(guess(stranger, PASSWORD), 429, 'too_many_attempts');
});

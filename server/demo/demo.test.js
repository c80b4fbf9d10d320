import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { whyNotJoin } from '#rules/sessions/moves.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, startClinic } from '#test/clinic.js';
import { arrangeNextSession } from './next-session.js';
import { listSignIns, seedClinic } from './samples/clinic.js';
import { describeDemo } from './start.js';

const clinic = clinicForTests({ empty: false });

const signIn = async account =>
  clinic.signedIn(await clinic.stranger.post('/auth/login', account), account.password);
const psychiatrist = () => signIn(clinic.signIns[0]);
const listOf = async (provider, path) => (await provider.get(path)).items;
const joinable = async provider =>
  (await listOf(provider, '/sessions?limit=200')).filter(
    session => !whyNotJoin(session, clinic.now()) && new Date(session.starts_at) > clinic.now(),
  );

async function setUpCheck(number) {
  const { sign_ins: signIns } = await clinic.stranger.post(`/demo/checks/${number}`);
  return Promise.all(signIns.map(signIn));
}

async function joinWithSample(session, provider) {
  const socket = await clinic.joinCall(session, provider);
  await socket.next('call.peers', ({ count }) => count === 2);
  return socket;
}

test('the sample clinic has a history, on the real clock, and its printed sign-ins work', async () => {
  assert.equal(clinic.context.clock.offsetMs, 0);
  assert.equal(clinic.signIns.length, 4);
  for (const account of clinic.signIns) {
    assert.match(describeDemo(clinic), new RegExp(`${account.email} +${account.password}`));
    await signIn(account);
  }
  const provider = await psychiatrist();
  const statuses = new Set((await listOf(provider, '/sessions?limit=200')).map(({ status }) => status));
  assert.deepEqual([...statuses].sort(), ['booked', 'cancelled', 'completed', 'no_show']);
  assert.deepEqual(
    (await listOf(provider, '/prescriptions')).map(({ status }) => status),
    ['signed', 'signed'],
  );
  assert.equal((await listOf(provider, '/payouts')).length, 1);
});

test('a paid session is about to begin, whatever became of the last one', async () => {
  const provider = await psychiatrist();
  const restart = async () => {
    await seedClinic(clinic.context);
    await arrangeNextSession(clinic.context, provider.id);
    const sessions = await joinable(provider);
    assert.deepEqual(
      sessions.map(session => session.payment_status),
      ['paid'],
    );
    return sessions[0];
  };
  const [first] = await joinable(provider);
  assert.equal((await restart()).id, first.id);

  await clinic.advance(12 * 60);
  const second = await restart();
  assert.notEqual(second.id, first.id);

  const socket = await joinWithSample(second, provider);
  await clinic.advance(6 * 60);
  assert.equal((await provider.post(`/sessions/${second.id}/end`)).status, 'completed');
  await socket.close();
  assert.notEqual((await restart()).id, second.id);
});

test('nobody plays a patient who is not a sample', async () => {
  const provider = await clinic.provider();
  const session = await clinic.book(provider);
  const socket = await clinic.joinCall(session, provider);
  await pause(1000);
  assert.equal((await provider.get(`/sessions/${session.id}`)).patient_joined, false);
  await socket.close();
});

test('an interrupted seed leaves nothing, and the next one succeeds', async t => {
  const { context, db, stop } = await startClinic();
  t.after(stop);
  const interruption = { reactions: { 'session.no_show': () => assert.fail('interrupted') } };
  await assert.rejects(
    seedClinic({ ...context, features: [...context.features, interruption] }),
    /interrupted/,
  );
  assert.deepEqual(await db.selectFrom('providers').select('id').execute(), []);

  await seedClinic(context);
  const signIns = await listSignIns(context);
  assert.equal(signIns.length, 4);
  assert.notEqual(signIns[0].password, clinic.signIns[0].password);
});

test('checks 1, 2, 3 and 8 start from the right accounts', async () => {
  const [newcomer] = (await clinic.stranger.post('/demo/checks/1')).sign_ins;
  const licence = await clinic.stranger.upload('licence', await clinic.stranger.get('/demo/licence'));
  const signUp = await clinic.pendingProvider({ ...newcomer, licence_doc_path: licence.path });
  assert.equal(signUp.status, 'pending_review');

  const [reviewer, applicant] = await setUpCheck(2);
  assert.ok((await listOf(reviewer, '/review/licences')).some(({ id }) => id === applicant.id));

  const [withoutRules] = await setUpCheck(3);
  assert.deepEqual(await listOf(withoutRules, '/availability-rules'), []);

  const pair = await setUpCheck(8);
  assert.deepEqual(
    pair.map(({ specialty }) => specialty),
    ['psychologist', 'psychiatrist'],
  );
  for (const provider of pair) assert.equal((await listOf(provider, '/patients')).length, 1);
});

test('check 4 starts outside the join window, which opens 11 minutes later', async () => {
  const [provider] = await setUpCheck(4);
  assert.equal((await joinable(provider)).length, 0);
  await clinic.advance(11 * 60);
  assert.equal((await joinable(provider)).length, 1);
});

test('one person alone can carry out check 6', async () => {
  const [provider] = await setUpCheck(6);
  const [session] = await joinable(provider);
  const socket = await joinWithSample(session, provider);
  await clinic.advance(30 * 60);
  await provider.post(`/sessions/${session.id}/end`);
  await socket.close();
  const amounts = (await listOf(provider, '/ledger-entries')).map(entry => entry.amount_minor);
  assert.deepEqual(amounts.sort(), [-4000, 20_000]);
});

test('check 10 starts with 8,000 available and a verified account', async () => {
  const [provider] = await setUpCheck(10);
  assert.equal((await listOf(provider, '/balances'))[0].available_minor, 8000);
  const [account] = await listOf(provider, '/bank-accounts');
  assert.equal(account.verified, true);
  const request = { id: randomUUID(), amount_minor: 8000, currency: 'SAR', bank_account_id: account.id };
  await assertRefused(provider.send('POST', '/payouts', request), 422, 'payout_below_minimum');
});

test('an unknown check is not found', () =>
  assertRefused(clinic.stranger.send('POST', '/demo/checks/99', {}), 404, 'not_found'));

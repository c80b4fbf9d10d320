import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY, SECOND } from '#rules/time.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';
import { addBankAccount, earn, IBAN, leave, listedRequest } from '#test/leaving.js';

const clinic = clinicForTests();
const advanceDays = days => clinic.advance((days * DAY) / SECOND);
const readSession = ({ id }) => clinic.patientApp.get(`/patient-service/sessions/${id}`);
const owedOf = async provider => (await listedRequest(clinic, provider)).owed.map(debt => debt.amount_minor);

async function runCommand(...words) {
  const cli = fileURLToPath(new URL('../../cli.js', import.meta.url));
  const env = { PUBLIC_URL: clinic.url, OPERATOR_KEY: clinic.env.OPERATOR_KEY };
  return (await promisify(execFile)(process.execPath, [cli, ...words], { env })).stdout;
}

test("a request keeps the id that it was given, and another's id closes nothing", async () => {
  const [first, second, id] = [await clinic.pendingProvider(), await clinic.pendingProvider(), randomUUID()];
  assert.equal((await first.post('/deletion-requests', { id, email: first.email })).id, id);
  await assertRefused(
    second.send('POST', '/deletion-requests', { id, email: second.email }),
    409,
    'id_reused',
  );
  assert.equal((await second.post('/deletion-requests', { email: second.email })).status, 'open');
});

test('a request takes the retyped email, and ends every sign-in', async () => {
  const provider = await clinic.pendingProvider();
  const { email } = provider;
  const otherDevice = await clinic.stranger.post('/auth/login', { email, password: PASSWORD });
  const { code } = await clinic.operator.post(`/operator/providers/${provider.id}/reset-code`);
  const wrong = provider.send('POST', '/deletion-requests', { email: 'someone@example.com' });
  assert.ok((await assertRefused(wrong, 422, 'email_mismatch')).fields.email);

  const retyped = ` ${email.toUpperCase().replace('@', ' @')} `;
  assert.equal((await provider.post('/deletion-requests', { email: retyped })).status, 'open');
  const knock = (path, body) => clinic.stranger.send('POST', path, body);
  await assertRefused(provider.send('GET', '/me'), 401, 'not_signed_in');
  await assertRefused(knock('/auth/refresh', otherDevice), 401, 'not_signed_in');
  await assertRefused(knock('/auth/login', { email, password: PASSWORD }), 401, 'wrong_credentials');
  await assertRefused(
    knock('/auth/reset/confirm', { email, code, password: PASSWORD }),
    422,
    'reset_code_invalid',
  );
  const flagging = clinic.operator.send('POST', `/operator/providers/${provider.id}/reviewer`, {
    is_reviewer: true,
  });
  await assertRefused(flagging, 404, 'not_found');
  assert.deepEqual((await (await clinic.reviewer()).get('/review/licences')).items, []);
});

test('a request closes bookings, refunds coming sessions and completes a call that has counted', async () => {
  const provider = await clinic.provider();
  const hours = { start_time: '09:00', end_time: '12:00', session_minutes: 60, price_minor: 20_000 };
  await provider.post('/availability-rules', { weekday: 1, ...hours });
  const range = { from: clinic.now().toISOString(), to: new Date(+clinic.now() + 9 * DAY).toISOString() };
  const slots = () =>
    clinic.patientApp.get(`/patient-service/providers/${provider.id}/slots?${new URLSearchParams(range)}`);
  const slot = (await slots()).items.at(-1);

  const live = await clinic.pay(await clinic.book(provider));
  const paid = await clinic.pay(await clinic.book(provider, { inMinutes: 20 * 24 * 60 }));
  const unpaid = await clinic.book(provider, { inMinutes: 60 });
  const sockets = [await clinic.joinCall(live, provider), await clinic.joinCall(live)];
  await clinic.advance(10 * 60);
  await leave(provider);
  await sockets[1].next('call.ended');
  await Promise.all(sockets.map(socket => socket.close()));

  const states = await Promise.all([live, paid, unpaid].map(readSession));
  assert.deepEqual(
    states.map(session => `${session.status} ${session.payment_status}`),
    ['completed paid', 'cancelled refunded', 'cancelled unpaid'],
  );
  const refunds = (await clinic.events()).filter(({ type }) => type === 'refund.due');
  assert.deepEqual(
    refunds.map(({ data }) => [data.session_id, data.amount_minor]),
    [[paid.id, 20_000]],
  );

  assert.deepEqual((await slots()).items, []);
  const booking = { provider_id: provider.id, patient_id: live.patient_id, starts_at: slot.starts_at };
  await assertRefused(
    clinic.patientApp.send('POST', '/patient-service/sessions', booking),
    409,
    'slot_not_open',
  );
  const team = await clinic.patientApp.get('/patient-service/providers');
  assert.ok(!team.items.some(({ id }) => id === provider.id));
});

test('earnings under the minimum are paid to the verified account once they clear', async () => {
  const provider = await clinic.provider();
  await addBankAccount(clinic, provider);
  await earn(clinic, provider, { price: 5000 });
  await leave(provider);
  const waiting = async () => (await clinic.operator.get('/operator/payouts')).items;
  assert.deepEqual([await owedOf(provider), await waiting()], [[4000], []]);

  await advanceDays(8);
  await advanceDays(1);
  const payouts = await waiting();
  assert.deepEqual(
    payouts.map(payout => [payout.amount_minor, payout.iban]),
    [[4000, IBAN]],
  );
  await clinic.operator.post(`/operator/payouts/${payouts[0].id}/settle`, { status: 'paid' });
  const { status, owed, payee } = await listedRequest(clinic, provider);
  assert.deepEqual({ status, owed, payee }, { status: 'open', owed: [], payee: null });
});

test("a debt that cannot be paid stays on the operator's list, with the payee, until it is settled", async () => {
  const provider = await clinic.provider();
  await addBankAccount(clinic, provider, { verified: false });
  await earn(clinic, provider);
  await leave(provider);
  await advanceDays(30);

  const request = await listedRequest(clinic, provider);
  assert.deepEqual([request.status, await owedOf(provider)], ['done', [16_000]]);
  assert.deepEqual(request.payee, {
    full_name: provider.full_name,
    email: provider.email,
    bank_account: { holder_name: 'Layla Haddad', iban: IBAN, status: 'pending' },
  });
  const printed = await runCommand('deletions', 'list', '--owed');
  for (const fact of [provider.id, provider.email, IBAN, '160.00 available'])
    assert.ok(printed.includes(fact), fact);

  await runCommand('payouts', 'settle-debt', provider.id, 'SAR', '160', 'Paid by cheque');
  await clinic.advance(60);
  assert.equal((await listedRequest(clinic, provider)).payee, null);
  const kept = await clinic.db
    .selectFrom('deletion_requests')
    .innerJoin('bank_accounts', 'bank_accounts.provider_id', 'deletion_requests.provider_id')
    .select(['contact_email', 'sealed_iban'])
    .where('deletion_requests.provider_id', '=', provider.id)
    .execute();
  assert.deepEqual(kept, [{ contact_email: null, sealed_iban: null }]);
  assert.equal((await clinic.operator.get('/operator/books')).balanced, true);
});

test('a request that fails holds up no other, and is tried again', async () => {
  const [stuck, next] = [await clinic.pendingProvider(), await clinic.pendingProvider()];
  await leave(stuck);
  await leave(next);
  const fail = (tx, { id }) => id === stuck.id && Promise.reject(new Error('planted failure'));
  const statuses = () =>
    Promise.all([stuck, next].map(async one => (await listedRequest(clinic, one)).status));

  clinic.context.features.push({ name: 'faulty', reactions: { 'provider.erased': fail } });
  await advanceDays(29).finally(() => clinic.context.features.pop());
  assert.deepEqual(await statuses(), ['open', 'done']);
  assert.ok(clinic.logged.some(line => line.includes('deletion step failed')));
  await clinic.advance(60);
  assert.deepEqual(await statuses(), ['done', 'done']);
});

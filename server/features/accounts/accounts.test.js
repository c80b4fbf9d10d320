import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dateIn, endOfDate } from '#rules/time.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';

const clinic = clinicForTests();
const post = (path, body) => clinic.stranger.send('POST', path, body);

test('an email matches whatever its case', async () => {
  const { email } = await clinic.provider();
  const { body } = await post('/auth/login', { email: ` ${email.toUpperCase()} `, password: PASSWORD });
  assert.equal((await post('/auth/refresh', body)).status, 200);
});

test('a repeated sign-up signs in to the one account, but only with the same password', async () => {
  const fields = await clinic.signUpFields({ id: randomUUID() });
  const signUp = change => post('/auth/register', { ...fields, ...change });
  const [first, repeat] = await Promise.all([signUp(), signUp()]);
  assert.deepEqual([first.body.provider.id, repeat.body.provider], [fields.id, first.body.provider]);
  assert.equal((await clinic.signedIn(repeat.body).get('/me')).id, fields.id);
  for (const change of [{ password: 'another long password' }, { email: 'other@example.com' }])
    await assertRefused(signUp(change), 409, 'id_reused');
  for (const id of [randomUUID(), undefined]) await assertRefused(signUp({ id }), 409, 'email_taken');
});

test('a repeated request for a reviewer gives the one reviewer', async () => {
  const fields = { id: randomUUID(), full_name: 'Rana Saleh', email: 'rana@example.com', password: PASSWORD };
  const create = change => clinic.operator.send('POST', '/operator/reviewers', { ...fields, ...change });
  const [first, repeat] = await Promise.all([create(), create()]);
  assert.deepEqual([first.body.id, repeat.body], [fields.id, first.body]);
  await assertRefused(create({ full_name: 'Rana Aziz' }), 409, 'id_reused');
});

test('wrong passwords are throttled; a reset lifts that, and ends every sign-in', async () => {
  const provider = await clinic.provider();
  const { email } = provider;
  for (let guess = 0; guess < 8; guess++) await post('/auth/login', { email, password: 'wrong' });
  await assertRefused(post('/auth/login', { email, password: PASSWORD }), 429, 'too_many_attempts');

  await post('/auth/reset', { email });
  const [code] = /\d{10}/.exec(clinic.context.mailer.sent[0].text);
  const reset = { email, code, password: 'another long password' };
  assert.equal((await post('/auth/reset/confirm', reset)).status, 200);
  await assertRefused(post('/auth/reset/confirm', reset), 422, 'reset_code_invalid');
  await assertRefused(provider.send('GET', '/me'), 401, 'not_signed_in');
  assert.equal((await post('/auth/login', reset)).status, 200);
});

test("a licence suspends its holder at midnight in the holder's zone", async () => {
  assert.equal(endOfDate('2027-03-31', 'Asia/Riyadh').toISOString(), '2027-03-31T21:00:00.000Z');
  const expiry = dateIn(clinic.now().getTime() + 3_600_000, 'Asia/Riyadh');
  const provider = await clinic.provider({ licence_expiry: expiry });
  await clinic.advanceTo(endOfDate(expiry, 'Asia/Riyadh') - 60_000);
  assert.equal((await provider.get('/me')).status, 'approved');
  await clinic.advance(60);
  assert.equal((await provider.get('/me')).status, 'suspended');
  await assertRefused(
    post('/auth/register', await clinic.signUpFields({ licence_expiry: expiry })),
    422,
    'licence_expired',
  );
});

test('a reset request answers the same for any address', async () => {
  const { email } = await clinic.pendingProvider();
  const [known, unknown] = [
    await post('/auth/reset', { email }),
    await post('/auth/reset', { email: 'nobody@example.com' }),
  ];
  assert.deepEqual([unknown.status, unknown.body], [known.status, known.body]);
});

test('name and specialty change only when the submission on screen is approved', async () => {
  const [provider, reviewer] = [await clinic.provider({ specialty: 'therapist' }), await clinic.reviewer()];
  const change = { full_name: 'Layla Mansour', specialty: 'psychiatrist' };
  const standing = account => [account.status, account.full_name, account.specialty];
  const approved = ['approved', 'Layla Haddad', 'therapist'];
  assert.deepEqual(standing(await provider.post('/me', change)), approved);

  const earlier = await provider.post('/me/licence', provider);
  const later = await provider.post('/me/licence', { ...provider, ...change });
  assert.deepEqual(standing(later), approved);
  const queued = (await reviewer.get('/review/licences')).items.find(({ id }) => id === provider.id);
  assert.deepEqual([queued.on_file.specialty, queued.specialty], ['therapist', 'psychiatrist']);

  const approve = ({ submission }) =>
    reviewer.send('POST', `/review/licences/${provider.id}/approve`, { submission_id: submission.id });
  await assertRefused(approve(earlier), 409, 'stale_submission');
  assert.deepEqual(standing((await approve(later)).body), ['approved', 'Layla Mansour', 'psychiatrist']);
});

test('a reviewer never reviews themselves, and the flag opens no record', async () => {
  const provider = await clinic.provider();
  await clinic.operator.post(`/operator/providers/${provider.id}/reviewer`, { is_reviewer: true });
  await provider.post('/me/licence', provider);
  assert.ok(!(await provider.get('/review/licences')).items.some(({ id }) => id === provider.id));
  await assertRefused(
    provider.send('POST', `/review/licences/${provider.id}/approve`, {}),
    403,
    'own_review',
  );
  const { patient_id: patientId } = await clinic.book(await clinic.provider());
  await assertRefused(provider.send('GET', `/patients/${patientId}`), 404, 'not_found');
});

test('reviewers hear of each submission and verdict', async () => {
  const socket = await clinic.socketOf(await clinic.createReviewer());
  const queueChanged = () => socket.next('changed', ({ resources }) => resources.includes('review'));
  const { id } = await clinic.pendingProvider();
  await queueChanged();
  await (await clinic.reviewer()).post(`/review/licences/${id}/approve`);
  await queueChanged();
  await socket.close();
});

test('the audit trail cannot be changed', async () => {
  await assert.rejects(clinic.db.deleteFrom('audit_trail').execute(), /permanent/);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateIn, endOfDate } from '#rules/time.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';

const clinic = clinicForTests();
const post = (path, body) => clinic.stranger.send('POST', path, body);

test('an email matches whatever its case, and a refresh token works once', async () => {
  const { email } = await clinic.provider();
  const { body } = await post('/auth/login', { email: ` ${email.toUpperCase()} `, password: PASSWORD });
  assert.equal((await post('/auth/refresh', body)).status, 200);
  await assertRefused(post('/auth/refresh', body), 401, 'not_signed_in');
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

test('the audit trail cannot be changed', async () => {
  await assert.rejects(clinic.db.deleteFrom('audit_trail').execute(), /permanent/);
});

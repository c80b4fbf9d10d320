import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY, SECOND } from '#rules/time.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';

const clinic = clinicForTests();
const id = randomUUID();

const signIn = async ({ email }) =>
  (await clinic.stranger.post('/auth/login', { email, password: PASSWORD })).refresh_token;
const renew = async token =>
  (await clinic.stranger.post('/auth/refresh', { refresh_token: token, id })).refresh_token;
const refusalOf = token =>
  assertRefused(
    clinic.stranger.send('POST', '/auth/refresh', { refresh_token: token, id }),
    401,
    'not_signed_in',
  );
const advanceDays = days => clinic.advance((days * DAY) / SECOND);

test('a used refresh token is refused, unless the request repeats the id that used it', async () => {
  const provider = await clinic.pendingProvider();
  const refresh = body => clinic.stranger.send('POST', '/auth/refresh', body);
  for (const [first, again] of [
    [undefined, undefined],
    [id, undefined],
    [id, randomUUID()],
  ]) {
    const token = await signIn(provider);
    assert.equal((await refresh({ refresh_token: token, id: first })).status, 200);
    await assertRefused(refresh({ refresh_token: token, id: again }), 401, 'not_signed_in');
  }
});

test('a repeated renewal gives the same successor until that one is used', async () => {
  const first = await signIn(await clinic.pendingProvider());
  const replies = await Promise.all([first, first, first].map(renew));
  const second = await renew(first);
  assert.notEqual(second, first);
  assert.deepEqual(replies, [second, second, second]);

  const third = await renew(second);
  await refusalOf(first);
  assert.notEqual(await renew(third), third);
});

test('repeating a used token does not lengthen its week', async () => {
  const first = await signIn(await clinic.pendingProvider());
  const second = await renew(first);
  await advanceDays(6);
  assert.equal(await renew(first), second);
  await advanceDays(1);
  await refusalOf(first);
  assert.notEqual(await renew(second), second);
});

test('a device that missed its last reply can still sign out', async () => {
  const first = await signIn(await clinic.pendingProvider());
  const second = await renew(first);
  await clinic.stranger.post('/auth/logout', { refresh_token: first, id });
  await refusalOf(first);
  await refusalOf(second);
});

test('a new password ends both tokens, and is not taken for a deletion', async () => {
  const provider = await clinic.pendingProvider();
  const first = await signIn(provider);
  const second = await renew(first);
  await provider.post('/me/password', { password: PASSWORD, new_password: 'another long password' });
  for (const token of [first, second]) assert.equal((await refusalOf(token)).account_deleted, undefined);
});

test("a deleted account's devices are told so, after the erasure too", async () => {
  const provider = await clinic.pendingProvider();
  const [current, behind] = [await signIn(provider), await signIn(provider)];
  await renew(behind);
  await provider.post('/deletion-requests', { email: provider.email });
  await advanceDays(120);
  for (const token of [current, behind]) assert.equal((await refusalOf(token)).account_deleted, true);
  assert.equal((await refusalOf('a'.repeat(43))).account_deleted, undefined);
});

test('a sign-out or a suspension whose announcement is lost takes hold within 5 seconds', async () => {
  const [signedOut, suspended] = [await clinic.provider(), await clinic.provider()];
  for (const provider of [signedOut, suspended]) assert.equal((await provider.get('/me')).status, 'approved');
  const { db } = clinic.context;
  await db.deleteFrom('account_changes').execute();
  await db.deleteFrom('sign_ins').where('provider_id', '=', signedOut.id).execute();
  await db.updateTable('providers').set({ status: 'suspended' }).where('id', '=', suspended.id).execute();
  await pause(5.1 * SECOND);
  await assertRefused(signedOut.send('GET', '/me'), 401, 'not_signed_in');
  assert.equal((await suspended.get('/me')).status, 'suspended');
});

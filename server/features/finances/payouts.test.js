import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';
import { balanceOf, IBAN, itemsOf, ledgerOf, moneySteps } from '#test/money.js';

const clinic = clinicForTests();
const { assertBooksBalance, readyToPayOut, refund, settle } = moneySteps(clinic);
afterEach(assertBooksBalance);

test('with 8,000 available, every payout is below the minimum', async () => {
  const { ask } = await readyToPayOut({ price: 10_000 });
  for (const amount of [0, 8000, 10_000]) await assertRefused(ask(amount), 422, 'payout_below_minimum');
});

test('a refund after a payout takes the balance below zero and stops payouts', async () => {
  const { provider, session, ref, ask } = await readyToPayOut({ price: 20_000 });
  await assertRefused(ask(16_001), 422, 'payout_exceeds_balance');
  const id = randomUUID();
  const [first, second] = await Promise.all([ask(16_000, id), ask(16_000, id)]);
  assert.deepEqual([first.status, second.body], [200, first.body]);
  await assertRefused(ask(15_000, id), 409, 'id_reused');
  await refund(session, ref);
  assert.deepEqual(await balanceOf(provider), [-16_000, 0, 16_000]);
  await assertRefused(ask(10_000), 422, 'payout_below_minimum');
});

test('50 requests at once against funds for 3 make 3 payouts', async () => {
  const { provider, ask } = await readyToPayOut({ price: 37_500 });
  // Opens the pool's connections first, or the requests would queue for them instead of racing.
  await Promise.all(Array.from({ length: 50 }, () => balanceOf(provider)));
  const replies = await Promise.all(Array.from({ length: 50 }, () => ask(10_000)));
  assert.equal(replies.filter(reply => reply.status === 200).length, 3);
  assert.deepEqual(await balanceOf(provider), [0, 0, 30_000]);
});

test('a paid payout that the bank returns gives the money back once', async () => {
  const { provider, ask } = await readyToPayOut({ price: 20_000 });
  const payout = (await ask(16_000)).body;
  assert.equal(
    (await itemsOf(clinic.operator, '/operator/payouts')).find(row => row.id === payout.id).iban,
    IBAN,
  );
  await settle(payout, { status: 'paid' });
  assert.deepEqual((await ledgerOf(provider)).at(-1), ['payout', -16_000, 'paid_out']);
  assert.deepEqual(await balanceOf(provider), [0, 0, 0]);
  await assertRefused(settle(payout, { status: 'failed' }), 400, 'invalid_input');
  await Promise.all([1, 2].map(() => settle(payout, { status: 'failed', reason: 'Account closed' })));
  assert.deepEqual(await balanceOf(provider), [16_000, 0, 0]);
  await assertRefused(settle(payout, { status: 'paid' }), 409, 'payout_already_failed');
});

test('of two requests of 10,000 at once against 15,000, one succeeds', async () => {
  const { provider, ask } = await readyToPayOut({ price: 18_750 });
  const replies = await Promise.all([ask(10_000), ask(10_000)]);
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 422]);
  assert.deepEqual(await balanceOf(provider), [5000, 0, 10_000]);
});

test('a payout is found by its id, by its owner alone', async () => {
  const { provider, ask } = await readyToPayOut({ price: 40_000 });
  const [payout] = [(await ask(10_000)).body, await ask(10_000)];
  assert.deepEqual(await itemsOf(provider, `/payouts?id=${payout.id}`), [payout]);
  assert.deepEqual(await itemsOf(await clinic.provider(), `/payouts?id=${payout.id}`), []);
});

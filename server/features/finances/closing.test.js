import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { transact } from '#platform/database/transact.js';
import { SYSTEM } from '#platform/http/access.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, SAMPLE_PDF } from '#test/clinic.js';
import { IBAN, moneySteps, WEEK_SECONDS } from '#test/money.js';
import { eraseBankDetails, owedTo, payOutClosedAccount } from './closing.js';

const clinic = clinicForTests();
const { assertBooksBalance, earned, readyToPayOut, refund, settle, verifiedAccount } = moneySteps(clinic);
afterEach(assertBooksBalance);

const run = (step, provider) => transact({ ...clinic.context, caller: SYSTEM }, tx => step(tx, provider.id));
const close = provider =>
  clinic.db.updateTable('providers').set({ closed_at: clinic.now() }).where('id', '=', provider.id).execute();
const amountsOf = items => items.map(item => [item.currency, item.amount_minor]);
const owed = async provider => amountsOf((await run(owedTo, provider)).items);
const settleDebt = (provider, amount) =>
  clinic.operator.send('POST', `/operator/providers/${provider.id}/settle-debt`, {
    amount_minor: amount,
    currency: 'SAR',
    note: 'Cheque 1042',
  });

test('a closed account is paid each currency as it clears, once and with no minimum', async () => {
  const { provider } = await readyToPayOut({ price: 5000 });
  await earned({ provider, price: 1250, currency: 'KWD' });
  await close(provider);
  const first = (await Promise.all([1, 2, 3].map(() => run(payOutClosedAccount, provider)))).flat();
  assert.deepEqual(amountsOf(first), [['SAR', 4000]]);
  assert.deepEqual(await owed(provider), [
    ['KWD', 1000],
    ['SAR', 4000],
  ]);
  assert.equal((await run(owedTo, provider)).bank_account.iban, IBAN);

  await clinic.advance(WEEK_SECONDS);
  const second = await run(payOutClosedAccount, provider);
  assert.deepEqual(amountsOf(second), [['KWD', 1000]]);
  for (const payout of [...first, ...second]) await settle(payout, { status: 'paid' });
  assert.deepEqual(await owed(provider), []);
});

test('a debt that the bank rejects is not sent again, and the operator settles it once', async () => {
  const { provider } = await readyToPayOut();
  await assertRefused(settleDebt(provider, 16_000), 409, 'account_not_closed');
  await close(provider);
  const [payout] = await run(payOutClosedAccount, provider);
  await settle(payout, { status: 'failed', reason: 'Account closed' });
  assert.deepEqual(await run(payOutClosedAccount, provider), []);

  await assertRefused(settleDebt(provider, 15_000), 409, 'debt_differs');
  const replies = await Promise.all([1, 2].map(() => settleDebt(provider, 16_000)));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
  assert.deepEqual(await owed(provider), []);
});

test('a debt with no account waits for the operator', async () => {
  const { provider } = await earned();
  await close(provider);
  await clinic.advance(WEEK_SECONDS);
  assert.deepEqual(await run(payOutClosedAccount, provider), []);
  assert.deepEqual((await settleDebt(provider, 16_000)).body, { items: [], bank_account: null });
});

test('a negative balance is owed until it is written off, after its payout settles', async () => {
  const { provider, session, ref, ask } = await readyToPayOut();
  const payout = (await ask(16_000)).body;
  await refund(session, ref);
  await close(provider);
  assert.deepEqual(await owed(provider), [['SAR', 0]]);
  await assertRefused(settleDebt(provider, -16_000), 409, 'debt_not_final');
  await settle(payout, { status: 'paid' });
  assert.deepEqual(await owed(provider), [['SAR', -16_000]]);
  assert.deepEqual((await settleDebt(provider, -16_000)).body.items, []);
});

test('bank details and letters are erased only when nothing is owed', async () => {
  const { provider } = await readyToPayOut();
  const letter = await provider.upload('bank_letter', SAMPLE_PDF);
  await verifiedAccount(provider, { letter_path: letter.path });
  await close(provider);
  await run(payOutClosedAccount, provider);
  const batch = await clinic.operator.post('/operator/payout-batches');
  await assert.rejects(run(eraseBankDetails, provider), { code: 'money_still_owed' });
  await settle({ id: batch.payout_ids[0] }, { status: 'paid' });
  await run(eraseBankDetails, provider);

  const kept = await clinic.db
    .selectFrom('bank_accounts')
    .select(['holder_name', 'sealed_iban', 'iban_fingerprint', 'letter_path'])
    .where('provider_id', '=', provider.id)
    .execute();
  assert.deepEqual(kept.flatMap(Object.values).filter(Boolean), []);
  await assertRefused((await clinic.reviewer()).send('GET', letter.path), 404, 'not_found');
  const file = clinic.operator.send('GET', `/operator/payout-batches/${batch.id}/file`);
  await assertRefused(file, 409, 'batch_file_erased');
});

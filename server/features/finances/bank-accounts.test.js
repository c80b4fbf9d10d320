import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertRefused } from '#test/client.js';
import { clinicForTests, SAMPLE_PDF } from '#test/clinic.js';
import { balanceOf, BANK, IBAN, itemsOf, moneySteps } from '#test/money.js';

const clinic = clinicForTests();
const { assertBooksBalance, readyToPayOut } = moneySteps(clinic);
afterEach(assertBooksBalance);

test('an IBAN is read as pasted, stored sealed, and shown in full only to reviewers', async () => {
  const [provider, colleague, reviewer] = [
    await clinic.provider(),
    await clinic.provider(),
    await clinic.reviewer(),
  ];
  const add = fields => provider.send('POST', '/bank-accounts', { ...BANK, ...fields });
  await assertRefused(add({ iban: IBAN.replace(/9$/, '8') }), 422, 'iban_invalid');
  await assertRefused(add({ password: 'not the password' }), 403, 'wrong_password');
  const letter = await provider.upload('bank_letter', SAMPLE_PDF);
  const accounts = [];
  for (const iban of ['sa03 8000 0000 6080 1016 7519', 'SA٠٣ ٨٠٠٠ ٠٠٠٠ ٦٠٨٠ ١٠١٦ ٧٥١٩']) {
    accounts.push((await add({ iban, letter_path: letter.path })).body);
    const queue = await itemsOf(reviewer, '/review/bank-accounts');
    assert.deepEqual(
      queue.filter(item => item.provider_id === provider.id).map(item => item.iban),
      [IBAN],
    );
  }
  assert.equal(accounts[1].iban, 'SA•• •••• 7519');
  const stored = await clinic.db.selectFrom('bank_accounts').select('sealed_iban').execute();
  assert.ok(stored.every(row => !Buffer.from(row.sealed_iban).includes(IBAN)));
  assert.deepEqual(await reviewer.get(letter.path), Buffer.from(SAMPLE_PDF));
  await assertRefused(colleague.send('GET', letter.path), 404, 'not_found');

  await assertRefused(
    reviewer.send('POST', `/review/bank-accounts/${accounts[0].id}/approve`, {}),
    409,
    'bank_account_not_pending',
  );
  await reviewer.post(`/review/bank-accounts/${accounts[1].id}/reject`, { reason: 'Another name' });
  assert.deepEqual(
    (await itemsOf(provider, '/bank-accounts')).map(account => account.status),
    ['rejected', 'replaced'],
  );
});

test('changing the bank account fails unsent payouts and needs verifying again', async () => {
  const { provider, ask } = await readyToPayOut();
  await ask(16_000);
  await provider.post('/bank-accounts', { ...BANK, iban: 'GB82 WEST 1234 5698 7654 32' });
  const [payout] = await itemsOf(provider, '/payouts');
  assert.match(payout.failure_reason, /bank account was changed/);
  assert.deepEqual(await balanceOf(provider), [16_000, 0, 0]);
  await assertRefused(ask(16_000), 422, 'bank_account_unverified');
});

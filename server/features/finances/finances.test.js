import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { sql } from 'kysely';
import { monthIn } from '#rules/money/ledger.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, PASSWORD, SAMPLE_PDF } from '#test/clinic.js';

const clinic = clinicForTests();
const WEEK_SECONDS = 7 * 24 * 3600;
const IBAN = 'SA0380000000608010167519';
const BANK = { holder_name: 'Layla Haddad', iban: IBAN, password: PASSWORD };

afterEach(async () => {
  assert.deepEqual(await clinic.operator.get('/operator/books'), { balanced: true, problems: [] });
});

const itemsOf = async (client, path) => (await client.get(path)).items;

const ledgerOf = async provider =>
  (await itemsOf(provider, '/ledger-entries'))
    .map(entry => [entry.kind, entry.amount_minor, entry.state])
    .reverse();

/** Available, pending and in transit. */
async function balanceOf(provider) {
  const [balance] = await itemsOf(provider, '/balances');
  return [balance.available_minor, balance.pending_minor, balance.in_transit_minor];
}

const refund = (session, paymentRef) =>
  clinic.patientApp.post(`/patient-service/sessions/${session.id}/refund`, {
    payment_ref: paymentRef,
    refund_ref: `refund-${paymentRef}`,
  });

const refundsDue = async session =>
  (await clinic.events())
    .filter(({ type, data }) => type === 'refund.due' && data.session_id === session.id)
    .map(({ data }) => data.reason);

async function paidBooking(options) {
  const provider = await clinic.provider();
  const session = await clinic.book(provider, options);
  const ref = randomUUID();
  await clinic.pay(session, { payment_ref: ref });
  return { provider, session, ref };
}

async function earned(options) {
  const booking = await paidBooking(options);
  await clinic.holdSession(booking.provider, booking.session);
  return booking;
}

async function readyToPayOut(price) {
  const booking = await earned({ price });
  await clinic.advance(WEEK_SECONDS);
  const account = await booking.provider.post('/bank-accounts', BANK);
  await (await clinic.reviewer()).post(`/review/bank-accounts/${account.id}/approve`);
  const ask = (amount, id = randomUUID()) =>
    booking.provider.send('POST', '/payouts', {
      id,
      amount_minor: amount,
      currency: 'SAR',
      bank_account_id: account.id,
    });
  return { ...booking, ask };
}

const settle = (payout, body) => clinic.operator.send('POST', `/operator/payouts/${payout.id}/settle`, body);

test('a completed, paid session earns its fee less commission, held for 7 days', async () => {
  const { provider } = await earned();
  assert.deepEqual(await ledgerOf(provider), [
    ['fee', 20_000, 'pending'],
    ['commission', -4000, 'pending'],
  ]);
  const [balance] = await itemsOf(provider, '/balances');
  const [entry] = await itemsOf(provider, '/ledger-entries?kind=fee&currency=SAR');
  assert.deepEqual([balance.next_release_at, balance.next_release_minor], [entry.available_at, 16_000]);
  assert.equal(entry.patient_name, 'Omar Farouk');
  const months = await itemsOf(provider, '/earnings?currency=SAR');
  assert.equal(months.length, 12);
  assert.deepEqual(
    months.filter(row => row.net_minor).map(row => [row.month, row.net_minor]),
    [[entry.month, 16_000]],
  );

  await clinic.advance(WEEK_SECONDS - 60);
  assert.deepEqual(await balanceOf(provider), [0, 16_000, 0]);
  await clinic.advance(60);
  assert.deepEqual(await balanceOf(provider), [16_000, 0, 0]);
  assert.deepEqual(await ledgerOf(await clinic.provider()), []);
});

test('a payment that comes after the call, many times over, earns once and rounds commission down', async () => {
  const provider = await clinic.provider();
  const session = await clinic.book(provider, { price: 19_999, currency: 'KWD' });
  await clinic.holdSession(provider, session);
  assert.deepEqual(await ledgerOf(provider), []);
  await Promise.all([1, 2, 3, 4].map(() => clinic.pay(session, { payment_ref: session.id })));
  assert.deepEqual(await ledgerOf(provider), [
    ['fee', 19_999, 'pending'],
    ['commission', -3999, 'pending'],
  ]);
  assert.deepEqual(await refundsDue(session), []);
  const other = { payment_ref: session.id, amount_minor: 5, currency: 'KWD' };
  await assertRefused(
    clinic.patientApp.send('POST', `/patient-service/sessions/${session.id}/payment`, other),
    409,
    'reference_reused',
  );
});

test('months are the provider’s own', () => {
  assert.equal(monthIn('2027-01-31T21:30:00Z', 'Asia/Riyadh'), '2027-02');
});

test('a refund after earning leaves nothing, however often it is reported', async () => {
  const { provider, session, ref } = await earned();
  await refund(session, ref);
  assert.equal((await refund(session, ref)).payment_status, 'refunded');
  assert.deepEqual((await ledgerOf(provider)).slice(2), [
    ['refund', -20_000, 'pending'],
    ['commission', 4000, 'pending'],
  ]);
  assert.deepEqual(await balanceOf(provider), [0, 0, 0]);
});

test('the provider keeps the fee when a duplicate payment is refunded', async () => {
  const { provider, session } = await earned();
  await clinic.pay(session, { payment_ref: session.id });
  assert.deepEqual(await refundsDue(session), ['duplicate_payment']);
  assert.equal((await refund(session, session.id)).payment_status, 'paid');
  assert.deepEqual(await balanceOf(provider), [0, 16_000, 0]);
});

test('a payment of the wrong amount or currency, or for a cancelled session, is due back', async () => {
  const provider = await clinic.provider();
  const session = await clinic.book(provider);
  await clinic.pay(session, { amount_minor: 19_000 });
  await clinic.pay(session, { currency: 'AED' });
  await provider.post(`/sessions/${session.id}/cancel`, { reason: 'Unwell' });
  assert.equal((await clinic.pay(session)).payment_status, 'unpaid');
  assert.deepEqual(await refundsDue(session), ['wrong_amount', 'wrong_currency', 'session_cancelled']);
  assert.deepEqual(await ledgerOf(provider), []);
});

for (const [hours, ledger] of [
  [
    23,
    [
      ['fee', 20_000, 'available'],
      ['refund', -20_000, 'available'],
    ],
  ],
  [25, []],
]) {
  test(`a provider who cancels ${hours} hours ahead refunds the patient and is not fined`, async () => {
    const { provider, session, ref } = await paidBooking({ inMinutes: hours * 60 });
    const cancelled = await provider.post(`/sessions/${session.id}/cancel`, { reason: 'Unwell' });
    assert.equal(cancelled.payment_status, 'refunded');
    assert.deepEqual(await refundsDue(session), ['provider_cancelled']);
    await refund(session, ref);
    assert.deepEqual(await ledgerOf(provider), ledger);
  });
}

test('a patient’s cancellation earns nothing and orders no refund', async () => {
  const { provider, session, ref } = await paidBooking();
  const cancelled = await clinic.patientApp.post(`/patient-service/sessions/${session.id}/cancel`, {
    reason: 'Away',
  });
  assert.equal(cancelled.payment_status, 'paid');
  assert.deepEqual(await refundsDue(session), []);
  assert.equal((await refund(session, ref)).payment_status, 'refunded');
  assert.deepEqual(await ledgerOf(provider), []);
});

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

test('with 8,000 available, every payout is below the minimum', async () => {
  const { ask } = await readyToPayOut(10_000);
  for (const amount of [8000, 10_000]) await assertRefused(ask(amount), 422, 'payout_below_minimum');
});

test('a refund after a payout takes the balance below zero and stops payouts', async () => {
  const { provider, session, ref, ask } = await readyToPayOut(20_000);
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
  const { provider, ask } = await readyToPayOut(37_500);
  const replies = await Promise.all(Array.from({ length: 50 }, () => ask(10_000)));
  assert.equal(replies.filter(reply => reply.status === 200).length, 3);
  assert.deepEqual(await balanceOf(provider), [0, 0, 30_000]);
});

test('a paid payout that the bank returns gives the money back once', async () => {
  const { provider, ask } = await readyToPayOut(20_000);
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

test('changing the bank account fails unsent payouts and needs verifying again', async () => {
  const { provider, ask } = await readyToPayOut(20_000);
  await ask(16_000);
  await provider.post('/bank-accounts', { ...BANK, iban: 'GB82 WEST 1234 5698 7654 32' });
  const [payout] = await itemsOf(provider, '/payouts');
  assert.match(payout.failure_reason, /bank account was changed/);
  assert.deepEqual(await balanceOf(provider), [16_000, 0, 0]);
  await assertRefused(ask(16_000), 422, 'bank_account_unverified');
});

test('the database refuses a changed, deleted, repeated or one-sided posting', async () => {
  const { session } = await earned();
  const posting = await clinic.db
    .selectFrom('journal')
    .selectAll()
    .where('session_id', '=', session.id)
    .where('kind', '=', 'commission')
    .executeTakeFirst();
  const insert = changes =>
    clinic.db
      .insertInto('journal')
      .values({ ...posting, position: undefined, provider_minor: undefined, id: randomUUID(), ...changes })
      .execute();
  await assert.rejects(insert(), /each_event_once/);
  await assert.rejects(insert({ event: 'other', credit: null }), /not-null/);
  await assert.rejects(sql`update journal set amount_minor = 1`.execute(clinic.db), /permanent/);
  await assert.rejects(sql`delete from journal`.execute(clinic.db), /permanent/);
});

test('the books check names a total that has drifted from the journal', async () => {
  const { provider } = await earned();
  const shift = by =>
    sql`update ledger_months set fees_minor = fees_minor + ${by} where provider_id = ${provider.id}`.execute(
      clinic.db,
    );
  await shift(1);
  const { balanced, problems } = await clinic.operator.get('/operator/books');
  await shift(-1);
  assert.equal(balanced, false);
  assert.match(problems.join(), new RegExp(`${provider.id}.*20001.*20000`));
});

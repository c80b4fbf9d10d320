import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { monthIn } from '#rules/money/ledger.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';
import { balanceOf, itemsOf, ledgerOf, moneySteps, WEEK_SECONDS } from '#test/money.js';

const clinic = clinicForTests();
const { assertBooksBalance, earned, paidBooking, refund } = moneySteps(clinic);
afterEach(assertBooksBalance);

const refundsDue = async session =>
  (await clinic.events())
    .filter(({ type, data }) => type === 'refund.due' && data.session_id === session.id)
    .map(({ data }) => data.reason);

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

test('of many payments at once for a booking, one pays for it and each other is due back once', async () => {
  const session = await clinic.book(await clinic.provider());
  const refs = [1, 2, 3].map(() => randomUUID());
  const replies = await Promise.all([...refs, ...refs].map(ref => clinic.pay(session, { payment_ref: ref })));
  const stored = await clinic.patientApp.get(`/patient-service/sessions/${session.id}`);
  for (const reply of replies) assert.deepEqual(reply, stored);
  assert.equal(stored.payment_status, 'paid');
  assert.deepEqual(await refundsDue(session), ['duplicate_payment', 'duplicate_payment']);
  const audited = await clinic.db
    .selectFrom('audit_trail')
    .innerJoin('payments', 'payments.id', 'subject_id')
    .select(['actor', 'action'])
    .where('session_id', '=', session.id)
    .execute();
  assert.deepEqual(audited, Array(3).fill({ actor: 'patient_service', action: 'payment.recorded' }));
});

test('a reference that paid for one session cannot pay for another', async () => {
  const { provider, ref } = await paidBooking();
  const session = await clinic.book(provider, { inMinutes: 120 });
  const payment = { payment_ref: ref, amount_minor: session.price_minor, currency: session.currency };
  const path = `/patient-service/sessions/${session.id}`;
  await assertRefused(clinic.patientApp.send('POST', `${path}/payment`, payment), 409, 'reference_reused');
  assert.equal((await clinic.patientApp.get(path)).payment_status, 'unpaid');
});

test('a no-show earns nothing', async () => {
  const { provider, session } = await paidBooking();
  await clinic.advance(25 * 60);
  assert.equal((await provider.post(`/sessions/${session.id}/no-show`)).status, 'no_show');
  assert.deepEqual([await ledgerOf(provider), await refundsDue(session)], [[], []]);
});

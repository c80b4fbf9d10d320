// The steps that tests of money start with. `clinic` may be one that has not started yet.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { PASSWORD } from './clinic.js';

export const WEEK_SECONDS = 7 * 24 * 3600;
export const IBAN = 'SA0380000000608010167519';
export const BANK = { holder_name: 'Layla Haddad', iban: IBAN, password: PASSWORD };

export const itemsOf = async (client, path) => (await client.get(path)).items;

/** Kind, amount and state of each entry, oldest first. */
export const ledgerOf = async provider =>
  (await itemsOf(provider, '/ledger-entries'))
    .map(entry => [entry.kind, entry.amount_minor, entry.state])
    .reverse();

/** Available, pending and in transit. */
export async function balanceOf(provider) {
  const [balance] = await itemsOf(provider, '/balances');
  return [balance.available_minor, balance.pending_minor, balance.in_transit_minor];
}

export function moneySteps(clinic) {
  /** Takes `clinic.book`'s options, and a `provider` or the `language` of a new one. */
  async function paidBooking({ provider: given, language = 'en', ...options } = {}) {
    const provider = given ?? (await clinic.provider({ language }));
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

  async function verifiedAccount(provider, fields) {
    const account = await provider.post('/bank-accounts', { ...BANK, ...fields });
    return (await clinic.reviewer()).post(`/review/bank-accounts/${account.id}/approve`);
  }

  /** One session's earnings, past their hold, and a verified account. `ask` sends a payout request. */
  async function readyToPayOut({ bank, ...options } = {}) {
    const booking = await earned(options);
    await clinic.advance(WEEK_SECONDS);
    const account = await verifiedAccount(booking.provider, bank);
    const ask = (amount, id = randomUUID()) =>
      booking.provider.send('POST', '/payouts', {
        id,
        amount_minor: amount,
        currency: booking.session.currency,
        bank_account_id: account.id,
      });
    return { ...booking, account, ask };
  }

  return {
    paidBooking,
    earned,
    verifiedAccount,
    readyToPayOut,
    refund: (session, paymentRef) =>
      clinic.patientApp.post(`/patient-service/sessions/${session.id}/refund`, {
        payment_ref: paymentRef,
        refund_ref: `refund-${paymentRef}`,
      }),
    settle: (payout, body) => clinic.operator.send('POST', `/operator/payouts/${payout.id}/settle`, body),
    async assertBooksBalance() {
      assert.deepEqual(await clinic.operator.get('/operator/books'), { balanced: true, problems: [] });
    },
  };
}

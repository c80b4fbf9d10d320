import { randomUUID } from 'node:crypto';
import { readProvider } from '#features/accounts/providers.js';
import { announceChange } from '#platform/realtime/bus.js';
import { monthIn } from '#rules/money/ledger.js';

/** Every way that money moves. `kind` is what the provider's ledger calls it. */
export const EVENTS = {
  payment_received: { debit: 'bank', credit: 'prepayments' },
  fee_earned: { debit: 'prepayments', credit: 'provider', kind: 'fee' },
  commission_taken: { debit: 'provider', credit: 'commission', kind: 'commission' },
  fee_refunded: { debit: 'provider', credit: 'prepayments', kind: 'refund' },
  commission_returned: { debit: 'commission', credit: 'provider', kind: 'commission' },
  refund_owed: { debit: 'prepayments', credit: 'refunds_due' },
  refund_sent: { debit: 'refunds_due', credit: 'bank' },
  payout_requested: { debit: 'provider', credit: 'in_transit', kind: 'payout' },
  payout_paid: { debit: 'in_transit', credit: 'bank' },
  payout_returned: { debit: 'bank', credit: 'in_transit' },
  payout_failed: { debit: 'in_transit', credit: 'provider', kind: 'payout' },
  debt_written_off: { debit: 'commission', credit: 'provider', kind: 'commission' },
};

/** Each posting is `{event}`, and may differ from its subject in `amount_minor` or set `available_at`. */
async function write(tx, subject, links, postings) {
  const now = tx.clock.now();
  const shown = postings.some(({ event }) => EVENTS[event].kind);
  const month = shown ? monthIn(now, (await readProvider(tx, links.provider_id)).timezone) : null;
  const rows = postings.map(posting => ({
    id: randomUUID(),
    subject_id: subject.id,
    amount_minor: subject.amount_minor,
    currency: subject.currency,
    month,
    available_at: now,
    created_at: now,
    ...links,
    ...EVENTS[posting.event],
    ...posting,
  }));
  // The commission on a very small price rounds down to nothing.
  await tx.db
    .insertInto('journal')
    .values(rows.filter(row => row.amount_minor !== 0))
    .execute();
  if (shown) announceChange(tx, links.provider_id, 'balances', 'ledger-entries', 'earnings');
}

export const postForPayment = (tx, session, payment, postings) =>
  write(tx, payment, { provider_id: session.provider_id, session_id: session.id }, postings);

export const postForPayout = (tx, payout, event) =>
  write(tx, payout, { provider_id: payout.provider_id, payout_id: payout.id }, [{ event }]);

export const postWriteOff = (tx, debt) =>
  write(tx, debt, { provider_id: debt.provider_id }, [{ event: 'debt_written_off' }]);

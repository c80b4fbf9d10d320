import { z } from 'zod';
import { choice, id, pageQuery, text, typed, whole } from '../fields.js';
import { DAY, dateIn, toMs } from '../time.js';
import { currency } from './currencies.js';

export const LEDGER_KINDS = ['fee', 'commission', 'refund', 'payout'];
export const LEDGER_STATES = ['pending', 'available', 'paid_out'];
export const EARNINGS_HOLD = 7 * DAY;
export const MAX_AMOUNT_MINOR = 1_000_000_000_000;

export const isLateCancellation = (session, now) => toMs(session.starts_at) - toMs(now) < DAY;

/** The month, as YYYY-MM, that an instant has in a zone. */
export const monthIn = (instant, zone) => dateIn(instant, zone).slice(0, 7);

/** Oldest first, ending with `last`. */
export function twelveMonthsTo(last) {
  const [year, month] = last.split('-').map(Number);
  return Array.from({ length: 12 }, (_, index) =>
    new Date(Date.UTC(year, month - 12 + index)).toISOString().slice(0, 7),
  );
}

export function stateOfEntry(entry, now) {
  if (entry.payout_status === 'paid') return 'paid_out';
  return toMs(entry.available_at) > toMs(now) ? 'pending' : 'available';
}

export const ledgerSearch = pageQuery.extend({
  kind: choice(LEDGER_KINDS).optional(),
  month: typed(z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/)).optional(),
  currency: currency.optional(),
  session_id: id.optional(),
  payout_id: id.optional(),
});

export const earningsSearch = z.object({ currency: currency.optional() });

export const paymentRequest = z.object({
  payment_ref: text(200),
  amount_minor: whole(1, MAX_AMOUNT_MINOR),
  currency,
});

export const refundRequest = z.object({ payment_ref: text(200), refund_ref: text(200) });

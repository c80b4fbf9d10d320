import { z } from 'zod';
import { choice, filePath, id, optionalText, orNull, pageQuery, password, text, whole } from '../fields.js';
import { because, fieldRefusals } from '../validation.js';
import { displayAmount } from './amounts.js';
import { currency as currencyCode } from './currencies.js';
import { iban } from './iban.js';
import { MAX_AMOUNT_MINOR } from './ledger.js';
import { moneyRefusals } from './refusals.js';

export const MINIMUM_PAYOUT_MINOR = 10_000;
export const PAYOUT_STATUSES = ['requested', 'processing', 'paid', 'failed'];
export const BANK_ACCOUNT_STATUSES = ['pending', 'verified', 'rejected', 'replaced'];

export const bankAccountRequest = z.object({
  id: id.optional(),
  // The longest name that an ISO 20022 bank file carries.
  holder_name: text(140),
  iban,
  letter_path: orNull(filePath),
  password,
});

export const payoutRequest = z.object({
  id: id.optional(),
  // Zero is well formed, so that asking for all of an empty balance is refused as below the minimum.
  amount_minor: whole(0, MAX_AMOUNT_MINOR),
  currency: currencyCode,
  bank_account_id: orNull(id),
});

export const payoutSearch = pageQuery.extend({ id: id.optional() });

export const settlementRequest = z
  .object({ status: choice(['paid', 'failed']), reason: optionalText(500) })
  .refine(
    ({ status, reason }) => status === 'paid' || reason !== '',
    because(fieldRefusals.required(), ['reason']),
  );

export const debtSettlementRequest = z.object({
  amount_minor: whole(-MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR).refine(amount => amount !== 0),
  currency: currencyCode,
  note: text(200),
});

/** Gives a refusal, or null for yes. The minimum is judged first, of the balance as well as the amount. */
export function whyNotAmount({ amountMinor, availableMinor, currency }) {
  if (availableMinor < MINIMUM_PAYOUT_MINOR || amountMinor < MINIMUM_PAYOUT_MINOR) {
    const minimum = displayAmount(MINIMUM_PAYOUT_MINOR, currency);
    return moneyRefusals.payout_below_minimum({ minimum }).at('amount_minor');
  }
  if (amountMinor > availableMinor) {
    const available = displayAmount(availableMinor, currency);
    return moneyRefusals.payout_exceeds_balance({ available }).at('amount_minor');
  }
  return null;
}

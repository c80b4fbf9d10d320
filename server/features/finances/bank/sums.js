// ISO 20022 amounts have up to five decimals in any currency, so they are compared at that scale.
import { toDecimal } from '#rules/money/amounts.js';

const SCALE = 5;

/** Null for text that is not an amount. */
export function scaled(decimal) {
  const [, units, fraction = ''] = /^(\d{0,18})(?:\.(\d{0,5})0{0,18})?$/.exec(decimal) ?? [];
  return units || fraction ? BigInt(units + fraction.padEnd(SCALE, '0')) : null;
}

export const sumOf = payouts =>
  payouts.reduce((sum, payout) => sum + scaled(toDecimal(payout.amount_minor, payout.currency)), 0n);

/** The total of the amounts whatever their currencies, as the standard asks. */
export function controlSumOf(payouts) {
  const digits = String(sumOf(payouts)).padStart(SCALE + 1, '0');
  return `${digits.slice(0, -SCALE)}.${digits.slice(-SCALE).replace(/0{1,3}$/, '')}`;
}

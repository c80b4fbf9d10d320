import { renderPdf } from '#platform/pdf/render.js';
import { displayAmount } from '#rules/money/amounts.js';
import { dateIn } from '#rules/time.js';
import { WORDING } from './statement-wording.js';

const TEMPLATE = new URL('./statement.typ', import.meta.url);

/** In both languages, since a bank or an accountant may read only one. */
export function statementAsPdf(statement, { provider, clock }) {
  const money = amountMinor => displayAmount(amountMinor, statement.currency);
  const data = {
    words: WORDING,
    provider: provider.full_name,
    month: statement.month,
    opening: money(statement.opening_minor),
    closing: money(statement.closing_minor),
    entries: statement.entries.map(entry => ({
      date: dateIn(entry.created_at, provider.timezone),
      event: entry.event,
      name: entry.name ?? '',
      amount: money(entry.amount_minor),
      balance: money(entry.balance_minor),
    })),
  };
  return renderPdf(TEMPLATE, data, clock.now());
}

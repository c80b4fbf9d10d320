import { renderPdf } from '#platform/pdf/render.js';
import { displayAmount } from '#rules/money/amounts.js';
import { LEDGER_KINDS } from '#rules/money/ledger.js';
import { dateIn } from '#rules/time.js';
import { WORDING } from './statement-wording.js';

const TEMPLATE = new URL('./statement.typ', import.meta.url);

const totalOf = (entries, kind) =>
  entries.reduce((sum, entry) => (entry.kind === kind ? sum + entry.amount_minor : sum), 0);

/** In both languages, since a bank or an accountant may read only one. */
export function statementAsPdf(statement, { provider, clock, settings }) {
  const money = amountMinor => displayAmount(amountMinor, statement.currency);
  const data = {
    words: WORDING,
    clinic: settings.clinicName,
    provider: provider.full_name,
    month: statement.month,
    opening: money(statement.opening_minor),
    closing: money(statement.closing_minor),
    totals: LEDGER_KINDS.map(kind => ({ kind, amount: money(totalOf(statement.entries, kind)) })),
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

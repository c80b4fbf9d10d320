import { stringify } from 'csv-stringify/sync';
import { toDecimal } from '#rules/money/amounts.js';
import { dateIn } from '#rules/time.js';
import { WORDING } from './statement-wording.js';

/** For Excel: a byte order mark so that it reads Arabic, and no name that it would run as a formula. */
export function statementAsCsv(statement, { language, timezone }) {
  const words = WORDING[language];
  const { currency } = statement;
  const balanceRow = (label, minor) => ['', label, '', '', currency, '', minor];
  const entryRow = entry => [
    dateIn(entry.created_at, timezone),
    words[entry.event],
    entry.name,
    entry.reference,
    currency,
    entry.amount_minor,
    entry.balance_minor,
  ];
  const rows = [
    words.columns,
    balanceRow(words.opening, statement.opening_minor),
    ...statement.entries.map(entryRow),
    balanceRow(words.closing, statement.closing_minor),
  ];
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    escape_formulas: true,
    // A negative amount must stay a number.
    cast: { number: minor => ({ value: toDecimal(minor, currency), escape_formulas: false }) },
  });
}

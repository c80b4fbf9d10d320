import { stringify } from 'csv-stringify/sync';
import { toDecimal } from '#rules/money/amounts.js';
import { dateIn } from '#rules/time.js';

const WORDING = {
  en: {
    columns: ['Date', 'Description', 'Name', 'Reference', 'Currency', 'Amount', 'Balance'],
    opening: 'Opening balance',
    closing: 'Closing balance',
    fee_earned: 'Session fee',
    commission_taken: 'Platform commission',
    fee_refunded: 'Refund',
    commission_returned: 'Commission returned',
    payout_requested: 'Payout',
    payout_failed: 'Payout returned',
  },
  ar: {
    columns: ['التاريخ', 'البيان', 'الاسم', 'المرجع', 'العملة', 'المبلغ', 'الرصيد'],
    opening: 'الرصيد الافتتاحي',
    closing: 'الرصيد الختامي',
    fee_earned: 'رسوم جلسة',
    commission_taken: 'عمولة المنصة',
    fee_refunded: 'استرداد',
    commission_returned: 'إعادة العمولة',
    payout_requested: 'سحب',
    payout_failed: 'إعادة مبلغ السحب',
  },
};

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

// The journal in the plain-text format that hledger reads.
import { toDecimal } from '#rules/money/amounts.js';

const ACCOUNTS = {
  bank: 'assets:bank',
  prepayments: 'liabilities:prepayments',
  refunds_due: 'liabilities:refunds-due',
  in_transit: 'liabilities:payouts-in-transit',
  provider: 'liabilities:providers',
  commission: 'revenues:commission',
};

function transaction(row) {
  const side = (account, amount) => {
    const name = account === 'provider' ? `${ACCOUNTS.provider}:${row.provider_id}` : ACCOUNTS[account];
    return `    ${name}  ${toDecimal(amount, row.currency)} ${row.currency}\n`;
  };
  const heading = `${row.created_at.toISOString().slice(0, 10)} ${row.event}  ; subject:${row.subject_id}\n`;
  return heading + side(row.debit, row.amount_minor) + side(row.credit, -row.amount_minor);
}

export async function exportBooks({ db }) {
  const rows = await db
    .selectFrom('journal')
    .select([
      'created_at',
      'event',
      'subject_id',
      'provider_id',
      'debit',
      'credit',
      'amount_minor',
      'currency',
    ])
    .orderBy('position')
    .execute();
  // Declared, since 12.345 dinars could otherwise be read as twelve thousand.
  return ['decimal-mark .\n', ...rows.map(transaction)].join('\n');
}

// The journal in the plain-text format that hledger reads.
import { Readable } from 'node:stream';
import { toDecimal } from '#rules/money/amounts.js';

const ROWS_AT_ONCE = 2000;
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
  const heading = `\n${row.created_at.toISOString().slice(0, 10)} ${row.event}  ; subject:${row.subject_id}\n`;
  return heading + side(row.debit, row.amount_minor) + side(row.credit, -row.amount_minor);
}

async function* journalText({ db }) {
  // Declared, since 12.345 dinars could otherwise be read as twelve thousand.
  yield 'decimal-mark .\n';
  const journal = db.selectFrom('journal');
  const { last } = await journal.select(db.fn.max('position').as('last')).executeTakeFirst();
  for (let done = 0; done < last; done += ROWS_AT_ONCE) {
    const rows = await journal
      .selectAll()
      .where(where => where.between('position', done + 1, Math.min(done + ROWS_AT_ONCE, last)))
      .orderBy('position')
      .execute();
    yield rows.map(transaction).join('');
  }
}

/** A stream, since a large clinic's journal does not fit in memory. */
export const exportBooks = context => Readable.from(journalText(context), { objectMode: false });

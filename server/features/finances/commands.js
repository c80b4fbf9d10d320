import { operator } from '#platform/operator-client.js';
import { toDecimal } from '#rules/money/amounts.js';

const SHOWN = ['id', 'holder_name', 'iban', 'amount', 'currency', 'status', 'requested_at'];

async function listWaiting() {
  const waiting = await operator.list('/payouts');
  if (waiting.length === 0) console.log('No payout is waiting.');
  else
    console.table(
      waiting.map(row => ({ ...row, amount: toDecimal(row.amount_minor, row.currency) })),
      SHOWN,
    );
}

async function settle(id, status, reason) {
  const payout = await operator.post(`/payouts/${encodeURIComponent(id)}/settle`, { status, reason });
  console.log(`Payout ${payout.id} is marked ${payout.status}.`);
}

async function check() {
  const { balanced, problems } = await operator.get('/books');
  console.log(balanced ? 'The books balance.' : problems.join('\n'));
  if (!balanced) process.exitCode = 1;
}

export function addFinanceCommands(program) {
  const payouts = program.command('payouts').description('pay providers');
  payouts
    .command('list')
    .description('list the payouts that wait, with their bank details')
    .action(listWaiting);
  payouts
    .command('settle <id> <status> [reason]')
    .description('mark a payout paid, or failed with a reason that the provider sees')
    .action(settle);

  const books = program.command('books').description('inspect the accounts');
  books.command('check').description('recompute every total from the journal').action(check);
}

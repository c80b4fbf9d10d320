import { readFile } from 'node:fs/promises';
import { operator } from '#platform/operator-client.js';
import { StartError } from '#platform/start-error.js';
import { displayAmount, toDecimal } from '#rules/money/amounts.js';
import { parseAmount } from '#rules/money/typed-amounts.js';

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

async function settleDebt(providerId, currencyCode, amount, note, { writeOff }) {
  const currency = currencyCode.toUpperCase();
  const { amountMinor, refusal } = parseAmount(amount, currency);
  if (refusal) throw new StartError(refusal.textIn('en'));
  const { items } = await operator.post(`/providers/${encodeURIComponent(providerId)}/settle-debt`, {
    amount_minor: writeOff ? -amountMinor : amountMinor,
    currency,
    note,
  });
  const left = items.map(item => displayAmount(item.amount_minor, item.currency));
  console.log(`Settled. Still owed: ${left.join(', ') || 'nothing'}.`);
}

async function makeBatch() {
  const { id, payout_ids: payoutIds } = await operator.post('/payout-batches');
  console.log(`Made batch ${id}. Payouts in it: ${payoutIds.length}.`);
  console.log(`Save its file for the bank: telepsych payouts file ${id} > batch.xml`);
}

async function listBatches() {
  const batches = await operator.list('/payout-batches');
  if (batches.length === 0) console.log('No batch has been made.');
  else console.table(batches.map(({ payout_ids: ids, ...batch }) => ({ ...batch, payouts: ids.length })));
}

async function print(path) {
  process.stdout.write(await (await operator.request(path)).text());
}

async function sendBankFile(path) {
  try {
    const options = {
      method: 'POST',
      headers: { 'content-type': 'application/xml' },
      body: await readFile(path),
    };
    return await (await operator.request('/bank-files', options)).json();
  } catch (error) {
    throw new StartError(`${path}: ${error.message}`);
  }
}

async function importFile(path) {
  const { applied, unmatched } = await sendBankFile(path);
  console.log(`Payouts changed: ${applied.length}. Lines to check: ${unmatched.length}.`);
  for (const { payout_id: id, status } of applied) console.log(`Payout ${id} is marked ${status}.`);
  for (const line of unmatched) {
    const facts = [
      line.payout_id ?? line.reference ?? 'No reference',
      line.status,
      line.amount,
      line.currency,
      line.reason,
    ];
    console.log(`${facts.filter(Boolean).join(' ')}\n  ${line.message}`);
  }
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
  payouts.command('batch').description('put every requested payout in a new batch').action(makeBatch);
  payouts.command('batches').description('list the batches, newest first').action(listBatches);
  payouts
    .command('file <batch-id>')
    .description('print a batch as an ISO 20022 pain.001 file')
    .option('--pain <version>', '03 or 09', '03')
    .action((id, { pain }) =>
      print(`/payout-batches/${encodeURIComponent(id)}/file?${new URLSearchParams({ version: pain })}`),
    );
  payouts
    .command('import <file>')
    .description('settle payouts from the bank’s pain.002 or camt.053')
    .action(importFile);
  payouts
    .command('settle <id> <status> [reason]')
    .description('mark a payout paid, or failed with a reason that the provider sees')
    .action(settle);
  payouts
    .command('settle-debt <provider-id> <currency> <amount> <note>')
    .description('record that you paid a closed account’s available balance by other means')
    .option('--write-off', 'the provider owes this amount, and the platform bears it')
    .action(settleDebt);

  const books = program.command('books').description('inspect the accounts');
  books.command('check').description('recompute every total from the journal').action(check);
  books
    .command('export')
    .description('print the journal for hledger')
    .action(() => print('/books/journal'));
}

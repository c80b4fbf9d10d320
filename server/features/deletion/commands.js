import { operator } from '#platform/operator-client.js';
import { displayAmount } from '#rules/money/amounts.js';

const PARTS = { available_minor: 'available', pending_minor: 'pending', in_transit_minor: 'in transit' };

const dayOf = instant => instant.slice(0, 10);

function describeDebt(debt) {
  const parts = Object.entries(PARTS).filter(([field]) => debt[field] !== 0);
  return parts.map(([field, name]) => `${displayAmount(debt[field], debt.currency)} ${name}`).join(', ');
}

function printRequest({ provider_id: providerId, owed, payee, ...request }) {
  const progress = request.done_at
    ? `erased ${dayOf(request.done_at)}`
    : `to be erased ${dayOf(request.due_at)}`;
  console.log(`${providerId}  ${request.status}  requested ${dayOf(request.requested_at)}, ${progress}`);
  if (!payee) return;
  const account = payee.bank_account;
  for (const debt of owed) console.log(`  Owed:  ${describeDebt(debt)}`);
  console.log(`  Payee: ${payee.full_name}, ${payee.email ?? 'email erased'}`);
  console.log(`  Bank:  ${account ? `${account.holder_name}, ${account.iban} (${account.status})` : 'none'}`);
}

async function listRequests({ owed: onlyOwed }) {
  const requests = (await operator.list('/deletion-requests')).filter(({ payee }) => payee || !onlyOwed);
  if (requests.length === 0) console.log(onlyOwed ? 'Nothing is owed.' : 'Nobody has asked for deletion.');
  requests.forEach(printRequest);
}

export function addDeletionCommands(program) {
  program
    .command('deletions')
    .description('follow data deletion requests')
    .command('list')
    .description('list the requests by provider id, with what is still owed and to whom')
    .option('--owed', 'only those with money to settle')
    .action(listRequests);
}

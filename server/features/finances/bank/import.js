import { transact } from '#platform/database/transact.js';
import { lockAndRead, settlePayout } from '../payouts.js';
import { readBankFile } from './read-bank-file.js';
import { readReference } from './references.js';
import { scaled, sumOf } from './sums.js';

const PROBLEMS = {
  unknown_reference: 'No payout in a batch has this reference.',
  duplicate: 'The bank rejected this as a duplicate. Ask it whether the first copy was paid.',
  unclear: 'This entry is neither a payment nor a return. Check it with the bank.',
  amount_differs: 'The amount or currency differs from what was sent.',
  already_failed: 'The bank paid a payout that is marked failed, and whose amount is back in the balance.',
  already_paid: 'The bank rejected a batch, but this payout in it is marked paid.',
};

const wasRejected = payout => payout.status === 'failed' && !payout.paid_at;

async function payoutsNamedBy(tx, line) {
  const { id, currency } = readReference(line.reference) ?? {};
  if (!id) return [];
  const match = line.scope === 'transfer' ? { id } : { batch_id: id, ...(currency && { currency }) };
  return (await lockAndRead(tx, match)).filter(payout => payout.batch_id);
}

/** The payouts that the line's amount accounts for. A bank books a batch without the ones that it rejected. */
const coveredBy = (line, payouts) =>
  [payouts, payouts.filter(payout => !wasRejected(payout))].find(
    candidates =>
      (!line.amount || scaled(line.amount) === sumOf(candidates)) &&
      (!line.currency || candidates.every(({ currency }) => currency === line.currency)),
  );

function conflictOf(line, payout) {
  if (line.outcome === 'paid' && wasRejected(payout)) return 'already_failed';
  const batchRejected = line.status === 'RJCT' && line.scope !== 'transfer';
  return batchRejected && payout.status === 'paid' ? 'already_paid' : null;
}

async function applyLine(tx, line, report) {
  const leave = (problem, payout) =>
    report.unmatched.push({ ...line, payout_id: payout?.id, problem, message: PROBLEMS[problem] });

  const named = await payoutsNamedBy(tx, line);
  if (named.length === 0) return line.summary || leave('unknown_reference');
  const open = payouts => (line.summary ? payouts.filter(({ id }) => !report.mentioned.has(id)) : payouts);
  const [unspoken, covered] = [open(named), coveredBy(line, named)];
  const settling = open(covered ?? []);
  for (const { id } of named) report.mentioned.add(id);

  if (unspoken.length === 0) return undefined;
  if (line.outcome in PROBLEMS) return leave(line.outcome);
  if (!covered) return leave('amount_differs');
  if (line.outcome === 'none') return undefined;

  for (const payout of settling) {
    const conflict = conflictOf(line, payout);
    if (conflict) leave(conflict, payout);
    else if (![line.outcome, 'failed'].includes(payout.status)) {
      const reason = line.reason || 'The bank did not complete this transfer.';
      const { status, failure_reason } = await settlePayout(tx, payout.id, { status: line.outcome, reason });
      report.applied.push({ payout_id: payout.id, status, reason: failure_reason });
    }
  }
  return undefined;
}

/** Each line is its own transaction and can be repeated, so an interrupted import is simply run again. */
export async function importBankFile(context, bytes) {
  const report = { applied: [], unmatched: [], mentioned: new Set() };
  for (const line of readBankFile(bytes)) await transact(context, tx => applyLine(tx, line, report));
  return { applied: report.applied, unmatched: report.unmatched };
}

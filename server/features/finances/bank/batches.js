import { sql } from 'kysely';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { insertOnce, oneOrNotFound } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { lockAndRead, markSent } from '../payouts.js';
import { bankRefusals } from './refusals.js';
import { writeTransferFile } from './transfer-file.js';

const selectBatches = ({ db }) =>
  db
    .selectFrom('payout_batches')
    .selectAll()
    .select(
      sql`(select json_agg(id order by position) from payouts where batch_id = payout_batches.id)`.as(
        'payout_ids',
      ),
    );

const readBatch = (context, batchId) => oneOrNotFound(selectBatches(context).where('id', '=', batchId));

export const listBatches = (context, page) =>
  readPage(selectBatches(context), page, { by: ['position'], order: 'desc' });

/** Moves every requested payout to `processing`, in one new batch. A repeated `id` gives the first batch. */
export const makeBatch = (context, { id } = {}) =>
  transact(context, async tx => {
    const { payer } = tx.settings.finances;
    if (!payer) throw bankRefusals.paying_account_missing();
    const { row: batch, created } = await insertOnce(
      tx,
      'payout_batches',
      { id },
      { ...payer, created_at: tx.clock.now() },
    );
    if (created) {
      const waiting = await lockAndRead(tx, { status: 'requested' });
      if (waiting.length === 0) throw bankRefusals.no_payouts_waiting();
      for (const payout of waiting) await markSent(tx, payout, batch);
      await audit(tx, 'payout_batch.made', batch.id);
    }
    return readBatch(tx, batch.id);
  });

/** Built only from columns that never change, so every download is the same. */
export async function readBatchFile(context, batchId, version) {
  const batch = await readBatch(context, batchId);
  const payouts = await context.db
    .selectFrom('payouts')
    .innerJoin('bank_accounts', 'bank_accounts.id', 'payouts.bank_account_id')
    .select(['payouts.id', 'amount_minor', 'currency', 'holder_name', 'sealed_iban'])
    .where('batch_id', '=', batch.id)
    .orderBy('payouts.position')
    .execute();
  if (payouts.some(payout => !payout.sealed_iban)) throw bankRefusals.batch_file_erased();
  await audit(context, 'payout_batch.downloaded', batch.id);
  const withIban = row => ({ ...row, iban: context.vault.unseal(row.sealed_iban).toString() });
  return writeTransferFile(batch, payouts.map(withIban), version);
}

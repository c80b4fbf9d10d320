import { randomUUID } from 'node:crypto';
import { requireOwnPatient } from '#features/patients/care.js';
import { audit } from '#platform/audit.js';
import { insertOnce } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { announceChange } from '#platform/realtime/bus.js';
import { prescribingRefusals } from '#rules/prescribing/refusals.js';
import { draftItem } from '#rules/prescribing/schemas.js';
import { lockOwnPrescription, readPrescription } from './queries.js';

const ITEM_FIELDS = Object.keys(draftItem.shape);

const contentKey = ({ diagnosis, items }) =>
  JSON.stringify([diagnosis, items.map(item => ITEM_FIELDS.map(field => item[field]))]);

async function insertItems({ db }, prescriptionId, items) {
  const rows = items.map((item, position) => ({
    instructions: '',
    ...item,
    id: randomUUID(),
    prescription_id: prescriptionId,
    position,
  }));
  if (rows.length > 0) await db.insertInto('prescription_items').values(rows).execute();
}

const deleteItems = ({ db }, prescriptionId) =>
  db.deleteFrom('prescription_items').where('prescription_id', '=', prescriptionId).execute();

async function lockDraft(tx, prescriptionId) {
  const prescription = await lockOwnPrescription(tx, prescriptionId);
  if (prescription.status !== 'draft') throw prescribingRefusals.prescription_not_draft();
  return prescription;
}

async function recordChange(tx, action, prescriptionId) {
  await audit(tx, action, prescriptionId);
  announceChange(tx, tx.provider.id, 'prescriptions');
}

/** `request` is a `draftRequest`. A repeat gives the record as it now stands. */
export const createDraft = (context, request) =>
  transact(context, async tx => {
    await requireOwnPatient(tx, request.patient_id);
    const now = tx.clock.now();
    const { row, created } = await insertOnce(
      tx,
      'prescriptions',
      {
        id: request.id,
        provider_id: tx.provider.id,
        patient_id: request.patient_id,
        request_fingerprint: tx.vault.fingerprint(contentKey(request)),
      },
      { diagnosis: request.diagnosis, created_at: now, updated_at: now },
    );
    if (created) {
      await insertItems(tx, row.id, request.items);
      await recordChange(tx, 'prescription.drafted', row.id);
    }
    return readPrescription(tx, row.id);
  });

/** A repeat of the latest edit is not stale: its reply may have been lost. */
export const changeDraft = (context, prescriptionId, change) =>
  transact(context, async tx => {
    const draft = await lockDraft(tx, prescriptionId);
    if (change.revision === draft.revision - 1 && contentKey(change) === contentKey(draft)) return draft;
    if (change.revision !== draft.revision) throw prescribingRefusals.stale_revision();

    await tx.db
      .updateTable('prescriptions')
      .set({ diagnosis: change.diagnosis, revision: draft.revision + 1, updated_at: tx.clock.now() })
      .where('id', '=', prescriptionId)
      .execute();
    await deleteItems(tx, prescriptionId);
    await insertItems(tx, prescriptionId, change.items);
    await recordChange(tx, 'prescription.edited', prescriptionId);
    return readPrescription(tx, prescriptionId);
  });

export const discardDraft = (context, prescriptionId) =>
  transact(context, async tx => {
    await lockDraft(tx, prescriptionId);
    await deleteItems(tx, prescriptionId);
    await tx.db.deleteFrom('prescriptions').where('id', '=', prescriptionId).execute();
    await recordChange(tx, 'prescription.discarded', prescriptionId);
  });

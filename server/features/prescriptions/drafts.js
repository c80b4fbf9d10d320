import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { requireOwnPatient, selectOwnPatient } from '#features/patients/care.js';
import { audit, auditEach } from '#platform/audit.js';
import { findRepeat } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { announceChange } from '#platform/realtime/bus.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { isControlled } from '#rules/prescribing/controlled.js';
import { prescribingRefusals } from '#rules/prescribing/refusals.js';
import { draftItem } from '#rules/prescribing/schemas.js';
import { lockOwnPrescription, presentPrescription, readPrescription } from './queries.js';

const ITEM_FIELDS = Object.keys(draftItem.shape);

const contentKey = ({ diagnosis, items }) =>
  JSON.stringify([diagnosis, items.map(item => ITEM_FIELDS.map(field => item[field]))]);

/** Gives the lines to the draft whose `id` the query `owner` selects, if it selects one. */
function insertItems(owner, items) {
  const rows = items.map((item, position) => ({
    ...item,
    controlled: isControlled(item.name),
    id: randomUUID(),
    position,
  }));
  return sql`
    insert into prescription_items
    select line.* from (${owner}) as owner, jsonb_array_elements(${JSON.stringify(rows)}::text::jsonb) as given,
      jsonb_populate_record(null::prescription_items, given || jsonb_build_object('prescription_id', owner.id)) as line
    returning *`;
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

/** Anyone's prescription can be renewed. Replacing voids, so it is for the signer alone. */
async function readOriginal(
  context,
  { patient_id: patientId, renews_id: renewsId, replaces_id: replacesId },
) {
  if (!renewsId && !replacesId) return null;
  await requireOwnPatient(context, patientId);
  const original = await readPrescription(context, renewsId ?? replacesId);
  if (original.status === 'draft' || original.patient_id !== patientId)
    throw prescribingRefusals.original_not_signed();
  if (replacesId && original.provider_id !== context.provider.id) throw generalRefusals.not_allowed();
  return original;
}

/** Stores and audits in one statement. It gives nothing for a known id, or for someone else's patient. */
async function storeDraft(context, origin, { diagnosis, items }) {
  const now = context.clock.now();
  const { rows } = await sql`
    with patient as ${selectOwnPatient(context, origin.patient_id)}, draft as (
      insert into prescriptions (
        id, provider_id, patient_id, renews_id, replaces_id, request_fingerprint, diagnosis, created_at, updated_at
      )
      select ${origin.id}, ${origin.provider_id}, id, ${origin.renews_id}, ${origin.replaces_id},
        ${origin.request_fingerprint}, ${diagnosis}, ${now}, ${now}
      from patient
      on conflict (id) do nothing
      returning *
    ), item as (${insertItems(sql`select id from draft`, items)}),
    audited as (${auditEach(context, 'prescription.drafted', 'draft')})
    select draft.*, full_name as patient_name, (select coalesce(json_agg(item order by position), '[]') from item) as items
    from draft, patient`.execute(context.db);
  return rows[0];
}

/** `request` is a `draftRequest`. A repeat gives the record as it now stands. */
export async function createDraft(context, request) {
  const { provider, vault } = context;
  const original = await readOriginal(context, request);
  const origin = {
    id: request.id ?? randomUUID(),
    provider_id: provider.id,
    patient_id: request.patient_id,
    renews_id: request.renews_id ?? null,
    replaces_id: request.replaces_id ?? null,
    request_fingerprint: vault.fingerprint(contentKey(request)),
  };
  const draft = await storeDraft(context, origin, request);
  if (!draft) {
    await requireOwnPatient(context, request.patient_id);
    await findRepeat(context, 'prescriptions', origin);
    return readPrescription(context, origin.id);
  }
  announceChange(context, provider.id, 'prescriptions');
  const related = {
    provider_name: provider.full_name,
    original_serial: original?.serial ?? null,
    successors: [],
  };
  return presentPrescription(context, Object.assign(draft, related));
}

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
    await insertItems(sql`select ${prescriptionId}::uuid as id`, change.items).execute(tx.db);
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

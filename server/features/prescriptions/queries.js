import { sql } from 'kysely';
import { readPatient } from '#features/patients/records.js';
import { requireOwnPatient } from '#features/patients/care.js';
import { verifyUrlOf } from '#features/verification/address.js';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { oneOrNotFound } from '#platform/database/rows.js';
import { pathOfFile } from '#platform/files.js';
import { hasPractice } from '#rules/accounts/licence.js';
import { generalRefusals } from '#rules/general-refusals.js';

// A subquery, so that the lines always belong to the revision that is read with them.
export const itemsInOrder = sql`(
  select coalesce(jsonb_agg(item order by item.position), '[]')
  from prescription_items as item where item.prescription_id = prescriptions.id
)`;

// The signed prescriptions that renewed or replaced this one.
const successorsInOrder = sql`(
  select coalesce(jsonb_agg(jsonb_build_object(
    'id', next.id, 'serial', next.serial, 'signed_at', next.signed_at, 'replaces', next.replaces_id is not null
  ) order by next.signed_at, next.serial), '[]')
  from prescriptions as next
  where (next.renews_id = prescriptions.id or next.replaces_id = prescriptions.id) and next.status <> 'draft'
)`;

const originalSerial = sql`(
  select serial from prescriptions as original
  where original.id = coalesce(prescriptions.renews_id, prescriptions.replaces_id)
)`;

/** A draft is its author's alone. Once signed, all who care for the patient see it, and so does the patient app. */
function selectVisible({ db, provider }) {
  const all = db.selectFrom('prescriptions');
  if (!provider) return all.where('prescriptions.status', '<>', 'draft');
  const ownPatients = db.selectFrom('care_links').select('patient_id').where('provider_id', '=', provider.id);
  return all
    .where('prescriptions.patient_id', 'in', ownPatients)
    .where(where =>
      where('prescriptions.status', '<>', 'draft').or('prescriptions.provider_id', '=', provider.id),
    );
}

const selectInFull = context =>
  selectVisible(context)
    .innerJoin('patients', 'patients.id', 'prescriptions.patient_id')
    .innerJoin('providers', 'providers.id', 'prescriptions.provider_id')
    .selectAll('prescriptions')
    .select(['patients.full_name as patient_name', 'providers.full_name as provider_name'])
    .select([
      itemsInOrder.as('items'),
      successorsInOrder.as('successors'),
      originalSerial.as('original_serial'),
    ]);

export const presentPrescription = (context, row) => ({
  ...row,
  // The reasons are written for clinicians, so the patient app does not get them.
  overrides: (context.provider && row.snapshot?.overrides) || [],
  patient_name: row.snapshot?.patient.full_name ?? row.patient_name,
  provider_name: row.snapshot?.prescriber.full_name ?? row.provider_name,
  successors: row.successors.map(next => ({ ...next, signed_at: new Date(next.signed_at) })),
  pdf_path: pathOfFile(row.pdf_file_id),
  verify_url: row.serial && verifyUrlOf(context, row.id),
  void_pdf_path: pathOfFile(row.void_pdf_file_id),
});

export const readPrescription = async (context, prescriptionId) =>
  presentPrescription(
    context,
    await oneOrNotFound(selectInFull(context).where('prescriptions.id', '=', prescriptionId)),
  );

/** All that was ever signed for a patient, by anyone. A voided drug may still be washing out. */
export const readHistory = (context, patientId) =>
  selectVisible(context)
    .select([
      'id',
      'provider_id',
      'renews_id',
      'replaces_id',
      'signed_at',
      'voided_at',
      itemsInOrder.as('items'),
    ])
    .where('patient_id', '=', patientId)
    .where('status', '<>', 'draft')
    .orderBy('signed_at', 'desc')
    .execute();

export async function openPrescription(context, prescriptionId) {
  const prescription = await readPrescription(context, prescriptionId);
  await audit(context, 'prescription.opened', prescriptionId);
  return prescription;
}

/** Every change starts here. It reads after locking, to see the lines of an edit that it waited for. */
export async function lockOwnPrescription(tx, prescriptionId) {
  await oneOrNotFound(selectVisible(tx).select('id').where('id', '=', prescriptionId).forUpdate());
  const prescription = await readPrescription(tx, prescriptionId);
  if (prescription.provider_id !== tx.provider.id) throw generalRefusals.not_allowed();
  return prescription;
}

/** Newest first: one patient's from every prescriber, or with no patient the provider's own. */
export async function listPrescriptions(context, { patient_id: patientId, status, ...page }) {
  if (patientId) await (context.provider ? requireOwnPatient : readPatient)(context, patientId);
  const query = selectInFull(context)
    .$if(Boolean(patientId), rows => rows.where('prescriptions.patient_id', '=', patientId))
    .$if(!patientId, rows => rows.where('prescriptions.provider_id', '=', context.provider.id))
    .$if(Boolean(status), rows => rows.where('prescriptions.status', '=', status));
  const list = await readPage(query, page, {
    by: ['prescriptions.created_at', 'prescriptions.id'],
    order: 'desc',
  });
  if (patientId && list.items.length > 0) await audit(context, 'prescriptions.read', patientId);
  return { ...list, items: list.items.map(row => presentPrescription(context, row)) };
}

export async function mayReadPdf(context, file) {
  if (!context.provider) return context.caller.kind === 'patient_service';
  const holder = await selectVisible(context)
    .select('id')
    .where(where => where('pdf_file_id', '=', file.id).or('void_pdf_file_id', '=', file.id))
    .executeTakeFirst();
  return hasPractice(context.provider) && Boolean(holder);
}

// The two moves that cannot be undone. Each commits with its PDF, audit row and event, or not at all.
import { sql } from 'kysely';
import { confirmPassword } from '#features/accounts/passwords.js';
import { announceToCarers, requireOwnPatient } from '#features/patients/care.js';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { tellPatientApp } from '#platform/patient-events.js';
import { isControlled } from '#rules/prescribing/controlled.js';
import { genericsBehind } from '#rules/prescribing/formulary.js';
import { prescribingRefusals } from '#rules/prescribing/refusals.js';
import { completePrescription } from '#rules/prescribing/schemas.js';
import { dateIn } from '#rules/time.js';
import { validate } from '#rules/validation.js';
import { requireReasons } from './checks.js';
import { storePrescriptionPdf } from './document.js';
import { lockOwnPrescription, readPrescription } from './queries.js';

const pick = (record, keys) => Object.fromEntries(keys.map(key => [key, record[key]]));

function refuseIncomplete(draft) {
  const { refusal } = validate(completePrescription, draft);
  if (!refusal) return;
  // A rule's own words, such as why a dose cannot be read, say more than the general ones.
  if (refusal.status === 422) throw refusal;
  throw Object.assign(prescribingRefusals.prescription_incomplete(), { fields: refusal.fields });
}

async function nextSerial({ db, provider }, now) {
  const { rows } = await sql`select nextval('prescription_serials')::text as number`.execute(db);
  return `RX-${dateIn(now, provider.timezone).slice(0, 4)}-${rows[0].number.padStart(6, '0')}`;
}

const takeSnapshot = async (tx, { patient_id: patientId, items }) => ({
  clinic: tx.settings.clinicName,
  prescriber: pick(tx.provider, ['full_name', 'specialty', 'licence_number', 'licence_country', 'timezone']),
  patient: pick(await requireOwnPatient(tx, patientId), ['full_name', 'birth_date', 'sex', 'allergies']),
  generics: items.map(({ name }) => genericsBehind(name)),
});

/** The formulary may have been corrected since the draft was saved. */
async function markControlled({ db }, items) {
  const marked = items.map(item => ({ ...item, controlled: isControlled(item.name) }));
  for (const { id, controlled } of marked.filter((item, at) => item.controlled !== items[at].controlled)) {
    await db.updateTable('prescription_items').set({ controlled }).where('id', '=', id).execute();
  }
  return marked;
}

/** The prescription that a draft replaces, locked, if it has yet to be voided. */
async function lockReplaced(tx, { replaces_id: originalId }) {
  if (!originalId) return null;
  const original = await lockOwnPrescription(tx, originalId);
  if (original.successors.some(successor => successor.replaces)) throw prescribingRefusals.already_replaced();
  return original.status === 'signed' ? original : null;
}

async function commitMove(tx, prescriptionId, columns, pdf) {
  await tx.db.updateTable('prescriptions').set(columns).where('id', '=', prescriptionId).execute();
  const moved = await readPrescription(tx, prescriptionId);
  const action = `prescription.${moved.status}`;
  await audit(tx, action, prescriptionId, { serial: moved.serial, sha256: pdf.sha256 });
  await tellPatientApp(tx, action, {
    prescription_id: prescriptionId,
    ...pick(moved, ['provider_id', 'patient_id', 'serial', 'pdf_path', 'void_pdf_path', 'void_reason']),
  });
  await announceToCarers(tx, moved.patient_id, 'prescriptions');
  return moved;
}

async function commitVoid(tx, prescription, reason) {
  const voiding = { status: 'voided', void_reason: reason, voided_at: tx.clock.now() };
  const pdf = await storePrescriptionPdf(tx, { ...prescription, ...voiding });
  return commitMove(tx, prescription.id, { ...voiding, void_pdf_file_id: pdf.id }, pdf);
}

/** Signs the revision that was on screen. A repeat gives the same record. Call it outside a transaction. */
export async function signPrescription(context, prescriptionId, { password, revision, overrides = [] }) {
  await confirmPassword(context, password);
  return transact(context, async tx => {
    const prescription = await lockOwnPrescription(tx, prescriptionId);
    if (prescription.status === 'voided') throw prescribingRefusals.prescription_voided();
    if (prescription.revision !== revision) throw prescribingRefusals.stale_revision();
    if (prescription.status === 'signed') return prescription;
    refuseIncomplete(prescription);
    const replaced = await lockReplaced(tx, prescription);
    const answered = await requireReasons(tx, prescription, overrides);

    const now = tx.clock.now();
    const signing = {
      status: 'signed',
      signed_at: now,
      serial: await nextSerial(tx, now),
      snapshot: { ...(await takeSnapshot(tx, prescription)), overrides: answered },
    };
    const items = await markControlled(tx, prescription.items);
    const pdf = await storePrescriptionPdf(tx, { ...prescription, ...signing, items });
    const stored = { ...signing, snapshot: JSON.stringify(signing.snapshot), pdf_file_id: pdf.id };
    const signed = await commitMove(tx, prescriptionId, stored, pdf);
    if (replaced)
      await commitVoid(tx, replaced, `Replaced by ${signed.serial}\nاستُبدلت بالوصفة ${signed.serial}`);
    return signed;
  });
}

/** Adds a copy marked void, and keeps the signed file. A repeat with the same reason changes nothing. */
export const voidPrescription = (context, prescriptionId, { reason }) =>
  transact(context, async tx => {
    const prescription = await lockOwnPrescription(tx, prescriptionId);
    if (prescription.void_reason === reason) return prescription;
    if (prescription.status === 'voided') throw prescribingRefusals.prescription_voided();
    if (prescription.status === 'draft') throw prescribingRefusals.prescription_not_signed();
    return commitVoid(tx, prescription, reason);
  });

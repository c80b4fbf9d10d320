import moment from 'moment-timezone';
import { oneOrNotFound } from '#platform/database/rows.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { idInCode } from './address.js';

// Only the first and last, since a long name's full initials could identify its owner.
function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap(word => word.match(/\p{L}/u) ?? []);
  return letters
    .filter((letter, index) => index === 0 || index === letters.length - 1)
    .map(letter => `${letter.toUpperCase()}.`)
    .join(' ');
}

function statusOf(row, expiry, now) {
  if (row.status === 'voided') return 'voided';
  return expiry.isAfter(now) ? 'valid' : 'expired';
}

/** All that a holder of the code may see. Free text that could name the patient or the illness stays out. */
export async function readPublicRecord(context, code) {
  const { db, clock, settings } = context;
  const id = idInCode(context, code);
  if (!id) throw generalRefusals.not_found();
  const row = await oneOrNotFound(
    db
      .selectFrom('prescriptions')
      .innerJoin('files', 'files.id', 'prescriptions.pdf_file_id')
      .select(['prescriptions.status', 'serial', 'signed_at', 'snapshot', 'files.sha256'])
      .where('prescriptions.id', '=', id),
  );
  const items = await db
    .selectFrom('prescription_items')
    .select(['name', 'dose', 'form', 'frequency', 'duration_days', 'quantity'])
    .where('prescription_id', '=', id)
    .orderBy('position')
    .execute();
  const { prescriber, patient } = row.snapshot;
  const expiry = moment.utc(row.signed_at).add(settings.verification.PRESCRIPTION_VALID_DAYS, 'days');
  return {
    status: statusOf(row, expiry, clock.now()),
    serial: row.serial,
    sha256: row.sha256,
    signed_at: moment.utc(row.signed_at).toISOString(),
    expires_at: expiry.toISOString(),
    prescriber: {
      full_name: prescriber.full_name,
      licence_number: prescriber.licence_number,
      licence_country: prescriber.licence_country,
    },
    patient_initials: initialsOf(patient.full_name),
    items,
  };
}

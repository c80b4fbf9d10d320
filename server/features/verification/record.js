import moment from 'moment-timezone';
import { withGenerics } from '#rules/prescribing/formulary.js';
import { initialsOf } from '#rules/text.js';
import { idInCode } from './address.js';

const PUBLIC_ITEM_COLUMNS = [
  'name',
  'dose',
  'form',
  'route',
  'frequency',
  'max_per_day',
  'duration_days',
  'follows_previous',
  'quantity',
  'controlled',
];

function statusOf(row, expiry, now) {
  if (row.voided_at) return 'voided';
  return expiry.isAfter(now) ? 'valid' : 'expired';
}

const selectSigned = (db, id) =>
  db
    .selectFrom('prescriptions')
    .innerJoin('files', 'files.id', 'prescriptions.pdf_file_id')
    .select(['serial', 'signed_at', 'voided_at', 'snapshot', 'files.sha256'])
    .where('prescriptions.id', '=', id);

/**
 * All that a holder of the code may see, or null for an unknown code.
 * Free text that could name the patient or the illness stays out.
 */
export async function readPublicRecord(context, code) {
  const { db, clock, settings } = context;
  const id = idInCode(context, code);
  const row = id && (await selectSigned(db, id).executeTakeFirst());
  if (!row) return null;

  const items = await db
    .selectFrom('prescription_items')
    .select(PUBLIC_ITEM_COLUMNS)
    .where('prescription_id', '=', id)
    .orderBy('position')
    .execute();
  const { clinic, prescriber, patient, generics } = row.snapshot;
  const expiry = moment.utc(row.signed_at).add(settings.verification.PRESCRIPTION_VALID_DAYS, 'days');
  return {
    status: statusOf(row, expiry, clock.now()),
    serial: row.serial,
    sha256: row.sha256,
    signed_at: row.signed_at,
    expires_at: expiry.toDate(),
    voided_at: row.voided_at,
    clinic,
    prescriber: {
      full_name: prescriber.full_name,
      licence_number: prescriber.licence_number,
      licence_country: prescriber.licence_country,
      timezone: prescriber.timezone,
    },
    patient_initials: initialsOf(patient.full_name)
      .map(letter => `${letter}.`)
      .join(' '),
    items: items.map((item, index) => ({ ...item, name: withGenerics(item.name, generics?.[index]) })),
  };
}

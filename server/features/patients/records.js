import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { findRepeat, oneOrNotFound } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { patientRefusals } from '#rules/patients/refusals.js';
import { searchKey } from '#rules/text.js';
import { DAY } from '#rules/time.js';
import { announceToCarers, selectOwnPatients } from './care.js';

/** For the patient app, which may see every patient. */
export const readPatient = ({ db }, patientId) =>
  oneOrNotFound(db.selectFrom('patients').selectAll().where('id', '=', patientId));

/** A day of slack, since it may already be tomorrow where the patient is. */
function refuseFutureBirth({ clock }, { birth_date: birthDate }) {
  if (Date.parse(birthDate) - DAY > clock.now()) throw patientRefusals.born_in_future().at('birth_date');
}

export const createPatient = (context, details) =>
  transact(context, async tx => {
    refuseFutureBirth(tx, details);
    const patient = await tx.db
      .insertInto('patients')
      .values({ ...details, id: details.id ?? randomUUID(), search_name: searchKey(details.full_name) })
      // Two unique indexes hold the id, and a simultaneous repeat may meet either one first.
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!patient) return findRepeat(tx, 'patients', details);
    await audit(tx, 'patient.created', patient.id);
    return patient;
  });

export const changePatient = (context, patientId, change) =>
  transact(context, async tx => {
    refuseFutureBirth(tx, change);
    const searchName = change.full_name ? searchKey(change.full_name) : sql.ref('search_name');
    const patient = await oneOrNotFound(
      tx.db
        .updateTable('patients')
        .set({ ...change, search_name: searchName })
        .where('id', '=', patientId)
        .returningAll(),
    );
    await audit(tx, 'patient.changed', patientId, { fields: Object.keys(change) });
    await announceToCarers(tx, patientId, 'patients', 'sessions', 'chat-threads', 'prescriptions');
    return patient;
  });

/** Pinned patients first, then by name. Each searched word may be anywhere in the name. */
export function listOwnPatients(context, { q, ...page }) {
  const words = searchKey(q).split(' ').filter(Boolean);
  const query = words.reduce(
    (matching, word) => matching.where(sql`strpos(care_links.search_name, ${word})`, '>', 0),
    selectOwnPatients(context).select(['unpinned', 'patient_id']),
  );
  return readPage(query, page, { by: ['unpinned', 'care_links.search_name', 'patient_id'] });
}

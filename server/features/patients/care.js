// The one place that decides who may see a patient: a provider who has a session with them.
import { sql } from 'kysely';
import { oneOrNotFound } from '#platform/database/rows.js';
import { announceChange } from '#platform/realtime/bus.js';

/** A provider's patients, each with `pinned`. */
export const selectPatientsOf = (db, providerId) =>
  db
    .selectFrom('care_links')
    .innerJoin('patients', 'patients.id', 'care_links.patient_id')
    .selectAll('patients')
    .select('pinned')
    .where('care_links.provider_id', '=', providerId);

export const selectOwnPatients = ({ db, provider }) => selectPatientsOf(db, provider.id);

export const selectOwnPatient = (context, patientId) =>
  selectOwnPatients(context).where('care_links.patient_id', '=', patientId);

/** The patient, or a 404 for one who is not the signed-in provider's. */
export const requireOwnPatient = (context, patientId) => oneOrNotFound(selectOwnPatient(context, patientId));

/** Like `requireOwnPatient`, and makes this provider's writes to the record take turns. */
export const lockOwnPatient = (tx, patientId) =>
  oneOrNotFound(selectOwnPatient(tx, patientId).forNoKeyUpdate('care_links'));

/** Part of a booking's statement. It gives a row where the two had no session before. */
export const beginCare = (providerId, patient) => sql`
  insert into care_links (provider_id, patient_id, search_name)
  values (${providerId}, ${patient.id}, ${patient.search_name})
  on conflict do nothing returning patient_id`;

/** Tells the open apps of everyone who cares for a patient to fetch these resources again. */
export async function announceToCarers(context, patientId, ...resources) {
  const links = await context.db
    .selectFrom('care_links')
    .select('provider_id')
    .where('patient_id', '=', patientId)
    .execute();
  for (const link of links) announceChange(context, link.provider_id, ...resources);
}

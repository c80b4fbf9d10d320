// The one place that decides who may see a patient: a provider who has a session with them.
import { oneOrNotFound } from '#platform/database/rows.js';
import { announceChange } from '#platform/realtime/bus.js';

/** The signed-in provider's patients, each with `pinned`. */
export const selectOwnPatients = ({ db, provider }) =>
  db
    .selectFrom('care_links')
    .innerJoin('patients', 'patients.id', 'care_links.patient_id')
    .selectAll('patients')
    .select('pinned')
    .where('care_links.provider_id', '=', provider.id);

/** The patient, or a 404 for one who is not the signed-in provider's. */
export const requireOwnPatient = (context, patientId) =>
  oneOrNotFound(selectOwnPatients(context).where('care_links.patient_id', '=', patientId));

export const beginCare = ({ db }, providerId, patient) =>
  db
    .insertInto('care_links')
    .values({ provider_id: providerId, patient_id: patient.id, search_name: patient.search_name })
    .onConflict(conflict => conflict.doNothing())
    .execute();

export async function setPinned(context, patientId, pinned) {
  await context.db
    .updateTable('care_links')
    .set({ pinned })
    .where('provider_id', '=', context.provider.id)
    .where('patient_id', '=', patientId)
    .execute();
  announceChange(context, context.provider.id, 'patients');
}

/** Tells the open apps of everyone who cares for a patient to fetch these resources again. */
export async function announceToCarers(context, patientId, ...resources) {
  const links = await context.db
    .selectFrom('care_links')
    .select('provider_id')
    .where('patient_id', '=', patientId)
    .execute();
  for (const link of links) announceChange(context, link.provider_id, ...resources);
}

import { oneOrNotFound } from '#platform/database/rows.js';
import { selectOwnPatients } from './care.js';

/** Like `requireOwnPatient`, and makes this provider's writes to the record take turns. */
export const lockOwnPatient = (tx, patientId) =>
  oneOrNotFound(
    selectOwnPatients(tx).where('care_links.patient_id', '=', patientId).forNoKeyUpdate('care_links'),
  );

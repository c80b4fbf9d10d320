// Opening a record is the hottest read, and must commit its audit row before it answers.
// So one statement does both, and the requests that arrive together share it and its commit.
import { sql } from 'kysely';
import { generalRefusals } from '#rules/general-refusals.js';
import { selectPatientsOf } from './care.js';

async function readAndAudit({ db, clock }, openings) {
  const ownPatient = selectPatientsOf(db, sql.ref('asked.provider_id'))
    .where('care_links.patient_id', '=', sql.ref('asked.patient_id'))
    // Keeps each a look-up by key, whatever the planner guesses of the list.
    .limit(sql.lit(1));
  // Given as arrays, the list would have PostgreSQL plan the statement anew each time.
  const { rows } = await sql`
    with opened as (
      select asked.place::integer, asked.provider_id, patient.*
      from rows from (json_to_recordset(${JSON.stringify(openings)}::text::json) as (provider_id uuid, patient_id uuid))
        with ordinality as asked (provider_id, patient_id, place), lateral ${ownPatient} as patient
    ), audited as (
      insert into audit_trail (at, actor, action, subject_id)
      select ${clock.now()}, provider_id, 'patient.opened', id from opened
    )
    select * from opened`.execute(db);
  return new Map(rows.map(row => [row.place - 1, row]));
}

/** Gives `openRecord(providerId, patientId)`: the patient, or a 404 for one who is not that provider's. */
export function createRecordOpener(context) {
  let gathering = null;

  async function gather(openings) {
    await new Promise(setImmediate);
    gathering = null;
    return readAndAudit(context, openings);
  }

  return async function openRecord(providerId, patientId) {
    if (!gathering) {
      const openings = [];
      gathering = { openings, opened: gather(openings) };
    }
    const place = gathering.openings.push({ provider_id: providerId, patient_id: patientId }) - 1;
    const patient = (await gathering.opened).get(place);
    if (!patient) throw generalRefusals.not_found();
    return patient;
  };
}

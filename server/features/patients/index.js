import { z } from 'zod';
import { boolean, date, listOf, string, uuid } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { patientChange, patientRequest, patientSearch, SEXES } from '#rules/patients/schemas.js';
import { createRecordOpener } from './opening.js';
import { changePatient, createPatient, listOwnPatients } from './records.js';

const patientReply = z.object({
  id: uuid,
  full_name: string,
  birth_date: date,
  sex: z.enum(SEXES),
  allergies: string,
  phone_verified: boolean,
  phone: string.nullable(),
  national_id: string.nullable(),
  emergency_contact: string.nullable(),
});
const ownPatientReply = patientReply.extend({ pinned: boolean });
// The list is not audited row by row, so it leaves out what only the record should show.
const listedPatientReply = ownPatientReply.pick({
  id: true,
  full_name: true,
  birth_date: true,
  sex: true,
  pinned: true,
});

export const patients = {
  name: 'patients',
  start(context) {
    context.openRecord = createRecordOpener(context);
  },
  routes: [
    get(
      '/patients',
      {
        access: 'practice',
        summary: 'Your patients, pinned ones first',
        query: patientSearch,
        reply: listOf(listedPatientReply),
      },
      (context, { query }) => listOwnPatients(context, query),
    ),
    get(
      '/patients/:id',
      { access: 'practice', summary: "Open a patient's record", reply: ownPatientReply },
      ({ openRecord, provider }, { params }) => openRecord(provider.id, params.id),
    ),
    post(
      '/patient-service/patients',
      { access: 'patient_service', summary: 'Create a patient', body: patientRequest, reply: patientReply },
      (context, { body }) => createPatient(context, body),
    ),
    post(
      '/patient-service/patients/:id',
      {
        access: 'patient_service',
        summary: 'Change the fields that are sent',
        body: patientChange,
        reply: patientReply,
      },
      (context, { params, body }) => changePatient(context, params.id, body),
    ),
  ],
};

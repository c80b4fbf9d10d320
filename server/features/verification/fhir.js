import { FORMS } from '#rules/prescribing/vocabulary.js';
import { addDays, dateIn } from '#rules/time.js';
import { daysOf, dosageOf, given, joined } from './fhir-dosage.js';
import { taperStepsOf } from './taper-steps.js';

const dateFor = ({ snapshot }, instant) => dateIn(instant, snapshot.prescriber.timezone);

/** The day of signing is day one. */
function periodOf(prescription, item, step) {
  const day = number => addDays(dateFor(prescription, prescription.signed_at), number - 1);
  return { start: day(step?.firstDay ?? 1), end: day(step?.lastDay ?? item.duration_days) };
}

function statusOf(prescription, period, now) {
  if (prescription.status !== 'signed') return { draft: 'draft', voided: 'cancelled' }[prescription.status];
  return period.end < dateFor(prescription, now) ? 'completed' : 'active';
}

function requestOf(prescription, item, step, now) {
  const period = given(prescription.signed_at, () => periodOf(prescription, item, step));
  return {
    resourceType: 'MedicationRequest',
    id: item.id,
    status: statusOf(prescription, period, now),
    statusReason: given(prescription.void_reason, text => ({ text })),
    intent: 'order',
    medicationCodeableConcept: { text: joined([item.name, FORMS[item.form]?.en]) ?? 'Not named yet' },
    subject: { reference: `Patient/${prescription.patient_id}`, display: prescription.patient_name },
    requester: { reference: `Practitioner/${prescription.provider_id}`, display: prescription.provider_name },
    authoredOn: new Date(prescription.signed_at ?? prescription.created_at).toISOString(),
    groupIdentifier: given(prescription.serial, value => ({ value })),
    priorPrescription: given(prescription.original_serial, display => ({ display })),
    reasonCode: given(prescription.diagnosis, text => [{ text }]),
    dosageInstruction: [dosageOf(item, step, period)],
    dispenseRequest: {
      numberOfRepeatsAllowed: 0,
      quantity: given(item.quantity, value => ({ value })),
      expectedSupplyDuration: given(item.duration_days, daysOf),
    },
  };
}

/** An R4 Bundle with one MedicationRequest for each line. */
export function bundleOf(prescription, now) {
  const steps = taperStepsOf(prescription.items);
  const entries = prescription.items.map((item, index) => ({
    fullUrl: `urn:uuid:${item.id}`,
    resource: requestOf(prescription, item, steps[index], now),
  }));
  return {
    resourceType: 'Bundle',
    id: prescription.id,
    type: 'collection',
    entry: given(entries.length, () => entries),
  };
}

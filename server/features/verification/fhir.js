import { FORMS, FREQUENCIES } from '#rules/prescribing/vocabulary.js';

const STATUSES = { draft: 'draft', signed: 'active', voided: 'cancelled' };
const DAYS = { unit: 'days', system: 'http://unitsofmeasure.org', code: 'd' };

// FHIR allows no empty value, so what a draft lacks is left undefined.
const given = (value, build) => (value ? build(value) : undefined);
const joined = parts => parts.filter(Boolean).join(', ') || undefined;

const requestOf = (prescription, item) => ({
  resourceType: 'MedicationRequest',
  id: item.id,
  status: STATUSES[prescription.status],
  statusReason: given(prescription.void_reason, text => ({ text })),
  intent: 'order',
  medicationCodeableConcept: { text: joined([item.name, FORMS[item.form]?.en]) ?? 'Not named yet' },
  subject: { reference: `Patient/${prescription.patient_id}`, display: prescription.patient_name },
  requester: { reference: `Practitioner/${prescription.provider_id}`, display: prescription.provider_name },
  authoredOn: new Date(prescription.signed_at ?? prescription.created_at).toISOString(),
  groupIdentifier: given(prescription.serial, value => ({ value })),
  reasonCode: given(prescription.diagnosis, text => [{ text }]),
  dosageInstruction: [
    {
      text: joined([item.dose, FREQUENCIES[item.frequency]?.en]),
      patientInstruction: item.instructions || undefined,
      asNeededBoolean: item.frequency === 'as_needed',
    },
  ],
  dispenseRequest: {
    numberOfRepeatsAllowed: 0,
    quantity: given(item.quantity, value => ({ value })),
    expectedSupplyDuration: given(item.duration_days, value => ({ value, ...DAYS })),
  },
});

/** An R4 Bundle with one MedicationRequest for each line. */
export const bundleOf = prescription => ({
  resourceType: 'Bundle',
  id: prescription.id,
  type: 'collection',
  entry: given(prescription.items.length, () =>
    prescription.items.map(item => ({
      fullUrl: `urn:uuid:${item.id}`,
      resource: requestOf(prescription, item),
    })),
  ),
});

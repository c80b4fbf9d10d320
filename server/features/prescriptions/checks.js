import { requireOwnPatient } from '#features/patients/care.js';
import { checkPrescription } from '#rules/prescribing/checks.js';
import { prescribingRefusals } from '#rules/prescribing/refusals.js';
import { ageOn, dateIn } from '#rules/time.js';
import { readHistory, readPrescription } from './queries.js';

async function runChecks(context, draft) {
  const now = context.clock.now();
  const patient = await requireOwnPatient(context, draft.patient_id);
  return checkPrescription({
    draft,
    history: await readHistory(context, draft.patient_id),
    allergies: patient.allergies,
    age: ageOn(patient.birth_date, dateIn(now, context.provider.timezone)),
    now,
  });
}

export async function checkDraft(context, prescriptionId, language) {
  const draft = await readPrescription(context, prescriptionId);
  if (draft.status !== 'draft') throw prescribingRefusals.prescription_not_draft();
  const { warnings, checked, unchecked, uncheckedDoses } = await runChecks(context, draft);
  return {
    warnings: warnings.map(warning => ({ ...warning, message: warning.text[language] })),
    checked,
    unchecked,
    unchecked_doses: uncheckedDoses,
  };
}

/** Gives each serious warning with its reason, to be kept with the prescription. */
export async function requireReasons(tx, draft, overrides) {
  // Two prescribers who sign at once for one patient take turns, so the second is checked against the first.
  await tx.db
    .selectFrom('patients')
    .select('id')
    .where('id', '=', draft.patient_id)
    .forNoKeyUpdate()
    .execute();
  const { warnings } = await runChecks(tx, draft);
  const reasons = new Map(overrides.map(override => [override.warning_id, override.reason]));
  const serious = warnings.filter(warning => warning.serious);
  const unanswered = serious.map(({ id }) => id).filter(id => !reasons.has(id));
  if (unanswered.length > 0)
    throw prescribingRefusals.warnings_unanswered().with({ warning_ids: unanswered });
  return serious.map(({ id, kind, text }) => ({ warning_id: id, kind, text, reason: reasons.get(id) }));
}

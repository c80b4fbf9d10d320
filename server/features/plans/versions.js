import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { announceToCarers, lockOwnPatient } from '#features/patients/care.js';
import { audit } from '#platform/audit.js';
import { findRepeat } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { tellPatientApp } from '#platform/patient-events.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { planRefusals } from '#rules/plans/refusals.js';
import { readPlan } from './queries.js';

const retireActivePlan = ({ db, provider }, patientId) =>
  db
    .updateTable('treatment_plans')
    .set({ is_active: false })
    .where('patient_id', '=', patientId)
    .where('provider_id', '=', provider.id)
    .where('is_active', '=', true)
    .returning('version')
    .executeTakeFirst();

/** The version that an earlier request with this id made, if any. Other goals under the id are a 409 too. */
async function findSavedVersion(tx, content, goals) {
  if (!(await findRepeat(tx, 'treatment_plans', content))) return undefined;
  const saved = await readPlan(tx, content.patient_id, content.id);
  const savedGoals = saved.goals.map(({ text, target_date, status }) => ({ text, target_date, status }));
  if (!isDeepStrictEqual(savedGoals, goals)) throw generalRefusals.id_reused();
  return saved;
}

/** Writes version n + 1, provided that version n is the one that the author saw. */
export const savePlanVersion = (context, { base_version: baseVersion, goals, ...plan }) =>
  transact(context, async tx => {
    await lockOwnPatient(tx, plan.patient_id);
    const identity = {
      provider_id: tx.provider.id,
      patient_id: plan.patient_id,
      version: (baseVersion ?? 0) + 1,
    };
    const saved = await findSavedVersion(tx, { ...plan, ...identity }, goals);
    if (saved) return saved;

    const retired = await retireActivePlan(tx, plan.patient_id);
    if ((retired?.version ?? null) !== baseVersion) throw planRefusals.plan_changed();

    const id = plan.id ?? randomUUID();
    await tx.db
      .insertInto('treatment_plans')
      .values({ ...plan, ...identity, id, is_active: true, created_at: tx.clock.now() })
      .execute();
    const goalRows = goals.map((goal, position) => ({ ...goal, id: randomUUID(), plan_id: id, position }));
    if (goalRows.length > 0) await tx.db.insertInto('plan_goals').values(goalRows).execute();

    await audit(tx, 'plan.saved', id);
    await tellPatientApp(tx, 'plan.saved', { plan_id: id, ...identity });
    await announceToCarers(tx, plan.patient_id, 'treatment-plans');
    return readPlan(tx, plan.patient_id, id);
  });

import { randomUUID } from 'node:crypto';
import { lockOwnPatient } from '#features/patients/care-lock.js';
import { announceToCarers } from '#features/patients/care.js';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { tellPatientApp } from '#platform/patient-events.js';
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

/** Writes version n + 1, provided that version n is the one that the author saw. */
export const savePlanVersion = (context, { base_version: baseVersion, goals, ...plan }) =>
  transact(context, async tx => {
    await lockOwnPatient(tx, plan.patient_id);
    const retired = await retireActivePlan(tx, plan.patient_id);
    if ((retired?.version ?? null) !== baseVersion) throw planRefusals.plan_changed();

    const id = randomUUID();
    const identity = {
      provider_id: tx.provider.id,
      patient_id: plan.patient_id,
      version: (baseVersion ?? 0) + 1,
    };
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

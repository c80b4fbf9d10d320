import { requireOwnPatient } from '#features/patients/care.js';
import { readPatient } from '#features/patients/records.js';
import { audit } from '#platform/audit.js';
import { readPage } from '#platform/database/paging.js';
import { oneOrNotFound } from '#platform/database/rows.js';

const selectPlans = ({ db }, patientId) =>
  db
    .selectFrom('treatment_plans')
    .innerJoin('providers', 'providers.id', 'treatment_plans.provider_id')
    .selectAll('treatment_plans')
    .select('providers.full_name as provider_name')
    .where('patient_id', '=', patientId);

async function withGoals({ db }, plans) {
  if (plans.length === 0) return [];
  const planIds = plans.map(plan => plan.id);
  const goals = await db
    .selectFrom('plan_goals')
    .selectAll()
    .where('plan_id', 'in', planIds)
    .orderBy('position')
    .execute();
  return plans.map(plan => ({ ...plan, goals: goals.filter(goal => goal.plan_id === plan.id) }));
}

async function readPlanPage(context, query, page) {
  const list = await readPage(query, page, {
    by: ['treatment_plans.created_at', 'treatment_plans.id'],
    order: 'desc',
  });
  return { ...list, items: await withGoals(context, list.items) };
}

export async function readPlan(context, patientId, planId) {
  const row = await oneOrNotFound(selectPlans(context, patientId).where('treatment_plans.id', '=', planId));
  const [plan] = await withGoals(context, [row]);
  return plan;
}

/** Every version of your own plan, and the active plans of colleagues. */
export async function listPlans(context, { patient_id: patientId, ...page }) {
  await requireOwnPatient(context, patientId);
  const query = selectPlans(context, patientId).where(is =>
    is('is_active', '=', true).or('provider_id', '=', context.provider.id),
  );
  const list = await readPlanPage(context, query, page);
  if (list.items.length > 0) await audit(context, 'plans.read', patientId);
  return list;
}

export async function listActivePlans(context, patientId, page) {
  await readPatient(context, patientId);
  return readPlanPage(context, selectPlans(context, patientId).where('is_active', '=', true), page);
}

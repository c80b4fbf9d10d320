import { z } from 'zod';
import { boolean, date, instant, integer, listOf, string, uuid } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { pageQuery } from '#rules/fields.js';
import { GOAL_STATUSES, planSearch, planVersionRequest } from '#rules/plans/schemas.js';
import { listActivePlans, listPlans } from './queries.js';
import { savePlanVersion } from './versions.js';

const planReply = z.object({
  id: uuid,
  provider_id: uuid,
  provider_name: string,
  patient_id: uuid,
  version: integer,
  diagnosis: string,
  interventions: string,
  review_date: date,
  is_active: boolean,
  created_at: instant,
  goals: z.array(z.object({ id: uuid, text: string, target_date: date, status: z.enum(GOAL_STATUSES) })),
});

export const plans = {
  name: 'plans',
  routes: [
    get(
      '/treatment-plans',
      {
        access: 'practice',
        summary: "Your plan's versions, and colleagues' active plans",
        query: planSearch,
        reply: listOf(planReply),
      },
      (context, { query }) => listPlans(context, query),
    ),
    post(
      '/treatment-plans',
      {
        access: 'practice',
        summary: 'Save a plan as its next version',
        body: planVersionRequest,
        reply: planReply,
      },
      (context, { body }) => savePlanVersion(context, body),
    ),
    get(
      '/patient-service/patients/:id/treatment-plans',
      {
        access: 'patient_service',
        summary: "A patient's active plans",
        query: pageQuery,
        reply: listOf(planReply),
      },
      (context, { params, query }) => listActivePlans(context, params.id, query),
    ),
  ],
};

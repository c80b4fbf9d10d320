import { z } from 'zod';
import { choice, date, id, orNull, pageQuery, text, whole } from '../fields.js';

export const GOAL_STATUSES = ['open', 'met', 'dropped'];
export const MAX_GOALS = 30;

const goal = z.object({ text: text(500), target_date: date, status: choice(GOAL_STATUSES) });

export const planRequest = z.object({
  patient_id: id,
  base_version: orNull(whole(1, 1_000_000)),
  diagnosis: text(1000),
  interventions: text(5000),
  review_date: date,
  goals: z.array(goal).max(MAX_GOALS),
});

/** The id is the new version's, never that of the one being edited. */
export const planVersionRequest = planRequest.extend({ id: id.optional() });

export const planSearch = pageQuery.extend({ patient_id: id });

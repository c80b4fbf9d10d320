import { announceChange } from '#platform/realtime/bus.js';

/** Tells the open apps of every reviewer to fetch these resources again, such as `review`. Await it. */
export async function announceToReviewers(context, ...resources) {
  const reviewers = await context.db
    .selectFrom('providers')
    .select('id')
    .where('is_reviewer', 'is', true)
    .where('closed_at', 'is', null)
    .execute();
  for (const { id } of reviewers) announceChange(context, id, ...resources);
}

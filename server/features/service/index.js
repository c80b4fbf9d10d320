import { sql } from 'kysely';
import { z } from 'zod';
import { instant, integer, listOf, string } from '#platform/http/replies.js';
import { get } from '#platform/http/route.js';
import { readPatientEvents } from '#platform/patient-events.js';
import { pageQuery, whole } from '#rules/fields.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { SECOND } from '#rules/time.js';

const HEALTH_PATIENCE = 3 * SECOND;

/** A database that hangs is as lost as one that refuses. */
function askDatabase(db) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(generalRefusals.unavailable()), HEALTH_PATIENCE);
    sql`select 1`
      .execute(db)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

const eventReply = z.object({ id: integer, type: string, data: z.looseObject({}), created_at: instant });

export const service = {
  name: 'service',
  routes: [
    get(
      '/health',
      {
        access: 'public',
        summary: 'Whether the server and its database answer',
        reply: z.object({ status: string, now: instant }),
      },
      async ({ db, clock }) => {
        await askDatabase(db);
        return { status: 'ok', now: clock.now() };
      },
    ),
    get(
      '/patient-service/events',
      {
        access: 'patient_service',
        summary: 'What the patient app must act on, in order',
        query: pageQuery.extend({ cursor: whole(0, Number.MAX_SAFE_INTEGER).default(0) }),
        reply: listOf(eventReply),
      },
      (context, { query }) => readPatientEvents(context, query),
    ),
  ],
};

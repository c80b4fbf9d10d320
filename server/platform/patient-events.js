import { sql } from 'kysely';
import { transact } from './database/transact.js';

/** Queues an event for the patient app, in the transaction of the change that caused it. */
export const tellPatientApp = ({ db, clock }, type, data) =>
  db
    .insertInto('patient_events')
    .values({ type, data: JSON.stringify(data), created_at: clock.now() })
    .execute();

/**
 * Ids are drawn before commit, so a slow transaction can surface behind a reader's cursor.
 * Events get their public position here instead, once they are visible.
 */
const numberNewEvents = context =>
  transact(context, async ({ db }) => {
    await sql`select pg_advisory_xact_lock(hashtext('patient_events'))`.execute(db);
    await sql`
      update patient_events set position = numbered.position
      from (
        select id, row_number() over (order by id) + (select coalesce(max(position), 0) from patient_events) as position
        from (select id from patient_events where position is null order by id limit 1000) as unnumbered
      ) as numbered
      where patient_events.id = numbered.id`.execute(db);
  });

/** `next_cursor` is always set, since a feed has no last page. */
export async function readPatientEvents(context, { cursor, limit }) {
  await numberNewEvents(context);
  const items = await context.db
    .selectFrom('patient_events')
    .select(['position as id', 'type', 'data', 'created_at'])
    .where('position', '>', cursor)
    .orderBy('position')
    .limit(limit)
    .execute();
  return { items, next_cursor: String(items.at(-1)?.id ?? cursor) };
}

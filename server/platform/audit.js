import { sql } from 'kysely';

const actorOf = ({ caller }) => caller.provider?.id ?? caller.kind;

/** Records who did what to which record. `details` holds ids and codes, never a patient's text. */
export const audit = (context, action, subjectId, details = null) =>
  sql`
    insert into audit_trail (at, actor, action, subject_id, details)
    values (${context.clock.now()}, ${actorOf(context)}, ${action}, ${subjectId}, ${details && JSON.stringify(details)})
  `.execute(context.db);

/** The same as part of a larger statement: a row for each `id` that its query named `source` gives. */
export const auditEach = (context, action, source) => sql`
  insert into audit_trail (at, actor, action, subject_id)
  select ${context.clock.now()}, ${actorOf(context)}, ${action}, id from ${sql.id(source)}`;

// The sweep of old wrong passwords stands for all timed work.
import { query } from '#test/database.js';
import { eventually } from './machine.js';

export const SWEPT_TABLE = 'password_failures';

export async function assertTimedWorkRuns(databaseUrl) {
  await query(
    databaseUrl,
    `insert into ${SWEPT_TABLE} (email_fingerprint, address_fingerprint, at)
     values ('overdue', '', now() - interval '1 day')`,
  );
  const overdue = () => query(databaseUrl, `select from ${SWEPT_TABLE} where email_fingerprint = 'overdue'`);
  await eventually('the timed work runs', async () => (await overdue()).length === 0);
}

export const someoneWaitsForALock = databaseUrl =>
  eventually('a query waits for the lock', async () => {
    const waiting =
      "select from pg_stat_activity where wait_event = 'relation' and datname = current_database()";
    return (await query(databaseUrl, waiting)).length > 0;
  });

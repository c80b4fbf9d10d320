import { CompiledQuery } from 'kysely';

const QUEUE = 'timed-work';

/** Each job does whatever is due by the clock, so a late, repeated or interrupted run is harmless. */
export async function runDueWork(context) {
  for (const job of context.features.flatMap(feature => feature.jobs ?? [])) {
    try {
      await job(context);
    } catch (error) {
      context.log.error({ err: error, job: job.name }, 'timed work failed');
    }
  }
}

/** pg-boss writes its own BEGIN and COMMIT, so a failure can leave a transaction open. */
const executorFor = db => ({
  executeSql: (text, values = []) =>
    db.connection().execute(async connection => {
      try {
        return await connection.executeQuery(CompiledQuery.raw(text, values));
      } catch (error) {
        await connection.executeQuery(CompiledQuery.raw('rollback'));
        throw error;
      }
    }),
});

/** Runs the due work every minute, on one of the servers. Gives the function that stops it. */
export async function startJobs(context) {
  const { default: PgBoss } = await import('pg-boss');
  const boss = new PgBoss({ db: executorFor(context.db) });
  boss.on('error', error => context.log.warn({ err: error }, 'job queue error'));
  await boss.start();
  await boss.createQueue(QUEUE, { name: QUEUE, policy: 'short' });
  await boss.schedule(QUEUE, '* * * * *');
  await boss.work(QUEUE, { pollingIntervalSeconds: 5 }, () => runDueWork(context));
  return () => boss.stop({ close: false, timeout: 5000 });
}

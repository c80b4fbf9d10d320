import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { SECOND } from '#rules/time.js';

const QUEUE = 'timed-work';
const POLL_INTERVAL = 5 * SECOND;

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

async function openQueue({ db, log }) {
  const { default: PgBoss } = await import('pg-boss');
  const boss = new PgBoss({ db: executorFor(db), schedule: false });
  boss.on('error', error => log.warn({ err: error }, 'job queue error'));
  return boss.start();
}

/**
 * Every server offers this minute's run. The queue keeps one, and hands it to one server.
 * pg-boss's own `work` and `schedule` leave their last query unawaited, so a lost database would end the process.
 */
async function takeTurn(boss, context) {
  if (!(await boss.getQueue(QUEUE))) await boss.createQueue(QUEUE, { name: QUEUE, policy: 'short' });
  await boss.send(QUEUE, {}, { singletonSeconds: 60, retryLimit: 0 });
  const [run] = await boss.fetch(QUEUE);
  if (!run) return;
  await runDueWork(context);
  await boss.complete(QUEUE, run.id);
}

async function workUntil(signal, context) {
  let boss;
  while (await sleep(POLL_INTERVAL, true, { signal }).catch(() => false)) {
    try {
      boss ??= await openQueue(context);
      await takeTurn(boss, context);
    } catch (error) {
      context.log.warn({ err: error }, 'job queue failed, and will try again');
    }
  }
  await boss?.stop({ graceful: false, close: false });
}

/** Runs the due work every minute, on one of the servers. Gives the function that stops it. */
export async function startJobs(context) {
  const stopping = new AbortController();
  const working = workUntil(stopping.signal, context);
  return () => {
    stopping.abort();
    return working;
  };
}

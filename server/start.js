import { createIdentifier } from '#features/accounts/identify.js';
import { features as productFeatures } from '#features/index.js';
import { createClock } from '#platform/clock.js';
import { openDatabase } from '#platform/database/index.js';
import { claimInstallation } from '#platform/database/installation.js';
import { openPool } from '#platform/database/pool.js';
import { SYSTEM } from '#platform/http/access.js';
import { buildHttpApp } from '#platform/http/app.js';
import { startJobs } from '#platform/jobs.js';
import { createLog } from '#platform/log.js';
import { createMailer } from '#platform/mail.js';
import { openBus } from '#platform/realtime/bus.js';
import { readSettings } from '#platform/settings.js';
import { StartError } from '#platform/start-error.js';
import { createVault } from '#platform/vault.js';

async function listen(app, { port, host }) {
  try {
    return await app.listen({ port, host });
  } catch (error) {
    throw error.code === 'EADDRINUSE' ? new StartError(`Port ${port} is in use. Set another PORT.`) : error;
  }
}

/**
 * Builds and starts a server. Gives `{url, context, stop}`.
 * A feature's `start(context)` may add services to the context, and may give a function that stops them.
 */
export async function startServer({ mode, memory, env, extraFeatures = [], logDestination, pool }) {
  const features = [...productFeatures, ...extraFeatures];
  const settings = readSettings({ mode, memory, env, features });
  const log = createLog(settings, logDestination);
  const stoppers = [];
  async function stop() {
    while (stoppers.length > 0) await stoppers.pop()?.();
  }

  try {
    const db = await openDatabase(pool ?? (await openPool(settings, log)));
    stoppers.push(() => db.destroy());
    const vault = createVault(settings.secretKey);
    const installation = await claimInstallation(db, settings, vault);
    const bus = await openBus(settings, log);
    stoppers.push(bus.close);

    const clock = createClock(installation.clock_offset_ms);
    const mailer = createMailer(settings, log);
    const context = { settings, features, log, db, vault, bus, clock, mailer, caller: SYSTEM };
    context.identify = createIdentifier(context);
    for (const feature of features) stoppers.push(await feature.start?.(context));

    const app = await buildHttpApp(context);
    stoppers.push(() => app.close());
    const url = await listen(app, settings);
    settings.publicUrl ??= url;

    // The queue starts behind the first requests, and nothing waits for it.
    const jobs = startJobs(context).catch(error => log.error({ err: error }, 'job queue did not start'));
    stoppers.push(async () => (await jobs)?.());
    return { url, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

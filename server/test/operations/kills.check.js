import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { chanceFor, SEED } from '#test/chance.js';
import { temporaryDatabase, temporaryFolder } from './support/machine.js';
import { preparePractice } from './support/practice.js';
import { serve, serveDemo } from './support/servers.js';
import { startWorkload } from './support/workload.js';

const KILLS = Number(process.env.KILLS ?? 3);
const LONGEST_RESPITE_MS = 500;

const DATABASES = {
  PostgreSQL: { start: serve, storage: async () => ({ DATABASE_URL: await temporaryDatabase() }) },
  'the embedded database': { start: serveDemo, storage: async () => ({ DATA_DIR: await temporaryFolder() }) },
};

for (const [name, { start, storage }] of Object.entries(DATABASES)) {
  test(`${KILLS} kills lose nothing and double nothing on ${name} (SEED=${SEED})`, async t => {
    const practice = await preparePractice(await storage());
    const chance = chanceFor(name);
    let server = await start(practice.env);
    const workload = startWorkload(practice, () => server);

    for (let kill = 0; kill < KILLS; kill++) {
      await workload.progress();
      await sleep(chance.below(LONGEST_RESPITE_MS));
      assert.ok(server.isRunning(), server.output());
      await server.stop('SIGKILL');
      server = await start(practice.env);
    }
    await workload.progress();
    t.diagnostic(`Acknowledged: ${await workload.finish()}`);
    assert.ok(workload.setbacks.disconnected >= KILLS);
    assert.equal(await server.stop(), 0);
  });
}

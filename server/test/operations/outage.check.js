import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { assertRefused, createClient } from '#test/client.js';
import { connectTo, query } from '#test/database.js';
import { eventually } from './support/machine.js';
import { startPrivateCluster } from './support/postgres.js';
import { callersAt, messageFromPatient, preparePractice } from './support/practice.js';
import { serve } from './support/servers.js';
import { assertTimedWorkRuns, someoneWaitsForALock, SWEPT_TABLE } from './support/timed-work.js';
import { startWorkload } from './support/workload.js';

let cluster;
let practice;
let servers;
before(async () => {
  cluster = await startPrivateCluster();
  practice = await preparePractice({ DATABASE_URL: cluster.url });
});

const healthOf = server => createClient(server.url).send('GET', '/health');
const healthy = server => eventually('health is back', async () => (await healthOf(server)).status === 200);

async function restartDatabase(mode, { setbacks }) {
  const refusedBefore = setbacks.unavailable;
  await cluster.stop(mode);
  for (const server of servers) await assertRefused(healthOf(server), 503, 'unavailable');
  await eventually('the clients have met the outage', () => setbacks.unavailable > refusedBefore + 20);
  await cluster.start();
  await Promise.all(servers.map(healthy));
}

test('PostgreSQL restarts under load: requests get a 503, then everything recovers by itself', async t => {
  // The first stop also catches the timed work halfway.
  const obstacle = await connectTo(cluster.url);
  await obstacle.query(`begin; lock table ${SWEPT_TABLE} in share mode`);
  servers = await Promise.all([serve(practice.env), serve(practice.env)]);
  const bystander = practice.doctors[1];
  const [here, there] = servers.map(server => callersAt(server, practice, bystander));
  const sockets = [await here.openSignedInSocket(), await there.openSignedInSocket()];

  let turn = 0;
  const workload = startWorkload(practice, () => servers[turn++ % servers.length]);
  await someoneWaitsForALock(cluster.url);
  for (const mode of ['fast', 'immediate']) {
    await workload.progress();
    for (const socket of sockets) socket.frames.length = 0;
    await restartDatabase(mode, workload);
    for (const socket of sockets) await socket.next('resync');
  }
  await workload.progress();
  t.diagnostic(
    `Acknowledged: ${await workload.finish()}. Refused with a 503: ${workload.setbacks.unavailable}`,
  );

  // A server that rejoins late asks for another resync, in place of what it missed.
  for (const [sender, socket] of [
    [here, sockets[1]],
    [there, sockets[0]],
  ]) {
    await eventually('chat crosses between the servers', async () => {
      const { id } = await sender.patientApp.post('/patient-service/messages', messageFromPatient(bystander));
      const heard = await socket.next(['message.new', 'resync'], frame => (frame.message?.id ?? id) === id);
      return heard.type === 'message.new';
    });
  }
  await assertTimedWorkRuns(cluster.url);
  for (const server of servers) {
    assert.doesNotMatch(server.output(), /request failed/);
    assert.equal(await server.stop(), 0, server.output());
  }
});

test('health notices a database that hangs', async () => {
  const server = await serve({ ...practice.env, PGAPPNAME: 'hanging' });
  await healthy(server);
  const processes = await query(
    cluster.url,
    `select split_part(pg_read_file('postmaster.pid'), E'\\n', 1)::int as pid
     union select pid from pg_stat_activity where application_name = 'hanging'`,
  );
  const signalAll = signal => processes.forEach(({ pid }) => process.kill(pid, signal));
  signalAll('SIGSTOP');
  await assertRefused(healthOf(server), 503, 'unavailable').finally(() => signalAll('SIGCONT'));
  await healthy(server);
  assert.equal(await server.stop(), 0);
});

test('a queue that could not start tries again, and a server stops cleanly without its database', async () => {
  const server = await serve(practice.env);
  await cluster.stop('fast');
  await eventually('the queue has failed', () => server.output().includes('job queue failed'));
  await assert.rejects(serve(practice.env), /The database could not be prepared/);

  await cluster.start();
  await query(cluster.url, 'delete from pgboss.job');
  await assertTimedWorkRuns(cluster.url);
  await cluster.stop('fast');
  assert.equal(await server.stop(), 0, server.output());
});

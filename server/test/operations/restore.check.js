import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { delimiter, dirname, join } from 'node:path';
import { test } from 'node:test';
import { query } from '#test/database.js';
import { eventually, run, temporaryDatabase, temporaryFolder } from './support/machine.js';
import { postgresProgram, startPrivateCluster } from './support/postgres.js';
import { assertVerifies, callersAt, listAll, preparePractice, prescribe } from './support/practice.js';
import { serve, telepsych } from './support/servers.js';
import { assertTimedWorkRuns } from './support/timed-work.js';
import { startWorkload } from './support/workload.js';

const MANUAL = await readFile(new URL('../../../docs/operating.md', import.meta.url), 'utf8');

/** Runs the manual's own block of commands that begins with `program`. */
function followManual(program, databaseUrl, cwd) {
  const [, commands] = new RegExp(`\`\`\`sh\n(${program} [^\`]+)\`\`\``).exec(MANUAL);
  const PATH = dirname(postgresProgram(program)) + delimiter + process.env.PATH;
  return run('sh', ['-ec', commands], { cwd, env: { PATH, DATABASE_URL: databaseUrl } });
}

/** On another cluster, and owned by a role with no special rights. */
async function replacementDatabase() {
  const { url } = await startPrivateCluster();
  await query(url, 'create role telepsych login');
  await query(url, 'create database telepsych owner telepsych');
  return Object.assign(new URL(url), { username: 'telepsych', pathname: 'telepsych' }).href;
}

test('a backup taken under load restores: prescriptions verify, signing goes on, and the books balance', async () => {
  const folder = await temporaryFolder();
  const practice = await preparePractice({ DATABASE_URL: await temporaryDatabase() });
  const [busy, doctor] = practice.doctors;
  const original = await serve(practice.env);
  const before = callersAt(original, practice, doctor);
  const prescription = await prescribe(before.provider, doctor.patient.id);
  const sha256 = await assertVerifies(before, prescription);
  const certificate = await before.stranger.get('/signing-certificate');
  const ledger = await listAll(before.provider, '/ledger-entries');

  await eventually('the job queue is in the database', async () => {
    const [{ queue }] = await query(practice.env.DATABASE_URL, "select to_regclass('pgboss.job') as queue");
    return queue;
  });
  const workload = startWorkload(practice, () => original);
  await workload.progress();
  await followManual('pg_dump', practice.env.DATABASE_URL, folder);
  await workload.finish();
  const lost = await prescribe(before.provider, doctor.patient.id);
  await original.stop();

  const env = { ...practice.env, DATABASE_URL: await replacementDatabase() };
  await followManual('pg_restore', env.DATABASE_URL, folder);
  const restored = await serve(env);
  const after = callersAt(restored, practice, doctor);
  assert.equal(await assertVerifies(after, prescription), sha256);
  assert.deepEqual(await after.stranger.get('/signing-certificate'), certificate);
  assert.deepEqual(await listAll(after.provider, '/ledger-entries'), ledger);
  const books = await telepsych(['books', 'check'], { ...env, PUBLIC_URL: restored.url });
  assert.equal(books.stdout, 'The books balance.\n');

  const ofBusy = callersAt(restored, practice, busy);
  const signed = (await listAll(ofBusy.provider, '/prescriptions')).filter(({ serial }) => serial);
  assert.ok(signed.length > 0);
  for (const record of signed) await assertVerifies(ofBusy, record);

  const fresh = await prescribe(after.provider, doctor.patient.id);
  assert.ok(fresh.serial > lost.serial, 'a serial that is already on paper is not used again');
  await assertVerifies(after, fresh);
  await writeFile(join(folder, 'fresh.pdf'), await after.provider.get(fresh.pdf_path));
  const { stdout } = await run('pdfsig', ['-nocert', 'fresh.pdf'], { cwd: folder });
  assert.match(stdout, /Total document signed[^]*Signature is Valid/);

  await assert.rejects(query(env.DATABASE_URL, 'delete from audit_trail'), /permanent/);
  await query(env.DATABASE_URL, 'delete from pgboss.job');
  await assertTimedWorkRuns(env.DATABASE_URL);
  assert.equal(await restored.stop(), 0);
});

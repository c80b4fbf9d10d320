import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createClient } from '#test/client.js';
import { openPglite } from './durable-pglite.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));
const KEY = 'an-operator-key-for-this-test';
const folder = fs.mkdtempSync(join(tmpdir(), 'telepsych-'));
after(() => fs.rmSync(folder, { recursive: true }));

async function launch(t, env) {
  const child = spawn(process.execPath, [CLI, 'demo', '--empty'], {
    env: { PORT: '0', DATA_DIR: folder, OPERATOR_KEY: KEY, ...env },
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill('SIGKILL') && exited;
  t.after(kill);
  const said = String(await Promise.race([once(child.stdout, 'data'), once(child.stderr, 'data')]));
  return { said, kill, operator: createClient(/http:\/\/[\d.:]+/.exec(said)?.[0], () => KEY) };
}

test('a second process is refused, and a killed one loses nothing and blocks nothing', async t => {
  const first = await launch(t);
  await first.operator.post('/operator/reviewers', {
    full_name: 'Rana',
    email: 'r@example.com',
    password: KEY,
  });
  assert.match((await launch(t)).said, /Another telepsych process/);
  await first.kill();

  const restarted = await launch(t);
  assert.equal((await restarted.operator.get('/operator/providers')).items[0].email, 'r@example.com');
  await restarted.kill();
  assert.match((await launch(t, { SECRET_KEY: 'not-the-key-it-was-made-with' })).said, /SECRET_KEY is not/);
});

test('every commit is flushed to disk', async t => {
  const database = await openPglite(fs.mkdtempSync(join(folder, 'flushing-')));
  await database.query('create table flushed (n integer)');
  const fsync = t.mock.method(fs, 'fsyncSync');
  syncBuiltinESMExports();
  for (let n = 0; n < 20; n++) await database.query('insert into flushed values ($1)', [n]);
  const flushes = fsync.mock.callCount();
  await database.close();
  assert.ok(flushes >= 20, `${flushes} flushes for 20 commits`);
});

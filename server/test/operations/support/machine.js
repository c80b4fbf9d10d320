// What a test takes from the machine. Each thing is given back when the file's tests end, the latest first.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { MINUTE } from '#rules/time.js';
import { createTestDatabase } from '#test/database.js';

const cleanUps = [];
after(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
});

export const atEnd = cleanUp => cleanUps.push(cleanUp);

export const run = promisify(execFile);

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'telepsych-'));
  atEnd(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Gives the new database's URL. */
export async function temporaryDatabase() {
  const database = await createTestDatabase();
  atEnd(database.drop);
  return database.url;
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await promisify(server.close).call(server);
  return port;
}

/** Gives the first truthy answer of `ask`. */
export async function eventually(what, ask) {
  const deadline = Date.now() + 3 * MINUTE;
  while (Date.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(50);
  }
  throw new Error(`Gave up waiting until ${what}.`);
}

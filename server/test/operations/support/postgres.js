// PostgreSQL's own programs, and a cluster that a test may stop.
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { atEnd, freePort, run, temporaryFolder } from './machine.js';

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function postgresProgram(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  return join(DEBIAN_VERSIONS, String(Math.max(...readdirSync(DEBIAN_VERSIONS))), 'bin', name);
}

/** PostgreSQL refuses to run as root. */
async function ownerOf(folder) {
  if (process.getuid() !== 0) return {};
  await run('chown', ['postgres', folder]);
  const idOf = async flag => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

export async function startPrivateCluster() {
  const [folder, port] = [await temporaryFolder(), await freePort()];
  const options = { ...(await ownerOf(folder)), cwd: folder };
  const call = (name, ...args) => run(postgresProgram(name), ['-D', 'data', ...args], options);
  await call('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');

  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => call('pg_ctl', '-w', '-l', 'log', '-o', `-p ${port} -h 127.0.0.1 -k ${folder}`, 'start'),
    /** `fast` is an orderly stop, and `immediate` is a crash. */
    stop: mode => call('pg_ctl', '-w', '-m', mode, 'stop'),
  };
  await cluster.start();
  // A test that failed may have left it stopped.
  atEnd(() => cluster.stop('immediate').catch(() => {}));
  return cluster;
}

import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findOnPath } from '../../scripts/programs.js';

const LOOPBACK = '127.0.0.1';

export const TURNSERVER = findOnPath('turnserver');

async function freePort() {
  const socket = createSocket('udp4').bind(0, LOOPBACK);
  await once(socket, 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** Starts a coturn on loopback. Gives the server's settings for it, and `stop`. */
export async function startCoturn() {
  const port = await freePort();
  const secret = randomUUID();
  const folder = mkdtempSync(join(tmpdir(), 'coturn-'));
  const options = [
    `listening-ip=${LOOPBACK}`,
    `listening-port=${port}`,
    `relay-ip=${LOOPBACK}`,
    'use-auth-secret',
    `static-auth-secret=${secret}`,
    'realm=telepsych.test',
    'allow-loopback-peers',
    'no-cli',
    'no-tcp',
    'no-tls',
    'no-dtls',
    `pidfile=${join(folder, 'pid')}`,
    `db=${join(folder, 'db')}`,
    'log-file=stdout',
  ];
  // `-n` leaves the machine's own configuration out.
  const coturn = spawn(TURNSERVER, ['-n', ...options.map(option => `--${option}`)], { stdio: 'ignore' });
  const exited = once(coturn, 'exit');
  return {
    env: { TURN_URLS: `turn:${LOOPBACK}:${port}?transport=udp`, TURN_SECRET: secret },
    async stop() {
      coturn.kill('SIGKILL');
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}

// The server as an operator runs it: a process of its own.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { atEnd, eventually, run } from './machine.js';

const CLI = fileURLToPath(new URL('../../../cli.js', import.meta.url));

export const newKeys = () => ({
  SECRET_KEY: randomUUID(),
  PATIENT_SERVICE_KEY: randomUUID(),
  OPERATOR_KEY: randomUUID(),
});

const environmentOf = env => ({ PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0', ...env });

/** Starts a program, and waits for the address that it prints. `stop` gives its exit code. */
export async function launch(program, args, { env, cwd }) {
  // A process group of its own, so that a signal reaches a server that runs under npx.
  const child = spawn(program, args, { env: environmentOf(env), cwd, detached: true });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
  const exited = once(child, 'close').then(([code]) => code);
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  function stop(signal = 'SIGTERM') {
    if (isRunning()) process.kill(-child.pid, signal);
    return exited;
  }
  atEnd(() => stop('SIGKILL'));

  const url = await eventually('the server listens', () => {
    if (!isRunning()) throw new Error(`The server did not start:\n${output}`);
    return /(https?:\/\/127\.0\.0\.1:\d+)\n/.exec(output)?.[1];
  });
  return { url, pid: child.pid, stop, isRunning, output: () => output };
}

export const serve = env => launch(process.execPath, [CLI, 'serve'], { env });

export const serveDemo = env => launch(process.execPath, [CLI, 'demo', '--empty'], { env });

/** Runs a command to its end. Gives `{code, stdout, stderr}`. */
export const telepsych = (args, env) =>
  run(process.execPath, [CLI, ...args], { env: environmentOf(env), timeout: 60_000 }).then(
    printed => ({ code: 0, ...printed }),
    ({ code, stdout, stderr }) => ({ code, stdout, stderr }),
  );

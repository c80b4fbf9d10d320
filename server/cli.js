#!/usr/bin/env node
import { Command } from 'commander';
import { commandSets } from '#features/commands.js';
import { openPool } from '#platform/database/pool.js';
import { createLog } from '#platform/log.js';
import { readSettings } from '#platform/settings.js';
import { StartError } from '#platform/start-error.js';

function stopOnSignal(server) {
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => server.stop().then(() => process.exit()));
}

const program = new Command('telepsych').description('The Telepsych server and its operator commands');

program
  .command('demo')
  .description('try the app on this machine, with a sample clinic')
  .option('--empty', 'leave the sample clinic out')
  .option('--memory', 'store nothing')
  .action(async options => {
    // The embedded database opens on its own thread while the server's code loads.
    const settings = readSettings({ mode: 'demo', memory: options.memory, env: process.env, features: [] });
    const pool = await openPool(settings, createLog(settings));
    const { describeDemo, startDemo } = await import('./demo/start.js');
    const server = await startDemo({ ...options, pool, env: process.env });
    stopOnSignal(server);
    console.log(describeDemo(server, options));
  });

program
  .command('serve')
  .description('run in production, on PostgreSQL')
  .action(async () => {
    const { startServer } = await import('./start.js');
    const server = await startServer({ mode: 'serve', env: process.env });
    stopOnSignal(server);
    console.log(`Telepsych is listening on ${server.url}`);
  });

for (const addCommands of commandSets) addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

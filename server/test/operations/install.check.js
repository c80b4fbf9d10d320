// Everything happens in temporary folders, so the checkout and its packages are never touched.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createClient } from '#test/client.js';
import { run, temporaryFolder } from './support/machine.js';
import { assertVerifies, prescribe } from './support/practice.js';
import { launch } from './support/servers.js';

const CHECKOUT = fileURLToPath(new URL('../../../', import.meta.url));

// `npm run` tells its children where the checkout is, and puts the checkout's programs on the PATH.
const OUTSIDE = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_(config_local_prefix|package_|lifecycle_)/.test(name),
    ),
  ),
  PATH: process.env.PATH.split(':')
    .filter(folder => !folder.includes('node_modules/.bin'))
    .join(':'),
};
const npm = (cwd, ...args) => run('npm', [...args, '--prefer-offline', '--no-audit'], { cwd, env: OUTSIDE });

let repository;
before(async () => {
  repository = await temporaryFolder();
  const listed = await run('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'], {
    cwd: CHECKOUT,
  });
  const files = listed.stdout.split('\0').filter(file => file && existsSync(join(CHECKOUT, file)));
  for (const file of files) await cp(join(CHECKOUT, file), join(repository, file));
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  for (const command of [['init'], ['add', '--all'], [...author, 'commit', '--quiet', '--message=Copy']])
    await run('git', command, { cwd: repository });
});

/** Spares a second full install. Each package is linked by itself, so the build's scratch files stay in the copy. */
async function borrowPackages() {
  for (const folder of ['node_modules', 'app/node_modules'].filter(name =>
    existsSync(join(CHECKOUT, name)),
  )) {
    await mkdir(join(repository, folder));
    for (const name of await readdir(join(CHECKOUT, folder))) {
      if (!name.startsWith('.vite'))
        await symlink(join(CHECKOUT, folder, name), join(repository, folder, name));
    }
  }
}

async function assertDemoWorksFrom(source) {
  const folder = await temporaryFolder();
  await writeFile(join(folder, 'package.json'), '{"private": true}');
  await npm(folder, 'install', source);
  for (const unwanted of ['react-native', 'telepsych/server/test'])
    assert.ok(!existsSync(join(folder, 'node_modules', unwanted)), `${unwanted} was installed`);

  const env = { PATH: OUTSIDE.PATH };
  const { url, stop } = await launch('npx', ['--no', 'telepsych', 'demo'], { cwd: folder, env });
  const stranger = createClient(url);
  for (const page of ['/', '/app/viewer.html', '/demo/']) {
    const [, script] = /<script type="module"[^>]* src="([^"]+)"/.exec(await stranger.get(page));
    assert.ok((await stranger.get(script)).length > 0);
  }

  const { sign_ins: accounts } = await stranger.get('/demo/samples');
  const account = accounts.find(({ role }) => /psychiatrist/i.test(role));
  const signIn = await stranger.post('/auth/login', account);
  const provider = createClient(url, () => signIn.access_token);
  const [patient] = (await provider.get('/patients')).items;
  await assertVerifies({ provider, stranger }, await prescribe(provider, patient.id, account.password));
  await stop();
}

test('installed from a git URL, the demo serves the app and signs a prescription', () =>
  assertDemoWorksFrom(`git+${pathToFileURL(repository)}`));

test('installed from npm pack, the demo serves the app and signs a prescription', async () => {
  await borrowPackages();
  const { stdout } = await npm(repository, 'pack', '--silent');
  await assertDemoWorksFrom(join(repository, stdout.trim().split('\n').at(-1)));
});

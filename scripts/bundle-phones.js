// Makes both release bundles and compiles them for Hermes, which catches what only the web build accepts.
import { mkdirSync, statSync } from 'node:fs';
import { arch, env, exit, platform as system } from 'node:process';
import { run } from './programs.js';

const HERMESC = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
}[`${system} ${arch}`];

if (!HERMESC) {
  console.error(`This needs macOS or x86-64 Linux: hermes-compiler has no hermesc for ${system} on ${arch}.`);
  exit(1);
}

mkdirSync('app/build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const options = ['--platform', platform, '--dev', 'false', '--entry-file', 'index.js'];
  // Gradle and Xcode also leave the minifying to Hermes.
  const output = ['--minify', 'false', '--bundle-output', `build/${platform}.bundle`];
  run('npx', ['react-native', 'bundle', ...options, ...output], {
    cwd: 'app',
    env: { TELEPSYCH_SERVER: 'https://clinic.example', ...env },
  });

  const [bundle, bytecode] = ['bundle', 'hbc'].map(extension => `app/build/${platform}.${extension}`);
  run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecode,
    bundle,
  ]);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}

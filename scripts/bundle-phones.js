// Release bundles catch imports that only the web build accepts.
import { mkdirSync } from 'node:fs';
import { run } from './programs.js';

mkdirSync('app/build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const options = ['--platform', platform, '--dev', 'false', '--entry-file', 'index.js'];
  run('npx', ['react-native', 'bundle', ...options, '--bundle-output', `build/${platform}.bundle`], {
    cwd: 'app',
  });
}

// One table for Babel, Vite and ESLint.
const path = require('node:path');

const folders = [
  'api',
  'assets',
  'components',
  'config',
  'device',
  'hooks',
  'navigation',
  'screens',
  'store',
  'theme',
];

module.exports = {
  ...Object.fromEntries(folders.map(folder => [`@${folder}`, path.join(__dirname, 'src', folder)])),
  '#rules': path.join(__dirname, '..', 'rules'),
};

const ES_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@bugsnag',
  '@notifee',
  '@noble',
  'uuid',
];

const project = (platform, roots) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: __dirname,
  roots,
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  // Babel would not find the app's settings from the repository's root, nor apply them to rules/.
  transform: { '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
  setupFiles: ['<rootDir>/test/phone.js'],
});

module.exports = {
  // Each file of screens starts a server of its own.
  maxWorkers: 2,
  testTimeout: 60_000,
  // The plumbing is the same on both, so only adapters and screens run twice.
  projects: [
    project('ios', ['<rootDir>/src']),
    project('android', ['<rootDir>/src/device', '<rootDir>/src/navigation']),
  ],
};

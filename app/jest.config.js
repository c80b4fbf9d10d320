module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  transform: { '\\.js$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@noble|@notifee|@bugsnag|uuid))',
  ],
};

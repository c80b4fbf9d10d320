/** Writes the build's TELEPSYCH_SERVER into the bundle, since a phone has no environment to read. */
const inlineServerAddress = ({ types }, { address }) => ({
  visitor: {
    MemberExpression(path) {
      if (path.matchesPattern('process.env.TELEPSYCH_SERVER')) path.replaceWith(types.stringLiteral(address));
    },
  },
});

module.exports = api => {
  const address = api.cache.using(() => process.env.TELEPSYCH_SERVER ?? '').replace(/\/+$/, '');
  if (api.env('production') && address && !address.startsWith('https://')) {
    throw new Error(`TELEPSYCH_SERVER must start with https:// in a release build, but is "${address}".`);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['module-resolver', { alias: require('./aliases') }],
      // zod uses `export * as`, which the preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      [inlineServerAddress, { address }],
    ],
  };
};

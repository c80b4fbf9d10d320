/** Writes build settings into the bundle, since a phone has no environment to read. */
const inlineSettings = ({ types }, settings) => ({
  visitor: {
    MemberExpression(path) {
      const name = Object.keys(settings).find(setting => path.matchesPattern(`process.env.${setting}`));
      if (name) path.replaceWith(types.stringLiteral(settings[name]));
    },
  },
});

function readSettings(api) {
  // Tests set these as they run.
  if (api.env('test')) return {};
  const read = name => api.cache.using(() => process.env[name] ?? '');
  const server = read('TELEPSYCH_SERVER');
  if (server && !URL.canParse(server)) throw new Error(`TELEPSYCH_SERVER is not an address: "${server}".`);
  const address = server && new URL(server).href.replace(/\/+$/, '');
  // Only a release starts Bugsnag's native side, and its JavaScript side throws without that.
  if (!api.env('production')) return { TELEPSYCH_SERVER: address, BUGSNAG_API_KEY: '' };
  if (!address.startsWith('https://')) {
    throw new Error(`A release needs TELEPSYCH_SERVER to be an https:// address, but it is "${address}".`);
  }
  return { TELEPSYCH_SERVER: address, BUGSNAG_API_KEY: read('BUGSNAG_API_KEY') };
}

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: require('./aliases') }],
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [inlineSettings, readSettings(api)],
  ],
});

// babel.config.js fills this in at bundling.
const configured = process.env.TELEPSYCH_SERVER;

if (!__DEV__ && !configured) throw new Error('This release was built without TELEPSYCH_SERVER.');

export const SERVER_ADDRESS = configured || 'http://localhost:4000';

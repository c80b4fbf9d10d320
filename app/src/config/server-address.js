// babel.config.js fills this in at bundling, and refuses a release without it.
export const SERVER_ADDRESS = process.env.TELEPSYCH_SERVER || 'http://localhost:4000';

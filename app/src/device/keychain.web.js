// A browser has no keychain. The web build is for trying and testing the app.
const keyOf = name => `keychain.${name}`;

export const keychain = {
  read: async name => localStorage.getItem(keyOf(name)),
  write: async (name, secret) => localStorage.setItem(keyOf(name), secret),
  remove: async name => localStorage.removeItem(keyOf(name)),
};

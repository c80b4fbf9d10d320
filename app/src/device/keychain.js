import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const optionsFor = name => ({ service: `telepsych.${name}` });

export const keychain = {
  async read(name) {
    const entry = await getGenericPassword(optionsFor(name));
    return entry ? entry.password : null;
  },
  // "This device only" keeps it out of backups; "after first unlock" lets a call go on behind a locked screen.
  write: (name, secret) =>
    setGenericPassword(name, secret, {
      ...optionsFor(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  remove: name => resetGenericPassword(optionsFor(name)),
};

// Lets the password open the idle lock with no connection, a few tries at a time.
import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { keychain } from '@device/keychain';

const MAX_TRIES = 5;

// A phone's JavaScript cannot afford a hash slow enough to resist cracking, so only two bytes of it are kept.
// Five guesses pass by luck once in 13,000, and whoever extracts it finds countless passwords that fit.
const SCRYPT = { N: 2 ** 12, r: 8, p: 1, dkLen: 2 };

const nameOf = accountId => `password-check.${accountId}`;
const keep = (accountId, check) => keychain.write(nameOf(accountId), JSON.stringify(check));
const digestOf = async (password, salt) =>
  bytesToHex(await scryptAsync(password.normalize('NFKC'), salt, SCRYPT));

export async function keepPasswordCheck(accountId, password) {
  const salt = bytesToHex(randomBytes(16));
  await keep(accountId, { salt, digest: await digestOf(password, salt), tries: 0 });
}

export const forgetPasswordCheck = accountId => keychain.remove(nameOf(accountId));

/** Gives `right`, `wrong`, or `unknown` once the tries are used up, when only the server can tell. */
export async function checkPasswordOffline(accountId, password) {
  const check = JSON.parse(await keychain.read(nameOf(accountId)));
  if (!check || check.tries >= MAX_TRIES) return 'unknown';
  // Counted first, so that killing the app wins no extra try.
  await keep(accountId, { ...check, tries: check.tries + 1 });
  if ((await digestOf(password, check.salt)) !== check.digest) return 'wrong';
  await keep(accountId, { ...check, tries: 0 });
  return 'right';
}

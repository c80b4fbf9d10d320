// Hashing, checking and the throttle on wrong guesses.
import { hash, verify } from '@node-rs/argon2';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { MINUTE } from '#rules/time.js';
import { findOpenAccount } from './providers.js';

const FAILURE_WINDOW = 15 * MINUTE;
const FAILURES_PER_ADDRESS = 8;
const FAILURES_PER_ACCOUNT = 40;

// Keyboards compose Arabic letters in more than one way.
const normalised = password => password.normalize('NFKC');

export const hashPassword = password => hash(normalised(password));

export const addressFingerprint = ({ vault, address }) => vault.fingerprint(`address ${address}`);

const windowStart = clock => new Date(clock.now() - FAILURE_WINDOW);

const hasSignedInFrom = (db, account, address) =>
  account &&
  db
    .selectFrom('sign_ins')
    .select('id')
    .where('provider_id', '=', account.id)
    .where('address_fingerprint', '=', address)
    .executeTakeFirst();

/**
 * A guesser blocks only their own address. Guesses from many addresses also block new ones,
 * but never one that the owner is signed in from, and a password reset lifts both.
 */
async function refuseIfThrottled({ db, clock }, guess, account) {
  const failures = await db
    .selectFrom('password_failures')
    .select('address_fingerprint')
    .where('email_fingerprint', '=', guess.email_fingerprint)
    .where('at', '>', windowStart(clock))
    .execute();
  const fromHere = failures.filter(failure => failure.address_fingerprint === guess.address_fingerprint);
  const blocked =
    fromHere.length >= FAILURES_PER_ADDRESS ||
    (failures.length >= FAILURES_PER_ACCOUNT &&
      !(await hasSignedInFrom(db, account, guess.address_fingerprint)));
  if (blocked) throw accountRefusals.too_many_attempts();
}

/** The account, if the password is its own. Call it outside a transaction, so that a failure stays counted. */
export async function checkPassword(context, email, password) {
  const { db, vault, clock } = context;
  const guess = {
    email_fingerprint: vault.fingerprint(email),
    address_fingerprint: addressFingerprint(context),
  };
  const account = await findOpenAccount(context, email);
  await refuseIfThrottled(context, guess, account);

  // An unknown email costs one hash too, so that timing does not reveal it.
  const right = account
    ? await verify(account.password_hash, normalised(password))
    : !(await hashPassword(password));
  // Guesses sent together all pass the first check.
  await refuseIfThrottled(context, guess, account);
  if (right) return account;

  await db
    .insertInto('password_failures')
    .values({ ...guess, at: clock.now() })
    .execute();
  return null;
}

/** For actions that take the password again. */
export async function confirmPassword(context, password) {
  if (!(await checkPassword(context, context.provider.email, password))) {
    throw accountRefusals.wrong_password().at('password');
  }
}

export const forgetFailures = ({ db, vault }, email) =>
  db.deleteFrom('password_failures').where('email_fingerprint', '=', vault.fingerprint(email)).execute();

export const sweepPasswordFailures = ({ db, clock }) =>
  db.deleteFrom('password_failures').where('at', '<=', windowStart(clock)).execute();

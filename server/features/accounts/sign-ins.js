import { randomBytes, randomUUID } from 'node:crypto';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { signToken } from '#platform/tokens.js';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { DAY, MINUTE } from '#rules/time.js';
import { ACCESS_AUDIENCE } from './identify.js';
import { announceAccountChange } from './sign-in-cache.js';
import { addressFingerprint, checkPassword } from './passwords.js';
import { readAccount } from './providers.js';

const ACCESS_LIFETIME = 15 * MINUTE;
const REFRESH_LIFETIME = 90 * DAY;
const REPEATABLE_FOR = 7 * DAY;

const columnsFor = ({ vault, clock }, refreshToken) => ({
  refresh_fingerprint: vault.fingerprint(refreshToken),
  expires_at: new Date(clock.now().getTime() + REFRESH_LIFETIME),
});

/** Derived with the server's key, so that only a repeat with the same `id` gives the same token as the first. */
const successorOf = ({ vault }, { refresh_token: token, id = randomUUID() }) =>
  vault.fingerprint(`successor ${token} ${id}`);

/** A device whose last reply was lost is one token behind the server. */
const possibleFingerprints = (context, request) =>
  [request.refresh_token ?? '', successorOf(context, request)].map(context.vault.fingerprint);

async function credentialsFor(context, { id, provider_id: providerId }, refreshToken) {
  const expiresAt = context.clock.now().getTime() + ACCESS_LIFETIME;
  return {
    access_token: await signToken(context, ACCESS_AUDIENCE, { sub: providerId, sid: id }, expiresAt),
    refresh_token: refreshToken,
    provider: await readAccount(context, providerId),
  };
}

export const openSignIn = (context, providerId) =>
  transact(context, async tx => {
    const refreshToken = randomBytes(32).toString('base64url');
    const row = { id: randomUUID(), provider_id: providerId, address_fingerprint: addressFingerprint(tx) };
    await tx.db
      .insertInto('sign_ins')
      .values({ ...row, ...columnsFor(tx, refreshToken) })
      .execute();
    await audit(tx, 'account.signed_in', providerId);
    return credentialsFor(tx, row, refreshToken);
  });

export async function signIn(context, { email, password }) {
  const account = await checkPassword(context, email, password);
  if (!account) throw accountRefusals.wrong_credentials();

  return transact(context, async tx => {
    // A reset or a deletion that landed during the slow check must not be outlived by this sign-in.
    await tx.db
      .selectFrom('providers')
      .select('id')
      .where(({ and }) => and({ id: account.id, password_hash: account.password_hash, closed_at: null }))
      .forShare()
      .executeTakeFirstOrThrow(() => accountRefusals.wrong_credentials());
    return openSignIn(tx, account.id);
  });
}

async function refusalOf(context, request) {
  const closed = await context.db
    .selectFrom('closed_sign_ins')
    .select('refresh_fingerprint')
    .where('refresh_fingerprint', 'in', possibleFingerprints(context, request))
    .executeTakeFirst();
  return generalRefusals.not_signed_in().with(closed ? { account_deleted: true } : {});
}

/**
 * A refresh token works once, and is replaced by the one in the reply. Since a reply can be lost, a repeat
 * with the same `id` gives that same one again until it is used, and for a week at most.
 */
export async function renewSignIn(context, request) {
  const { db, vault, clock } = context;
  const successor = successorOf(context, request);
  const renewed = columnsFor(context, successor);
  const row =
    (await db
      .updateTable('sign_ins')
      .set(renewed)
      .where('refresh_fingerprint', '=', vault.fingerprint(request.refresh_token))
      .where('expires_at', '>', clock.now())
      .returning(['id', 'provider_id'])
      .executeTakeFirst()) ??
    (await db
      .selectFrom('sign_ins')
      .select(['id', 'provider_id'])
      .where('refresh_fingerprint', '=', renewed.refresh_fingerprint)
      .where('expires_at', '>', new Date(renewed.expires_at - REPEATABLE_FOR))
      .executeTakeFirst());
  if (!row) throw await refusalOf(context, request);
  return credentialsFor(context, row, successor);
}

/** Ends the sign-in that the access token or the refresh token belongs to. */
export async function signOut(context, request) {
  const { db, caller } = context;
  const ended = await db
    .deleteFrom('sign_ins')
    .where(where =>
      where.or([
        where('id', '=', caller.signInId ?? null),
        where('refresh_fingerprint', 'in', possibleFingerprints(context, request)),
      ]),
    )
    .returning('provider_id')
    .execute();
  for (const row of ended) announceAccountChange(context, row.provider_id);
}

export async function endSignIns(context, providerId, { except = null } = {}) {
  const ended = await context.db
    .deleteFrom('sign_ins')
    .where('provider_id', '=', providerId)
    .where('id', 'is distinct from', except)
    .returning('refresh_fingerprint')
    .execute();
  announceAccountChange(context, providerId);
  return ended;
}

/** Ends the sign-ins of a deleted account. Each of its devices is told why when it next renews its token. */
export async function closeSignIns(tx, providerId) {
  const ended = await endSignIns(tx, providerId);
  if (ended.length > 0) await tx.db.insertInto('closed_sign_ins').values(ended).execute();
}

export const sweepSignIns = ({ db, clock }) =>
  db.deleteFrom('sign_ins').where('expires_at', '<=', clock.now()).execute();

import { randomBytes, randomUUID } from 'node:crypto';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { signToken } from '#platform/tokens.js';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { DAY, MINUTE } from '#rules/time.js';
import { ACCESS_AUDIENCE, announceAccountChange } from './identify.js';
import { addressFingerprint, checkPassword } from './passwords.js';
import { readAccount } from './providers.js';

const ACCESS_LIFETIME = 15 * MINUTE;
const REFRESH_LIFETIME = 90 * DAY;

function newRefreshToken({ vault, clock }) {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(clock.now().getTime() + REFRESH_LIFETIME);
  return { token, columns: { refresh_fingerprint: vault.fingerprint(token), expires_at: expiresAt } };
}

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
    const refresh = newRefreshToken(tx);
    const row = { id: randomUUID(), provider_id: providerId, address_fingerprint: addressFingerprint(tx) };
    await tx.db
      .insertInto('sign_ins')
      .values({ ...row, ...refresh.columns })
      .execute();
    await audit(tx, 'account.signed_in', providerId);
    return credentialsFor(tx, row, refresh.token);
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

/** A refresh token works once, and is replaced by the one in the reply. */
export async function renewSignIn(context, refreshToken) {
  const refresh = newRefreshToken(context);
  const row = await context.db
    .updateTable('sign_ins')
    .set(refresh.columns)
    .where('refresh_fingerprint', '=', context.vault.fingerprint(refreshToken))
    .where('expires_at', '>', context.clock.now())
    .returning(['id', 'provider_id'])
    .executeTakeFirstOrThrow(() => generalRefusals.not_signed_in());
  return credentialsFor(context, row, refresh.token);
}

/** Ends the sign-in that the access token or the refresh token belongs to. */
export async function signOut(context, refreshToken = '') {
  const { db, vault, caller } = context;
  const ended = await db
    .deleteFrom('sign_ins')
    .where(where =>
      where.or([
        where('id', '=', caller.signInId ?? null),
        where('refresh_fingerprint', '=', vault.fingerprint(refreshToken)),
      ]),
    )
    .returning('provider_id')
    .execute();
  for (const row of ended) announceAccountChange(context, row.provider_id);
}

export async function endSignIns(context, providerId, { except = null } = {}) {
  await context.db
    .deleteFrom('sign_ins')
    .where('provider_id', '=', providerId)
    .where('id', 'is distinct from', except)
    .execute();
  announceAccountChange(context, providerId);
}

export const sweepSignIns = ({ db, clock }) =>
  db.deleteFrom('sign_ins').where('expires_at', '<=', clock.now()).execute();

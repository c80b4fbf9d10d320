import { randomUUID } from 'node:crypto';
import { audit } from '#platform/audit.js';
import { findRepeat } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { endOfDate } from '#rules/time.js';
import { announceAccountChange } from './sign-in-cache.js';
import { submitLicence } from './licences.js';
import { checkPassword, hashPassword } from './passwords.js';
import { lockOpenAccount, readAccount } from './providers.js';
import { openSignIn, signIn } from './sign-ins.js';

/** Gives the new account's id, or nothing if the id or the email is taken. */
async function insertAccount(tx, { id = randomUUID(), ...columns }) {
  const account = await tx.db
    .insertInto('providers')
    .values({ id, created_at: tx.clock.now(), ...columns })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (account) await audit(tx, 'account.created', id);
  return account?.id;
}

/** Passes only for a repeat of the request that made the account, password included. */
async function requireRepeat(context, { password, ...content }) {
  if (!(await findRepeat(context, 'providers', content))) throw accountRefusals.email_taken().at('email');
  if (!(await checkPassword(context, content.email, password))) throw generalRefusals.id_reused();
}

export async function signUp(context, request) {
  const { id, email, password, timezone, language, ...licence } = request;
  const passwordHash = await hashPassword(password);
  const credentials = await transact(context, async tx => {
    const providerId = await insertAccount(tx, {
      id,
      full_name: licence.full_name,
      email,
      password_hash: passwordHash,
      status: 'pending_review',
      timezone,
      language,
    });
    if (!providerId) return null;
    await submitLicence(tx, providerId, licence);
    return openSignIn(tx, providerId);
  });
  if (credentials) return credentials;
  await requireRepeat(context, request);
  return signIn(context, request);
}

/** Staff who review, and hold no licence of their own. */
export async function createReviewer(context, request) {
  const { password, ...person } = request;
  const columns = {
    ...person,
    password_hash: await hashPassword(password),
    status: 'approved',
    is_reviewer: true,
    language: 'en',
    timezone: 'UTC',
  };
  const newId = await transact(context, tx => insertAccount(tx, columns));
  if (!newId) await requireRepeat(context, request);
  return readAccount(context, newId ?? request.id);
}

const changeAccount = (context, providerId, action, columnsFor) =>
  transact(context, async tx => {
    const columns = columnsFor(await lockOpenAccount(tx, providerId));
    await tx.db.updateTable('providers').set(columns).where('id', '=', providerId).execute();
    await audit(tx, action, providerId);
    announceAccountChange(tx, providerId);
    return readAccount(tx, providerId);
  });

export const setReviewerFlag = (context, providerId, isReviewer) =>
  changeAccount(context, providerId, isReviewer ? 'reviewer.granted' : 'reviewer.revoked', () => ({
    is_reviewer: isReviewer,
  }));

export const changeProfile = (context, change) =>
  changeAccount(context, context.provider.id, 'account.profile_changed', provider => {
    const { language, timezone } = { ...provider, ...change };
    return {
      language,
      timezone,
      // Written back, so that moving west cannot revive a licence that has just ended.
      status: provider.status,
      licence_ends_at: provider.licence_expiry && endOfDate(provider.licence_expiry, timezone),
    };
  });

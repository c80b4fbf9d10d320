import { randomUUID } from 'node:crypto';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { endOfDate } from '#rules/time.js';
import { announceAccountChange } from './identify.js';
import { submitLicence } from './licences.js';
import { hashPassword } from './passwords.js';
import { lockProvider, readAccount } from './providers.js';
import { openSignIn } from './sign-ins.js';

async function insertAccount(tx, columns) {
  const { id } = await tx.db
    .insertInto('providers')
    .values({ id: randomUUID(), created_at: tx.clock.now(), ...columns })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => accountRefusals.email_taken().at('email'));
  await audit(tx, 'account.created', id);
  return id;
}

export async function signUp(context, { email, password, timezone, language, ...licence }) {
  const passwordHash = await hashPassword(password);
  return transact(context, async tx => {
    const providerId = await insertAccount(tx, {
      full_name: licence.full_name,
      email,
      password_hash: passwordHash,
      status: 'pending_review',
      timezone,
      language,
    });
    await submitLicence(tx, providerId, licence);
    return openSignIn(tx, providerId);
  });
}

/** Staff who review, and hold no licence of their own. */
export async function createReviewer(context, { password, ...person }) {
  const columns = {
    ...person,
    password_hash: await hashPassword(password),
    status: 'approved',
    is_reviewer: true,
  };
  return transact(context, async tx =>
    readAccount(tx, await insertAccount(tx, { ...columns, language: 'en', timezone: 'UTC' })),
  );
}

const changeAccount = (context, providerId, action, columnsFor) =>
  transact(context, async tx => {
    const columns = columnsFor(await lockProvider(tx, providerId));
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

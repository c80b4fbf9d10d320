import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { audit } from '#platform/audit.js';
import { transact } from '#platform/database/transact.js';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { MINUTE } from '#rules/time.js';
import { confirmPassword, forgetFailures, hashPassword } from './passwords.js';
import { findOpenAccount, lockOpenAccount } from './providers.js';
import { endSignIns } from './sign-ins.js';

const CODE_DIGITS = 10;
const CODE_LIFETIME = 15 * MINUTE;
const CODE_ATTEMPTS = 5;
const RESET_REPLY_MS = 300;

const RESET_MAIL = {
  en: code => ({
    subject: 'Your password reset code',
    text: `Enter this code in the app within 15 minutes:\n\n${code}\n\nIf you did not ask for it, your password stays as it is.`,
  }),
  ar: code => ({
    subject: 'رمز إعادة تعيين كلمة المرور',
    text: `أدخل هذا الرمز في التطبيق خلال 15 دقيقة:\n\n${code}\n\nإن لم تطلبه فستبقى كلمة مرورك كما هي.`,
  }),
};

/** Replaces any earlier code of the account. */
export const issueResetCode = (context, providerId) =>
  transact(context, async tx => {
    await lockOpenAccount(tx, providerId);
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const fresh = {
      code_fingerprint: tx.vault.fingerprint(code),
      attempts: 0,
      expires_at: new Date(tx.clock.now().getTime() + CODE_LIFETIME),
    };
    await tx.db
      .insertInto('reset_codes')
      .values({ provider_id: providerId, ...fresh })
      .onConflict(conflict => conflict.column('provider_id').doUpdateSet(fresh))
      .execute();
    await audit(tx, 'account.reset_code_issued', providerId);
    return { code, expires_at: fresh.expires_at };
  });

async function mailCodeIfKnown(context, email) {
  const account = await findOpenAccount(context, email);
  // Without mail, a new code would only void the one that the operator issued.
  if (!account || !context.mailer.delivers) return;
  const { code } = await issueResetCode(context, account.id);
  context.mailer.send({ to: account.email, ...RESET_MAIL[account.language](code) });
}

/** Takes as long for an unknown address as for a known one, so that timing does not tell them apart. */
export const mailResetCode = (context, email) =>
  Promise.all([mailCodeIfKnown(context, email), pause(RESET_REPLY_MS)]);

async function replacePassword(tx, account, passwordHash, keptSignInId) {
  await tx.db
    .updateTable('providers')
    .set({ password_hash: passwordHash })
    .where('id', '=', account.id)
    .execute();
  await tx.db.deleteFrom('reset_codes').where('provider_id', '=', account.id).execute();
  await endSignIns(tx, account.id, { except: keptSignInId });
  await forgetFailures(tx, account.email);
  await audit(tx, 'account.password_changed', account.id);
}

export async function resetPassword(context, { email, code, password }) {
  const passwordHash = await hashPassword(password);
  // A wrong code must still commit its attempt, so the refusal is thrown outside.
  const accepted = await transact(context, async tx => {
    const account = await findOpenAccount(tx, email);
    // Taken before the code's own lock, as in issuing one, or the two could deadlock.
    if (account) await lockOpenAccount(tx, account.id);
    const issued = await tx.db
      .updateTable('reset_codes')
      .set(column => ({ attempts: column('attempts', '+', 1) }))
      .where('provider_id', '=', account?.id ?? null)
      .where('attempts', '<', CODE_ATTEMPTS)
      .where('expires_at', '>', tx.clock.now())
      .returning('code_fingerprint')
      .executeTakeFirst();
    if (issued?.code_fingerprint !== tx.vault.fingerprint(code)) return false;
    await replacePassword(tx, account, passwordHash);
    return true;
  });
  if (!accepted) throw accountRefusals.reset_code_invalid().at('code');
}

/** Signs every other device out. */
export async function changePassword(context, { password, new_password: newPassword }) {
  await confirmPassword(context, password);
  const passwordHash = await hashPassword(newPassword);
  await transact(context, tx => replacePassword(tx, tx.provider, passwordHash, tx.caller.signInId));
}

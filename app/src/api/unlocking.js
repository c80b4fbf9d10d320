// The ways to open the idle lock.
import { i18n } from '@config/i18n';
import { biometrics } from '@device/biometrics';
import { useAccount } from '@store/account';
import { isOnline } from '@store/connection';
import { unlock } from '@store/lock';
import { checkPasswordOffline, forgetPasswordCheck, keepPasswordCheck } from '@store/password-check';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { Failure } from './failure';
import { checkServer } from './reachability';
import { onAccepted, publicApi } from './transport';

const currentProvider = () => useAccount.getState().provider;
const wrongPassword = () => accountRefusals.wrong_password().at('password');

async function prepareUnlocking({ id }, password) {
  await keepPasswordCheck(id, password);
  // A phone that refuses still has the password.
  await biometrics.enrol(id).catch(() => {});
}

// Each password that the server accepts becomes the one that opens the lock offline.
onAccepted('/auth/login', ({ password }, { provider }) => prepareUnlocking(provider, password));
onAccepted('/auth/register', ({ password }, { provider }) => prepareUnlocking(provider, password));
onAccepted('/me/password', change => prepareUnlocking(currentProvider(), change.new_password));

export const forgetUnlocking = accountId =>
  Promise.all([forgetPasswordCheck(accountId), biometrics.forget()]);

/** Signing in counts against the server's throttle. The sign-in that it opens is not needed. */
async function confirmOnline({ email }, password) {
  try {
    const credentials = await publicApi.post('/auth/login', { email, password });
    publicApi.post('/auth/logout', { refresh_token: credentials.refresh_token }).catch(() => {});
  } catch (failure) {
    throw failure.code === 'wrong_credentials' ? wrongPassword() : failure;
  }
}

async function confirmOffline({ id }, password) {
  const verdict = await checkPasswordOffline(id, password);
  if (verdict === 'wrong') throw wrongPassword();
  if (verdict === 'unknown') throw new Failure(0, { message: i18n.t('lock:needsConnection') });
}

export async function unlockWithPassword(password) {
  const confirm = isOnline() && (await checkServer()) ? confirmOnline : confirmOffline;
  await confirm(currentProvider(), password);
  unlock();
}

export async function unlockWithBiometrics() {
  const prompt = { title: i18n.t('lock:unlock'), cancel: i18n.t('cancel') };
  if (await biometrics.confirm(currentProvider().id, prompt)) unlock();
}

// Opens and closes an account on this device.
import { i18n } from '@config/i18n';
import { useAccount } from '@store/account';
import { lockIfIdle, unlock } from '@store/lock';
import { toast } from '@store/overlays';
import { openPrivateStorage } from '@store/private-storage';
import { switchPrivateStores } from '@store/private-stores';
import { forgetSavedCache, switchCache } from './offline-cache';
import { forgetTokens, keepTokens, lapse, onSignInEnded, readStoredSignIn, refreshRequestOf } from './tokens';
import { publicApi } from './transport';
import { forgetUnlocking } from './unlocking';

const PROVIDER = 'provider';

/** Kept on the device too, so that the app can start with no connection. */
export async function keepProvider(provider) {
  const { storage, provider: current } = useAccount.getState();
  if (current?.id !== provider.id) return;
  useAccount.setState({ provider });
  await storage.setItem(PROVIDER, JSON.stringify(provider));
}

const loadAccount = storage => Promise.all([switchCache(storage), switchPrivateStores(storage)]);

const showAccount = (storage, provider) => useAccount.setState({ storage, provider, lapsed: false });

/** Takes the reply of a sign-in or a sign-up. */
export async function enterAccount(credentials) {
  // Replies that are still on their way to a lapsed account must not land in this one's cache.
  showAccount(null, null);
  await forgetTokens();
  const storage = await openPrivateStorage(credentials.provider.id);
  await storage.setItem(PROVIDER, JSON.stringify(credentials.provider));
  await keepTokens(credentials);
  await loadAccount(storage);
  unlock();
  showAccount(storage, credentials.provider);
}

export async function resumeAccount() {
  const stored = await readStoredSignIn();
  const storage = stored && (await openPrivateStorage(stored.accountId));
  const provider = await storage?.getItem(PROVIDER);
  if (!provider) return;
  await loadAccount(storage);
  lockIfIdle();
  showAccount(storage, JSON.parse(provider));
}

/** Wipes what the device holds of the account. It works with no connection too. */
export async function signOut() {
  const { storage, provider } = useAccount.getState();
  if (!provider) return;
  const stored = await readStoredSignIn();
  await forgetTokens();
  await storage.wipe();
  await forgetUnlocking(provider.id);
  showAccount(null, null);
  await loadAccount(null);
  publicApi.post('/auth/logout', refreshRequestOf(stored)).catch(() => {});
}

onSignInEnded(async failure => {
  if (failure.account_deleted) {
    await signOut();
    toast(i18n.t('settings:deletion.requested'));
  } else {
    // The phone may be a lost one. It keeps only what the server could not give back.
    await Promise.all([lapse(), forgetSavedCache(useAccount.getState().storage)]);
  }
});

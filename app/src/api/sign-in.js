// Opens and closes an account on this device.
import { useAccount } from '@store/account';
import { openPrivateStorage } from '@store/private-storage';
import { switchPrivateStores } from '@store/private-stores';
import { queryClient } from './queries';
import { forgetTokens, keepTokens, readStoredSignIn } from './tokens';
import { publicApi } from './transport';

const PROVIDER = 'provider';

/** Kept on the device too, so that the app can start with no connection. */
export async function keepProvider(provider) {
  const { storage, provider: current } = useAccount.getState();
  if (current?.id !== provider.id) return;
  useAccount.setState({ provider });
  await storage.setItem(PROVIDER, JSON.stringify(provider));
}

async function openAccount(storage, provider) {
  queryClient.clear();
  await switchPrivateStores(storage);
  useAccount.setState({ storage, provider, lapsed: false });
}

/** Takes the reply of a sign-in or a sign-up. */
export async function enterAccount(credentials) {
  const storage = await openPrivateStorage(credentials.provider.id);
  await storage.setItem(PROVIDER, JSON.stringify(credentials.provider));
  await keepTokens(credentials);
  await openAccount(storage, credentials.provider);
}

export async function resumeAccount() {
  const stored = await readStoredSignIn();
  const storage = stored && (await openPrivateStorage(stored.accountId));
  const provider = await storage?.getItem(PROVIDER);
  if (provider) await openAccount(storage, JSON.parse(provider));
}

/** Wipes what the device holds of the account. It works with no connection too. */
export async function signOut() {
  const { storage } = useAccount.getState();
  const stored = await readStoredSignIn();
  await forgetTokens();
  await storage.wipe();
  await openAccount(null, null);
  publicApi.post('/auth/logout', { refresh_token: stored?.refreshToken }).catch(() => {});
}

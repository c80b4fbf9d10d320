// The access token lives in memory, and the refresh token in the keychain.
import { jwtDecode } from 'jwt-decode';
import { v4 as uuid } from 'uuid';
import { keychain } from '@device/keychain';
import { useAccount } from '@store/account';
import { serverNow, setServerTime } from '@store/server-clock';
import { SECOND } from '#rules/time.js';
import { notSignedIn } from './failure';
import { publicApi } from './transport';

const SIGN_IN = 'sign-in';
const RENEW_EARLY = 30 * SECOND;

let access = null;
let renewal = null;
let endListener;

/** Calls `listener(failure)` when the server says that the open account's sign-in is over. */
export const onSignInEnded = listener => (endListener = listener);

/** `{accountId, refreshToken, renewalId}`, or null. */
export const readStoredSignIn = async () => JSON.parse(await keychain.read(SIGN_IN));

/** With the same `id`, a renewal whose reply was lost can be repeated. */
export const refreshRequestOf = stored => ({ refresh_token: stored?.refreshToken, id: stored?.renewalId });

export async function keepTokens({ access_token: token, refresh_token: refreshToken, provider }) {
  const { exp, iat } = jwtDecode(token);
  setServerTime(iat * SECOND);
  access = { accountId: provider.id, token, expiresAt: exp * SECOND };
  await keychain.write(SIGN_IN, JSON.stringify({ accountId: provider.id, refreshToken, renewalId: uuid() }));
}

export function forgetTokens() {
  access = renewal = null;
  return keychain.remove(SIGN_IN);
}

/** Returns to Sign in, after a relaunch with no connection too. Unsent work stays for the account's next sign-in. */
export async function lapse() {
  useAccount.setState({ lapsed: true });
  await forgetTokens();
}

/** A renewal that outlasts its sign-in is no longer `isWanted`, and must leave the next sign-in alone. */
async function renew(isWanted) {
  const { provider } = useAccount.getState();
  const stored = await readStoredSignIn();
  if (!stored || stored.accountId !== provider?.id) {
    if (provider && isWanted()) await lapse();
    throw notSignedIn();
  }
  const credentials = await publicApi.post('/auth/refresh', refreshRequestOf(stored)).catch(async failure => {
    if (failure.status === 401 && isWanted()) await endListener(failure);
    throw failure;
  });
  if (!isWanted()) throw notSignedIn();
  await keepTokens(credentials);
  return credentials.access_token;
}

/** A valid access token, other than one that was just `refused`. Callers share one renewal. */
export async function currentToken({ refused } = {}) {
  const own = access && access.accountId === useAccount.getState().provider?.id;
  if (own && access.token !== refused && access.expiresAt - RENEW_EARLY > serverNow()) return access.token;
  if (!renewal) {
    const isWanted = () => renewal === started;
    const started = renew(isWanted).finally(() => isWanted() && (renewal = null));
    renewal = started;
  }
  return renewal;
}

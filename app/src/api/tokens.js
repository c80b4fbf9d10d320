// The access token lives in memory, and the refresh token in the keychain.
import { jwtDecode } from 'jwt-decode';
import { keychain } from '@device/keychain';
import { useAccount } from '@store/account';
import { serverNow, setServerTime } from '@store/server-clock';
import { generalRefusals } from '#rules/general-refusals.js';
import { SECOND } from '#rules/time.js';
import { failureFrom } from './failure';
import { publicApi } from './transport';

const SIGN_IN = 'sign-in';
const RENEW_EARLY = 30 * SECOND;

let access = null;
let renewal = null;

/** `{accountId, refreshToken}`, or null. */
export const readStoredSignIn = async () => JSON.parse(await keychain.read(SIGN_IN));

export async function keepTokens({ access_token: token, refresh_token: refreshToken, provider }) {
  const { exp, iat } = jwtDecode(token);
  setServerTime(iat * SECOND);
  access = { token, expiresAt: exp * SECOND };
  await keychain.write(SIGN_IN, JSON.stringify({ accountId: provider.id, refreshToken }));
}

export async function forgetTokens() {
  // A renewal in flight would store its tokens again.
  await renewal?.catch(() => {});
  access = null;
  await keychain.remove(SIGN_IN);
}

async function renew() {
  const stored = await readStoredSignIn();
  try {
    if (!stored || stored.accountId !== useAccount.getState().provider?.id)
      throw failureFrom(generalRefusals.not_signed_in());
    const credentials = await publicApi.post('/auth/refresh', { refresh_token: stored.refreshToken });
    await keepTokens(credentials);
    return credentials.access_token;
  } catch (failure) {
    if (failure.status === 401) useAccount.setState({ lapsed: true });
    throw failure;
  }
}

/** A valid access token, other than one that was just `refused`. Callers share one renewal. */
export async function currentToken({ refused } = {}) {
  if (access && access.token !== refused && access.expiresAt - RENEW_EARLY > serverNow()) return access.token;
  renewal ??= renew().finally(() => (renewal = null));
  return renewal;
}

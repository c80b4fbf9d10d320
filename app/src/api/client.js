import { useAccount } from '@store/account';
import { isOnline } from '@store/connection';
import { generalRefusals } from '#rules/general-refusals.js';
import { failureFrom, notSignedIn } from './failure';
import { checkServer } from './reachability';
import { currentToken } from './tokens';
import { publicApi } from './transport';

const accountId = () => useAccount.getState().provider?.id;

/** Sends a request as the signed-in provider. A 401 gets one more try, with a renewed token. */
async function send(request) {
  const sender = accountId();
  // A slow request can outlast its sign-in. It must neither go out in the next account's name, nor answer to it.
  function requireSender() {
    if (accountId() !== sender) throw notSignedIn();
  }
  async function sendWith(token) {
    requireSender();
    const reply = await publicApi.request({ ...request, headers: { Authorization: `Bearer ${token}` } });
    requireSender();
    return reply;
  }

  if (!isOnline() && !(await checkServer())) throw failureFrom(generalRefusals.no_connection(), 0);
  const token = await currentToken();
  try {
    return await sendWith(token);
  } catch (failure) {
    if (failure.status !== 401) throw failure;
    return sendWith(await currentToken({ refused: token }));
  }
}

export const api = {
  get: (url, params, options) => send({ url, params, ...options }),
  post: (url, data = {}, options) => send({ method: 'post', url, data, ...options }),
};

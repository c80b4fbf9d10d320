import { currentToken } from './tokens';
import { publicApi } from './transport';

/** Sends a request as the signed-in provider. A 401 gets one more try, with a renewed token. */
async function send(request) {
  const sendWith = token => publicApi.request({ ...request, headers: { Authorization: `Bearer ${token}` } });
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

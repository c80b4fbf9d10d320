import axios from 'axios';
import { i18n } from '@config/i18n';
import { SERVER_ADDRESS } from '@config/server-address';
import { isOnline } from '@store/connection';
import { SECOND } from '#rules/time.js';
import { toFailure } from './failure';
import { checkServer } from './reachability';

const transport = axios.create({ baseURL: SERVER_ADDRESS, timeout: 15 * SECOND, allowAbsoluteUrls: false });

const acceptanceListeners = new Map();

/** Runs `listener(request, reply)` each time that the server accepts a POST to `path`, before its caller hears. */
export const onAccepted = (path, listener) => acceptanceListeners.set(path, listener);

transport.interceptors.request.use(request => {
  request.headers.set('Accept-Language', i18n.language);
  return request;
});
transport.interceptors.response.use(
  async ({ config, data }) => {
    if (!isOnline()) checkServer();
    await acceptanceListeners.get(config.url)?.(JSON.parse(config.data), data);
    return data;
  },
  error => {
    const failure = toFailure(error);
    if (failure.isTemporary) checkServer();
    throw failure;
  },
);

/** Requests that need no sign-in. Each gives the body, or throws a Failure. */
export const publicApi = transport;

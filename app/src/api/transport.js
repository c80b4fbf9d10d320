import axios from 'axios';
import { i18n } from '@config/i18n';
import { SERVER_ADDRESS } from '@config/server-address';
import { SECOND } from '#rules/time.js';
import { toFailure } from './failure';

const transport = axios.create({ baseURL: SERVER_ADDRESS, timeout: 15 * SECOND, allowAbsoluteUrls: false });

transport.interceptors.request.use(request => {
  request.headers.set('Accept-Language', i18n.language);
  return request;
});
transport.interceptors.response.use(
  response => response.data,
  error => Promise.reject(toFailure(error)),
);

/** Requests that need no sign-in. Each gives the body, or throws a Failure. */
export const publicApi = transport;

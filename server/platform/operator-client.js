// What the operator's commands use to call a running server.
import { dataDirOf, storedDemoKeys } from './settings.js';
import { StartError } from './start-error.js';

async function request(path, { headers, ...options } = {}) {
  const { env } = process;
  const address = env.PUBLIC_URL || `${env.TLS_CERT_FILE ? 'https' : 'http'}://127.0.0.1:${env.PORT || 4000}`;
  const key = env.OPERATOR_KEY || storedDemoKeys(dataDirOf(env)).OPERATOR_KEY;
  if (!key) throw new StartError('Set OPERATOR_KEY to the key that the server was started with.');

  const response = await fetch(new URL(`/operator${path}`, address), {
    ...options,
    headers: { authorization: `Bearer ${key}`, ...headers },
  }).catch(({ cause }) => {
    const why = cause?.code ? ` (${cause.code})` : '';
    throw new StartError(`No server answers at ${address}${why}. Start it, or set PUBLIC_URL.`);
  });
  if (response.ok) return response;
  if (response.status === 401) throw new StartError(`The server at ${address} has another OPERATOR_KEY.`);

  // A proxy in front of the server answers in its own way.
  const { error } = await response.json().catch(() => ({}));
  if (!error?.message) throw new StartError(`${address} answered with status ${response.status}.`);
  const fields = Object.entries(error.fields ?? {}).map(([name, message]) => `\n  ${name}: ${message}`);
  throw new StartError(error.message + fields.join(''));
}

export const operator = {
  /** Gives the raw response, for files. */
  request,
  get: async path => (await request(path)).json(),
  async post(path, body = {}) {
    const options = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    return (await request(path, options)).json();
  },
  /** Every item of a list, across its pages. */
  async list(path, query = {}) {
    const page = await this.get(`${path}?${new URLSearchParams({ ...query, limit: 200 })}`);
    const rest = page.next_cursor ? await this.list(path, { ...query, cursor: page.next_cursor }) : [];
    return [...page.items, ...rest];
  },
};

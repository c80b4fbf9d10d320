// What the operator's commands use to call a running server.
import { dataDirOf, storedDemoKeys } from './settings.js';
import { StartError } from './start-error.js';

async function request(path, { headers, ...options } = {}) {
  const { env } = process;
  const address = env.PUBLIC_URL || `http://127.0.0.1:${env.PORT || 4000}`;
  const key = env.OPERATOR_KEY || storedDemoKeys(dataDirOf(env)).OPERATOR_KEY;
  if (!key) throw new StartError('Set OPERATOR_KEY to the key that the server was started with.');

  const response = await fetch(new URL(`/operator${path}`, address), {
    ...options,
    headers: { authorization: `Bearer ${key}`, ...headers },
  }).catch(() => {
    throw new StartError(`No server answers at ${address}. Start it, or set PUBLIC_URL.`);
  });
  if (response.ok) return response;

  const { error } = await response.json();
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

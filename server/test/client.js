import assert from 'node:assert/strict';

/** Calls the server over real HTTP. `get` and `post` give the body and throw on a refusal; `send` never throws. */
export function createClient(url, readToken = () => undefined) {
  async function send(method, path, body, headers = {}) {
    const token = await readToken();
    const isJson = body !== undefined && !(body instanceof FormData) && !headers['content-type'];
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gotJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: gotJson ? JSON.parse(bytes) : bytes };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    assert.ok(status < 300, `${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return {
    send,
    token: readToken,
    get: (path, headers) => succeed('GET', path, undefined, headers),
    post: (path, body = {}, headers) => succeed('POST', path, body, headers),
    upload: (purpose, bytes) => succeed('POST', '/files', uploadForm(purpose, bytes)),
  };
}

export function uploadForm(purpose, bytes) {
  const form = new FormData();
  form.set('purpose', purpose);
  form.set('file', new Blob([bytes]), 'upload');
  return form;
}

/** Asserts that a `send` was refused with this status and code, and gives the error. */
export async function assertRefused(sending, status, code) {
  const reply = await sending;
  assert.deepEqual({ status: reply.status, code: reply.body.error?.code }, { status, code });
  return reply.body.error;
}

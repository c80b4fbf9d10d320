import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '#rules/files.js';
import { assertRefused, uploadForm } from './client.js';
import { clinicForTests, SAMPLE_PDF } from './clinic.js';
import { openSocket } from './socket.js';

const clinic = clinicForTests();
const JSON_TYPE = { 'content-type': 'application/json' };
const ODD_VALUES = [
  null,
  '',
  'a\u0000b',
  '\ud800',
  -1,
  1e308,
  '0000-00-00',
  [],
  [null],
  {},
  'x'.repeat(5000),
];

const allRoutes = () => clinic.context.features.flatMap(feature => feature.routes ?? []);
const countAudited = async () => (await clinic.db.selectFrom('audit_trail').select('id').execute()).length;

async function callers() {
  const provider = await clinic.provider();
  const others = {
    reviewer: await clinic.reviewer(),
    operator: clinic.operator,
    patient_service: clinic.patientApp,
  };
  return route => others[route.access] ?? provider;
}
const pathOf = route => route.url.replace(/:\w+/g, randomUUID());

test('malformed, oversized and deeply nested bodies are refused, and change nothing', async () => {
  const callerOf = await callers();
  const before = await countAudited();
  for (const route of allRoutes().filter(({ body }) => body)) {
    const send = body => callerOf(route).send('POST', pathOf(route), body, JSON_TYPE);
    await assertRefused(send('{"a":'), 400, 'malformed_request');
    await assertRefused(send('['.repeat(20_000) + ']'.repeat(20_000)), 400, 'too_deeply_nested');
    await assertRefused(send(JSON.stringify({ a: 'x'.repeat(270_000) })), 413, 'too_large');
  }
  assert.equal(await countAudited(), before);
});

test('no odd value in any field gives a 500', async () => {
  const callerOf = await callers();
  for (const route of allRoutes()) {
    const names = Object.keys((route.body ?? route.query)?.shape ?? {});
    for (const value of ODD_VALUES) {
      const query = names.map(name => `?${new URLSearchParams({ [name]: value })}`);
      const body = Object.fromEntries(names.map(name => [name, value]));
      const requests =
        route.method === 'GET' ? query.map(search => [pathOf(route) + search]) : [[pathOf(route), body]];
      for (const request of requests) {
        const { status } = await callerOf(route).send(route.method, ...request);
        assert.ok(status < 500, `${route.url} gave ${status} for ${JSON.stringify(request).slice(0, 200)}`);
      }
    }
  }
});

test('a file is judged by its bytes, and 10 MB is the most', async () => {
  const upload = bytes => clinic.stranger.send('POST', '/files', uploadForm('licence', bytes));
  await assertRefused(upload('<script>'), 422, 'file_type_unsupported');
  await assertRefused(upload(Buffer.concat([SAMPLE_PDF], MAX_FILE_BYTES + 1)), 413, 'file_too_large');
  assert.equal((await upload(Buffer.concat([SAMPLE_PDF], MAX_FILE_BYTES))).status, 200);
});

test('a refusal is in the language that was asked for', async () => {
  const { body } = await clinic.stranger.send(
    'POST',
    '/auth/login',
    {},
    { 'accept-language': 'ar-SA,en;q=0.5' },
  );
  assert.equal(body.error.fields.email, 'هذا الحقل مطلوب.');
});

test('a bad frame gets an error, and the socket stays open', async () => {
  const socket = await openSocket(clinic.url);
  socket.raw.send('{');
  assert.equal((await socket.next('error')).code, 'malformed_request');
  socket.send({ type: 'call.join', token: 'x' });
  assert.equal((await socket.next('error')).code, 'room_token_invalid');
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await clinic.stranger.get('/openapi.json');
  for (const { url, method } of allRoutes())
    assert.ok(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary, url);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '#rules/files.js';
import { assertRefused, uploadForm } from '../client.js';
import { clinicForTests, SAMPLE_PDF } from '../clinic.js';
import { openSocket } from '../socket.js';

const clinic = clinicForTests();
const JSON_TYPE = { 'content-type': 'application/json' };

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

test('no broken form, bank file or header gives a 500', async () => {
  const part = (disposition, content, headers = '') =>
    `--b\r\nContent-Disposition: form-data; ${disposition}\r\n${headers}\r\n${content}\r\n`;
  const purpose = part('name="purpose"', 'licence');
  const file = part('name="file"; filename="a"', '%PDF-1.7');
  const forms = [
    ...['', file + purpose, purpose, purpose + purpose + file, purpose + file + file, purpose.repeat(50)],
    part('name="__proto__"', 'x') + file,
    part('name="purpose"', '{', 'Content-Type: application/json\r\n') + file,
    part('name="purpose"', 'licence', 'Content-Type: text/plain; charset=none\r\n') + file,
    ...['', 'PK\u0003\u0004', 'II*\u0000', 'ID3\u0004\u0000\u0000\u007f'].map(
      bytes => purpose + part('name="file"; filename*=utf-8\'\'%00%ff', bytes),
    ),
  ];
  const documents = [
    '',
    '<',
    '<Document/>',
    '<__proto__/>',
    '<a>'.repeat(20_000),
    '<!DOCTYPE a [<!ENTITY b "&b;">]><a>&b;</a>',
  ];
  const requests = [
    ...forms
      .flatMap(form => [form, `${form}--b--\r\n`])
      .map(form => ['/files', form, 'multipart/form-data; boundary=b']),
    ...documents.map(document => ['/operator/bank-files', document, 'application/xml']),
    ...['/files', '/operator/bank-files', '/operator/reviewers'].flatMap(path =>
      [
        'multipart/form-data',
        'multipart/form-data; boundary=b',
        'application/json',
        'text/xml',
        'a',
        ';',
      ].flatMap(type => ['null', '{"__proto__":{}}'].map(body => [path, body, type])),
    ),
  ];
  for (const [path, body, type] of requests) {
    const { status } = await clinic.operator.send('POST', path, body, { 'content-type': type });
    assert.ok(status < 500, `${path} gave ${status} for ${type}: ${JSON.stringify(body).slice(0, 300)}`);
  }
  for (const path of [
    '/app/%00',
    '/app/%ff',
    '/app/..%2f',
    `/app/${'x'.repeat(300)}`,
    '/app/index.html/x',
    '/ws',
  ])
    assert.ok((await clinic.stranger.send('GET', path)).status < 500, path);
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
  for (const data of ['{', 'null', '[]', '{"type":{}}', '{"type":"constructor"}', Buffer.from([255, 0])]) {
    socket.raw.send(data);
    assert.equal((await socket.next('error')).code, 'malformed_request');
  }
  socket.raw.send('['.repeat(20_000) + ']'.repeat(20_000));
  assert.equal((await socket.next('error')).code, 'too_deeply_nested');
  socket.send({ type: 'call.join', token: 'x' });
  assert.equal((await socket.next('error')).code, 'room_token_invalid');
});

test('a flood of frames is answered in order, and a frame over 64 KB closes the socket', async () => {
  const socket = await openSocket(clinic.url);
  const ids = Array.from({ length: 3000 }, (_, index) => String(index));
  for (const id of ids) socket.send({ type: 'unknown', id });
  for (const id of ids) assert.equal((await socket.next('error')).id, id);
  socket.raw.send('x'.repeat(64 * 1024 + 1));
  assert.equal(await socket.closed, 1009);
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await clinic.stranger.get('/openapi.json');
  for (const { url, method } of allRoutes())
    assert.ok(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary, url);
});

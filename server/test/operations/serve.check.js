import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { assertRefused, createClient } from '#test/client.js';
import { connectTo, query } from '#test/database.js';
import { openSocket } from '#test/socket.js';
import { eventually, run, temporaryDatabase, temporaryFolder } from './support/machine.js';
import { callersAt, messageFromPatient, preparePractice } from './support/practice.js';
import { serve, telepsych } from './support/servers.js';
import { someoneWaitsForALock } from './support/timed-work.js';

let practice;
before(async () => (practice = await preparePractice({ DATABASE_URL: await temporaryDatabase() })));

async function makeCertificate() {
  const folder = await temporaryFolder();
  const [certificate, key] = [join(folder, 'certificate.pem'), join(folder, 'key.pem')];
  const options = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  await run('openssl', [...options.split(' '), '-out', certificate, '-keyout', key]);
  return { TLS_CERT_FILE: certificate, TLS_KEY_FILE: key };
}

test('with a certificate, requests, sockets and operator commands use TLS, and replies carry HSTS', async () => {
  const tls = await makeCertificate();
  const { url, stop } = await serve({ ...practice.env, ...tls });
  const ca = await readFile(tls.TLS_CERT_FILE);

  const [reply] = await once(get(`${url}/health`, { ca }), 'response');
  assert.equal(reply.resume().statusCode, 200);
  assert.match(reply.headers['strict-transport-security'], /^max-age=31536000/);
  await assert.rejects(fetch(`${url.replace('https', 'http')}/health`));

  const socket = await openSocket(url, { ca });
  socket.send({ type: 'auth', token: 'none' });
  assert.equal((await socket.next('error')).code, 'not_signed_in');

  const env = { ...practice.env, ...tls, PORT: new URL(url).port };
  assert.match((await telepsych(['books', 'check'], env)).stderr, /SELF_SIGNED_CERT/);
  const trusting = { ...env, NODE_EXTRA_CA_CERTS: tls.TLS_CERT_FILE };
  assert.equal((await telepsych(['books', 'check'], trusting)).stdout, 'The books balance.\n');
  assert.equal(await stop(), 0);
});

test('behind a declared proxy, replies carry HSTS, and each caller has a limit of their own', async () => {
  const limited = { ...practice.env, RATE_LIMIT_PER_MINUTE: '1' };
  const proxied = await serve({ ...limited, TRUST_PROXY: '127.0.0.1', PUBLIC_URL: 'https://clinic.example' });
  const askAs = (server, address) =>
    createClient(server.url).send('GET', '/health', undefined, { 'x-forwarded-for': address });
  assert.match((await askAs(proxied, '192.0.2.1')).headers.get('strict-transport-security'), /max-age/);
  assert.equal((await askAs(proxied, '2001:db8::1')).status, 200);
  await assertRefused(askAs(proxied, '192.0.2.1'), 429, 'too_fast');
  await assertRefused(askAs(proxied, '2001:db8::2'), 429, 'too_fast');
  await proxied.stop();

  const direct = await serve(limited);
  assert.equal((await askAs(direct, '192.0.2.1')).headers.get('strict-transport-security'), null);
  await assertRefused(askAs(direct, '192.0.2.2'), 429, 'too_fast');
  await assertRefused(createClient(direct.url).send('GET', '/demo/keys'), 404, 'not_found');
  await direct.stop();
});

test('a wrong setting stops the start with a plain message', async () => {
  const [one, other] = [await makeCertificate(), await makeCertificate()];
  const mistakes = [
    [{}, /SECRET_KEY: is required\n {2}PATIENT_SERVICE_KEY: is required\n {2}OPERATOR_KEY: is required/],
    [{ ...practice.env, SECRET_KEY: 'another key of enough length' }, /SECRET_KEY is not the key/],
    [
      { ...practice.env, ...one, TLS_KEY_FILE: other.TLS_KEY_FILE },
      /a PEM certificate and its unencrypted key/,
    ],
    [{ ...practice.env, DATABASE_URL: `${practice.env.DATABASE_URL}_gone` }, /could not be prepared/],
  ];
  for (const [env, message] of mistakes) {
    const { code, stderr } = await telepsych(['serve'], env);
    assert.equal(code, 1);
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /^ +at /m);
  }
});

test('SIGTERM lets a request in flight finish, closes sockets, and records who left a call', async () => {
  const server = await serve(practice.env);
  const [doctor] = practice.doctors;
  const { provider, patientApp, stranger } = callersAt(server, practice, doctor);
  const caller = await openSocket(server.url);
  caller.send({ type: 'call.join', ...(await provider.post(`/sessions/${doctor.sessionId}/call-token`)) });
  await caller.next('call.peers');
  const deaf = await openSocket(server.url);
  deaf.raw.pause();

  const obstacle = await connectTo(practice.env.DATABASE_URL);
  await obstacle.query('begin; lock table messages');
  const message = messageFromPatient(doctor);
  const sending = patientApp.post('/patient-service/messages', message);
  await someoneWaitsForALock(practice.env.DATABASE_URL);

  const stopping = server.stop('SIGTERM');
  assert.equal(await caller.closed, 1001);
  await eventually('it takes no more requests', () =>
    stranger.get('/health').then(
      () => false,
      () => true,
    ),
  );
  await obstacle.end();
  assert.equal((await sending).id, message.id);
  assert.equal(await stopping, 0);
  deaf.raw.terminate();
  const seats = await query(
    practice.env.DATABASE_URL,
    'select from sessions where provider_connection is not null and id = $1',
    [doctor.sessionId],
  );
  assert.equal(seats.length, 0);
});

test('2,000 signed-in sockets stay open in under 300 MB, while one that is never used is closed', async t => {
  const server = await serve(practice.env);
  const [here, there] = practice.doctors.map(doctor => callersAt(server, practice, doctor));
  const sockets = [await here.openSignedInSocket(), await there.openSignedInSocket()];
  while (sockets.length < 2000) sockets.push(await [here, there][sockets.length % 2].openSignedInSocket());

  // It is closed at its second inspection, which every socket above has then been through too.
  const unused = await openSocket(server.url);
  assert.equal(await unused.closed, 1008);
  for (const doctor of practice.doctors)
    await here.patientApp.post('/patient-service/messages', messageFromPatient(doctor));
  for (const socket of sockets) await socket.next('message.new');

  const status = await readFile(`/proc/${server.pid}/status`, 'utf8');
  const megabytes = Math.round(/VmRSS:\s+(\d+)/.exec(status)[1] / 1024);
  t.diagnostic(`Resident memory: ${megabytes} MB`);
  assert.ok(megabytes < 300, `${megabytes} MB`);
  assert.equal(await server.stop(), 0);
});

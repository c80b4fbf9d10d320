// Valid input with one field spoiled, for every route and frame. SEED and ODD_VALUES vary and deepen it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { chanceFor, SEED } from '../chance.js';
import { clinicForTests } from '../clinic.js';
import { spoil, spoilings, validInput } from './inputs.js';
import { prepareRecords } from './records.js';

const PER_FIELD = Number(process.env.ODD_VALUES ?? 3);
const UNSPOILED = { path: [] };
const ODD_PARAMS = [
  '%00',
  '%ff',
  '%ED%A0%80',
  '__proto__',
  '0000-01',
  '9999-12',
  'x'.repeat(101),
  'A'.repeat(43),
];

const clinic = clinicForTests();
let preparing;
const prepared = () => (preparing ??= prepareRecords(clinic));

const queryOf = input =>
  new URLSearchParams(
    Object.entries(input)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );

/** Gives the faults that it found, and whether any request was accepted. */
async function exercise(route, { doctor, known, placeFor }) {
  const callers = {
    public: clinic.stranger,
    reviewer: await clinic.reviewer(),
    operator: clinic.operator,
    patient_service: clinic.patientApp,
  };
  const schema = route.body ?? route.query;
  const tries = [
    UNSPOILED,
    ...(schema ? spoilings(schema, chanceFor(route.method + route.url), PER_FIELD) : []),
    ...(route.url.includes(':') ? ODD_PARAMS.map(param => ({ ...UNSPOILED, param })) : []),
  ];
  const outcome = { faults: [], accepted: false };
  let place;
  for (const attempt of tries) {
    place ??= await placeFor(route);
    const input = schema ? spoil(validInput(schema, { ...known(), ...place.fields }), attempt) : {};
    const path = route.url.replace(/:\w+/, attempt.param ?? place.param);
    const request = route.method === 'GET' ? [`${path}?${queryOf(input)}`] : [path, input];
    const { status } = await (place.caller ?? callers[route.access] ?? doctor).send(route.method, ...request);

    if (status >= 500)
      outcome.faults.push(`${route.method} ${route.url} ${JSON.stringify(attempt).slice(0, 200)}`);
    if (status === 200) outcome.accepted = true;
    // An accepted action may have used its record up, and wrong passwords would soon be throttled.
    if (status === 200 && route.method === 'POST') place = null;
    if (status === 401 || status === 403) await clinic.db.deleteFrom('password_failures').execute();
  }
  return outcome;
}

test(`no odd value in any frame gives a server error (SEED=${SEED})`, async () => {
  const { doctor, patient, known } = await prepared();
  const socket = await clinic.joinCall(await clinic.book(doctor, { patient }), doctor);
  socket.send({ type: 'auth', token: await doctor.token() });
  await socket.next('ready');

  for (const [type, { schema }] of clinic.context.features.flatMap(({ frames }) =>
    Object.entries(frames ?? {}),
  )) {
    for (const attempt of [UNSPOILED, ...spoilings(schema, chanceFor(type), PER_FIELD)]) {
      socket.send({ ...spoil(validInput(schema, known()), attempt), type });
      // Frames are answered in order, so this one's refusal comes last.
      const marker = randomUUID();
      socket.send({ type: 'unknown', id: marker });
      await socket.next('error', ({ id }) => id === marker);
      const failed = socket.frames.splice(0).some(({ code }) => code === 'server_error');
      assert.ok(!failed, `${type} ${JSON.stringify(attempt).slice(0, 200)}`);
    }
  }
  assert.ok(await clinic.db.selectFrom('messages').select('id').executeTakeFirst());
  await socket.close();
});

test(`no odd value in any field of any route gives a 500 (SEED=${SEED})`, async t => {
  const records = await prepared();
  // The demo's own routes move the clock by years, and build whole clinics.
  const routes = clinic.context.features
    .filter(({ name }) => name !== 'demo')
    .flatMap(feature => feature.routes ?? []);
  const [faults, neverAccepted] = [[], []];
  // Reads come last, so that they meet the odd records that the writes have left.
  for (const route of routes.toSorted((a, b) => b.method.localeCompare(a.method))) {
    const outcome = await exercise(route, records);
    faults.push(...outcome.faults);
    if (!outcome.accepted) neverAccepted.push(`${route.method} ${route.url}`);
  }
  t.diagnostic(`Of ${routes.length} routes, these only refused: ${neverAccepted.join(', ')}`);
  assert.deepEqual(faults, []);
  assert.ok(neverAccepted.length < routes.length / 5, 'the inputs no longer get past validation');
  assert.deepEqual(await clinic.operator.get('/operator/books'), { balanced: true, problems: [] });
});

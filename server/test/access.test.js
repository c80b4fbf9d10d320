import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ADMITTED } from './access-table.js';
import { clinicForTests } from './clinic.js';

const clinic = clinicForTests();

test('the table lists every route', () => {
  const routes = clinic.context.features.flatMap(feature => feature.routes ?? []);
  assert.deepEqual(
    routes.map(({ method, url }) => `${method} ${url}`).sort(),
    Object.values(ADMITTED).flat().sort(),
  );
});

test('each route admits only its own callers', async () => {
  const callers = {
    stranger: clinic.stranger,
    pending: await clinic.pendingProvider(),
    psychologist: await clinic.provider({ specialty: 'psychologist' }),
    psychiatrist: await clinic.provider(),
    reviewer: await clinic.createReviewer(),
    patientApp: clinic.patientApp,
    operator: clinic.operator,
  };
  const rows = Object.entries(ADMITTED).flatMap(([names, routes]) => routes.map(route => [route, names]));
  // Signing out ends the callers' sign-ins, so it goes last.
  rows.sort(([one], [other]) => one.endsWith('/logout') - other.endsWith('/logout'));

  for (const [route, names] of rows) {
    const [method, url] = route.split(' ');
    for (const [name, caller] of Object.entries(callers)) {
      const { status } = await caller.send(method, url.replace(/:\w+/g, randomUUID()));
      const admitted = names === 'anyone' || names.split(' ').includes(name);
      assert.equal(![401, 403].includes(status), admitted, `${route} gave ${name} a ${status}`);
    }
  }
});

test("another provider gets a 404 for every route that names someone's record", async () => {
  const [owner, other] = [await clinic.provider(), await clinic.provider()];
  const session = await clinic.book(owner);
  const hours = { weekday: 1, start_time: '09:00', end_time: '10:00', session_minutes: 60, price_minor: 100 };
  const period = { starts_at: '2150-01-01T00:00:00Z', ends_at: '2150-01-02T00:00:00Z' };
  const draft = { patient_id: session.patient_id, diagnosis: 'Insomnia', items: [] };
  const ids = {
    sessions: session.id,
    patients: session.patient_id,
    files: owner.licence_doc_path.split('/').at(-1),
    'availability-rules': (await owner.post('/availability-rules', hours)).id,
    'availability-blocks': (await owner.post('/availability-blocks', period)).id,
    prescriptions: (await owner.post('/prescriptions', draft)).id,
  };
  const body = { ...draft, reason: 'Not mine', revision: 1, password: other.password };

  for (const route of Object.values(ADMITTED).flat()) {
    const [method, url] = route.split(' ');
    const id = ids[url.split('/')[1]];
    if (!id || !url.includes(':id')) continue;
    const { status } = await other.send(method, url.replace(':id', id), method === 'POST' ? body : undefined);
    assert.equal(status, 404, route);
  }
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';
import { addPatients } from '#test/crowd.js';

const clinic = clinicForTests();

test('search ignores hamza and diacritics, among your own patients only', async () => {
  const [provider, other] = [await clinic.provider(), await clinic.provider()];
  const patient = await clinic.patient({ full_name: 'أَحمد سالم' });
  await clinic.book(provider, { patient });
  await clinic.book(provider, { inMinutes: 60 });
  const search = async clinician => (await clinician.get('/patients?q=احمد')).items.map(({ id }) => id);
  assert.deepEqual([await search(provider), await search(other)], [[patient.id], []]);
  await assertRefused(other.send('GET', `/patients/${patient.id}`), 404, 'not_found');
});

test('records opened together each reach only their own provider, and each opening is audited', async () => {
  const providers = [await clinic.provider(), await clinic.provider()];
  const patientIds = [];
  for (const provider of providers) patientIds.push((await clinic.book(provider)).patient_id);
  const attempts = [0, 1, 2].flatMap(() =>
    providers.flatMap(({ id }) => patientIds.map(patientId => [id, patientId])),
  );
  const isOwn = ([providerId, patientId]) => providers[patientIds.indexOf(patientId)].id === providerId;

  const outcomes = await Promise.allSettled(attempts.map(attempt => clinic.context.openRecord(...attempt)));
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value?.id ?? reason.code),
    attempts.map(attempt => (isOwn(attempt) ? attempt[1] : 'not_found')),
  );
  assert.equal((await providers[0].get(`/patients/${patientIds[0]}`)).full_name, 'Omar Farouk');

  const trail = await clinic.db
    .selectFrom('audit_trail')
    .select(['actor', 'subject_id'])
    .where('action', '=', 'patient.opened')
    .execute();
  assert.deepEqual(
    trail.map(row => [row.actor, row.subject_id]).sort(),
    [...attempts.filter(isOwn), attempts[0]].sort(),
  );
});

test('pages list each of many patients once, in order', async () => {
  const provider = await clinic.provider();
  await addPatients(clinic, provider, 450);
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await provider.get(`/patients?limit=200&cursor=${cursor}`);
    names.push(...page.items.map(patient => patient.full_name));
    cursor = page.next_cursor;
  }
  assert.equal(names.length, 450);
  assert.deepEqual(names, [...new Set(names)].sort());
});

test('a change keeps the fields that it leaves out', async () => {
  const { id } = await clinic.patient({ allergies: 'Penicillin', phone: '0500000000' });
  const changed = await clinic.patientApp.post(`/patient-service/patients/${id}`, { full_name: 'Omar F.' });
  assert.deepEqual(
    [changed.full_name, changed.allergies, changed.phone],
    ['Omar F.', 'Penicillin', '0500000000'],
  );
});

test('a change refreshes every list that shows the patient', async () => {
  const provider = await clinic.provider();
  const { patient_id: id } = await clinic.book(provider);
  const socket = await clinic.socketOf(provider);
  await clinic.patientApp.post(`/patient-service/patients/${id}`, { full_name: 'Omar F.' });
  const { resources } = await socket.next('changed');
  assert.deepEqual(resources, ['patients', 'sessions', 'chat-threads', 'prescriptions']);
  await socket.close();
});

test('simultaneous repeats of a new patient all give that patient', async () => {
  for (let round = 0; round < 40; round++) {
    const id = randomUUID();
    const replies = await Promise.all(Array.from({ length: 8 }, () => clinic.patient({ id })));
    assert.ok(replies.every(patient => patient.id === id));
  }
});

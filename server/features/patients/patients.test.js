import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';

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

test('a change keeps the fields that it leaves out', async () => {
  const { id } = await clinic.patient({ allergies: 'Penicillin', phone: '0500000000' });
  const changed = await clinic.patientApp.post(`/patient-service/patients/${id}`, { full_name: 'Omar F.' });
  assert.deepEqual(
    [changed.full_name, changed.allergies, changed.phone],
    ['Omar F.', 'Penicillin', '0500000000'],
  );
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';

const clinic = clinicForTests();

const planFor = patientId => ({
  patient_id: patientId,
  diagnosis: 'Insomnia',
  interventions: 'CBT-I',
  review_date: '2030-03-01',
  goals: [{ text: 'Sleep 7 hours', target_date: '2030-02-01', status: 'open' }],
});

test('of two edits from one version one wins, and others see only the active version', async () => {
  const [author, colleague, patient] = [
    await clinic.provider(),
    await clinic.provider(),
    await clinic.patient(),
  ];
  await clinic.book(author, { patient });
  const plan = planFor(patient.id);
  await assertRefused(colleague.send('POST', '/treatment-plans', plan), 404, 'not_found');
  await author.post('/treatment-plans', plan);
  await assertRefused(author.send('POST', '/treatment-plans', plan), 409, 'plan_changed');
  const edit = () => author.send('POST', '/treatment-plans', { ...plan, base_version: 1 });
  assert.deepEqual((await Promise.all([edit(), edit()])).map(reply => reply.status).sort(), [200, 409]);

  await clinic.book(colleague, { patient, inMinutes: 60 });
  const seen = async (caller, path = `/treatment-plans?patient_id=${patient.id}`) =>
    (await caller.get(path)).items.map(item => [item.version, item.is_active, item.goals.length]);
  assert.deepEqual(await seen(author), [
    [2, true, 1],
    [1, false, 1],
  ]);
  assert.deepEqual(await seen(colleague), [[2, true, 1]]);
  assert.deepEqual(await seen(clinic.patientApp, `/patient-service/patients/${patient.id}/treatment-plans`), [
    [2, true, 1],
  ]);
  const events = (await clinic.events()).filter(event => event.type === 'plan.saved');
  assert.deepEqual(
    events.map(event => event.data.version),
    [1, 2],
  );
});

test('a repeat of a save gives its version, and other content under its id is refused', async () => {
  const author = await clinic.provider();
  const plan = { ...planFor((await clinic.book(author)).patient_id), id: randomUUID() };
  const save = change => author.send('POST', '/treatment-plans', { ...plan, ...change });
  const [first, repeat] = await Promise.all([save(), save()]);
  assert.deepEqual([first.body.id, repeat.body], [plan.id, first.body]);
  for (const change of [
    { diagnosis: 'Anxiety' },
    { base_version: 1 },
    { goals: [{ ...plan.goals[0], status: 'met' }] },
  ])
    await assertRefused(save(change), 409, 'id_reused');

  await save({ id: randomUUID(), base_version: 1 });
  assert.deepEqual((await save()).body, { ...first.body, is_active: false });
  assert.equal((await author.get(`/treatment-plans?patient_id=${plan.patient_id}`)).items.length, 2);
});

test("reading a patient's plans is audited", async () => {
  const author = await clinic.provider();
  const { patient_id: patientId } = await clinic.book(author);
  await author.post('/treatment-plans', planFor(patientId));
  await author.get(`/treatment-plans?patient_id=${patientId}`);
  const trail = await clinic.db
    .selectFrom('audit_trail')
    .select('actor')
    .where(({ and }) => and({ action: 'plans.read', subject_id: patientId }))
    .execute();
  assert.deepEqual(trail, [{ actor: author.id }]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests, PASSWORD } from '#test/clinic.js';

const clinic = clinicForTests();
const TAKEN = { dose: '15 mg', form: 'tablet', frequency: 'once_daily', duration_days: 30, quantity: 30 };

async function draftFor(patient, names, inMinutes = 120) {
  const doctor = await clinic.provider();
  await clinic.book(doctor, { patient, inMinutes });
  const items = names.map(name => ({ name, ...TAKEN }));
  const draft = await doctor.post('/prescriptions', {
    patient_id: patient.id,
    diagnosis: 'Depression',
    items,
  });
  const path = `/prescriptions/${draft.id}`;
  const sign = overrides =>
    doctor.send('POST', `${path}/sign`, { password: PASSWORD, revision: 1, overrides });
  return { doctor, path, sign };
}

test("an interaction with a colleague's prescription needs a reason, which is kept", async () => {
  const patient = await clinic.patient();
  const { doctor, path, sign } = await draftFor(patient, ['Sertraline', 'Zuranolone']);
  const colleague = await draftFor(patient, ['Phenelzine'], 300);
  assert.deepEqual(
    (await doctor.get(`${path}/checks`)).warnings.filter(one => one.serious),
    [],
  );
  assert.equal((await colleague.sign()).status, 200);

  const { warnings, unchecked } = await doctor.get(`${path}/checks`);
  assert.deepEqual([warnings[0].kind, warnings[0].serious, unchecked], ['interaction', true, ['Zuranolone']]);
  assert.match(warnings[0].message, /Sertraline \+ Phenelzine/);
  for (const overrides of [undefined, [{ warning_id: 'another', reason: 'Agreed' }]]) {
    assert.equal((await sign(overrides)).body.error.code, 'warnings_unanswered');
  }
  assert.notEqual((await sign([{ warning_id: warnings[0].id, reason: ' ' }])).status, 200);
  assert.equal((await doctor.get(path)).status, 'draft');

  assert.equal((await sign([{ warning_id: warnings[0].id, reason: 'Never started' }])).status, 200);
  const [kept] = (await colleague.doctor.get(path)).overrides;
  assert.deepEqual([kept.reason, kept.text.en], ['Never started', warnings[0].message]);
});

test('of two interacting drafts signed at once, one is stopped', async () => {
  const patient = await clinic.patient();
  const drafts = [await draftFor(patient, ['Sertraline']), await draftFor(patient, ['Phenelzine'], 300)];
  const replies = await Promise.all(drafts.map(({ sign }) => sign()));
  assert.deepEqual(replies.map(({ body }) => body.error?.code ?? body.status).sort(), [
    'signed',
    'warnings_unanswered',
  ]);
});

test("a draft's checks are its author's alone", async () => {
  const patient = await clinic.patient();
  const [own, colleague] = [await draftFor(patient, ['Sertraline']), await draftFor(patient, [], 300)];
  assert.equal((await colleague.doctor.send('GET', `${own.path}/checks`)).status, 404);
});

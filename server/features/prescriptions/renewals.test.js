import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused } from '#test/client.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';

const clinic = clinicForTests();

const line = fields => ({
  name: 'Sertraline',
  dose: '150 mg',
  form: 'tablet',
  frequency: 'once_daily',
  duration_days: 30,
  quantity: 30,
  ...fields,
});

async function prescriberFor(known) {
  const [doctor, patient] = [await clinic.provider(), known ?? (await clinic.patient())];
  await clinic.book(doctor, { patient, inMinutes: known ? 300 : 120 });
  const request = more => ({ patient_id: patient.id, diagnosis: 'Depression', items: [line()], ...more });
  const draft = more => doctor.post('/prescriptions', request(more));
  const send = ({ id }, action, body) => doctor.send('POST', `/prescriptions/${id}${action}`, body);
  const sign = (record, more) => send(record, '/sign', { password: PASSWORD, revision: 1, ...more });
  async function signed(more) {
    const { status, body } = await sign(await draft(more));
    assert.equal(status, 200, JSON.stringify(body));
    return body;
  }
  const read = ({ id }, part = '') => doctor.get(`/prescriptions/${id}${part}`);
  return { doctor, patient, request, draft, send, sign, signed, read };
}

const eventsOf = async ({ id }) =>
  (await clinic.events()).filter(({ data }) => data.prescription_id === id).map(({ type }) => type);

test("a client that sends only the spec's fields can sign a taper and an as-needed line", async () => {
  const { draft, read, sign } = await prescriberFor();
  const steps = ['100 mg', '50 mg'].map(dose => line({ dose, duration_days: 7 }));
  const record = await draft({
    items: [...steps, line({ name: 'Alprazolam', dose: '0.25 mg', frequency: 'as_needed' })],
  });
  const checks = await read(record, '/checks');
  assert.deepEqual(
    [checks.warnings, checks.checked, checks.unchecked_doses],
    [[], ['Sertraline', 'Alprazolam'], ['Alprazolam']],
  );
  const { items } = (await sign(record)).body;
  assert.deepEqual(
    items.map(item => [item.route, item.follows_previous, item.controlled]),
    [
      ['oral', false, false],
      ['oral', null, false],
      ['oral', null, true],
    ],
  );
});

test('the controlled mark is set at signing, whatever the draft held, and is then frozen', async () => {
  const { draft, sign } = await prescriberFor();
  const record = await draft({ items: [line({ name: 'Alprazolam', dose: '0.25 mg', controlled: false })] });
  const unmark = () =>
    sql`update prescription_items set controlled = false where prescription_id = ${record.id}`.execute(
      clinic.db,
    );
  await unmark();
  assert.equal((await sign(record)).body.items[0].controlled, true);
  await assert.rejects(unmark(), /is refused/);
});

test("a colleague's renewal raises no warning against the original, which stays signed", async () => {
  const first = await prescriberFor();
  const original = await first.signed();
  const { draft, read, sign } = await prescriberFor(first.patient);
  const renewal = await draft({ renews_id: original.id });
  assert.deepEqual((await read(renewal, '/checks')).warnings, []);
  assert.deepEqual((await first.read(original)).successors, []);

  const { serial, signed_at: signedAt, original_serial: originalSerial } = (await sign(renewal)).body;
  const { status, successors } = await first.read(original);
  assert.deepEqual([status, originalSerial], ['signed', original.serial]);
  assert.deepEqual(successors, [{ id: renewal.id, serial, signed_at: signedAt, replaces: false }]);
});

test('a replacement voids its original when it is signed, and not before', async () => {
  const { draft, read, sign, signed } = await prescriberFor();
  const original = await signed({ items: [line({ name: 'Phenelzine', dose: '15 mg' })] });
  const replacement = await draft({ replaces_id: original.id });
  const { warnings } = await read(replacement, '/checks');
  assert.deepEqual(
    warnings.map(({ kind, serious }) => [kind, serious]),
    [['interaction', true]],
  );
  await assertRefused(sign(replacement), 422, 'warnings_unanswered');
  assert.equal((await read(original)).status, 'signed');

  const overrides = [{ warning_id: warnings[0].id, reason: 'Starts after 14 days' }];
  const { body } = await sign(replacement, { overrides });
  assert.deepEqual((await sign(replacement, { overrides })).body, body);
  const voided = await read(original);
  assert.ok(voided.void_pdf_path && voided.void_reason.includes(body.serial));
  assert.deepEqual(await eventsOf(original), ['prescription.signed', 'prescription.voided']);
});

test('a replacement can still be signed after its original was voided by hand', async () => {
  const { draft, read, send, sign, signed } = await prescriberFor();
  const original = await signed();
  const replacement = await draft({ replaces_id: original.id });
  await send(original, '/void', { reason: 'Wrong dose' });
  assert.equal((await sign(replacement)).body.status, 'signed');
  assert.equal((await read(original)).void_reason, 'Wrong dose');
});

test("only this patient's signed prescription is an original, and only its signer replaces it", async () => {
  const own = await prescriberFor();
  const [original, unsigned] = [await own.signed(), await own.draft()];
  const [colleague, outsider] = [await prescriberFor(own.patient), await prescriberFor()];
  const another = await clinic.patient();
  await clinic.book(own.doctor, { patient: another, inMinutes: 600 });
  const start = (who, more) => who.doctor.send('POST', '/prescriptions', who.request(more));

  await assertRefused(start(own, { renews_id: unsigned.id }), 422, 'original_not_signed');
  await assertRefused(
    start(own, { replaces_id: original.id, patient_id: another.id }),
    422,
    'original_not_signed',
  );
  await assertRefused(
    start(own, { renews_id: original.id, replaces_id: original.id }),
    422,
    'renews_and_replaces',
  );
  await assertRefused(start(colleague, { replaces_id: original.id }), 403, 'not_allowed');
  await assertRefused(start(outsider, { renews_id: original.id }), 404, 'not_found');
});

test('20 racing requests that replace, edit and void end with one replacement and one void', async () => {
  const { draft, read, send, sign, signed } = await prescriberFor();
  const original = await signed();
  const rivals = [await draft({ replaces_id: original.id }), await draft({ replaces_id: original.id })];
  const moves = [
    ...rivals.map(rival => () => sign(rival)),
    () => send(original, '/void', { reason: 'Raced' }),
    () => send(original, '', { revision: 1, items: [] }),
  ];
  const replies = await Promise.all(Array.from({ length: 20 }, (_, index) => moves[index % moves.length]()));
  assert.deepEqual(
    replies.filter(({ status }) => status !== 200 && status !== 409),
    [],
  );

  const after = await Promise.all(rivals.map(rival => read(rival)));
  assert.deepEqual(after.map(({ status }) => status).sort(), ['draft', 'signed']);
  await assertRefused(sign(after.find(({ status }) => status === 'draft')), 409, 'already_replaced');
  assert.deepEqual(
    (await read(original)).successors.map(({ id }) => id),
    [after.find(({ serial }) => serial).id],
  );
  assert.deepEqual(await eventsOf(original), ['prescription.signed', 'prescription.voided']);
});

test("recent lines and diagnoses are the prescriber's own, signed, each once and without instructions", async () => {
  const { doctor, patient, draft, send, signed } = await prescriberFor();
  const items = [
    line({ dose: '50 mg', instructions: 'Ask Salma to hold the box' }),
    line({ dose: '25 mg', follows_previous: true }),
  ];
  await signed({ items });
  await signed({ items, diagnosis: 'Panic disorder' });
  await draft({ diagnosis: 'Unsigned' });
  await send(await signed({ diagnosis: 'Mistaken', items: [line({ name: 'Kava' })] }), '/void', {
    reason: 'Error',
  });

  assert.deepEqual(await doctor.get('/prescriptions/recent'), {
    diagnoses: ['Panic disorder', 'Depression'],
    lines: [line({ dose: '50 mg', route: 'oral', max_per_day: null })],
  });
  assert.deepEqual(await (await prescriberFor(patient)).doctor.get('/prescriptions/recent'), {
    diagnoses: [],
    lines: [],
  });
});

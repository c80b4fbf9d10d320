import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { MAX_ITEMS, MAX_LENGTHS } from '#rules/prescribing/schemas.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';
import { SERTRALINE } from '#test/medicines.js';

const clinic = clinicForTests();

const line = fields => ({ ...SERTRALINE, ...fields });

async function drafted({ patient: details, ...content } = {}) {
  const [doctor, patient] = [await clinic.provider(), await clinic.patient(details)];
  await clinic.book(doctor, { patient });
  const request = {
    id: randomUUID(),
    patient_id: patient.id,
    diagnosis: 'Major depression',
    items: [line()],
    ...content,
  };
  const draft = await doctor.post('/prescriptions', request);
  const path = `/prescriptions/${draft.id}`;
  const send = (action, body = {}) => doctor.send('POST', path + action, body);
  const sign = fields => send('/sign', { password: PASSWORD, revision: 1, ...fields });
  return { doctor, patient, request, draft, path, send, sign };
}

async function signed(content) {
  const made = await drafted(content);
  const { warnings } = await made.doctor.get(`${made.path}/checks`);
  const overrides = warnings.map(({ id }) => ({ warning_id: id, reason: 'Discussed with the patient' }));
  return {
    ...made,
    record: await made.doctor.post(`${made.path}/sign`, { password: PASSWORD, revision: 1, overrides }),
  };
}

function textOf(pdf, pictureName) {
  const folder = process.env.SCREENSHOTS;
  if (folder && pictureName) {
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, `${pictureName}.pdf`), pdf);
  }
  return execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
}

const eventsOf = async ({ id }) =>
  (await clinic.events()).filter(({ data }) => data.prescription_id === id).map(({ type }) => type);

test('a draft is edited by revision, and repeats change nothing', async () => {
  const items = ['A', 'B', 'C'].map(name => line({ name, dose: '.5MG' }));
  const { doctor, request, path, send, sign } = await drafted({ items });
  const change = { revision: 1, diagnosis: 'Panic disorder', items: [items[0], items[2]] };
  const edited = await doctor.post(path, change);
  assert.deepEqual(
    edited.items.map(({ name, dose }) => `${name} ${dose}`),
    ['A 0.5 mg', 'C 0.5 mg'],
  );
  assert.deepEqual(await doctor.get(path), edited);
  assert.deepEqual(await doctor.post(path, change), edited);
  assert.deepEqual(await doctor.post('/prescriptions', request), edited);

  await assertRefused(doctor.send('POST', '/prescriptions', { ...request, items: [] }), 409, 'id_reused');
  await assertRefused(send('', { ...change, diagnosis: 'From another phone' }), 409, 'stale_revision');
  await assertRefused(sign(), 409, 'stale_revision');
  await assertRefused(send('/void', { reason: 'Error' }), 409, 'prescription_not_signed');
  await doctor.post(`${path}/discard`);
  await assertRefused(doctor.send('GET', path), 404, 'not_found');
});

test('signing takes the password and a complete prescription', async () => {
  const { doctor, path, sign } = await drafted({ items: [line({ dose: '50' }), { name: 'Lithium' }] });
  await assertRefused(sign({ password: 'not the password' }), 403, 'wrong_password');
  const { fields } = await assertRefused(sign(), 422, 'prescription_incomplete');
  assert.match(fields['items.0.dose'], /unit/);
  assert.ok(fields['items.1.quantity']);
  const ambiguous = { revision: 1, diagnosis: 'Mania', items: [line({ dose: '1,500 mg' })] };
  const refusal = await assertRefused(doctor.send('POST', path, ambiguous), 422, 'dose_ambiguous');
  assert.match(refusal.fields['items.0.dose'], /1500 or 1\.5/);
});

test('a repeated signing gives one record, with the patient as they stood', async () => {
  const { doctor, patient, record, sign } = await signed();
  assert.match(record.serial, /^RX-\d{4}-\d{6}$/);
  await clinic.patientApp.post(`/patient-service/patients/${patient.id}`, { full_name: 'Another Name' });
  assert.deepEqual((await sign()).body, record);
  assert.deepEqual(await eventsOf(record), ['prescription.signed']);
  const text = textOf(await doctor.get(record.pdf_path));
  for (const part of [record.serial, 'Omar Farouk', 'SA-204817', 'Sertraline', '50 mg'])
    assert.ok(text.includes(part), part);
});

test('what was signed cannot be changed, by the API or by SQL', async () => {
  const { doctor, path, record, send } = await signed();
  await assertRefused(
    send('', { revision: 1, items: [line({ quantity: 90 })] }),
    409,
    'prescription_not_draft',
  );
  await assertRefused(send('/discard'), 409, 'prescription_not_draft');
  const { id } = record;
  for (const statement of [
    sql`update prescription_items set quantity = 90 where prescription_id = ${id}`,
    sql`delete from prescription_items where prescription_id = ${id}`,
    sql`insert into prescription_items (id, prescription_id, position, name, dose, instructions) values (${id}, ${id}, 9, 'X', '1 mg', '')`,
    sql`update prescriptions set diagnosis = 'X' where id = ${id}`,
    sql`update prescriptions set status = 'voided', void_reason = 'X', voided_at = now(), void_pdf_file_id = pdf_file_id, diagnosis = 'X' where id = ${id}`,
    sql`delete from prescriptions where id = ${id}`,
    sql`update files set sealed_bytes = '' where purpose = 'prescription'`,
    sql`delete from files where purpose = 'prescription'`,
    sql`truncate prescriptions cascade`,
  ]) {
    await assert.rejects(statement.execute(clinic.db), /is refused/);
  }
  assert.deepEqual(await doctor.get(path), record);
});

test('voiding adds a marked copy, keeps the signed file and is final', async () => {
  const { doctor, patient, path, record, send, sign } = await signed();
  const original = await doctor.get(record.pdf_path);
  await clinic.patientApp.post(`/patient-service/patients/${patient.id}`, { full_name: 'Another Name' });
  await assertRefused(send('/void', { reason: ' ' }), 400, 'invalid_input');
  const voided = await doctor.post(`${path}/void`, { reason: 'Wrong strength' });
  assert.deepEqual(await doctor.post(`${path}/void`, { reason: 'Wrong strength' }), voided);
  assert.deepEqual(await doctor.get(voided.pdf_path), original);
  const text = textOf(await clinic.patientApp.get(voided.void_pdf_path), 'prescription-void');
  for (const part of ['VOID', 'Wrong strength', 'Omar Farouk']) assert.ok(text.includes(part), part);
  assert.deepEqual(await eventsOf(record), ['prescription.signed', 'prescription.voided']);

  await assertRefused(send('/void', { reason: 'Another reason' }), 409, 'prescription_voided');
  await assertRefused(sign(), 409, 'prescription_voided');
  await assert.rejects(
    sql`update prescriptions set void_reason = 'X' where id = ${record.id}`.execute(clinic.db),
    /is refused/,
  );
});

test("the patient's carers and app read what is signed, and only its psychiatrist writes", async () => {
  const { doctor, patient, request, path, record } = await signed();
  const draft = await doctor.post('/prescriptions', { ...request, id: randomUUID() });
  const [psychologist, outsider] = [
    await clinic.provider({ specialty: 'psychologist' }),
    await clinic.provider(),
  ];
  await clinic.book(psychologist, { patient });
  const listPath = `/prescriptions?patient_id=${patient.id}`;

  const first = await doctor.get(`${listPath}&limit=1`);
  assert.deepEqual(first.items, [draft]);
  assert.deepEqual((await doctor.get(`${listPath}&cursor=${first.next_cursor}`)).items, [record]);
  assert.deepEqual((await psychologist.get(listPath)).items, [record]);
  assert.deepEqual(
    (await clinic.patientApp.get(`/patient-service/patients/${patient.id}/prescriptions`)).items,
    [record],
  );
  assert.equal((await psychologist.send('GET', record.pdf_path)).status, 200);

  await assertRefused(psychologist.send('GET', `/prescriptions/${draft.id}`), 404, 'not_found');
  await assertRefused(psychologist.send('POST', '/prescriptions', request), 403, 'not_allowed');
  await assertRefused(psychologist.send('POST', `${path}/void`, { reason: 'No' }), 403, 'not_allowed');
  await assertRefused(outsider.send('POST', '/prescriptions', request), 404, 'not_found');
  for (const hidden of [path, listPath, record.pdf_path])
    await assertRefused(outsider.send('GET', hidden), 404, 'not_found');
});

test('racing sign, edit and void requests end in one consistent record', async () => {
  const { doctor, draft, path, send, sign } = await drafted();
  const moves = [
    () => sign(),
    () => sign({ revision: 2 }),
    () => send('', { revision: 1, diagnosis: 'Edited', items: [line({ name: 'Fluoxetine' })] }),
    () => send('/void', { reason: 'Raced' }),
  ];
  const replies = await Promise.all(Array.from({ length: 20 }, (_, index) => moves[index % moves.length]()));
  assert.deepEqual(
    replies.filter(({ status }) => status !== 200 && status !== 409),
    [],
  );
  const record = await doctor.get(path);
  assert.deepEqual(
    (await eventsOf(draft)).filter(type => type === 'prescription.signed'),
    ['prescription.signed'],
  );
  const text = textOf(await doctor.get(record.pdf_path));
  assert.ok(text.includes(record.diagnosis) && text.includes(record.items[0].name));
});

test('the PDF keeps numbers in order within Arabic, and prints any text as text', async () => {
  const instructions = [
    'تناول 1.5 قرص لمدة 14 يومًا',
    'الجرعة 25-50 mg عند اللزوم',
    'Take for \u202E15 days',
    '#read("x") *b* <b>x</b>',
    '℞ 😀 ❤️ 👨‍👩‍👧 漢 \u0007\uE000\uFFFE\uFEFF done',
  ];
  const { doctor, record } = await signed({
    patient: { full_name: 'عبد الله سالم', allergies: 'حساسية من البنسلين (Penicillin)' },
    diagnosis: 'اضطراب اكتئابي جسيم، نوبة متوسطة F32.1',
    items: instructions.map(text => line({ instructions: text })),
  });
  const text = textOf(await doctor.get(record.pdf_path), 'prescription-arabic');
  for (const part of ['1.5', '14', '25-50 mg', 'for 15 days', instructions[3], 'Rx [U+1F600]'])
    assert.ok(text.includes(part), part);
});

test('the longest prescription allowed prints whole', async () => {
  const longest = (field, filler, end) => filler.repeat(1000).slice(0, MAX_LENGTHS[field] - end.length) + end;
  const items = Array.from({ length: MAX_ITEMS }, (_, index) =>
    line({
      name: longest('name', 'W', ` N${index}N`),
      dose: '1000.25-2000.75 mcg',
      form: 'extended_release_capsule',
      instructions: longest('instructions', ['W', 'a\n', 'بعد الأكل '][index % 3], ` E${index}E`),
    }),
  );
  const { doctor, record } = await signed({ diagnosis: longest('diagnosis', 'word ', ' END'), items });
  const text = textOf(await doctor.get(record.pdf_path), 'prescription-longest');
  for (const part of ['END', ...items.flatMap((_, index) => [`N${index}N`, `E${index}E`])])
    assert.ok(text.includes(part), part);
});

import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { idOfFile } from '#platform/files.js';
import { DAY, SECOND } from '#rules/time.js';
import { deliver, startChat } from '#test/chatting.js';
import { clinicForTests, PASSWORD, SAMPLE_PDF } from '#test/clinic.js';
import { addBankAccount, earn, leave, listedRequest } from '#test/leaving.js';

const clinic = clinicForTests();
const advanceDays = days => clinic.advance((days * DAY) / SECOND);
const upload = async (sender, purpose) => (await sender.upload(purpose, SAMPLE_PDF)).path;

const MEDICINE = { dose: '50 mg', form: 'tablet', frequency: 'once_daily', duration_days: 90, quantity: 90 };

/** The names of the tables in which any column of any row holds the text. */
async function tablesHolding(text) {
  const tables = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(clinic.db);
  const holding = [];
  for (const { tablename: name } of tables.rows) {
    const found = sql`select 1 from ${sql.table(name)} as stored where stored::text ilike ${`%${text}%`}`;
    if ((await found.execute(clinic.db)).rows.length > 0) holding.push(name);
  }
  return holding.sort();
}

const filesAmong = paths =>
  clinic.db.selectFrom('files').select('id').where('id', 'in', paths.map(idOfFile)).execute();

/** Leaves `marker` in all that must go, and gives the files that must go. */
async function plantPersonalData(provider, marker, chat) {
  const [renewal, letter, sent, received] = [
    await upload(provider, 'licence'),
    await upload(provider, 'bank_letter'),
    await upload(provider, 'attachment'),
    await upload(clinic.patientApp, 'attachment'),
  ];
  await provider.post('/me/licence', { ...provider, licence_number: marker, licence_doc_path: renewal });
  await (await clinic.reviewer()).post(`/review/licences/${provider.id}/reject`, { reason: marker });
  await addBankAccount(clinic, provider, { holder_name: marker, letter_path: letter });

  const hours = { start_time: '09:00', end_time: '12:00', session_minutes: 60, price_minor: 20_000 };
  await provider.post('/availability-rules', { weekday: 1, ...hours });
  const [start, end] = [40, 41].map(days => new Date(+clinic.now() + days * DAY));
  await provider.post('/availability-blocks', { starts_at: start, ends_at: end, reason: marker });
  const items = [{ ...MEDICINE, name: marker }];
  await provider.post('/prescriptions', { patient_id: chat.patient.id, diagnosis: marker, items });

  const socket = await clinic.socketOf(provider);
  await deliver(socket, chat.frame(marker, { attachment_path: sent, attachment_name: `${marker}.pdf` }));
  await socket.close();
  await chat.patientSays(marker, { attachment_path: received });
  return [provider.licence_doc_path, renewal, letter, sent, received];
}

async function writeClinicalRecords(provider, patient) {
  const session = await earn(clinic, provider, { patient, inMinutes: 60 });
  const common = { patient_id: patient.id, diagnosis: 'Kept diagnosis' };
  await provider.post('/session-notes', { session_id: session.id, text: 'Kept note', risk: 'none' });
  await provider.post('/treatment-plans', {
    ...common,
    interventions: 'CBT',
    review_date: '2040-01-01',
    goals: [],
  });
  const id = randomUUID();
  await provider.post('/prescriptions', { id, ...common, items: [{ ...MEDICINE, name: 'Sertraline' }] });
  return provider.post(`/prescriptions/${id}/sign`, { password: PASSWORD, revision: 1 });
}

test('30 days on, personal data is gone, prescriptions verify and the books balance', async () => {
  const leaver = await clinic.provider({ full_name: 'Huda Nasser', email: 'marker-leaver@example.com' });
  const stayer = await clinic.provider({ email: 'marker-stayer@example.com' });
  const chat = await startChat(clinic, leaver);
  const files = await plantPersonalData(leaver, 'marker-leaver', chat);
  const stayersFiles = await plantPersonalData(stayer, 'marker-stayer', await startChat(clinic, stayer));
  const signed = await writeClinicalRecords(leaver, chat.patient);
  await clinic.book(stayer, { patient: chat.patient, inMinutes: 120 });
  const planted = await tablesHolding('marker-leaver');
  assert.deepEqual(planted, [
    'availability_blocks',
    'bank_accounts',
    'licence_submissions',
    'messages',
    'patient_events',
    'prescription_items',
    'prescriptions',
    'providers',
  ]);
  assert.equal((await filesAmong(files)).length, files.length);

  await leave(leaver);
  await advanceDays(8);
  const [payout] = (await clinic.operator.get('/operator/payouts')).items;
  await clinic.operator.post(`/operator/payouts/${payout.id}/settle`, { status: 'paid' });
  await advanceDays(22);

  assert.equal((await listedRequest(clinic, leaver)).status, 'done');
  assert.deepEqual([await tablesHolding('marker-leaver'), await filesAmong(files)], [[], []]);
  assert.deepEqual(await tablesHolding(leaver.id), [
    // Swept after some minutes of the database's own clock.
    'account_changes',
    'audit_trail',
    'bank_accounts',
    'care_links',
    'deletion_requests',
    'files',
    'journal',
    'ledger_months',
    'patient_events',
    'payouts',
    'prescriptions',
    'providers',
    'sessions',
    'treatment_plans',
  ]);
  assert.deepEqual(await tablesHolding('marker-stayer'), planted);
  assert.equal((await filesAmong(stayersFiles)).length, stayersFiles.length);

  const verdict = await (await fetch(signed.verify_url, { headers: { accept: 'application/json' } })).json();
  const pdf = await stayer.get(signed.pdf_path);
  assert.equal(verdict.sha256, createHash('sha256').update(pdf).digest('hex'));
  assert.deepEqual(
    [verdict.prescriber.full_name, verdict.prescriber.licence_number],
    ['Huda Nasser', leaver.licence_number],
  );
  const [plan] = (await stayer.get(`/treatment-plans?patient_id=${chat.patient.id}`)).items;
  assert.equal(plan.provider_name, 'Huda Nasser');
  assert.deepEqual(await tablesHolding('Kept note'), ['session_notes']);
  assert.deepEqual(await clinic.operator.get('/operator/books'), { balanced: true, problems: [] });

  const newcomer = await clinic.provider({ email: leaver.email });
  assert.notEqual(newcomer.id, leaver.id);
  assert.deepEqual(
    [(await newcomer.get('/patients')).items, (await newcomer.get('/ledger-entries')).items],
    [[], []],
  );
});

test('nothing names someone who never had a patient', async () => {
  const details = {
    full_name: 'marker-brief',
    licence_number: 'marker-brief',
    email: 'marker-brief@example.com',
  };
  await leave(await clinic.pendingProvider(details));
  await advanceDays(30);
  assert.deepEqual(await tablesHolding('marker-brief'), []);
});

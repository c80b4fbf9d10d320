// Keeps a database made by this version, and what it answers: node server/test/releases/keep.js
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { DAY } from '#rules/time.js';
import { SAMPLE_PDF } from '../clinic.js';
import { openKeptClinic, read, RELEASES } from './reading.js';

const LISTS = [
  ...[
    '/me',
    '/patients',
    '/availability-rules',
    '/availability-blocks',
    '/sessions',
    '/chat-threads',
    '/referrals',
  ],
  ...['/prescriptions', '/balances', '/ledger-entries', '/earnings', '/bank-accounts', '/payouts'],
  ...['/signing-certificate', '/patient-service/events', '/operator/books', '/operator/deletion-requests'],
];

/** One of each kind of record that the sample clinic lacks. */
async function addRarerRecords(clinic) {
  const { psychiatrist, operator } = clinic;
  const inDays = days => new Date(clinic.now().getTime() + days * DAY);
  const session = await clinic.book(psychiatrist, {
    inMinutes: 90 * 24 * 60,
    price: 12_345,
    currency: 'KWD',
  });
  const about = { patient_id: session.patient_id };
  await clinic.pay(session);
  const note = await psychiatrist.post('/session-notes', {
    session_id: session.id,
    text: 'مزاج منخفض',
    mood: 3,
    risk: 'high',
  });
  await psychiatrist.post(`/session-notes/${note.id}/addenda`, { text: 'Phoned his sister' });
  const goals = [{ text: 'Sleep 7 hours', target_date: '2099-01-01', status: 'open' }];
  const plan = { ...about, diagnosis: 'Insomnia', interventions: 'CBT', review_date: '2099-01-01', goals };
  await psychiatrist.post('/treatment-plans', plan);
  await psychiatrist.post('/treatment-plans', { ...plan, base_version: 1 });
  await psychiatrist.post('/availability-blocks', {
    starts_at: inDays(100),
    ends_at: inDays(101),
    reason: 'Leave',
  });

  const [signed] = (await psychiatrist.get('/prescriptions?status=signed')).items;
  await psychiatrist.post(`/prescriptions/${signed.id}/void`, { reason: 'Changed medicine' });
  await psychiatrist.post('/prescriptions', { ...about, diagnosis: 'Insomnia', items: signed.items });

  const attachment = await clinic.patientApp.upload('attachment', SAMPLE_PDF);
  const message = { ...about, id: randomUUID(), provider_id: psychiatrist.id, body: 'التقرير' };
  await clinic.patientApp.post('/patient-service/messages', { ...message, attachment_path: attachment.path });

  const colleague = await clinic.provider();
  const referred = { patient_id: (await clinic.book(colleague)).patient_id, note: 'For review' };
  await colleague.post('/referrals', { ...referred, to_provider_id: psychiatrist.id });
  await colleague.post('/deletion-requests', { email: colleague.email });

  const [account] = (await psychiatrist.get('/bank-accounts')).items;
  await psychiatrist.post('/payouts', {
    id: randomUUID(),
    amount_minor: 10_000,
    currency: 'SAR',
    bank_account_id: account.id,
  });
  return operator.post('/operator/payout-batches');
}

async function readEverything(clinic, batch) {
  const replies = {};
  const keep = async path => (replies[path] = await read(clinic, path));
  for (const path of [...LISTS, `/operator/payout-batches/${batch.id}/file`]) await keep(path);
  for (const { id } of replies['/patients'].items) {
    await keep(`/session-notes?patient_id=${id}`);
    await keep(`/treatment-plans?patient_id=${id}`);
  }
  for (const { id } of replies['/chat-threads'].items) await keep(`/chat-threads/${id}/messages`);
  for (const path of new Set(JSON.stringify(replies).match(/\/(files|verify)\/[\w-]+/g))) await keep(path);
  return replies;
}

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));
const folder = mkdtempSync(join(tmpdir(), 'telepsych-'));
const clinic = await openKeptClinic(folder, { empty: false });
const replies = await readEverything(clinic, await addRarerRecords(clinic));
const keptAt = clinic.now();
await clinic.stop();

const fileNamed = ending => fileURLToPath(new URL(`${version}.${ending}`, RELEASES));
writeFileSync(fileNamed('json.gz'), gzipSync(JSON.stringify({ keptAt, replies })));
execFileSync('tar', ['-cJf', fileNamed('tar.xz'), '-C', folder, 'database']);
rmSync(folder, { recursive: true });

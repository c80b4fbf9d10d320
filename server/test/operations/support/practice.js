// A clinic with a past, for servers that run as processes of their own.
import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js';
import { createClient } from '#test/client.js';
import { PASSWORD, startClinic } from '#test/clinic.js';
import { query } from '#test/database.js';
import { openSocket } from '#test/socket.js';

const PRICE = 1_000_000_000;
const PAYER = { PAYER_NAME: 'Test Clinic', PAYER_IBAN: 'SA4420000001234567891234' };
const BANK = { holder_name: 'Layla Haddad', iban: 'SA0380000000608010167519', password: PASSWORD };

async function addDoctor(clinic) {
  const [doctor, patient] = [await clinic.provider(), await clinic.patient()];
  const visit = await clinic.book(doctor, { patient, price: PRICE });
  await clinic.pay(visit);
  await clinic.holdSession(doctor, visit);
  const account = await doctor.post('/bank-accounts', BANK);
  await (await clinic.reviewer()).post(`/review/bank-accounts/${account.id}/approve`);
  const [thread] = (await doctor.get('/chat-threads')).items;
  return { id: doctor.id, email: doctor.email, patient, accountId: account.id, threadId: thread.id };
}

/**
 * Two psychiatrists, each with a patient, money to pay out and a session about to begin.
 * Only the demo can move its clock through a week, so it writes the history, and `serve` is then given the database.
 */
export async function preparePractice(storage) {
  const clinic = await startClinic({ env: { DATABASE_URL: '', ...storage } });
  clinic.context.clock.offsetMs = -(7 * DAY + 2 * HOUR);
  const doctors = [await addDoctor(clinic), await addDoctor(clinic)];
  await clinic.advance(-clinic.context.clock.offsetMs / SECOND);
  for (const doctor of doctors)
    doctor.sessionId = (await clinic.book(doctor, { patient: doctor.patient })).id;
  await clinic.stop();
  if (storage.DATABASE_URL)
    await query(storage.DATABASE_URL, "update installation set mode = 'serve', clock_offset_ms = 0");
  return { env: { ...clinic.env, ...PAYER }, doctors, earnedMinor: PRICE * 0.8 };
}

async function tokenOf(url, doctor) {
  if (!(Date.now() < doctor.tokenUntil)) {
    const signIn = await createClient(url).post('/auth/login', { email: doctor.email, password: PASSWORD });
    Object.assign(doctor, { token: signIn.access_token, tokenUntil: Date.now() + 10 * MINUTE });
  }
  return doctor.token;
}

/** The callers of one server. */
export const callersAt = ({ url }, { env }, doctor) => ({
  stranger: createClient(url),
  patientApp: createClient(url, () => env.PATIENT_SERVICE_KEY),
  operator: createClient(url, () => env.OPERATOR_KEY),
  provider: createClient(url, () => tokenOf(url, doctor)),
  async openSignedInSocket() {
    const token = await tokenOf(url, doctor);
    const socket = await openSocket(url);
    socket.send({ type: 'auth', token });
    await receive(socket, 'ready');
    return socket;
  },
});

/** Like `socket.next`, but an error frame is thrown, with its `code`. */
export async function receive(socket, type, matches = () => true) {
  const frame = await socket.next([type, 'error'], next => next.type === 'error' || matches(next));
  if (frame.type === 'error') throw Object.assign(new Error(frame.message), { refusal: frame.code });
  return frame;
}

export const messageFromPatient = doctor => ({
  id: randomUUID(),
  provider_id: doctor.id,
  patient_id: doctor.patient.id,
  body: 'مرحبًا دكتور',
});

/** The medicine is one that no formulary holds, so that no warning asks for a reason. */
export function draftFor(patientId) {
  const id = randomUUID();
  const course = { form: 'tablet', frequency: 'once_daily', duration_days: 30, quantity: 30 };
  const items = [{ name: `Compound ${id.slice(0, 8)}`, dose: '50 mg', ...course }];
  return { id, patient_id: patientId, diagnosis: 'Major depression', items };
}

export async function prescribe(provider, patientId, password = PASSWORD) {
  const { id, revision } = await provider.post('/prescriptions', draftFor(patientId));
  return provider.post(`/prescriptions/${id}/sign`, { password, revision });
}

/** Asserts that the public page vouches for the very file that the provider is given, and gives its hash. */
export async function assertVerifies({ provider, stranger }, prescription) {
  const sha256 = hash('sha256', await provider.get(prescription.pdf_path));
  const record = await stranger.get(new URL(prescription.verify_url).pathname, {
    accept: 'application/json',
  });
  assert.deepEqual([record.status, record.serial, record.sha256], ['valid', prescription.serial, sha256]);
  return sha256;
}

/** Every item of a list or a feed. */
export async function listAll(client, path, cursor) {
  const page = await client.get(`${path}?${new URLSearchParams({ limit: 200, ...(cursor && { cursor }) })}`);
  const more = page.next_cursor && page.items.length > 0;
  return [...page.items, ...(more ? await listAll(client, path, page.next_cursor) : [])];
}

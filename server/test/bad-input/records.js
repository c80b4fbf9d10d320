// Real records for generated requests to name, so that they get past the look-ups.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, SECOND } from '#rules/time.js';
import { SERTRALINE } from '#test/medicines.js';
import { PASSWORD, SAMPLE_PDF } from '../clinic.js';

const BANK = { holder_name: 'Layla Haddad', iban: 'SA0380000000608010167519', password: PASSWORD };
const LEFT_OUT = ['cursor', 'q', 'base_version', 'attachment_name'].map(name => [name, undefined]);

/** A psychiatrist with a patient, a past session and money. Gives `{doctor, known, placeFor}`. */
export async function prepareRecords(clinic) {
  const [doctor, colleague, patient] = [
    await clinic.provider(),
    await clinic.provider(),
    await clinic.patient(),
  ];
  const visit = await clinic.book(doctor, { patient, price: 2_000_000_000 });
  await clinic.pay(visit);
  await clinic.holdSession(doctor, visit);
  await clinic.advance((7 * DAY) / SECOND);
  const account = await doctor.post('/bank-accounts', BANK);
  await (await clinic.reviewer()).post(`/review/bank-accounts/${account.id}/approve`);
  const [thread] = (await doctor.get('/chat-threads')).items;

  let hours = 0;
  const soon = () => new Date(clinic.now().getTime() + 30 * DAY + hours++ * HOUR).toISOString();
  const known = () => ({
    ...Object.fromEntries(LEFT_OUT),
    ...SERTRALINE,
    ...BANK,
    id: randomUUID(),
    provider_id: doctor.id,
    to_provider_id: colleague.id,
    patient_id: patient.id,
    session_id: visit.id,
    thread_id: thread.id,
    bank_account_id: account.id,
    email: `${randomUUID()}@example.com`,
    new_password: PASSWORD,
    payment_ref: randomUUID(),
    amount_minor: 20_000,
    overrides: [],
    start_time: '09:00',
    end_time: '12:00',
    from: soon(),
    to: soon(),
    starts_at: soon(),
    ends_at: soon(),
  });

  const book = () => clinic.book(doctor, { patient, inMinutes: 60 * ++hours });
  const draft = () =>
    doctor.post('/prescriptions', {
      patient_id: patient.id,
      diagnosis: 'Depression',
      items: [{ ...SERTRALINE, name: randomUUID() }],
    });
  const signed = async () =>
    doctor.post(`/prescriptions/${(await draft()).id}/sign`, { password: PASSWORD, revision: 1 });
  const payout = () => doctor.post('/payouts', { ...known(), currency: 'SAR' });
  const licence = async () => ({
    licence_doc_path: (await clinic.stranger.upload('licence', SAMPLE_PDF)).path,
  });
  const inPath = make => async () => ({ param: (await make()).id });
  async function asSomeoneElse() {
    const caller = await clinic.provider();
    return { caller, fields: { email: caller.email, ...(await licence()) } };
  }
  async function paidSession() {
    const [session, fields] = [await book(), { payment_ref: randomUUID() }];
    await clinic.pay(session, fields);
    return { param: session.id, fields };
  }
  async function openSlot() {
    const provider = await clinic.provider();
    await provider.post('/availability-rules', {
      ...known(),
      weekday: 1,
      session_minutes: 30,
      price_minor: 100,
    });
    const range = new URLSearchParams({
      from: soon(),
      to: new Date(Date.parse(soon()) + 8 * DAY).toISOString(),
    });
    const { items } = await clinic.patientApp.get(`/patient-service/providers/${provider.id}/slots?${range}`);
    return { fields: { provider_id: provider.id, starts_at: items[0].starts_at } };
  }
  async function resetCode() {
    const { id, email } = await clinic.pendingProvider();
    return { fields: { email, ...(await clinic.operator.post(`/operator/providers/${id}/reset-code`)) } };
  }
  async function batch() {
    await payout();
    return clinic.operator.post('/operator/payout-batches');
  }
  async function heldSession() {
    const caller = await clinic.provider();
    const { id } = await clinic.holdSession(caller, await clinic.book(caller), 5);
    return { caller, fields: { session_id: id } };
  }
  const note = await doctor.post('/session-notes', { session_id: visit.id, text: 'Seen', risk: 'none' });

  // The first match gives a route its `param`, `fields` or `caller`.
  const places = [
    [/^POST \/(me|deletion-requests|bank-accounts|availability-rules$)/, asSomeoneElse],
    [/register/, async () => ({ fields: await licence() })],
    [/confirm/, resetCode],
    [/login|reset$/, () => ({ fields: { email: colleague.email } })],
    [/licences\/:/, inPath(clinic.pendingProvider)],
    [/bank-accounts\/:/, inPath(() => colleague.post('/bank-accounts', BANK))],
    [/operator\/providers\/:/, () => ({ param: colleague.id })],
    [/providers\/:/, () => ({ param: doctor.id })],
    [/patients\/:/, () => ({ param: patient.id })],
    [/chat-threads\/:/, () => ({ param: thread.id })],
    [/POST \/patient-service\/sessions$/, openSlot],
    [/refund/, paidSession],
    [/sessions\/:/, inPath(book)],
    [/session-notes\/:/, () => ({ param: note.id })],
    [/POST \/session-notes/, heldSession],
    [
      /POST \/treatment-plans/,
      async () => ({
        fields: { patient_id: (await clinic.book(doctor, { inMinutes: 60 * ++hours })).patient_id },
      }),
    ],
    [/void|fhir/, inPath(signed)],
    [/verify/, async () => ({ param: (await signed()).verify_url.split('/').at(-1) })],
    [/prescriptions\/:/, inPath(draft)],
    [/payouts\/:/, inPath(payout)],
    [/batches\/:/, inPath(batch)],
    [/statements/, () => ({ param: clinic.now().toISOString().slice(0, 7) })],
    [/./, () => ({ param: randomUUID() })],
  ];
  const placeFor = ({ method, url }) => places.find(([pattern]) => pattern.test(`${method} ${url}`))[1]();
  return { doctor, patient, known, placeFor };
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, dateIn, SECOND } from '#rules/time.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';

const clinic = clinicForTests();

async function prepare(senderFields) {
  const [sender, colleague] = [await clinic.provider(senderFields), await clinic.provider()];
  const birthDate = `${clinic.now().getUTCFullYear() - 31}-01-01`;
  const patient = await clinic.patient({ birth_date: birthDate, allergies: 'Penicillin' });
  await clinic.book(sender, { patient });
  const referral = {
    id: randomUUID(),
    to_provider_id: colleague.id,
    patient_id: patient.id,
    note: 'For CBT',
  };
  return { sender, colleague, patient, referral };
}

test('a referral shows the colleague a name, an age and the note, and opens no record', async () => {
  const { sender, colleague, patient, referral } = await prepare({ full_name: 'Huda Nasser' });
  const socket = await clinic.socketOf(colleague);
  const { created_at: sentAt } = await sender.post('/referrals', referral);
  await socket.next('changed', ({ resources }) => resources.includes('referrals'));
  await socket.close();

  assert.deepEqual((await colleague.get('/referrals')).items, [
    {
      ...referral,
      from_provider_id: sender.id,
      from_provider_name: 'Huda Nasser',
      patient_name: 'Omar Farouk',
      patient_age: 31,
      created_at: sentAt,
    },
  ]);
  assert.deepEqual((await (await clinic.provider()).get('/referrals')).items, []);
  await assertRefused(colleague.send('GET', `/patients/${patient.id}`), 404, 'not_found');
  const passedOn = { ...referral, id: randomUUID(), to_provider_id: sender.id };
  await assertRefused(colleague.send('POST', '/referrals', passedOn), 404, 'not_found');

  const trail = await clinic.db
    .selectFrom('audit_trail')
    .select(['actor', 'action'])
    .where('action', 'like', 'referral%')
    .orderBy('id')
    .execute();
  assert.deepEqual(trail, [
    { actor: sender.id, action: 'referral.sent' },
    { actor: colleague.id, action: 'referrals.read' },
  ]);
});

test('a repeat is one referral, and other content under its id is refused', async () => {
  const { sender, colleague, referral } = await prepare();
  const [first, second] = await Promise.all([1, 2].map(() => sender.post('/referrals', referral)));
  assert.deepEqual(second, first);
  await assertRefused(sender.send('POST', '/referrals', { ...referral, note: 'Other' }), 409, 'id_reused');
  assert.equal((await colleague.get('/referrals')).items.length, 1);
});

test('a referral needs a note and a practising colleague', async () => {
  const { sender, referral } = await prepare();
  const refer = change => sender.send('POST', '/referrals', { ...referral, ...change });
  await assertRefused(refer({ note: '  ' }), 400, 'invalid_input');
  await assertRefused(refer({ to_provider_id: sender.id }), 422, 'referral_to_self');
  for (const { id } of [await clinic.pendingProvider(), await clinic.reviewer(), { id: randomUUID() }])
    await assertRefused(refer({ to_provider_id: id }), 422, 'colleague_not_practising');
});

test('a suspended provider hands patients on, and takes none', async () => {
  const expiry = dateIn(clinic.now().getTime() + DAY, 'Asia/Riyadh');
  const { sender, colleague, patient, referral } = await prepare({ licence_expiry: expiry });
  await clinic.book(colleague, { patient });
  await clinic.advance((2 * DAY) / SECOND);
  await sender.post('/referrals', referral);
  const back = { ...referral, id: randomUUID(), to_provider_id: sender.id };
  await assertRefused(colleague.send('POST', '/referrals', back), 422, 'colleague_not_practising');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { transact } from '#platform/database/transact.js';
import { react } from '#platform/reactions.js';
import { deliver, refusalOf, startChat } from '../../test/chatting.js';
import { assertRefused } from '../../test/client.js';
import { clinicForTests, SAMPLE_PDF } from '../../test/clinic.js';

const clinic = clinicForTests();
const attachmentBy = async sender => ({
  attachment_path: (await sender.upload('attachment', SAMPLE_PDF)).path,
});
const statusFor = async (reader, file) => (await reader.send('GET', file.attachment_path)).status;
const postAsPatient = body => clinic.patientApp.send('POST', '/patient-service/messages', body);

async function begin() {
  const provider = await clinic.provider();
  return { provider, chat: await startChat(clinic, provider), socket: await clinic.socketOf(provider) };
}

test('an attachment may stand alone, and only the two sides read it', async () => {
  const { provider, chat, socket } = await begin();
  const [sent, received] = [await attachmentBy(provider), await attachmentBy(clinic.patientApp)];
  assert.deepEqual(
    [await statusFor(clinic.patientApp, sent), await statusFor(provider, received)],
    [404, 404],
  );

  const frame = chat.frame(undefined, { ...sent, attachment_name: 'Sleep diary.pdf' });
  const message = await deliver(socket, frame);
  assert.deepEqual(
    [message.body, message.attachment_name, message.attachment_type, message.attachment_size],
    ['', 'Sleep diary.pdf', 'application/pdf', SAMPLE_PDF.length],
  );
  assert.deepEqual(await deliver(socket, frame), message);
  await chat.patientSays('Filled in', received);

  const colleague = await clinic.provider();
  await clinic.book(colleague, { patient: chat.patient });
  const readers = [provider, clinic.patientApp, colleague, await clinic.reviewer()];
  for (const file of [sent, received]) {
    assert.deepEqual(await Promise.all(readers.map(reader => statusFor(reader, file))), [200, 200, 404, 404]);
  }
});

test("a message cannot take someone else's file, or one from another patient's thread", async () => {
  const { provider, chat, socket } = await begin();
  const other = await startChat(clinic, provider, { inMinutes: 60 });
  const ofOtherThread = await attachmentBy(clinic.patientApp);
  await other.patientSays('', ofOtherThread);

  const licence = { attachment_path: provider.licence_doc_path };
  for (const file of [ofOtherThread, licence, await attachmentBy(clinic.patientApp)]) {
    assert.equal(await refusalOf(socket, chat.frame('', file)), 'file_unavailable');
  }
  for (const file of [ofOtherThread, licence, await attachmentBy(provider)]) {
    await assertRefused(postAsPatient({ ...chat.pair, ...file }), 422, 'file_unavailable');
  }
  assert.deepEqual(await chat.messages(), []);
});

test('a closed account receives no messages, though a repeat still gets its receipt', async () => {
  const { provider, chat } = await begin();
  const earlier = await chat.patientSays('Before');
  await clinic.db
    .updateTable('providers')
    .set({ closed_at: clinic.now() })
    .where('id', '=', provider.id)
    .execute();

  await assertRefused(postAsPatient({ ...chat.pair, body: 'After' }), 409, 'chat_closed');
  await assertRefused(
    postAsPatient({ ...chat.pair, ...(await attachmentBy(clinic.patientApp)) }),
    409,
    'chat_closed',
  );
  assert.deepEqual(await chat.patientSays('Before', { id: earlier.id }), earlier);
});

test("erasing a provider removes their chats, files and every copy of their text, and nobody else's", async () => {
  const [erased, kept] = [await begin(), await begin()];
  const files = [await attachmentBy(erased.provider), await attachmentBy(clinic.patientApp)];
  await deliver(erased.socket, erased.chat.frame('MARKER', { ...files[0], attachment_name: 'MARKER.pdf' }));
  await erased.chat.patientSays('MARKER', files[1]);
  await deliver(kept.socket, kept.chat.frame('Stays'));
  const eventsBefore = await clinic.events();

  await transact(clinic.context, tx => react(tx, 'provider.erased', { id: erased.provider.id }));

  assert.deepEqual([await erased.chat.messages(), await kept.chat.bodies()], [[], ['Stays']]);
  for (const file of files) assert.equal(await statusFor(clinic.patientApp, file), 404);
  const events = await clinic.events();
  assert.equal(events.length, eventsBefore.length);
  assert.doesNotMatch(JSON.stringify(events), /MARKER/);
  assert.match(JSON.stringify(events), /Stays/);
  await assertRefused(postAsPatient({ ...erased.chat.pair, body: 'Hello?' }), 404, 'not_found');
});

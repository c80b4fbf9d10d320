import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { deliver, refusalOf, startChat } from '../../test/chatting.js';
import { assertRefused } from '../../test/client.js';
import { clinicForTests } from '../../test/clinic.js';

const clinic = clinicForTests();
const range = length => Array.from({ length }, (_, index) => index + 1);
const postAsPatient = body => clinic.patientApp.send('POST', '/patient-service/messages', body);

async function begin() {
  const provider = await clinic.provider();
  return { provider, chat: await startChat(clinic, provider), socket: await clinic.socketOf(provider) };
}

test('the first booking opens one thread, and nobody else can write in it', async () => {
  const { provider, chat } = await begin();
  await clinic.book(provider, { patient: chat.patient, inMinutes: 60 });
  const { items } = await provider.get('/chat-threads');
  assert.deepEqual(
    items.map(thread => [thread.id, thread.patient_name, thread.last_message, thread.provider_unread]),
    [[chat.id, 'Omar Farouk', null, 0]],
  );

  const other = await clinic.provider();
  const socket = await clinic.socketOf(other);
  assert.equal(await refusalOf(socket, chat.frame('Hello')), 'not_found');
  assert.equal(await refusalOf(socket, { type: 'message.read', id: 'a', thread_id: chat.id }), 'not_found');
  await assertRefused(other.send('GET', `/chat-threads/${chat.id}`), 404, 'not_found');
  await assertRefused(other.send('GET', `/chat-threads/${chat.id}/messages`), 404, 'not_found');
  await assertRefused(postAsPatient({ ...chat.pair, provider_id: other.id, body: 'Hi' }), 404, 'not_found');
});

test("a message reaches the provider's other devices and the patient app", async () => {
  const { provider, chat, socket } = await begin();
  const tablet = await clinic.socketOf(provider);
  const message = await deliver(socket, chat.frame('  How was "the" week?\\ 🙂 '));
  assert.equal(message.body, 'How was "the" week?\\ 🙂');
  assert.deepEqual((await tablet.next('message.new')).message, message);
  assert.deepEqual(await chat.messages(), [message]);
  const event = (await clinic.events()).find(({ data }) => data.message_id === message.id);
  assert.deepEqual([event.type, event.data.body], ['message.sent', message.body]);

  const answer = await chat.patientSays('Better');
  const frame = await socket.next('message.new');
  assert.deepEqual([frame.message, frame.progress.provider_unread], [answer, 1]);
  assert.deepEqual((await chat.progress()).last_message, answer);
});

test('a repeat gets the same receipt, and the same id with other content is refused', async () => {
  const { provider, chat, socket } = await begin();
  const frame = chat.frame('Once');
  assert.deepEqual(await deliver(socket, frame), await deliver(socket, frame));
  assert.equal(await refusalOf(socket, { ...frame, body: 'Twice' }), 'id_reused');
  const elsewhere = await startChat(clinic, provider, { inMinutes: 60 });
  assert.equal(await refusalOf(socket, { ...frame, thread_id: elsewhere.id }), 'id_reused');
  await assertRefused(postAsPatient({ ...chat.pair, id: frame.id, body: 'Once' }), 409, 'id_reused');

  const id = randomUUID();
  const copies = await Promise.all(range(10).map(() => chat.patientSays('At once', { id })));
  assert.deepEqual(new Set(copies.map(copy => copy.seq)), new Set([2]));
  assert.deepEqual(await chat.bodies(), ['Once', 'At once']);
  assert.equal((await chat.progress()).provider_unread, 1);
});

test('a message needs text of at most 2,000 characters, or an attachment', async () => {
  const { chat, socket } = await begin();
  for (const body of ['', ' \n ', 'ع'.repeat(2001), 'a\0b', 7]) {
    assert.equal(await refusalOf(socket, chat.frame(body)), 'invalid_input');
    const error = await assertRefused(postAsPatient({ ...chat.pair, body }), 400, 'invalid_input');
    assert.deepEqual(Object.keys(error.fields), ['body']);
  }
  assert.equal((await deliver(socket, chat.frame('ع'.repeat(2000)))).seq, 1);
});

test('both sides see one order when they write at the same instant', async t => {
  const { provider, chat, socket } = await begin();
  const instant = clinic.now();
  t.mock.method(clinic.context.clock, 'now', () => instant);
  for (const number of range(29)) socket.send(chat.frame(`provider ${number}`));
  await Promise.all([
    deliver(socket, chat.frame('provider 30')),
    ...range(30).map(number => chat.patientSays(`patient ${number}`)),
    ...range(5).map(() => chat.patientReads()),
  ]);

  const { items } = await provider.get(`/chat-threads/${chat.id}/messages?limit=200`);
  assert.deepEqual(await chat.messages(), items);
  assert.deepEqual(
    items.map(message => message.seq),
    range(60),
  );
  const own = items.filter(message => message.sender_role === 'provider');
  assert.deepEqual(
    own.map(message => message.body),
    range(30).map(number => `provider ${number}`),
  );
  const thread = await chat.progress();
  assert.equal(thread.provider_unread, 30);
  assert.equal(thread.patient_unread, own.filter(message => !message.read_at).length);
});

test('read marks travel both ways, cover only what was seen, and never move back', async () => {
  const { provider, chat, socket } = await begin();
  await chat.patientSays('One');
  await deliver(socket, chat.frame('Two'));
  await chat.patientSays('Three');
  const readFlags = async () => (await chat.messages()).map(message => message.read_at !== null);
  const unreadThreads = async () => (await provider.get('/chat-threads/unread')).items.map(({ id }) => id);
  async function read(fields) {
    socket.send({ type: 'message.read', thread_id: chat.id, ...fields });
    return (await socket.next('message.read')).progress.provider_unread;
  }

  assert.equal(await read({ up_to_seq: 2 }), 1);
  assert.equal(await read({ up_to_seq: 0 }), 1);
  assert.deepEqual([await readFlags(), await unreadThreads()], [[true, false, false], [chat.id]]);
  assert.equal(await read(), 0);
  assert.deepEqual(await unreadThreads(), []);
  const marks = (await clinic.events()).filter(
    e => e.type === 'message.read' && e.data.thread_id === chat.id,
  );
  assert.deepEqual(
    marks.map(({ data }) => data.up_to_seq),
    [2, 3],
  );

  await chat.patientReads({ up_to_seq: 99 });
  const mark = await socket.next('message.read');
  assert.deepEqual([mark.reader_role, mark.up_to_seq, await readFlags()], ['patient', 3, [true, true, true]]);
});

test('threads are paged by latest activity and searched by name; messages are paged backwards', async () => {
  const { provider, chat } = await begin();
  const ahmad = await startChat(clinic, provider, { patient: { full_name: 'أَحمد سالم' }, inMinutes: 60 });
  for (const number of range(5)) await chat.patientSays(`${number}`);
  const listed = (page, field) => page.items.map(item => item[field]);

  const first = await provider.get('/chat-threads?limit=1');
  const second = await provider.get(`/chat-threads?limit=1&cursor=${first.next_cursor}`);
  assert.deepEqual([listed(first, 'id'), listed(second, 'id')], [[chat.id], [ahmad.id]]);
  assert.deepEqual(listed(await provider.get('/chat-threads?q=احمد'), 'id'), [ahmad.id]);
  assert.deepEqual((await provider.get('/chat-threads?q=nobody')).items, []);

  const older = await provider.get(`/chat-threads/${chat.id}/messages?order=desc&limit=2&before_seq=4`);
  assert.deepEqual(listed(older, 'body'), ['3', '2']);
});

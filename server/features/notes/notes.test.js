import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';

const clinic = clinicForTests();
const noteOn = (session, fields) => ({
  id: randomUUID(),
  session_id: session.id,
  text: 'Calm',
  risk: 'none',
  ...fields,
});

test("a note is submitted once, takes addenda, and is its author's alone", async () => {
  const [author, colleague, patient] = [
    await clinic.provider(),
    await clinic.provider(),
    await clinic.patient(),
  ];
  const session = await clinic.book(author, { patient });
  await clinic.book(colleague, { patient, inMinutes: 60 });
  const note = noteOn(session, { text: 'ن'.repeat(20_000), mood: 4 });
  for (const bad of [{ text: `${note.text}x` }, { mood: 11 }, { risk: undefined }])
    await assertRefused(author.send('POST', '/session-notes', { ...note, ...bad }), 400, 'invalid_input');
  await assertRefused(colleague.send('POST', '/session-notes', note), 404, 'not_found');

  assert.deepEqual(await author.post('/session-notes', note), await author.post('/session-notes', note));
  await assertRefused(author.send('POST', '/session-notes', noteOn(session)), 409, 'note_locked');
  const addenda = `/session-notes/${note.id}/addenda`;
  assert.equal((await author.post(addenda, { text: 'Phoned' })).addenda[0].text, 'Phoned');
  await assertRefused(colleague.send('POST', addenda, { text: 'Phoned' }), 404, 'not_found');
  assert.deepEqual((await colleague.get(`/session-notes?patient_id=${patient.id}`)).items, []);
});

test('high risk pins until a later session has a lower risk', async () => {
  const [provider, patient] = [await clinic.provider(), await clinic.patient()];
  async function pinnedAfter(inMinutes, risk) {
    await provider.post(
      '/session-notes',
      noteOn(await clinic.book(provider, { patient, inMinutes }), { risk }),
    );
    return (await provider.get(`/patients/${patient.id}`)).pinned;
  }
  assert.equal(await pinnedAfter(60, 'high'), true);
  assert.equal(await pinnedAfter(5, 'none'), true);
  assert.equal(await pinnedAfter(120, 'low'), false);
});

test('notes written at once, in either order, leave the pin to the latest session', async () => {
  const [provider, patient] = [await clinic.provider(), await clinic.patient()];
  const sessions = [];
  for (let hour = 0; hour < 8; hour++)
    sessions.push(await clinic.book(provider, { patient, inMinutes: hour * 60 }));
  const riskOf = session => (session === sessions.at(-1) ? 'high' : 'none');
  const submit = session =>
    provider.post('/session-notes', { session_id: session.id, text: 'Seen', risk: riskOf(session) });
  await Promise.all(sessions.toReversed().map(submit));
  assert.equal((await provider.get(`/patients/${patient.id}`)).pinned, true);

  await provider.get(`/session-notes?patient_id=${patient.id}`);
  const trail = await clinic.db
    .selectFrom('audit_trail')
    .select('action')
    .where('actor', '=', provider.id)
    .execute();
  const count = wanted => trail.filter(({ action }) => action === wanted).length;
  assert.deepEqual([count('note.submitted'), count('notes.read')], [8, 1]);
});

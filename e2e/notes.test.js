import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noteRefusals } from '#rules/notes/refusals.js';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES } from './support/browser.js';
import { waitUntilStored } from './support/device.js';
import { openAppOnLink } from './support/link.js';
import { notesOf, openNotes, submitNote, typedIn } from './support/notes.js';
import { eventually } from './support/waiting.js';

const clinic = clinicForTests();

async function startVisit(context, language = 'en') {
  const provider = await clinic.provider();
  const session = await clinic.book(provider);
  const app = await openAppOnLink(context, clinic, { language, as: provider });
  await app.see(session.patient_name);
  return { provider, session, app, t: app.t };
}

const goHome = async app => {
  await app.tap(app.t('back'));
  await app.tap(app.t('back'));
};

for (const language of LANGUAGES) {
  test(`a 20,000-character draft survives a reload and a 401, then locks (${language})`, async context => {
    const { provider, session, app, t } = await startVisit(context, language);
    const text = `${'مزاج low. '.repeat(1999)}Last words`;
    await openNotes(app);
    await app.fill(t('notes:text'), text);
    await app.tap(t('notes:risks.low'), 'radio');
    await app.picture('note');
    await app.page.reload();
    await openNotes(app);
    assert.equal(await typedIn(app, 'notes:text'), text);

    const password = 'another long password';
    await provider.post('/me/password', { password: provider.password, new_password: password });
    await app.see(t('account:welcome.lapsed'));
    await app.signIn({ ...provider, password });
    await openNotes(app);
    await app.tap(t('notes:submit'));
    await app.fill(t('notes:addendum'), 'Phoned his sister');
    await app.tap(t('notes:addAddendum'));
    await app.see(t('notes:addendumAt', { time: '' }));
    assert.equal(await app.control(t('notes:text'), 'textbox').count(), 0);

    const [note] = await notesOf(provider, session);
    assert.deepEqual([note.text, note.risk, note.addenda[0].text], [text, 'low', 'Phoned his sister']);
  });

  test(`a refused note is shown, and its text becomes an addendum (${language})`, async context => {
    const { provider, session, app, t } = await startVisit(context, language);
    app.link.cut();
    await openNotes(app);
    await submitNote(app, 'Written on the train');
    await app.see(t('notes:queuedHint'));
    await app.picture('note-queued');
    await goHome(app);
    await provider.post('/session-notes', { session_id: session.id, text: 'From the tablet', risk: 'none' });

    app.link.restore();
    await app.see(t('notes:failedBanner'));
    await app.picture('note-banner');
    await app.tap(t('notes:review'));
    await app.see(noteRefusals.note_locked().textIn(language));
    await app.see('Written on the train');
    await app.see('From the tablet');
    await app.picture('note-refused');
    await app.tap(t('notes:reopenAsAddendum'));
    await app.tap(t('notes:addAddendum'));
    await app.see(t('notes:addendumAt', { time: '' }));
    assert.equal((await notesOf(provider, session))[0].addenda[0].text, 'Written on the train');
  });
}

test('offline, high risk reminds and pins at once, and the note arrives once after a relaunch', async context => {
  const { provider, session, app, t } = await startVisit(context);
  await clinic.book(provider, { patient: await clinic.patient({ full_name: 'Adam Aziz' }), inMinutes: 3000 });
  const firstPatient = () => app.page.getByText(/Adam Aziz|Omar Farouk/).filter({ visible: true });
  await app.tab('Patients');
  await app.see('Adam Aziz');
  await app.tab('Today');

  app.link.cut();
  await openNotes(app);
  await app.tap(t('notes:risks.high'), 'radio');
  await app.see(t('notes:reminder.title'));
  await submitNote(app, 'Has a plan', 'high');
  await app.see(t('notes:queuedHint'));
  await goHome(app);
  await app.tab('Patients');
  await app.see('Adam Aziz');
  assert.equal(await firstPatient().last().innerText(), 'Adam Aziz');

  await app.page.reload();
  await app.see(t('offline'));
  assert.deepEqual(await notesOf(provider, session), []);
  app.link.restore();
  await app.see(t('notes:submitted'));
  assert.deepEqual(
    (await notesOf(provider, session)).map(note => note.text),
    ['Has a plan'],
  );
  const [first] = (await provider.get('/patients')).items;
  assert.deepEqual([first.id, first.pinned], [session.patient_id, true]);
});

test('a note whose receipts are lost fails after three attempts, and Retry leaves one note', async context => {
  const { provider, session, app, t } = await startVisit(context);
  let attempts = 0;
  await app.page.route('**/session-notes', async route => {
    await route.fetch();
    await (++attempts <= 3 ? route.abort() : route.continue());
  });
  await openNotes(app);
  await submitNote(app, 'Calm');
  await app.see(t('notes:failed'));
  assert.equal(attempts, 3);
  await app.tap(t('retry'));
  await app.see(t('notes:submitted'));
  assert.equal((await notesOf(provider, session)).length, 1);
});

test('a queued note outlasts a 401, and waits for its own author', async context => {
  const { provider, session, app, t } = await startVisit(context);
  const [colleague, password] = [await clinic.provider(), 'another long password'];
  app.link.cut();
  await openNotes(app);
  await submitNote(app, 'Mine alone');
  await waitUntilStored(app, provider, 'outbox', 'Mine alone');
  await provider.post('/me/password', { password: provider.password, new_password: password });
  app.link.restore();
  await app.see(t('account:welcome.lapsed'));

  const posted = [];
  app.page.on('request', request => request.url().endsWith('/session-notes') && posted.push(request));
  await app.signIn(colleague);
  await app.see(t('today:empty'));
  assert.equal(await app.page.getByText(session.patient_name).count(), 0);
  await colleague.post('/me/password', { password: colleague.password, new_password: password });
  await app.see(t('account:welcome.lapsed'));
  assert.equal(posted.length, 0);

  await app.signIn({ ...provider, password });
  await eventually(async () => (await notesOf(provider, session))[0]?.text, 'Mine alone');
});

test('a note over the limit says so as it is typed, and its last key is kept on leaving at once', async context => {
  const provider = await clinic.provider();
  await clinic.book(provider);
  const app = await openAppOnLink(context, clinic, { as: provider });
  const field = app.control(app.t('notes:text'), 'textbox');
  await openNotes(app);
  await field.fill('a'.repeat(20_001));
  await field.and(app.page.locator('[aria-invalid=true]')).waitFor();
  await field.fill('Stop');

  const back = await app.control(app.t('back')).elementHandle();
  await field.evaluate((input, button) => {
    document.execCommand('insertText', false, ' lithium');
    button.click();
  }, back);
  await app.tap(app.t('notes:open'));
  assert.equal(await typedIn(app, 'notes:text'), 'Stop lithium');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';

const clinic = clinicForTests();

for (const language of LANGUAGES) {
  test(`Acceptance check 9: an edit makes version 2 active, and keeps version 1 (${language})`, async context => {
    const [provider] = (await clinic.stranger.post('/demo/checks/9')).sign_ins;
    const app = await openApp(clinic, { language, as: provider });
    context.after(app.close);
    const { t } = app;
    const row = (version, state) =>
      app.control(new RegExp(`${t('plans:version', { version })}[^]*\\s${t(state)}`));
    await app.tab('Patients');
    await app.tapText(t('patients:sex.male'));
    await app.tap(t('plans:edit'));
    await app.fill(t('plans:diagnosis'), 'Panic disorder');
    await app.tap(t('plans:addGoal'));
    await app.fill(t('plans:goal'), 'Ride the metro');
    await app.fill(t('plans:targetDate'), '2030-01-15');
    await app.picture('plan-editor');
    await app.tap(t('plans:save', { version: 2 }));

    await row(2, 'plans:active').click();
    await app.see('Ride the metro');
    await app.picture('plan');
    await app.tap(t('close'));
    await row(1, 'plans:inactive').click();
    await app.see('Generalised anxiety disorder');
  });

  test(`a long draft survives a reload, and high risk reminds and pins (${language})`, async context => {
    const provider = await clinic.provider();
    const session = await clinic.book(provider);
    const app = await openApp(clinic, { language, as: provider });
    context.after(app.close);
    const { t } = app;
    async function openNotes() {
      await app.tab('Patients');
      await app.tapText(t('patients:sex.male'));
      await app.tapText(t('sessions:status.booked'));
      await app.tap(t('notes:open'));
    }
    const text = 'Low mood. '.repeat(2000).replace(/ $/, '.');
    await openNotes();
    await app.fill(t('notes:text'), text);
    await app.tap(t('notes:risks.high'), 'radio');
    await app.see(t('notes:reminder.title'));
    await app.picture('note');
    // Drafts are written to storage shortly after the last keystroke.
    await app.page.waitForTimeout(1200);
    await app.page.reload();
    await openNotes();
    await app.tap(t('notes:submit'));
    await app.fill(t('notes:addendum'), 'Phoned his sister');
    await app.tap(t('notes:addAddendum'));
    await app.see(t('notes:addendumAt', { time: '' }));

    const [note] = (await provider.get(`/session-notes?patient_id=${session.patient_id}`)).items;
    assert.deepEqual([note.text, note.risk, note.addenda[0].text], [text, 'high', 'Phoned his sister']);
    assert.equal((await provider.get('/patients')).items[0].pinned, true);
  });
}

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
}

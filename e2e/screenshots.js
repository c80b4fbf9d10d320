// Makes the README's pictures from the demo's sample clinic.
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';

const clinic = clinicForTests({ empty: false });

for (const language of LANGUAGES) {
  test(`pictures (${language})`, async context => {
    const app = await openApp(clinic, { language, as: clinic.signIns[0] });
    context.after(app.close);
    await app.see(app.t('today:next'));
    await app.picture('today');
    await app.tab('Finances');
    await app.see(/SAR/);
    await app.picture('finances');
    await app.tab('Patients');
    await app.tapText(app.t('patients:sex.female'));
    await app.control(app.t('prescriptions:new')).waitFor();
    await app.picture('patient');
  });
}

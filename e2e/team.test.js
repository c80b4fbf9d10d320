import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';

const clinic = clinicForTests();

const CAST = {
  en: {
    sender: 'Huda Nasser',
    colleague: 'Karim Mansour',
    patient: 'Salma Idris',
    note: 'Stable on sertraline 50 mg. Please assess for CBT within a month.',
    age: '30 years',
  },
  ar: {
    sender: 'هدى ناصر',
    colleague: 'كريم منصور',
    patient: 'سلمى إدريس',
    note: 'حالتها مستقرة على العلاج. أرجو تقييمها للعلاج المعرفي السلوكي خلال شهر.',
    age: /30 (سنة|عامًا)/,
  },
};

async function openTeam(context, options) {
  const app = await openApp(clinic, options);
  context.after(app.close);
  await app.tap(app.t('menu'));
  await app.tap(app.t('places.Team'));
  return app;
}

for (const language of LANGUAGES) {
  test(`a referral reaches the colleague's open Team screen (${language})`, async context => {
    const cast = CAST[language];
    const sender = await clinic.provider({ full_name: cast.sender });
    const colleague = await clinic.provider({ full_name: cast.colleague, specialty: 'psychologist' });
    const birthDate = `${clinic.now().getUTCFullYear() - 30}-01-01`;
    await clinic.book(sender, {
      patient: await clinic.patient({ full_name: cast.patient, birth_date: birthDate }),
    });
    await clinic.book(sender, { inMinutes: 60 });

    const theirs = await openTeam(context, { language, as: colleague });
    const { t } = theirs;
    await theirs.tap(t('team:lists.received'), 'radio');
    await theirs.see(t('team:received.empty'));

    const app = await openTeam(context, { language, as: sender });
    await app.see(t('team:you'));
    await app.picture('team');
    await app.fill(t('team:search'), t('specialty.psychologist'));
    await app.page.getByText(t('team:you'), { exact: true }).waitFor({ state: 'detached' });
    await app.tap(t('team:referTo', { name: cast.colleague }));
    await app.fill(t('team:form.note'), cast.note);
    await app.tap(t('team:form.send'));
    await app.control(t('team:form.patient')).locator('../..').getByRole('alert').waitFor();

    await app.tap(t('team:form.patient'));
    await app.picture('referral-patients');
    await app.page.getByRole('dialog').getByText(cast.patient).click();
    await app.picture('referral-form');
    await app.tap(t('team:form.send'));
    await app.see(t('team:form.sent'));

    await theirs.see(cast.note);
    await theirs.see(cast.patient);
    await theirs.see(cast.age);
    await theirs.picture('referrals-received');
    assert.deepEqual((await colleague.get('/patients')).items, []);
  });
}

test('a reviewer with no licence has Team and Settings, and is not listed', async context => {
  await clinic.provider({ full_name: 'Nadia Aziz' });
  const reviewer = await clinic.reviewer();
  const app = await openTeam(context, { as: reviewer });
  const { page, t } = app;
  await app.see('Nadia Aziz');
  assert.equal(await page.getByText(reviewer.full_name).count(), 0);
  assert.equal(await page.getByText(t('team:refer'), { exact: true }).count(), 0);
  assert.equal(await page.getByText(t('team:lists.received')).count(), 0);

  await app.tap(t('back'));
  await app.tap(t('menu'));
  await app.tap(t('places.Settings'));
  await app.see(t('settings:reviewer'));
  await app.picture('settings-reviewer');
  assert.equal(await app.control(t('settings:bankAccount')).count(), 0);
});

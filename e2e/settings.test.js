import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp, translator } from './support/browser.js';

const clinic = clinicForTests();

async function open(context, options) {
  const app = await openApp(clinic, options);
  context.after(app.close);
  return app;
}

async function goToSettings(app) {
  await app.tap(app.t('menu'));
  await app.tap(app.t('places.Settings'));
}

const switchReads = (app, checked) =>
  app.page.getByRole('switch', { name: app.t('settings:reminders.title'), checked }).waitFor();

for (const language of LANGUAGES) {
  test(`a new name waits for review, where the change stands out (${language})`, async context => {
    const provider = await clinic.provider({ specialty: 'psychologist' });
    const name = `Layla Mansour ${language.toUpperCase()}`;
    const app = await open(context, { language, as: provider, permissions: ['notifications'] });
    const { t } = app;
    await goToSettings(app);
    await app.see(provider.email);
    await app.picture('settings');
    await app.tapText(t('settings:reviewedDetails'));
    await app.fill(t('account:licence.fullName'), name);
    await app.tap(t('specialty.psychiatrist'), 'radio');
    await app.picture('licence-form');
    await app.tap(t('account:licence.submit'));
    await app.see(t('settings:waitingForReview'));
    const waiting = await provider.get('/me');
    assert.deepEqual([waiting.full_name, waiting.specialty], [provider.full_name, 'psychologist']);

    const desk = await open(context, { language, as: await clinic.reviewer() });
    await desk.tapText(name);
    await desk.see(new RegExp(`${t('specialty.psychologist')}.*${t('specialty.psychiatrist')}`));
    await desk.picture('licence-review-changes');
    await desk.tap(t('review:approve'));
    await desk.tap(t('review:approveConfirm'));
    await app.see(name);
  });
}

test('language, time zone, bank account and password', async context => {
  const provider = await clinic.provider();
  const app = await open(context, { as: provider });
  const { page, t } = app;
  await goToSettings(app);

  const saved = page.waitForResponse(
    reply => reply.url().endsWith('/me') && reply.request().method() === 'POST',
  );
  await app.tap('العربية', 'radio');
  await app.see(translator('ar')('settings:changePassword'));
  assert.equal((await (await saved).json()).language, 'ar');
  await app.tap('English', 'radio');

  await app.tapText(t('settings:timeZone'));
  await app.tap(t('settings:timeZone'));
  await app.fill(t('search'), 'مصر');
  await app.tap('Africa/Cairo', 'radio');
  await app.tap(t('save'));
  await app.see(t('settings:timeZoneChanged'));
  assert.equal((await provider.get('/me')).timezone, 'Africa/Cairo');

  await app.tap(t('settings:bankAccount'));
  await app.see('IBAN');
  await app.tap(t('back'));

  const password = 'another long password';
  await app.tap(t('settings:changePassword'));
  await app.fill(t('settings:currentPassword'), 'not my password');
  await app.fill(t('settings:newPassword'), password);
  await app.tap(t('save'));
  await app.see('This password is not right.');
  await app.fill(t('settings:currentPassword'), provider.password);
  await app.tap(t('save'));
  await app.see(t('settings:passwordChanged'));
  assert.equal((await provider.send('GET', '/me')).status, 401);
  await clinic.stranger.post('/auth/login', { email: provider.email, password });
});

test('the reminders switch is remembered, and explains a denial', async context => {
  const app = await open(context, { as: await clinic.provider(), permissions: ['notifications'] });
  const { page, t } = app;
  const toggle = () => app.tap(t('settings:reminders.title'), 'switch');
  await goToSettings(app);
  await switchReads(app, true);
  await toggle();
  await switchReads(app, false);
  await page.reload();
  await goToSettings(app);
  await switchReads(app, false);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await toggle();
  await app.see(t('settings:reminders.deniedHint'));
  await switchReads(app, false);
  await app.picture('settings-denied');

  await page.context().grantPermissions(['notifications']);
  await toggle();
  await page.getByText(t('settings:reminders.deniedHint')).waitFor({ state: 'detached' });
  await switchReads(app, true);
});

test('signing out warns of unsent work, and erases it only when told to', async context => {
  const provider = await clinic.provider();
  await clinic.book(provider);
  const app = await open(context, { as: provider });
  const { page, t } = app;
  async function openNote() {
    await app.tab('Patients');
    await app.tapText(t('patients:sex.male'));
    await app.tapText(t('sessions:status.booked'));
    await app.tap(t('notes:open'));
    return app.control(t('notes:text'), 'textbox');
  }
  async function askToSignOut() {
    await goToSettings(app);
    await app.tap(t('settings:signOut'));
    await app.see(t('settings:unsentTitle'));
  }

  await (await openNote()).fill('Half a thought');
  for (let depth = 3; depth > 0; depth--) await app.tap(t('back'));
  await askToSignOut();
  await app.picture('sign-out-warning');
  await app.tap(t('cancel'));
  await app.tap(t('back'));
  await askToSignOut();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('settings:signOut') })
    .click();

  await app.signIn(provider);
  assert.equal(await (await openNote()).inputValue(), '');
});

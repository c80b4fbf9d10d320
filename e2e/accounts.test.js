import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { DAY, SECOND } from '#rules/time.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';
import { attachAndSubmit, signUp } from './support/signing-up.js';

const clinic = clinicForTests();

const dateInDays = days => new Date(clinic.now().getTime() + days * DAY).toISOString().slice(0, 10);

async function queuedLicence(email) {
  const { items } = await (await clinic.reviewer()).get('/review/licences');
  return items.find(licence => licence.email === email);
}

async function open(context, options) {
  const app = await openApp(clinic, options);
  context.after(app.close);
  return app;
}

for (const language of LANGUAGES) {
  test(`Acceptance check 1: a new account is pending review and has no Home (${language})`, async context => {
    const app = await open(context, { language });
    const { t } = app;
    const email = `new-${language}@example.com`;
    await app.see(t('account:welcome.title'));
    await app.picture('sign-in');

    await signUp(app, { email, language, expiry: dateInDays(400) });
    await app.see(t('account:status.pending_review.title'));
    await app.picture('licence-pending');
    assert.equal(await app.page.getByRole('tab').count(), 0);
    assert.equal(await app.control(t('back')).count(), 0);
    assert.equal((await queuedLicence(email)).licence_country, 'SA');

    await app.tap(t('settings:signOut'));
    await app.see(t('account:welcome.title'));
  });

  test(`Acceptance check 2: a rejected provider sees the reason and resubmits (${language})`, async context => {
    const name = `Samir Khalil ${language.toUpperCase()}`;
    const reason = 'The number does not match the document.';
    const provider = await clinic.pendingProvider({ full_name: name, language });
    const app = await open(context, { language, as: provider });
    const desk = await open(context, { language, as: await clinic.reviewer() });
    const { t } = app;
    await app.see(t('account:status.pending_review.title'));

    await desk.see(name);
    await desk.picture('licence-queue');
    await desk.tapText(name);
    await desk.picture('licence-review');
    await desk.tap(t('review:reject'));
    await desk.fill(t('review:reason'), reason);
    await desk.tap(t('review:rejectConfirm'));

    await app.see(reason);
    await app.picture('licence-rejected');
    await app.tap(t('account:status.rejected.action'));
    await app.fill(t('account:licence.number'), 'SA-2002');
    await app.tap(t('account:licence.submit'));
    await app.see(t('account:status.pending_review.title'));

    await desk.tapText(name);
    await desk.see('SA-2002');
    await desk.tap(t('review:approve'));
    await desk.tap(t('review:approveConfirm'));
    await app.control(t('tabs.Today'), 'tab').waitFor();
    assert.equal((await provider.get('/me')).status, 'approved');
  });

  test(`a mailed code sets a new password, and a wrong code does not (${language})`, async context => {
    const { email } = await clinic.pendingProvider();
    const password = 'another long password';
    const app = await open(context, { language });
    const { t } = app;

    await app.tap(t('account:forgotPassword'));
    await app.see(t('account:reset.hint'));
    await app.fill(t('account:email'), email);
    await app.tap(t('account:reset.send'));
    await app.fill(t('account:reset.code'), '1234');
    await app.fill(t('account:reset.newPassword'), password);
    await app.tap(t('account:reset.save'));
    await app.see(accountRefusals.reset_code_invalid().textIn(language));
    await app.picture('reset-password');

    const { items } = await clinic.stranger.get('/demo/mail');
    const [code] = items.find(mail => mail.to === email).text.match(/\d{10}/);
    await app.fill(t('account:reset.code'), code);
    await app.tap(t('account:reset.save'));
    await app.see(t('account:welcome.title'));
    await app.signIn({ email, password: PASSWORD });
    await app.see(accountRefusals.wrong_credentials().textIn(language));
    await app.signIn({ email, password });
    await app.see(t('account:status.pending_review.title'));
  });

  test(`a suspended provider sees booked sessions and sends a renewal (${language})`, async context => {
    const provider = await clinic.provider({ licence_expiry: dateInDays(1) });
    await clinic.pay(await clinic.book(provider, { inMinutes: 5 * 24 * 60 }));
    await clinic.advance((3 * DAY) / SECOND);
    const app = await open(context, { language, as: provider });
    const { t } = app;

    await app.see(t('account:status.suspended.title'));
    await app.see('Omar Farouk');
    await app.picture('licence-suspended');
    await app.tap(t('account:status.suspended.action'));
    await app.fill(t('account:licence.expiry'), dateInDays(400));
    await attachAndSubmit(app);

    await app.see(t('account:renewal.pending'));
    assert.equal((await queuedLicence(provider.email)).status, 'suspended');
  });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { clinicForTests } from '#test/clinic.js';
import { listedRequest } from '#test/leaving.js';
import { LANGUAGES, openApp, translator } from './support/browser.js';

const clinic = clinicForTests();

async function confirmWith(app, email) {
  await app.fill(app.t('settings:deletion.retype'), email);
  await app.tap(app.t('settings:deletion.confirm'));
}

for (const language of LANGUAGES) {
  test(`Acceptance check 12: retyping the email opens a deletion request and signs out (${language})`, async context => {
    const provider = await clinic.provider();
    const session = await clinic.pay(await clinic.book(provider, { inMinutes: 3 * 24 * 60 }));
    const app = await openApp(clinic, { language, as: provider });
    context.after(app.close);
    const { page, t } = app;
    const storedOfAccount = () =>
      page.evaluate(id => Object.keys(localStorage).filter(key => key.includes(id)), provider.id);

    await app.tap(t('menu'));
    await app.tap(t('places.Settings'));
    await app.tap(t('settings:deletion.title'));
    await app.see(t('settings:deletion.kept.body'));
    await app.picture('deletion');
    await confirmWith(app, 'someone@example.com');
    await app.see(accountRefusals.email_mismatch().textIn(language));
    await app.picture('deletion-refused');
    assert.equal(await listedRequest(clinic, provider), undefined);
    assert.notDeepEqual(await storedOfAccount(), []);

    await confirmWith(app, ` ${provider.email.toUpperCase()} `);
    await app.see(t('settings:deletion.requested'));
    await app.see(t('account:welcome.title'));
    await app.picture('deletion-requested');
    assert.equal((await listedRequest(clinic, provider)).status, 'open');
    assert.equal(await page.getByText(t('account:welcome.lapsed')).count(), 0);
    assert.equal(await app.control(t('account:email'), 'textbox').inputValue(), '');
    assert.deepEqual(await storedOfAccount(), []);
    const cancelled = await clinic.patientApp.get(`/patient-service/sessions/${session.id}`);
    assert.deepEqual([cancelled.status, cancelled.payment_status], ['cancelled', 'refunded']);
  });
}

test('a rejected provider switches language and requests deletion from the status screen', async context => {
  const provider = await clinic.pendingProvider();
  await (await clinic.reviewer()).post(`/review/licences/${provider.id}/reject`, { reason: 'Unreadable' });
  const app = await openApp(clinic, { as: provider });
  context.after(app.close);
  const [t, inArabic] = [app.t, translator('ar')];

  await app.see(t('account:status.rejected.title'));
  await app.tap(t('otherLanguage'));
  await app.see(inArabic('account:status.rejected.title'));
  await app.tap(inArabic('otherLanguage'));
  await app.tap(t('settings:deletion.title'));
  await confirmWith(app, provider.email);
  await app.see(t('account:welcome.title'));
  assert.equal((await listedRequest(clinic, provider)).status, 'open');
});

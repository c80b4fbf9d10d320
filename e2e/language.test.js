import assert from 'node:assert/strict';
import { test } from 'node:test';
import i18next from 'i18next';
import { clinicForTests } from '#test/clinic.js';
import { translator } from './support/browser.js';
import { openAppOnLink } from './support/link.js';
import { openNotes, typedIn } from './support/notes.js';
import { signUp } from './support/signing-up.js';

const clinic = clinicForTests();

test('in Arabic, the API receives 1 March in Western digits', async context => {
  const expiry = `${clinic.now().getUTCFullYear() + 1}-03-01`;
  const app = await openAppOnLink(context, clinic, { language: 'ar' });
  const [request] = await Promise.all([
    app.page.waitForRequest('**/auth/register', { timeout: 60_000 }),
    signUp(app, { email: 'huda@example.com', language: 'ar', expiry }),
  ]);
  assert.equal(request.postDataJSON().licence_expiry, expiry);
});

test('days take their Arabic plural forms', async () => {
  const forms = ['two', 'few', 'many', 'other'].map(form => `days_${form}`);
  const translation = Object.fromEntries(
    forms.map(key => [key, translator('ar')(key, { count: '{{count}}' })]),
  );
  const t = await i18next.createInstance().init({ lng: 'ar', resources: { ar: { translation } } });
  assert.deepEqual(
    [2, 3, 11, 100].map(count => t('days', { count })),
    ['يومان', '3 أيام', '11 يومًا', '100 يوم'],
  );
});

test('choosing English in the middle of a draft runs left to right, and keeps the draft', async context => {
  const provider = await clinic.provider();
  await clinic.book(provider);
  const app = await openAppOnLink(context, clinic, { language: 'ar', as: provider });
  const backButtonX = async ({ t }) => (await app.control(t('back')).boundingBox()).x;
  await openNotes(app);
  await app.fill(app.t('notes:text'), 'مزاج منخفض');
  assert.ok((await backButtonX(app)) > 195);
  await app.tap(app.t('back'));
  await app.tap(app.t('back'));
  await app.tap(app.t('otherLanguage'));

  const inEnglish = { ...app, t: translator('en') };
  await openNotes(inEnglish);
  assert.equal(await typedIn(inEnglish, 'notes:text'), 'مزاج منخفض');
  assert.ok((await backButtonX(inEnglish)) < 195);
});

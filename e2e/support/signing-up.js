import { PASSWORD, SAMPLE_PDF } from '#test/clinic.js';

const SAUDI_ARABIA = { en: 'Saudi Arabia', ar: 'السعودية' };

export async function attachAndSubmit(app) {
  await app.attach(SAMPLE_PDF);
  await app.see('licence.pdf');
  await app.tap(app.t('account:licence.submit'));
}

/** From Welcome to a psychiatrist's submitted sign-up. */
export async function signUp(app, { email, language, expiry, name = 'Huda Nasser' }) {
  const { t } = app;
  await app.tap(t('account:signUp.title'));
  await app.fill(t('account:email'), email);
  await app.fill(t('account:password'), PASSWORD);
  await app.fill(t('account:licence.fullName'), name);
  await app.tap(t('specialty.psychiatrist'), 'radio');
  await app.picture('sign-up');
  await app.fill(t('account:licence.number'), 'SA-1001');
  await app.tap(t('account:licence.country'));
  await app.fill(t('search'), 'saudi');
  await app.tap(SAUDI_ARABIA[language], 'radio');
  await app.fill(t('account:licence.expiry'), expiry);
  await attachAndSubmit(app);
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayAmount } from '#rules/money/amounts.js';
import { addDays, dateIn, weekdayOf } from '#rules/time.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';
import { prescribe } from './support/prescribing.js';
import { signUp } from './support/signing-up.js';

const clinic = clinicForTests();

const NAMES = {
  en: { provider: 'Huda Nasser', patient: 'Omar Farouk' },
  ar: { provider: 'هدى ناصر', patient: 'عبد الله سالم' },
};

async function approveInBrowser(name, language) {
  const desk = await openApp(clinic, { language, as: await clinic.reviewer() });
  await desk.tapText(name);
  await desk.tap(desk.t('review:approve'));
  await desk.tap(desk.t('review:approveConfirm'));
  return desk;
}

/** As the patient app does it: an open slot of the provider's hours, booked and paid. */
async function bookAndPay(provider, patientName, date) {
  const hours = { start_time: '09:00', end_time: '10:00', session_minutes: 30, price_minor: 20_000 };
  await provider.post('/availability-rules', { weekday: weekdayOf(date), ...hours });
  const patient = await clinic.patient({ full_name: patientName });
  const booking = { provider_id: provider.id, patient_id: patient.id, starts_at: `${date}T09:00:00+03:00` };
  const session = await clinic.patientApp.post('/patient-service/sessions', booking);
  await clinic.pay(session);
  return session;
}

for (const language of LANGUAGES) {
  test(`a psychiatrist's day, from sign-up to earnings (${language})`, async context => {
    const names = NAMES[language];
    const email = `day-${language}@example.com`;
    const tomorrow = addDays(dateIn(clinic.now(), 'Asia/Riyadh'), 1);
    const app = await openApp(clinic, { language });
    context.after(app.close);
    const { t } = app;

    await signUp(app, { email, language, name: names.provider, expiry: addDays(tomorrow, 400) });
    await app.see(t('account:status.pending_review.title'));
    context.after((await approveInBrowser(names.provider, language)).close);
    await app.control(t('tabs.Today'), 'tab').waitFor();

    const provider = clinic.signedIn(
      await clinic.stranger.post('/auth/login', { email, password: PASSWORD }),
    );
    const session = await bookAndPay(provider, names.patient, tomorrow);
    await clinic.advanceTo(Date.parse(session.starts_at) - 5 * 60_000);
    await app.see(t('today:next'));
    await app.tap(t('sessions:join'));
    await app.see(t('call:phase.waiting'));
    context.after((await clinic.joinCall(session)).close);
    await app.see(t('call:phase.together'));
    await clinic.advance(30 * 60);
    await app.tap(t('call:end'));
    await app.see(t('notes:text'));
    await app.tap(t('back'));
    await app.see(t('sessions:facts.together'));

    await app.tapText(names.patient);
    await prescribe(app, PASSWORD);
    const { items } = await provider.get(`/prescriptions?patient_id=${session.patient_id}`);
    assert.deepEqual(
      items.map(prescription => prescription.status),
      ['signed'],
    );

    await app.page.reload();
    await app.tab('Finances');
    await app.see(displayAmount(16_000, 'SAR'));
  });
}

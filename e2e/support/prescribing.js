// The steps of prescribing, in either language.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { FREQUENCIES } from '#rules/prescribing/vocabulary.js';
import { SERTRALINE } from '#test/medicines.js';
import { openApp } from './browser.js';
import { eventually } from './waiting.js';

export const fieldOf = (app, name) => app.t(`prescriptions:fields.${name}`);

export const inputOf = (app, name) => app.control(fieldOf(app, name), 'textbox');

export const waitForValue = (app, name, value) => eventually(() => inputOf(app, name).inputValue(), value);

export async function goToProfile(app, patient) {
  await app.tab('Patients');
  await app.page.getByRole('button', { name: patient.full_name }).click();
}

/** A provider and their patient, with the API's steps. `openProfile` signs in on one more device. */
export async function practiceOf(
  clinic,
  { language = 'en', specialty = 'psychiatrist', allergies = 'Penicillin', patient: known } = {},
) {
  const provider = await clinic.provider({ language, specialty });
  const patient = known ?? (await clinic.patient({ allergies }));
  await clinic.pay(await clinic.book(provider, { patient, inMinutes: known ? 300 : 120 }));
  const draft = (items = [SERTRALINE]) =>
    provider.post('/prescriptions', { patient_id: patient.id, diagnosis: 'Panic disorder', items });
  return {
    provider,
    patient,
    draft,
    signed: async items =>
      provider.post(`/prescriptions/${(await draft(items)).id}/sign`, {
        password: provider.password,
        revision: 1,
      }),
    list: async () => (await provider.get(`/prescriptions?patient_id=${patient.id}`)).items,
    async openProfile() {
      const app = await openApp(clinic, { language, as: provider });
      await goToProfile(app, patient);
      return app;
    },
  };
}

/** From a patient's profile to a complete draft. */
export async function writePrescription(app) {
  const language = await app.page.evaluate(() => navigator.language);
  await app.tap(app.t('prescriptions:new'));
  await app.fill(
    fieldOf(app, 'diagnosis'),
    language === 'ar' ? 'اضطراب اكتئابي' : 'Major depressive disorder',
  );
  await app.fill(fieldOf(app, 'name'), 'sertr');
  await pickDrug(app, 'Sertraline');
  await app.fill(fieldOf(app, 'dose'), '50mg');
  await app.tap(FREQUENCIES.once_daily[language]);
  await app.fill(fieldOf(app, 'duration_days'), '30');
  await app.fill(
    fieldOf(app, 'instructions'),
    language === 'ar' ? 'الجرعة 25-50 mg بعد الإفطار' : 'After breakfast',
  );
}

export const pickDrug = (app, tallMan) =>
  app
    .control(app.t('prescriptions:offers.names'), 'group')
    .getByText(new RegExp(`(^| )${tallMan}$`))
    .click();

/** From the review to the signed prescription. */
export async function sign(app, password) {
  await app.tap(app.t('prescriptions:sign.action'));
  await app.fill(app.t('prescriptions:sign.password'), password);
  await app.tap(app.t('prescriptions:sign.confirm'));
  await app.control(app.t('prescriptions:sign.confirm')).waitFor({ state: 'hidden' });
  await app.see(app.t('prescriptions:readOnly'));
}

/** Taps a button that shares a file, and gives its bytes. */
export async function sharedBy(app, button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return readFileSync(await download.path());
}

const inkedPixels = canvas =>
  canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height)
    .data.filter((value, at) => at % 4 === 0 && value < 128).length;

/** From a patient's profile to the signed PDF, drawn on screen. */
export async function prescribe(app, password) {
  const { t } = app;
  await writePrescription(app);
  await app.picture('prescription-editor');
  await app.tap(t('prescriptions:review'));
  await app.see(t('prescriptions:reviewTitle'));
  await app.picture('prescription-review');
  await sign(app, password);
  await app.picture('prescription-signed');
  await app.tap(t('prescriptions:openPdf'));
  const firstPage = app.page.frameLocator('iframe').locator('canvas').first();
  assert.ok((await firstPage.evaluate(inkedPixels)) > 5000, 'the PDF is drawn');
  await app.picture('prescription-pdf');
}

// The steps of prescribing, in either language.
import assert from 'node:assert/strict';
import { FORMS, FREQUENCIES } from '#rules/prescribing/vocabulary.js';

const fieldOf = (app, name) => app.t(`prescriptions:fields.${name}`);

/** From a patient's profile to a complete, unsaved prescription. */
export async function writePrescription(app) {
  const language = await app.page.evaluate(() => navigator.language);
  await app.tap(app.t('prescriptions:new'));
  const typed = {
    diagnosis: language === 'ar' ? 'اضطراب اكتئابي' : 'Major depressive disorder',
    name: 'Sertraline',
    dose: '50mg',
    duration_days: '30',
    quantity: '30',
    instructions: language === 'ar' ? 'الجرعة 25-50 mg بعد الإفطار' : 'After breakfast',
  };
  for (const [name, value] of Object.entries(typed)) await app.fill(fieldOf(app, name), value);
  for (const [name, words] of Object.entries({ form: FORMS.tablet, frequency: FREQUENCIES.once_daily })) {
    await app.tap(fieldOf(app, name));
    await app.tap(words[language], 'radio');
  }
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
  await app.tap(t('prescriptions:sign.action'));
  await app.fill(t('prescriptions:sign.password'), password);
  await app.tap(t('prescriptions:sign.confirm'));
  await app.see(t('prescriptions:readOnly'));
  await app.picture('prescription-signed');
  await app.tap(t('prescriptions:openPdf'));
  const firstPage = app.page.frameLocator('iframe').locator('canvas').first();
  assert.ok((await firstPage.evaluate(inkedPixels)) > 5000, 'the PDF is drawn');
  await app.picture('prescription-pdf');
}

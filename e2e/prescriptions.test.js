import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';
import { prescribe, writePrescription } from './support/prescribing.js';

const clinic = clinicForTests();

async function openProfile({ language = 'en', specialty = 'psychiatrist', patient: known } = {}) {
  const provider = await clinic.provider({ language, specialty });
  const patient = known ?? (await clinic.patient({ allergies: 'Penicillin' }));
  await clinic.pay(await clinic.book(provider, { patient, inMinutes: known ? 300 : 120 }));
  const app = await openApp(clinic, { language, as: provider });
  await app.tab('Patients');
  await app.page.getByRole('button', { name: patient.full_name }).click();
  return { app, provider, patient };
}

async function assertAbsent(app, ...keys) {
  for (const key of keys) assert.equal(await app.control(app.t(`prescriptions:${key}`)).count(), 0, key);
}

for (const language of LANGUAGES) {
  test(`Acceptance check 8: only a psychiatrist signs, and it is then read-only with a PDF (${language})`, async () => {
    const { app, provider, patient } = await openProfile({ language });
    const { t } = app;
    await prescribe(app, provider.password);
    const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(t('documents:share'))]);
    assert.equal(readFileSync(await download.path(), 'latin1').slice(0, 5), '%PDF-');
    await app.tap(t('back'));
    await app.see(t('prescriptions:readOnly'));
    await assertAbsent(app, 'edit', 'sign.action');
    assert.equal(await app.page.getByRole('textbox').filter({ visible: true }).count(), 0);

    const { app: colleague } = await openProfile({ language, specialty: 'psychologist', patient });
    await colleague.see(t('prescriptions:status.signed'));
    await colleague.see('50 mg');
    await assertAbsent(colleague, 'new');
    await colleague.tapText(t('prescriptions:status.signed'));
    await colleague.see(t('prescriptions:readOnly'));
    await assertAbsent(colleague, 'sign.action', 'void.action');
    await colleague.close();

    await app.tap(t('prescriptions:void.action'));
    await app.fill(t('prescriptions:void.reason'), 'Wrong dose');
    await app.tap(t('prescriptions:void.confirm'));
    await app.see(t('prescriptions:void.on', { date: '' }));
    await app.tap(t('back'));
    await app.see(t('prescriptions:status.voided'));
    await app.see(t('prescriptions:current.none'));
    await app.close();
  });
}

test('typing survives leaving the editor, and an edit made on another device', async () => {
  const { app, provider, patient } = await openProfile();
  const { t } = app;
  const drafts = async () => (await provider.get(`/prescriptions?patient_id=${patient.id}`)).items;
  await writePrescription(app);
  await app.tap(t('back'));
  await app.tap(t('prescriptions:new'));
  await app.see(t('prescriptions:restored'));
  await app.tap(t('prescriptions:saveDraft'));
  await app.see(t('prescriptions:draftSaved'));
  const [draft] = await drafts();
  assert.equal(draft.items[0].dose, '50 mg');

  await app.tapText('Sertraline');
  await app.fill(t('prescriptions:fields.diagnosis'), 'Typed here');
  await provider.post(`/prescriptions/${draft.id}`, { ...draft, diagnosis: 'Typed elsewhere' });
  await app.tap(t('prescriptions:review'));
  await app.tap(t('prescriptions:saveCopy'));
  await app.control(t('prescriptions:new')).waitFor();
  assert.deepEqual((await drafts()).map(({ diagnosis }) => diagnosis).sort(), [
    'Typed elsewhere',
    'Typed here',
  ]);
  await app.close();
});

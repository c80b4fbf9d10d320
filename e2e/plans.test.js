import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldRefusals } from '#rules/validation.js';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';

const clinic = clinicForTests();

for (const language of LANGUAGES) {
  test(`a new plan starts blank, names what is missing, and reaches the patient app (${language})`, async context => {
    const provider = await clinic.provider({ language });
    const { patient_id: patientId } = await clinic.book(provider);
    const first = {
      diagnosis: 'Insomnia',
      interventions: 'Sleep diary',
      review_date: '2030-01-01',
      goals: [],
    };
    await provider.post('/treatment-plans', { ...first, patient_id: patientId });
    const app = await openApp(clinic, { language, as: provider });
    context.after(app.close);
    const { t } = app;
    const diagnosis = app.page.getByLabel(t('plans:diagnosis'), { exact: true });

    await app.tab('Patients');
    await app.tapText(t('patients:sex.male'));
    await app.tap(t('plans:new'));
    await app.see(t('plans:replaces', { version: 1 }));
    assert.equal(await diagnosis.inputValue(), '');
    await diagnosis.fill('Panic disorder');
    await app.fill(t('plans:reviewDate'), '2030-02-01');
    await app.tap(t('plans:save', { version: 2 }));
    await app.page
      .getByLabel(t('plans:interventions'))
      .and(app.page.locator('[aria-invalid=true]'))
      .waitFor();
    await app.see(fieldRefusals.required().textIn(language));
    await app.picture('plan-new');
    await app.fill(t('plans:interventions'), 'Graded exposure');
    await app.tap(t('plans:save', { version: 2 }));
    await app.see(t('plans:saved'));

    const { items } = await clinic.patientApp.get(`/patient-service/patients/${patientId}/treatment-plans`);
    assert.deepEqual(
      items.map(plan => [plan.version, plan.diagnosis]),
      [[2, 'Panic disorder']],
    );
  });
}

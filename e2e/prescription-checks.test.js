import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';
import { writePrescription } from './support/prescribing.js';

const clinic = clinicForTests();

for (const language of LANGUAGES) {
  test(`an allergy is shown while typing, and signing takes a reason that is kept (${language})`, async () => {
    const provider = await clinic.provider({ language });
    const patient = await clinic.patient({ allergies: 'حساسية من السيرترالين' });
    await clinic.pay(await clinic.book(provider, { patient, inMinutes: 120 }));
    const app = await openApp(clinic, { language, as: provider });
    const t = (key, values) => app.t(`prescriptions:${key}`, values);
    const allergy = t('checks.serious', { kind: t('checks.kinds.allergy') });
    await app.tab('Patients');
    await app.page.getByRole('button', { name: patient.full_name }).click();
    await writePrescription(app);

    await app.fill(t('fields.name'), 'Zuranolone');
    await app.tap(t('review'));
    await app.see(t('checks.unchecked'));
    await app.tap(t('edit'));
    await app.fill(t('fields.name'), 'setral');
    await app.picture('checks-suggestions');
    await app.tapText('Sertraline');
    await app.see(allergy);
    await app.tap(t('review'));
    await app.see(t('checks.reason'));
    await app.tap(t('sign.action'));
    await app.see(t('checks.reasonNeeded'));
    await app.picture('checks-review');

    await app.fill(t('checks.reason'), 'It was nausea, not an allergy');
    await app.tap(t('sign.action'));
    await app.fill(t('sign.password'), provider.password);
    await app.tap(t('sign.confirm'));
    await app.see(t('checks.kept'));
    await app.picture('checks-signed');
    const { items } = await provider.get(`/prescriptions?patient_id=${patient.id}`);
    assert.deepEqual(
      items[0].overrides.map(({ kind, reason }) => [kind, reason]),
      [['allergy', 'It was nausea, not an allergy']],
    );
    await app.close();
  });
}

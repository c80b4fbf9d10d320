import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { addPatients } from '#test/crowd.js';
import { openApp } from './support/browser.js';

const clinic = clinicForTests();

test('2,000 patients open with one page, and the rest come by scrolling or searching', async context => {
  const provider = await clinic.provider();
  await addPatients(clinic, provider, 2000);
  const app = await openApp(clinic);
  context.after(app.close);
  const { page, t } = app;
  const fetched = [];
  page.on(
    'request',
    request => new URL(request.url()).pathname === '/patients' && fetched.push(request.url()),
  );
  const rows = page.getByText(/^Patient \d{4}$/);

  await app.signIn(provider);
  await app.tab('Patients');
  // The list draws in batches, and this row is in the last of those that fill the first page.
  await app.see('Patient 0045');
  assert.equal(fetched.length, 1);
  assert.ok((await rows.count()) <= 50);

  await page.getByText('Patient 0050').scrollIntoViewIfNeeded();
  await app.see('Patient 0051');
  assert.equal(fetched.length, 2);

  await app.fill(t('patients:search'), '١٩٨٧');
  await app.see('Patient 1987');
  assert.equal(await rows.count(), 1);
});

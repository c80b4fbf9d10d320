import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chromium } from 'playwright-core';
import { clinicForTests } from '#test/clinic.js';
import { findChromium } from '../../../scripts/programs.js';
import { prescribe } from './support/practice.js';

const clinic = clinicForTests();

test('the app, the demo page and the public page work under the Content-Security-Policy', async t => {
  const doctor = await clinic.provider();
  const prescription = await prescribe(doctor, (await clinic.book(doctor)).patient_id);
  const browser = await chromium.launch({ executablePath: findChromium() });
  t.after(() => browser.close());
  const page = await browser.newPage();
  const blocked = [];
  await page.exposeFunction('noteBlocked', what => blocked.push(what));
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', event => window.noteBlocked(event.blockedURI)),
  );

  for (const url of [`${clinic.url}/app/`, `${clinic.url}/demo/`, prescription.verify_url]) {
    const headers = (await page.goto(url)).headers();
    assert.match(headers['content-security-policy'], /default-src '(self|none)'/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    await page.locator('button, a, input').filter({ visible: true }).first().waitFor();
  }
  // Zod tries eval once, and does without it.
  assert.deepEqual(
    blocked.filter(what => what !== 'eval'),
    [],
  );
});

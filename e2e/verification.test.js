import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import { clinicForTests, PASSWORD } from '#test/clinic.js';
import { findChromium } from '../scripts/programs.js';

const clinic = clinicForTests({ env: { PRESCRIPTION_VALID_DAYS: '10' } });

const LINE = { name: 'Sertraline', form: 'tablet', frequency: 'once_daily', duration_days: 7, quantity: 7 };
const ITEMS = [
  { ...LINE, dose: '100 mg' },
  { ...LINE, dose: '50 mg', follows_previous: true },
  { ...LINE, name: 'Lorazepam', dose: '1 mg', frequency: 'as_needed', max_per_day: 2 },
];

test('the public page shows each state on a small phone, under its own strict policy', async t => {
  const [doctor, patient] = [await clinic.provider(), await clinic.patient()];
  await clinic.book(doctor, { patient });
  const draft = await doctor.post('/prescriptions', {
    patient_id: patient.id,
    diagnosis: 'Panic',
    items: ITEMS,
  });
  const record = await doctor.post(`/prescriptions/${draft.id}/sign`, { password: PASSWORD, revision: 1 });

  const browser = await chromium.launch({ executablePath: findChromium() });
  t.after(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 320, height: 640 } });

  async function shows(state, title, { url = record.verify_url, colorScheme = 'light' } = {}) {
    await page.emulateMedia({ colorScheme });
    const reply = await page.goto(url);
    assert.match(
      reply.headers()['content-security-policy'],
      /^default-src 'none'; style-src 'sha256-[^ ]+';/,
    );
    assert.match(await page.getByRole('heading', { level: 1 }).innerText(), title);
    assert.equal(
      await page.evaluate("getComputedStyle(document.querySelector('h1')).color"),
      'rgb(255, 255, 255)',
    );
    assert.equal(await page.evaluate('document.documentElement.scrollWidth'), 320);
    await page.evaluate(axe.source);
    assert.deepEqual(
      await page.evaluate('axe.run().then(found => found.violations.map(({ id }) => id))'),
      [],
    );
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: join(process.env.SCREENSHOTS, `verify-${state}.png`), fullPage: true });
  }

  await shows('valid', /Valid prescription\s+وصفة سارية/);
  assert.match(
    await page.getByRole('list').innerText(),
    /days 8 to 14.*At most 2\sdoses.*Controlled medicine/s,
  );
  await clinic.advance(10 * 24 * 60 * 60);
  await shows('expired', /Expired/, { colorScheme: 'dark' });
  await doctor.post(`/prescriptions/${draft.id}/void`, { reason: 'Wrong dose' });
  await shows('voided', /Voided/);
  await shows('unknown', /No prescription/, { url: record.verify_url.slice(0, -1) });
});

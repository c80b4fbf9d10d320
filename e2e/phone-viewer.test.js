// Opens the viewer page as a phone's WebView does: on its own, under the server's security policy.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { PDF } from '@libpdf/core';
import { MAX_FILE_BYTES } from '#rules/files.js';
import { clinicForTests } from '#test/clinic.js';
import { openApp } from './support/browser.js';

const clinic = clinicForTests();

async function largestPdf() {
  const pdf = PDF.create();
  pdf.addPage({ size: 'a4' }).drawText('Sertraline 50 mg', { x: 90, y: 430, size: 48 });
  pdf.addAttachment('scan.bin', randomBytes(MAX_FILE_BYTES - 20_000));
  return Buffer.from(await pdf.save());
}

// Where react-native-webview dispatches its messages.
for (const [platform, target] of Object.entries({ Android: 'document', iOS: 'window' })) {
  test(`the viewer draws a 10 MB PDF handed over as on ${platform}`, async context => {
    const { page, close } = await openApp(clinic);
    context.after(close);
    await page.addInitScript(
      'window.said = []; window.ReactNativeWebView = { postMessage: w => said.push(w) };',
    );
    await page.goto(`${clinic.url}/app/viewer.html`);
    assert.deepEqual(await page.evaluate('said'), ['ready']);

    const base64 = (await largestPdf()).toString('base64');
    const data = JSON.stringify({ type: 'application/pdf', base64, title: 'RX-1' });
    await page.evaluate(`${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`);
    await page.waitForFunction(() => window.said.length > 1);
    assert.deepEqual(await page.evaluate('said'), ['ready', 'drawn']);
    assert.equal(await page.getByRole('img', { name: 'RX-1 1/1' }).count(), 1);
  });
}

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { clinicForTests, SAMPLE_PDF } from '../server/test/clinic.js';
import { openApp } from './support/browser.js';

const clinic = clinicForTests({ empty: false });

test("the demo's patient page chats with the app, files included", async t => {
  const { sign_ins: signIns } = await clinic.stranger.get('/demo/samples');
  const app = await openApp(clinic, { as: signIns.find(({ role }) => role === 'Psychiatrist') });
  t.after(app.close);
  await app.tab('Chats');
  await app.see('Should I book a session to renew them?');
  await app.picture('chats-demo');

  const patient = await app.page.context().newPage();
  await patient.goto(`${clinic.url}/demo/chat.html`);
  await patient.getByText('The nausea has gone.').waitFor();
  await patient.getByLabel('Message', { exact: true }).fill('My <b>results</b>');
  await patient
    .getByLabel('Attachment')
    .setInputFiles({ name: 'results.pdf', mimeType: 'application/pdf', buffer: SAMPLE_PDF });
  await patient.getByRole('button', { name: 'Send' }).click();

  await app.tapText('My <b>results</b>');
  await app.control('Open results.pdf').waitFor();
  await patient
    .getByRole('article')
    .filter({ hasText: /<b>results<\/b>.*· read/ })
    .waitFor();
  await app.fill(app.t('chat:message'), 'Thank you. This is for the pharmacy.');
  await app.tap(app.t('chat:attach'));
  await app.attach(SAMPLE_PDF);
  await app.control(app.t('chat:removeFile')).waitFor();
  await app.tap(app.t('chat:send'));

  const answer = patient.getByRole('article').filter({ hasText: 'This is for the pharmacy.' });
  const [download] = await Promise.all([
    patient.waitForEvent('download'),
    answer.getByRole('button').click(),
  ]);
  assert.deepEqual(await readFile(await download.path()), SAMPLE_PDF);
  await app.page
    .getByTestId('bubble')
    .filter({ hasText: 'pharmacy' })
    .getByRole('img', { name: 'read' })
    .waitFor();
  await app.picture('chat-demo');

  await patient.getByLabel('Provider').selectOption({ index: 1 });
  await patient.getByLabel('Patient').selectOption({ label: 'Daniel Okafor' });
  await patient.getByText('A chat opens with the first booking.').waitFor();
});

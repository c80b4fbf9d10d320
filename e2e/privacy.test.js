import assert from 'node:assert/strict';
import { test } from 'node:test';
import Client from '@bugsnag/core/client.js';
import { sql } from 'kysely';
import { scrubBreadcrumb, scrubEvent } from '#rules/crash-reports.js';
import { MINUTE } from '#rules/time.js';
import { startChat } from '#test/chatting.js';
import { clinicForTests } from '#test/clinic.js';
import { advanceToMorning } from './support/booked.js';
import { withChat } from './support/chatting.js';
import { storageOf, waitUntilStored } from './support/device.js';
import { openAppOnLink } from './support/link.js';
import { notesOf, openNotes, submitNote } from './support/notes.js';
import { eventually } from './support/waiting.js';

const clinic = clinicForTests({ env: { LOG_LEVEL: 'debug' } });

const MARKER = 'Quokkazeph';
const [NAME, NOTE, MESSAGE, ANSWER] = ['Omar', 'Dreams of', 'Ask about', 'Forget'].map(
  words => `${words} ${MARKER}`,
);

function assertUnmarked(place, contents) {
  const text = JSON.stringify(contents).toLowerCase();
  for (const form of [MARKER, Buffer.from(MARKER).toString('hex')])
    assert.ok(!text.includes(form.toLowerCase()), `${place} holds the marker`);
}

function recordNotifications() {
  window.notified = [];
  window.Notification = class {
    static permission = 'granted';
    static requestPermission = async () => 'granted';
    constructor(title, options) {
      window.notified.push({ title, ...options });
    }
  };
}

/** What Bugsnag's own client would send after these requests, for a crash that quotes everything. */
function crashReport(urls, callbacks) {
  const client = new Client({ apiKey: '0'.repeat(32), maxBreadcrumbs: 100, ...callbacks });
  return new Promise(resolve => {
    client._setDelivery(() => ({ sendEvent: payload => resolve(JSON.stringify(payload)) }));
    for (const url of urls) client.leaveBreadcrumb('XMLHttpRequest succeeded', { url }, 'request');
    client.leaveBreadcrumb('Console output', { '[0]': NOTE }, 'log');
    client.addMetadata('chat', { body: MESSAGE });
    client.setContext(NAME);
    client.notify(new TypeError(`${NAME}\n    at ${NOTE}:1:2`, { cause: { body: MESSAGE } }));
  });
}

test("a patient's name, a note and a message reach no storage, log, notification or crash report", async context => {
  await advanceToMorning(clinic);
  const provider = await clinic.provider();
  const chat = await startChat(clinic, provider, { patient: { full_name: NAME }, inMinutes: 20 });
  const app = withChat(await openAppOnLink(context, clinic), chat);
  const { page, t } = app;
  const urls = [];
  page.on('request', request => urls.push(request.url()));
  await page.clock.install();
  await page.addInitScript(recordNotifications);
  await page.reload();
  await app.signIn(provider);

  // The database's complaint quotes the row, note and all.
  await sql`alter table session_notes add constraint refuse_all check (false) not valid`.execute(clinic.db);
  await openNotes(app);
  await submitNote(app, NOTE);
  await app.see(t('notes:failed'));
  await waitUntilStored(app, provider, 'outbox', NOTE);
  assertUnmarked('the outbox', await storageOf(app));
  await sql`alter table session_notes drop constraint refuse_all`.execute(clinic.db);
  await app.tap(t('retry'));
  await app.fill(t('notes:addendum'), NOTE);
  assert.equal((await notesOf(provider, chat.pair))[0].text, NOTE);
  await app.tap(t('back'));
  await app.tap(t('back'));

  await app.tab('Patients');
  await app.control(/./, 'textbox').or(app.control(/./, 'searchbox')).fill(MARKER);
  await eventually(() => urls.some(url => url.includes(MARKER)), true);

  await app.openChat();
  await chat.patientSays(MESSAGE);
  await app.bubbles.getByText(MESSAGE).waitFor();
  app.link.cut();
  await app.say(ANSWER);
  await waitUntilStored(app, provider, 'outbox', ANSWER);
  assertUnmarked('the queued message', await storageOf(app));
  app.link.restore();
  await app.seeMark(ANSWER, 'sent');
  assert.deepEqual(await chat.bodies(), [MESSAGE, ANSWER]);

  await waitUntilStored(app, provider, 'cache.chat-threads', NAME, MESSAGE, ANSWER);
  await waitUntilStored(app, provider, 'cache.sessions', NAME);
  await waitUntilStored(app, provider, 'cache.session-notes', NOTE);
  await waitUntilStored(app, provider, 'drafts', NOTE);
  assertUnmarked('the device', await storageOf(app));
  assert.deepEqual(await page.evaluate(async () => [await indexedDB.databases(), sessionStorage.length]), [
    [],
    0,
  ]);

  // Otherwise the server would correct the app's clock, and put the reminder back.
  app.link.cut();
  await page.clock.fastForward(11 * MINUTE);
  await page.waitForFunction(() => window.notified.length > 0);
  assertUnmarked('a notification', await page.evaluate(() => window.notified));

  assert.match(clinic.logged.join(), /refuse_all/);
  assertUnmarked('the log', clinic.logged);

  assert.match(await crashReport(urls), new RegExp(`q=${MARKER}`));
  const report = await crashReport(urls, { onError: scrubEvent, onBreadcrumb: scrubBreadcrumb });
  for (const kept of ['TypeError', 'privacy.test.js', '"/patients"']) assert.ok(report.includes(kept), kept);
  assertUnmarked('the crash report', report);
});

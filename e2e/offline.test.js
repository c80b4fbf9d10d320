import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { startChat } from '#test/chatting.js';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES } from './support/browser.js';
import { openChatApp } from './support/chatting.js';
import { readStored, waitUntilStored } from './support/device.js';
import { openAppOnLink } from './support/link.js';
import { eventually } from './support/waiting.js';

const clinic = clinicForTests();

const RULE = { weekday: 1, start_time: '09:00', end_time: '12:00', session_minutes: 60, price_minor: 20_000 };
const backOnline = app => app.page.getByText(app.t('offline')).first().waitFor({ state: 'detached' });

async function startDay(context, { language, inMinutes } = {}) {
  const provider = await clinic.provider();
  const session = await clinic.book(provider, { inMinutes });
  const rule = await provider.post('/availability-rules', RULE);
  const app = await openAppOnLink(context, clinic, { language, as: provider });
  await waitUntilStored(app, provider, 'cache.sessions', 'unfinished', '"from"', session.id);
  await waitUntilStored(app, provider, 'cache.availability-rules', rule.id);
  return { provider, session, app, t: app.t };
}

for (const language of LANGUAGES) {
  test(`a cold start with a silent server shows Today and Schedule (${language})`, async context => {
    const { session, app, t } = await startDay(context, { language });
    app.link.silence();
    await app.page.reload();
    await app.see(session.patient_name);
    await app.see(t('offline'));
    await app.picture('offline-today');
    await app.tab('Schedule');
    await app.see(t('schedule:rules'));
    assert.equal(await app.page.getByRole('progressbar').count(), 0);
    assert.equal(await app.page.getByText(t('loadFailed')).count(), 0);
  });
}

test('a cold start offline shows threads that were never opened, and marks none read', async context => {
  const { app, link, chat, provider } = await openChatApp(clinic, context, {
    async prepare(made) {
      for (const text of ['I ran out', 'Of the tablets']) await made.chat.patientSays(text);
      for (let number = 1; number <= 9; number++) {
        const other = await startChat(clinic, made.provider, {
          patient: { full_name: `Patient ${number}` },
          inMinutes: 60 * number,
        });
        for (const text of [`Hello from ${number}`, 'Thanks']) await other.patientSays(text);
        const socket = await clinic.socketOf(made.provider);
        socket.send({ type: 'message.read', thread_id: other.id, up_to_seq: 2 });
        await socket.next('message.read');
        await socket.close();
      }
    },
  });
  await waitUntilStored(app, provider, 'cache.chat-threads', 'I ran out', 'Hello from 9', 'Hello from 3');
  assert.doesNotMatch(await readStored(app, provider, 'cache.chat-threads'), /Hello from [12]/);

  link.cut();
  await chat.patientSays('Missed');
  link.restore();
  await chat.patientSays('Heard');
  await waitUntilStored(app, provider, 'cache.chat-threads', 'Missed', 'Heard');

  link.cut();
  await app.page.reload();
  await app.see(chat.patient.full_name);
  await app.openChat();
  await eventually(app.texts, ['I ran out', 'Of the tablets', 'Missed', 'Heard']);
  await app.see(app.t('offline'));
  assert.equal((await chat.progress()).provider_unread, 4);
});

test("the day after the last fetch, Today shows that day's sessions", async context => {
  const { provider, session, app, t } = await startDay(context, { inMinutes: 24 * 60 + 5 });
  await app.see(t('today:empty'));
  app.link.cut();
  await app.page.clock.setSystemTime(Date.now() + DAY);
  await app.page.reload();
  await app.see(t('offline'));
  await app.fill(t('account:password'), provider.password);
  await app.tap(t('lock:unlock'));
  await app.see(session.patient_name);
});

test('a half-open socket shows Offline, and what was missed arrives afterwards', async context => {
  const { provider, session, app, t } = await startDay(context);
  app.page.setDefaultTimeout(60_000);
  app.link.silence();
  await clinic.book(provider, { patient: await clinic.patient({ full_name: 'Adam Aziz' }), inMinutes: -26 });
  await app.see(t('offline'));
  await app.see(session.patient_name);
  app.link.restore();
  await app.see('Adam Aziz');
  await backOnline(app);
});

test('losing the network shows Offline on inner screens too, until it returns', async context => {
  const { app, t } = await startDay(context);
  await app.page.context().setOffline(true);
  await app.tapText(t('sessions:status.booked'));
  await app.see(t('notes:open'));
  await app.see(t('offline'));
  await app.page.context().setOffline(false);
  await backOnline(app);
});

test('a screen that crashes offers a way back', async context => {
  const provider = await clinic.provider();
  const app = await openAppOnLink(context, clinic);
  await app.page.route(/unfinished/, route => route.fulfill({ json: { items: [null], next_cursor: null } }));
  await app.signIn(provider);
  await app.see(app.t('crash.title'));
  await app.picture('crash');
  await app.page.unrouteAll();
  await app.tap(app.t('crash.restart'));
  await app.see(app.t('today:empty'));
});

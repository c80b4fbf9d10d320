import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accountRefusals } from '#rules/accounts/refusals.js';
import { MINUTE } from '#rules/time.js';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES } from './support/browser.js';
import { openChatApp } from './support/chatting.js';
import { storageOf, waitUntilStored } from './support/device.js';
import { openAppOnLink } from './support/link.js';
import { openNotes, typedIn } from './support/notes.js';
import { eventually } from './support/waiting.js';

const clinic = clinicForTests();

async function start(context, language = 'en') {
  const provider = await clinic.provider();
  const session = await clinic.book(provider);
  const app = await openAppOnLink(context, clinic, { language });
  await app.page.clock.install();
  await app.page.reload();
  await app.signIn(provider);
  await app.see(session.patient_name);
  const { t, page } = app;
  return {
    provider,
    session,
    app,
    t,
    idle: minutes => page.clock.fastForward(minutes * MINUTE),
    shown: text => page.getByText(text).filter({ visible: true }).count(),
    async tryPassword(password) {
      await app.fill(t('account:password'), password);
      await page.keyboard.press('Enter');
    },
  };
}

for (const language of LANGUAGES) {
  test(`15 idle minutes lock the app, and the password returns to the typed text (${language})`, async context => {
    const { provider, session, app, t, idle, shown, tryPassword } = await start(context, language);
    await openNotes(app);
    await idle(14);
    await app.fill(t('notes:text'), 'Half a thought');
    await idle(14);
    assert.equal(await shown(t('lock:title')), 0);

    await idle(1.2);
    await app.see(t('lock:title'));
    assert.equal(await shown(session.patient_name), 0);
    await tryPassword('not the password');
    await app.see(accountRefusals.wrong_password().textIn(language));
    await app.picture('lock');
    await tryPassword(provider.password);
    assert.equal(await typedIn(app, 'notes:text'), 'Half a thought');
  });
}

test('the lock hides an open sheet, which keeps its text', async context => {
  const { provider, app, t, idle, shown, tryPassword } = await start(context);
  await app.tab('Schedule');
  await app.tap(t('schedule:addBlock'));
  const reason = app.page.getByRole('dialog').getByRole('textbox').last();
  await reason.fill('Conference');
  await idle(16);
  await app.see(t('lock:title'));
  assert.equal(await shown(t('schedule:addBlock')), 0);
  await tryPassword(provider.password);
  await app.see(t('schedule:addBlock'));
  assert.equal(await reason.inputValue(), 'Conference');
});

test('time while closed counts, and offline the password has five tries', async context => {
  const { provider, session, app, t, idle, shown, tryPassword } = await start(context);
  await waitUntilStored(app, provider, 'cache.sessions', 'unfinished', session.id);
  await app.page.goto('about:blank');
  await idle(16);
  app.link.cut();
  await app.page.goto(app.link.url);
  await app.see(t('lock:title'));
  await app.see(t('offline'));
  assert.equal(await shown(session.patient_name), 0);
  await tryPassword(provider.password);
  await app.see(session.patient_name);

  await idle(16);
  for (let tries = 0; tries < 5; tries++) {
    await app.page.reload();
    await tryPassword('not the password');
    await app.see(accountRefusals.wrong_password().textIn('en'));
  }
  await tryPassword(provider.password);
  await app.see(t('lock:needsConnection'));
  app.link.restore();
  await app.page.getByText(t('offline')).last().waitFor({ state: 'detached' });
  await tryPassword(provider.password);
  await app.see(session.patient_name);
});

test("online, guesses meet the server's throttle", async context => {
  const { provider, app, t, idle, tryPassword } = await start(context);
  await idle(16);
  await app.see(t('lock:title'));
  for (let guess = 0; guess < 8; guess++)
    await clinic.stranger.send('POST', '/auth/login', { email: provider.email, password: 'a wrong guess' });
  await tryPassword(provider.password);
  await app.see(accountRefusals.too_many_attempts().textIn('en'));
});

test('signing out from the lock warns of unsent work, and wipes the device', async context => {
  const { provider, app, t, idle } = await start(context);
  await openNotes(app);
  await app.fill(t('notes:text'), 'Unsent');
  await waitUntilStored(app, provider, 'drafts', 'Unsent');
  await idle(16);
  await app.tap(t('lock:signOut'));
  await app.see(t('lock:unsentWarning'));
  await app.tap(t('lock:signOut'));
  await app.see(t('account:welcome.title'));
  await idle(1);
  assert.ok(!JSON.stringify(await storageOf(app)).includes(provider.id));
});

test('the app never locks during a call, and its end starts the count afresh', async context => {
  const { app, t, idle, shown } = await start(context);
  await app.tap(t('sessions:join'));
  await app.see(t('call:phase.waiting'));
  await idle(20);
  await app.tap(t('call:end'));
  await app.see(t('notes:text'));
  await idle(14);
  assert.equal(await shown(t('lock:title')), 0);
  await idle(2);
  await app.see(t('lock:title'));
});

test('a message is marked read only in front and unlocked', async context => {
  const { app, link, chat, provider } = await openChatApp(clinic, context);
  const { page, t } = app;
  await app.see(chat.patient.full_name);
  await page.clock.install();
  await page.reload();
  await app.openChat();
  const marks = [];
  link.up = (frame, pass) => {
    if (frame.type === 'message.read') marks.push(frame.up_to_seq);
    pass();
  };
  const setVisibility = state =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  async function arrives(text) {
    await chat.patientSays(text);
    await app.bubbles.getByText(text).waitFor({ state: 'attached' });
  }

  await setVisibility('hidden');
  await arrives('In the background');
  await page.clock.fastForward(16 * MINUTE);
  await setVisibility('visible');
  await app.see(t('lock:title'));
  await arrives('Behind the lock');
  await arrives('Still behind it');
  await app.fill(t('account:password'), provider.password);
  assert.deepEqual(marks, []);

  await app.tap(t('lock:unlock'));
  await eventually(async () => (await chat.progress()).provider_unread, 0);
  assert.deepEqual(new Set(marks), new Set([3]));
});

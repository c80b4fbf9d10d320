import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { openWithBooking } from './support/booked.js';
import { LANGUAGES } from './support/browser.js';

const clinic = clinicForTests();

/** Headless Chromium shows no notifications, so the page lists those that it is shown, and those on a timer. */
async function recordNotifications(browser) {
  await browser.addInitScript(() => {
    window.notified = [];
    window.pending = new Map();
    const { setTimeout: start, clearTimeout: stop } = window;
    window.setTimeout = (action, delay, notification, ...rest) => {
      const timer = start(action, delay, notification, ...rest);
      if (notification?.title)
        window.pending.set(timer, { id: notification.id, run: () => action(notification) });
      return timer;
    };
    window.clearTimeout = timer => {
      window.pending.delete(timer);
      stop(timer);
    };
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title, options) {
        window.notified.push({ title, ...options });
      }
    };
  });
}

async function open(context, language) {
  const opened = await openWithBooking(clinic, context, {
    language,
    inMinutes: 14,
    prepare: recordNotifications,
  });
  const { app, t } = opened;
  const pendingFor = (...sessions) =>
    app.page.waitForFunction(
      ids => [...window.pending.values()].map(({ id }) => id).join() === ids,
      sessions.map(({ id }) => id).join(),
    );
  await pendingFor(opened.session);
  /** Runs the pending timers now, and gives what was shown. */
  const ring = () =>
    app.page.evaluate(() => {
      window.pending.forEach(({ run }) => run());
      return window.notified;
    });
  async function openSettings() {
    await app.tap(t('menu'));
    await app.tap(t('places.Settings'));
  }
  return { ...opened, pendingFor, ring, openSettings };
}

for (const language of LANGUAGES) {
  test(`a reminder gives the time, and names no patient (${language})`, async context => {
    const { t, session, ring } = await open(context, language);
    const time = `9:14 ${{ en: 'AM', ar: 'ص' }[language]}`;
    assert.deepEqual(await ring(), [
      { title: t('sessions:reminder.title'), body: t('sessions:reminder.body', { time }), tag: session.id },
    ]);
  });
}

test('a cancellation withdraws its reminder, and a new booking sets one', async context => {
  const { provider, session, pendingFor, ring } = await open(context);
  await clinic.patientApp.post(`/patient-service/sessions/${session.id}/cancel`, { reason: 'Travelling' });
  await pendingFor();
  const rebooked = await clinic.book(provider, { inMinutes: 16 });
  await pendingFor(rebooked);
  assert.deepEqual(
    (await ring()).map(({ tag }) => tag),
    [rebooked.id],
  );
});

test('the setting withdraws the reminders, and sets them again', async context => {
  const { app, session, pendingFor, openSettings } = await open(context);
  await openSettings();
  await app.page.getByRole('switch').click();
  await pendingFor();
  await app.page.getByRole('switch').click();
  await pendingFor(session);
});

test('signing out withdraws the reminders', async context => {
  const { app, t, pendingFor, ring, openSettings } = await open(context);
  await openSettings();
  await app.tap(t('settings:signOut'));
  await app.see(t('settings:signOutTitle'));
  await app.tap(t('settings:signOut'));
  await pendingFor();
  assert.deepEqual(await ring(), []);
});

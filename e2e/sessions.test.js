import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';

const clinic = clinicForTests();

/** Moves to the next morning first, so that no booking falls past midnight. */
async function openWithBooking(context, { language, inMinutes } = {}) {
  const morning = new Date(clinic.now());
  morning.setUTCHours(24 + 6, 0, 0, 0);
  await clinic.advanceTo(morning);
  const provider = await clinic.provider();
  const patient = await clinic.patient({ allergies: 'Penicillin' });
  const session = await clinic.book(provider, { patient, inMinutes });
  const app = await openApp(clinic, { language, as: provider });
  context.after(app.close);
  return {
    app,
    t: app.t,
    session,
    stored: () => clinic.patientApp.get(`/patient-service/sessions/${session.id}`),
  };
}

test('Acceptance check 4: Join is disabled 20 minutes before the start, and enabled at 9', async context => {
  const { app, t } = await openWithBooking(context, { inMinutes: 20 });
  assert.equal(await app.control(t('sessions:join')).isDisabled(), true);
  await clinic.advance(11 * 60);
  await app.see(t('today:inMinutes', { minutes: 9 }));
  assert.equal(await app.control(t('sessions:join')).isEnabled(), true);
});

test('Acceptance check 5: a denied camera is explained, and audio only is offered', async context => {
  const { app, t } = await openWithBooking(context);
  // Chromium denies whatever a grant leaves out.
  await app.page.context().grantPermissions(['microphone']);
  await app.tap(t('sessions:join'));
  await app.see(t('call:denied.camera'));
  await app.tap(t('call:audioOnly'));
  await app.see(t('call:phase.waiting'));
  assert.equal(await app.control(t('call:cameraOn')).isDisabled(), true);
});

for (const language of LANGUAGES) {
  test(`a short call says why it did not count, and a full one completes (${language})`, async context => {
    const { app, t, session, stored } = await openWithBooking(context, { language });
    await app.see(t('today:next'));
    await app.picture('today');
    await app.tap(t('sessions:join'));
    await app.see(t('call:phase.waiting'));
    await app.tap(t('call:end'));
    await app.see(t('call:tooShort.body'));
    await app.picture('session');
    assert.equal((await stored()).status, 'in_progress');

    await app.tap(t('sessions:join'));
    await app.see(t('call:phase.waiting'));
    const patientSide = await clinic.joinCall(session);
    context.after(patientSide.close);
    await app.see(t('call:phase.together'));
    await clinic.advance(30 * 60);
    await app.see(/^30:\d\d$/);
    await app.tap(t('call:mute'));
    await app.see(t('call:youMuted'));
    await app.picture('call');
    await app.tap(t('call:end'));
    await app.see(t('sessions:facts.together'));
    await patientSide.next('call.ended');
    assert.equal((await stored()).status, 'completed');

    await app.tap(t('back'));
    await app.see(t('today:noMore'));
    await app.tab('Patients');
    await app.fill(t('patients:search'), 'nobody');
    await app.see(t('noMatches'));
    await app.fill(t('patients:search'), 'faro');
    await app.picture('patients');
    await app.tapText(t('patients:sex.male'));
    await app.see('Penicillin');
    await app.picture('patient');
  });
}

test('a call that cannot reconnect for 60 seconds is dropped', async context => {
  const { app, t } = await openWithBooking(context);
  let line;
  await app.page.routeWebSocket(/\/ws$/, socket => {
    if (line === 'down') return socket.close();
    socket.connectToServer();
    line = socket;
  });
  await app.page.clock.install();
  await app.see(t('today:next'));
  await app.page.reload();
  await app.tap(t('sessions:join'));
  await app.see(t('call:phase.waiting'));
  const callSocket = line;
  line = 'down';
  await callSocket.close();
  await app.see(t('call:phase.reconnecting'));
  await app.page.clock.fastForward(61_000);
  await app.see(t('call:dropped.title'));
});

test('cancelling needs a reason', async context => {
  const { app, t, stored } = await openWithBooking(context);
  await app.tapText(t('sessions:status.booked'));
  await app.tap(t('sessions:cancel.action'));
  await app.tap(t('sessions:cancel.confirm'));
  await app.page.locator('[aria-invalid=true]').waitFor();
  await app.fill(t('sessions:cancel.reason'), 'Called to the ward');
  await app.tap(t('sessions:cancel.confirm'));
  await app.see(t('sessions:cancel.done'));
  assert.equal((await stored()).cancel_reason, 'Called to the ward');
});

test('a missed session needs action, and can be marked a no-show', async context => {
  const { app, t, stored } = await openWithBooking(context);
  await app.see(t('today:next'));
  await clinic.advance(70 * 60);
  await app.see(t('today:needsAction'));
  await app.tapText(t('sessions:status.booked'));
  await app.tap(t('sessions:noShow.action'));
  await app.tap(t('sessions:noShow.confirm'));
  await app.see(new RegExp(`^${t('sessions:status.no_show')}$`));
  assert.equal((await stored()).status, 'no_show');
});

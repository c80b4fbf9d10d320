import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { clinicForTests } from '#test/clinic.js';
import { openWithBooking } from './support/booked.js';
import { LANGUAGES } from './support/browser.js';
import {
  hearsSilence,
  hearsSound,
  joinFromPatientPage,
  releasesDevices,
  seesBlack,
  seesPicture,
  statsOf,
  tapLine,
  until,
  watchMedia,
} from './support/calling.js';

const clinic = clinicForTests();

const open = (context, options) => openWithBooking(clinic, context, { prepare: watchMedia, ...options });
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const bothSee = (...pages) => Promise.all(pages.map(seesPicture));

/** A call with pictures both ways, and a switch on the provider's line to the server. */
async function openTappedCall(context) {
  let setLine;
  const opened = await open(context, {
    async prepare(browser) {
      await watchMedia(browser);
      await browser.clock.install();
      setLine = await tapLine(browser.pages()[0]);
    },
  });
  await opened.app.tap(opened.t('sessions:join'));
  const patient = await joinFromPatientPage(clinic, opened.app, opened.session);
  await bothSee(opened.app.page, patient);
  return { ...opened, patient, setLine };
}

test('two pages see and hear each other, mute and camera take effect, and End releases both', async context => {
  const { app, t, session, stored } = await open(context);
  await app.tap(t('sessions:join'));
  await app.see(t('call:phase.waiting'));
  await app.picture('call-waiting');
  const patient = await joinFromPatientPage(clinic, app, session);
  const pages = [app.page, patient];
  await Promise.all([...pages.map(seesPicture), ...pages.map(hearsSound)]);
  await app.picture('call');

  await app.tap(t('call:mute'));
  await app.tap(t('call:cameraOff'));
  await patient.getByText("The provider is muted. The provider's camera is off.").waitFor();
  await Promise.all([hearsSilence(patient), seesBlack(patient)]);
  await app.tap(t('call:unmute'));
  await app.tap(t('call:cameraOn'));
  await Promise.all([hearsSound(patient), seesPicture(patient)]);

  await press(patient, 'Mute');
  await press(patient, 'Stop camera');
  await app.see(t('call:patientMuted'));
  await app.see(t('call:patientCameraOff'));
  await Promise.all([hearsSilence(app.page), seesBlack(app.page)]);

  await clinic.advance(6 * 60);
  await app.tap(t('call:end'));
  await app.see(t('notes:text'));
  await patient.getByText('The call has ended.').waitFor();
  await Promise.all(pages.map(releasesDevices));
  assert.equal((await stored()).status, 'completed');
});

test('the patient may come first, and either side may leave and come back', async context => {
  const { app, t, session } = await open(context, { language: 'ar' });
  const patient = await joinFromPatientPage(clinic, app, session);
  await patient.getByText('Waiting for the provider to join.').waitFor();
  await press(patient, 'Mute');
  await app.tap(t('sessions:join'));
  await bothSee(app.page, patient);
  await app.see(t('call:patientMuted'));
  await app.picture('call');

  await press(patient, 'Leave');
  await app.see(t('call:phase.waiting'));
  await press(patient, 'Join');
  await bothSee(app.page, patient);

  await app.page.reload();
  await app.tap(t('sessions:join'));
  await bothSee(app.page, patient);
});

test("a person takes the sample patient's seat, and keeps it", async context => {
  const { app, t, provider } = await open(context, { inMinutes: 120 });
  const session = await clinic.stranger.post('/demo/sessions', { provider_id: provider.id });
  await app.page.getByRole('button', { name: t('sessions:join'), disabled: false }).click();
  await app.see(t('call:noMedia'));
  const patient = await joinFromPatientPage(clinic, app, session);
  await bothSee(app.page, patient);
  await press(patient, 'Leave');
  await app.see(t('call:phase.waiting'));
});

test('a sign-in that lapses waits for the call to end', async context => {
  const { app, t, session } = await open(context);
  await app.tap(t('sessions:join'));
  const patient = await joinFromPatientPage(clinic, app, session);
  await bothSee(app.page, patient);
  const refused = app.page.waitForResponse(/\/auth\/refresh$/);
  await app.page.route(/\/auth\/refresh$/, route =>
    route.fulfill({ status: 401, json: { error: { code: 'not_signed_in', message: 'Sign in again.' } } }),
  );
  await clinic.advance(20 * 60);
  await refused;
  await app.tap(t('call:mute'));
  await Promise.all([bothSee(app.page, patient), hearsSilence(patient)]);
  await app.tap(t('call:end'));
  await app.control(t('account:signIn')).waitFor();
  await releasesDevices(app.page);
});

test('a booking on the demo page links to its call', async context => {
  const { app, provider } = await open(context, { inMinutes: 120 });
  const { page } = app;
  await page.goto(`${clinic.url}/demo/`);
  await page.getByLabel('Provider', { exact: true }).selectOption(provider.id);
  await press(page, 'Start one in 5 minutes');
  await page.goto(
    new URL(await page.getByRole('link', { name: 'Call as this patient' }).getAttribute('href'), clinic.url)
      .href,
  );
  await page.locator('option:checked', { hasText: provider.full_name }).waitFor({ state: 'attached' });
  await press(page, 'Join');
  await page.getByText('Waiting for the provider to join.').waitFor();
  await app.picture('patient-page');
});

test('a 10 second outage heals', async context => {
  const { app, t, patient, setLine } = await openTappedCall(context);
  await app.tap(t('call:mute'));
  await setLine('cut');
  await app.see(t('call:phase.reconnecting'));
  await patient.getByText('Waiting for the provider to join.').waitFor();
  // The outage itself, in real time.
  await pause(10_000);
  await setLine('up');
  await app.see(new RegExp(`^${t('call:phase.together')}$`));
  await bothSee(app.page, patient);
  await hearsSilence(patient);
});

test('a line that goes silent is noticed, and the same link restarts ICE', async context => {
  const { app, t, patient, setLine } = await openTappedCall(context);
  const iceName = async () =>
    (await statsOf(app.page)).find(report => report.type === 'transport').iceLocalUsernameFragment;
  const before = await iceName();
  await setLine('silent');
  await app.page.clock.runFor(15_000);
  await app.see(t('call:phase.reconnecting'));
  await setLine('up');
  await until('an ICE restart', async () => (await iceName()) !== before);
  await bothSee(app.page, patient);
  assert.equal(await app.page.evaluate(() => window.connections.length), 1);
});

test('a long outage ends in "Call dropped", with the notes still in reach', async context => {
  const { app, t, setLine } = await openTappedCall(context);
  await setLine('cut');
  await app.see(t('call:phase.reconnecting'));
  await app.page.clock.fastForward(61_000);
  await app.see(t('call:dropped.title'));
  await releasesDevices(app.page);
  await app.picture('call-dropped');
  await app.tap(t('notes:open'));
  await app.see(t('notes:text'));
});

test('media that never connects ends in "Call dropped", and stray signals are ignored', async context => {
  const { app, t, session } = await open(context, { prepare: browser => browser.clock.install() });
  await app.tap(t('sessions:join'));
  await app.see(t('call:phase.waiting'));
  const patient = await clinic.joinCall(session);
  context.after(patient.close);
  for (const data of [
    null,
    'hello',
    { kind: 'answer' },
    { kind: 'constructor' },
    { kind: 'ready', link: null },
  ])
    patient.send({ type: 'call.signal', data });
  await patient.next('call.signal', ({ data }) => data.kind === 'offer');
  await app.see(t('call:phase.linking'));
  await app.page.clock.fastForward(61_000);
  await app.see(t('call:dropped.title'));
});

for (const language of LANGUAGES) {
  test(`Acceptance check 5: a denied camera is explained, and audio only is offered (${language})`, async context => {
    const { app, t, session } = await open(context, { language, permissions: ['microphone'] });
    await app.tap(t('sessions:join'));
    await app.see(t('call:denied.camera'));
    await app.see(t('call:denied.how'));
    await app.picture('camera-denied');
    await app.tap(t('call:joinWith.audio'));
    await app.see(t('call:phase.waiting'));
    assert.equal(await app.control(t('call:cameraOn')).isDisabled(), true);

    // The patient's page shares these permissions.
    await app.page.context().grantPermissions(['camera', 'microphone']);
    const patient = await joinFromPatientPage(clinic, app, session);
    await Promise.all([hearsSound(patient), seesPicture(app.page)]);
    await patient.getByText("The provider's camera is off.").waitFor();
  });
}

test('a denied microphone offers no way in, until it is allowed', async context => {
  const { app, t } = await open(context, { permissions: ['camera'] });
  await app.tap(t('sessions:join'));
  await app.see(t('call:denied.microphone'));
  assert.equal(await app.control(t('call:joinWith.audio')).count(), 0);
  await app.page.context().grantPermissions(['camera', 'microphone']);
  await app.tap(t('retry'));
  await app.see(t('call:phase.waiting'));
});

test('a device with no camera or microphone can join on the placeholder feed', async context => {
  const { app, t, session } = await open(context, {
    prepare: browser =>
      browser.addInitScript(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotFoundError'));
      }),
  });
  await app.tap(t('sessions:join'));
  await app.see(t('call:unavailable.microphone'));
  await app.tap(t('call:joinWith.placeholder'));
  await app.see(t('call:placeholder'));
  context.after((await clinic.joinCall(session)).close);
  await app.see(new RegExp(`^${t('call:phase.together')}$`));
});

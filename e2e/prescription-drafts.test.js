import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { SERTRALINE } from '#test/medicines.js';
import { translator } from './support/browser.js';
import { waitUntilStored } from './support/device.js';
import { fieldOf, goToProfile, inputOf, practiceOf, writePrescription } from './support/prescribing.js';

const clinic = clinicForTests();
const t = (key, values) => translator('en')(`prescriptions:${key}`, values);
const SAVES = /\/prescriptions(\/[\w-]{36})?$/;

const setOffline = (app, offline) => app.page.context().setOffline(offline);
const diagnosesIn = list => list.map(({ diagnosis }) => diagnosis).sort();

async function typeAndSave(app, diagnosis) {
  await app.fill(t('fields.diagnosis'), diagnosis);
  await app.see(t('saving.onDevice'));
  await app.see(t('saving.saved'));
}

test('a draft saves itself, unfinished too, and can be discarded', async () => {
  const { list, openProfile } = await practiceOf(clinic);
  const app = await openProfile();
  await app.tap(t('new'));
  await typeAndSave(app, 'Panic');
  await typeAndSave(app, 'Panic disorder');
  assert.deepEqual(diagnosesIn(await list()), ['Panic disorder']);
  await app.tap(t('discard.action'));
  await app.tap(t('discard.confirm'));
  await app.see(t('none'));
  assert.deepEqual(await list(), []);
  await app.close();
});

test('offline, a draft is written and checked, signing says that it needs a connection, and it is sent later', async () => {
  const { list, openProfile } = await practiceOf(clinic, { allergies: 'Zoloft' });
  const app = await openProfile();
  await app.see(t('none'));
  await setOffline(app, true);
  await writePrescription(app);
  await app.see(t('checks.serious', { kind: t('checks.kinds.allergy') }));
  await app.see(t('sign.offline'));
  await app.picture('editor-offline');
  await app.tap(app.t('back'));
  await app.see(t('saving.onDevice'));
  assert.deepEqual(await list(), []);

  await setOffline(app, false);
  await app.page.getByText(t('saving.onDevice')).waitFor({ state: 'hidden' });
  assert.equal((await list())[0].items[0].instructions, 'After breakfast');
  await app.tapText('Sertraline');
  await app.tap(t('review'));
  await app.see(t('checks.reason'));
  await setOffline(app, true);
  await app.see(t('sign.offline'));
  assert.ok(await app.control(t('sign.action')).isDisabled());
  await app.close();
});

test('removing the second of three lines survives a kill before the server has heard of it', async () => {
  const { provider, patient, draft, list, openProfile } = await practiceOf(clinic);
  await draft(
    ['Sertraline', 'Melatonin', 'Propranolol'].map(name => ({ ...SERTRALINE, name, dose: '5 mg' })),
  );
  const app = await openProfile();
  await app.tapText('Melatonin');
  await app.tapText(t('medicine', { number: 2 }));
  await app.page.route(SAVES, route =>
    route.request().method() === 'POST' ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await app.tap(t('removeMedicine', { number: 2 }));
  await app.tap(app.t('remove'));
  await waitUntilStored(app, provider, 'drafts', 'Propranolol');
  await app.page.reload();

  await goToProfile(app, patient);
  await app.tapText(t('saving.onDevice'));
  await app.see(t('medicine', { number: 2 }));
  assert.equal((await list())[0].items.length, 3);
  await app.page.unroute(SAVES);
  await app.tap(t('review'));
  await app.see(t('reviewTitle'));
  assert.deepEqual(
    (await list())[0].items.map(({ name }) => name),
    ['Sertraline', 'Propranolol'],
  );
  await app.close();
});

test('a lost reply, to the first save or a later one, is not mistaken for a conflict', async () => {
  const { list, openProfile } = await practiceOf(clinic);
  const app = await openProfile();
  await writePrescription(app);
  for (const diagnosis of ['First', 'Second']) {
    await app.page.route(SAVES, async route => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await route.fulfill({ status: 500 });
    });
    const lost = app.page.waitForResponse(reply => reply.status() === 500);
    await app.fill(t('fields.diagnosis'), `${diagnosis}, with its reply lost`);
    await lost;
    await app.page.unroute(SAVES);
    await typeAndSave(app, diagnosis);
    assert.deepEqual(diagnosesIn(await list()), [diagnosis]);
  }
  await app.close();
});

test('the editor follows another device, and never overwrites its newer edit', async () => {
  const { draft, list, openProfile } = await practiceOf(clinic);
  await draft();
  const [phone, tablet] = [await openProfile(), await openProfile()];
  for (const app of [phone, tablet]) await app.tapText('Sertraline');
  await typeAndSave(tablet, 'Seen on both');
  await phone.see(t('saving.followed'));
  assert.equal(await inputOf(phone, 'diagnosis').inputValue(), 'Seen on both');

  await setOffline(phone, true);
  await phone.fill(fieldOf(phone, 'diagnosis'), 'Typed offline');
  await typeAndSave(tablet, 'Typed on the tablet');
  await setOffline(phone, false);
  await phone.see(t('saving.overtaken'));
  await phone.picture('editor-overtaken');
  assert.deepEqual(diagnosesIn(await list()), ['Typed on the tablet']);
  await phone.tap(t('saving.keepCopy'));
  await phone.see(t('saving.saved'));
  assert.deepEqual(diagnosesIn(await list()), ['Typed offline', 'Typed on the tablet']);
  await Promise.all([phone.close(), tablet.close()]);
});

// How a sign-in survives a bad link, and what its end leaves on the device.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { openChatApp } from './support/chatting.js';
import { readStored, storageOf, waitUntilStored } from './support/device.js';
import { eventually } from './support/waiting.js';

const clinic = clinicForTests();

const NEW_PASSWORD = 'another long password';
const storedOf = async (app, { id }) => Object.keys(await storageOf(app)).filter(name => name.includes(id));
const endSignIns = provider =>
  provider.post('/me/password', { password: provider.password, new_password: NEW_PASSWORD });

async function openWithUnsentMessage(context) {
  const opened = await openChatApp(clinic, context);
  const { app, link, provider } = opened;
  await app.openChat();
  await waitUntilStored(app, provider, 'cache.sessions', 'Omar');
  link.cut();
  await app.say('Unsent');
  await app.seeMark('Unsent', 'sending');
  return opened;
}

async function askToSignOut(app) {
  for (const key of ['back', 'menu', 'places.Settings', 'settings:signOut']) await app.tap(app.t(key));
  await app.see(app.t('settings:unsentBody'));
}

test('a renewal whose reply is lost keeps the provider signed in', async context => {
  const { app, chat } = await openChatApp(clinic, context);
  await app.see(chat.patient.full_name);
  const lost = [];
  await app.page.route(
    '**/auth/refresh',
    async route => {
      lost.push((await route.fetch()).status());
      await route.abort();
    },
    { times: 2 },
  );
  await app.page.reload();
  await chat.patientSays('Hello');
  await app.control(app.t('tabs.Chats'), 'tab').locator('..').getByText('1').waitFor();
  assert.deepEqual(lost, [200, 200]);
});

test('signing out warns of an unsent message, and the question ends with the sign-in', async context => {
  const { app, link, provider } = await openWithUnsentMessage(context);
  await askToSignOut(app);
  await endSignIns(provider);
  link.restore();
  await app.see(app.t('account:welcome.lapsed'));
  await app.page.getByText(app.t('settings:unsentBody')).waitFor({ state: 'detached' });
});

test('an ended sign-in keeps only unsent work, which outlives the deletion of another account', async context => {
  const { app, link, chat, provider } = await openWithUnsentMessage(context);
  await endSignIns(provider);
  link.restore();
  await app.see(app.t('account:welcome.lapsed'));
  await eventually(async () => (await storedOf(app, provider)).filter(name => name.includes('cache')), []);

  const leaver = await clinic.provider();
  await clinic.book(leaver, { inMinutes: 120 });
  await app.signIn(leaver);
  await waitUntilStored(app, leaver, 'cache.sessions', 'Omar');
  await leaver.post('/deletion-requests', { email: leaver.email });
  await app.see(app.t('settings:deletion.requested'));
  assert.deepEqual(await storedOf(app, leaver), []);
  assert.match(await readStored(app, provider, 'outbox'), /Unsent/);
  assert.deepEqual(await chat.bodies(), []);

  await app.signIn({ email: provider.email, password: NEW_PASSWORD });
  await eventually(chat.bodies, ['Unsent']);
});

test('a renewal that answers after signing out stores nothing', async context => {
  const { app, chat } = await openChatApp(clinic, context);
  await app.see(chat.patient.full_name);
  let renewal;
  await app.page.route(
    '**/auth/refresh',
    async route => (renewal = { route, response: await route.fetch() }),
  );
  await app.page.reload();
  await eventually(() => Boolean(renewal), true);
  for (const key of ['menu', 'places.Settings', 'settings:signOut']) await app.tap(app.t(key));
  await app.see(app.t('settings:signOutTitle'));
  await app.tap(app.t('settings:signOut'));
  await app.see(app.t('account:welcome.title'));

  const { route, response } = renewal;
  await Promise.all([
    app.page.waitForEvent('requestfinished', request => request === route.request()),
    route.fulfill({ response }),
  ]);
  await app.fill(app.t('account:email'), 'next@example.com');
  assert.equal((await storageOf(app))['keychain.sign-in'], undefined);
});

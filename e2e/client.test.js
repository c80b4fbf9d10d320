import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generalRefusals } from '#rules/general-refusals.js';
import { clinicForTests } from '#test/clinic.js';
import { openApp, translator } from './support/browser.js';

const clinic = clinicForTests();

async function open(context, options) {
  const app = await openApp(clinic, options);
  context.after(app.close);
  return app;
}

test('a request that gets no answer times out, and Retry sends it again', async context => {
  const app = await open(context);
  app.page.setDefaultTimeout(40_000);
  await app.page.route('**/auth/login', () => {}, { times: 1 });
  await app.signIn(await clinic.provider());
  await app.see(generalRefusals.timed_out().textIn('en'));
  await app.tap(app.t('retry'));
  await app.see('No sessions today');
});

test('a sign-in that the server has ended returns to Sign in', async context => {
  const provider = await clinic.provider();
  const app = await open(context, { as: provider });
  await app.see('No sessions today');
  await provider.post('/me/password', { password: provider.password, new_password: 'another long password' });
  await app.page.reload();
  await app.see(app.t('account:welcome.title'));
});

test('switching language mirrors the screen at once, and keeps what was typed', async context => {
  const app = await open(context);
  const arabic = translator('ar');
  const switchPosition = async t => (await app.control(t('otherLanguage')).boundingBox()).x;
  await app.fill(app.t('account:email'), 'huda@example.com');
  assert.ok((await switchPosition(app.t)) > 195);

  await app.tap(app.t('otherLanguage'));
  assert.ok((await switchPosition(arabic)) < 195);
  assert.equal(await app.control(arabic('account:email'), 'textbox').inputValue(), 'huda@example.com');
});

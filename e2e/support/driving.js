// Drives the web build in Chromium, by the words that a person sees.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/programs.js';

export const LANGUAGES = ['en', 'ar'];

// A drawn camera and microphone, and calls between pages of this machine.
const FAKE_MEDIA = [
  '--use-fake-device-for-media-stream=fps=10',
  '--allow-loopback-in-peer-connection',
  '--mute-audio',
];

let launching;

export async function closeBrowser() {
  await (await launching)?.close();
  launching = undefined;
}

/** `t('account:signIn')` gives the app's own wording. */
export const translator =
  language =>
  (key, values = {}) => {
    const [namespace, path] = key.includes(':') ? key.split(':') : ['common', key];
    const file = new URL(`../../app/src/assets/locale/${language}/${namespace}.json`, import.meta.url);
    const text = path.split('.').reduce((parent, name) => parent?.[name], JSON.parse(readFileSync(file)));
    assert.ok(text, `${key} is missing in ${language}`);
    return text.replace(/{{(\w+)}}/g, (match, name) => values[name]);
  };

/** Opens the app at a phone's size, signed in `as` a provider if one is given. Only `permissions` are granted. */
export async function openApp(clinic, { language = 'en', as, permissions = ['camera', 'microphone'] } = {}) {
  launching ??= chromium.launch({ executablePath: findChromium(), args: FAKE_MEDIA });
  const browser = await (
    await launching
  ).newContext({
    locale: language,
    timezoneId: 'Asia/Riyadh',
    viewport: { width: 390, height: 844 },
    permissions,
  });
  const page = await browser.newPage();
  page.setDefaultTimeout(20_000);
  page.on('pageerror', error => console.error(error));
  await page.goto(clinic.url);

  const t = translator(language);
  const shown = locator => locator.filter({ visible: true }).last();
  const control = (name, role = 'button') => shown(page.getByRole(role, { name, exact: true }));
  const app = {
    page,
    t,
    control,
    tap: (name, role) => control(name, role).click(),
    tapText: text => shown(page.getByText(text)).click(),
    tab: name => control(t(`tabs.${name}`), 'tab').click(),
    fill: (label, value) => shown(page.getByLabel(label, { exact: true })).fill(value),
    see: text => shown(page.getByText(text)).waitFor(),
    async attach(buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(t('file.document'))]);
      await chooser.setFiles({ name: 'licence.pdf', mimeType: 'application/pdf', buffer });
    },
    /** Saves a picture, where SCREENSHOTS names a folder. */
    async picture(name) {
      if (!process.env.SCREENSHOTS) return;
      await page.waitForTimeout(500);
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${language}.png` });
    },
    async signIn({ email, password }) {
      await app.fill(t('account:email'), email);
      await app.fill(t('account:password'), password);
      await app.tap(t('account:signIn'));
    },
    close: () => browser.close(),
  };
  if (as) await app.signIn(as);
  return app;
}

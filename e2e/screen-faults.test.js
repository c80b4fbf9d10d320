// Each check of every-screen.test.js must pass a sound screen, and fail a spoiled one.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { openApp, translator } from './support/browser.js';
import { axeFaults, DISPLAYS, layoutFaults, showOn, wordingFaults } from './support/screen-faults.js';

const clinic = clinicForTests();
const t = translator('ar');
let opening;
const signInPage = async () => (await (opening ??= openApp(clinic, { language: 'ar' }))).page;

async function freshTitle() {
  const page = await signInPage();
  await page.reload();
  await showOn(page, DISPLAYS.usual);
  const title = page.getByText(t('account:welcome.title'));
  await title.waitFor();
  return { page, title };
}

const faultsOn = async page => [
  ...(await wordingFaults(page, 'ar')),
  ...(await axeFaults(page)),
  ...(await layoutFaults(page)),
];

test('a sound screen has no faults', async () => {
  assert.deepEqual(await faultsOn((await freshTitle()).page), []);
});

const SPOILS = [
  ['translation', 'English wording', title => (title.textContent = 'Forgot your password?')],
  ['translation', 'an English label', title => (title.ariaLabel = 'Show password')],
  ['translation', 'a raw key', title => (title.textContent = 'welcome.title')],
  ['direction', 'a box that runs left to right', title => (title.parentElement.dir = 'ltr')],
  ['direction', 'text at the wrong side', title => (title.style.textAlign = 'left')],
  // axe takes joined Arabic letters for an icon font, so it measures contrast on Latin text only.
  ['axe', 'pale text', title => (Object.assign(title, { textContent: 'Omar Farouk' }).style.color = '#ccc')],
  ['sideways', 'a wide box', title => (title.style.minWidth = '500px')],
  ['clipped', 'a low box', title => Object.assign(title.style, { height: '8px', overflow: 'hidden' })],
  ['clipped', 'a split word', title => (title.style.width = '20px')],
  ['overlap', 'text on text', title => (title.style.transform = 'translateY(32px)')],
  [
    'reach',
    'a page that cannot scroll',
    title => {
      title.style.marginBottom = '900px';
      title.closest('[tabindex]').style.overflow = 'hidden';
    },
  ],
];

for (const [kind, what, spoil] of SPOILS) {
  test(`${what} is a fault of ${kind}`, async () => {
    const { page, title } = await freshTitle();
    await title.evaluate(spoil);
    assert.ok((await faultsOn(page)).some(fault => fault.kind === kind));
  });
}

test('200% text doubles letters and lines, and leaves boxes as they are', async () => {
  const { page } = await freshTitle();
  const measure = () =>
    page.getByText(t('account:welcome.hint')).evaluate(hint => {
      const { fontSize, lineHeight } = getComputedStyle(hint);
      return [fontSize, lineHeight, getComputedStyle(hint.parentElement).paddingTop].map(parseFloat);
    });
  const [fontSize, lineHeight, padding] = await measure();
  await showOn(page, DISPLAYS.largeText);
  assert.deepEqual(await measure(), [2 * fontSize, 2 * lineHeight, padding]);
});

// What can be wrong with the screen in front. Each check gives a list of `{kind, what}`.
import axe from 'axe-core';
import { findLayoutFaults } from './layout-faults.js';
import { textsIn } from './locales.js';
import { settle } from './tour.js';

export const DISPLAYS = {
  usual: { width: 390, height: 844, fontScale: 1 },
  narrow: { width: 320, height: 568, fontScale: 1 },
  largeText: { width: 390, height: 844, fontScale: 2 },
};

const devtools = new WeakMap();

/** The app follows the browser's font size as it follows a phone's font scale. */
export async function showOn(page, { width, height, fontScale }) {
  if (!devtools.has(page)) devtools.set(page, await page.context().newCDPSession(page));
  await devtools.get(page).send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
  await page.setViewportSize({ width, height });
  await page.waitForFunction(
    size => getComputedStyle(document.documentElement).fontSize === `${size}px`,
    16 * fontScale,
  );
  await settle(page);
}

export const layoutFaults = page => page.evaluate(findLayoutFaults);

export async function axeFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], iframes: false, preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => ({
        kind: 'axe',
        what: `${id}: ${html.replace(/ (class|style)=".*?"/g, '').slice(0, 160)}`,
      })),
    );
}

/** Everything that is read or heard, and the way that each text is laid out. */
function readWording() {
  return [...document.body.querySelectorAll('*:not(textarea, script)')]
    .filter(node => node.checkVisibility({ opacityProperty: true }) && !node.closest('[aria-hidden=true]'))
    .flatMap(node => {
      const spoken = [node.ariaLabel, node.placeholder, node.title].filter(Boolean).map(text => ({ text }));
      const text = [...node.childNodes]
        .map(child => child.data ?? '')
        .join('')
        .trim();
      if (!text) return spoken;
      const { direction, textAlign } = getComputedStyle(node);
      const own = node.closest('[dir]').dir === 'auto';
      const around = getComputedStyle(node.parentElement).direction;
      return [...spoken, { text, own, direction, textAlign, around }];
    });
}

// Names such as PDF are written in Latin letters in Arabic too.
const ARABIC = Object.values(textsIn('ar'))
  .join('\n')
  .replace(/{{\w+}}/g, '');
const ENGLISH = [...new Set(Object.values(textsIn('en')).flatMap(text => text.split(/{{\w+}}/)))]
  .map(phrase => phrase.replace(/^\W+|\W+$/g, ''))
  .filter(phrase => phrase.length > 2 && !ARABIC.includes(phrase))
  .map(phrase => new RegExp(`\\b${phrase.replace(/[^\w ]/g, '.')}\\b`));
const RAW_KEY = /^[a-z][\w.:]*$|{{|\b(undefined|NaN)\b/;

export async function wordingFaults(page, language) {
  const wording = await page.evaluate(readWording);
  const wanted = language === 'ar' ? 'rtl' : 'ltr';
  const wrongSide = wanted === 'rtl' ? 'left' : 'right';
  // A label may quote a person's own words, which are in any language.
  const quoted = wording.filter(({ own }) => own).map(({ text }) => text);
  const unquoted = text => quoted.reduce((rest, words) => rest.replace(words, ''), text);
  const faults = [];
  for (const { text, own, direction, textAlign, around } of wording) {
    const english =
      language !== 'en' &&
      ENGLISH.some(phrase => (own ? phrase.exec(text)?.[0] === text : phrase.test(unquoted(text))));
    // In English, a lone word in lower case may be real wording.
    const raw = !own && RAW_KEY.test(text) && !(language === 'en' && /^[a-z]+$/.test(text));
    if (english || raw) faults.push({ kind: 'translation', what: `"${text}"` });
    if (direction && (around !== wanted || textAlign === wrongSide || (!own && direction !== wanted)))
      faults.push({ kind: 'direction', what: `"${text}"` });
  }
  const declared = await page.evaluate(() => `${document.documentElement.lang} ${document.dir}`);
  if (declared !== `${language} ${wanted}`)
    faults.push({ kind: 'direction', what: `the page is ${declared}` });
  return faults;
}

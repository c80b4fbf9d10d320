import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { LANGUAGES } from './support/browser.js';
import { axeFaults, DISPLAYS, layoutFaults, showOn, wordingFaults } from './support/screen-faults.js';
import { takeTour } from './support/tour.js';

const faults = [];
const tours = {};

async function inspect(language) {
  tours[language] = await takeTour(language, async (stop, page) => {
    const keep = (display, found) =>
      faults.push(...found.map(fault => ({ ...fault, language, stop, display })));
    keep('usual', [...(await wordingFaults(page, language)), ...(await axeFaults(page))]);
    for (const display of ['narrow', 'largeText', 'usual']) {
      await showOn(page, DISPLAYS[display]);
      keep(display, await layoutFaults(page));
    }
  });
}

// One tour in each language serves all the tests.
before(async () => {
  for (const { reason } of await Promise.allSettled(LANGUAGES.map(inspect))) assert.ifError(reason);
});

function assertNone(matches) {
  const lines = faults
    .filter(matches)
    .map(fault => `${fault.stop} (${fault.language}, ${fault.display}): ${fault.kind} ${fault.what}`);
  assert.deepEqual([...new Set(lines)], []);
}

test('the tour shows every screen and tab that the navigation offers', () => {
  for (const { shown, missed } of Object.values(tours)) {
    assert.ok(shown.includes('SignIn') && shown.includes('Finances'));
    assert.deepEqual(missed, []);
  }
});

test('Acceptance check 11: after a switch to Arabic, every screen is translated, right to left and within its width', () =>
  assertNone(
    ({ language, kind }) => language === 'ar' && ['translation', 'direction', 'sideways'].includes(kind),
  ));

test('in English, every screen has its wording and runs left to right', () =>
  assertNone(({ language, kind }) => language === 'en' && ['translation', 'direction'].includes(kind)));

test('axe finds no serious fault on any screen in either language', () =>
  assertNone(({ kind }) => kind === 'axe'));

for (const [name, { width, fontScale }] of Object.entries(DISPLAYS)) {
  test(`every screen holds at ${width} wide with ${fontScale * 100}% text`, () =>
    assertNone(
      ({ display, kind }) => display === name && ['sideways', 'clipped', 'overlap', 'reach'].includes(kind),
    ));
}

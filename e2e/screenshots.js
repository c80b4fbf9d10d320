// Makes the docs' pictures from the tour of the sample clinic. With ALL=1, it pictures every stop.
import { test } from 'node:test';
import { LANGUAGES } from './support/browser.js';
import { LEGS, takeTour } from './support/tour.js';

const { SCREENSHOTS, ALL } = process.env;
const IN_THE_DOCS = [
  'today',
  'schedule',
  'call',
  'notes',
  'patient',
  'prescription-editor',
  'prescription-review',
  'chat',
  'finances',
  'payout',
];

function scrollToTop() {
  document.activeElement.blur();
  document.querySelectorAll('div').forEach(box => (box.scrollTop = 0));
}

async function takePictures(language) {
  async function picture(stop, page) {
    if (!ALL && !IN_THE_DOCS.includes(stop)) return;
    await page.evaluate(scrollToTop);
    await page.screenshot({ path: `${SCREENSHOTS}/${stop}-${language}.png` });
  }
  await takeTour(language, picture, ALL ? undefined : [LEGS.day, LEGS.record, LEGS.money]);
}

test('pictures', () => Promise.all(LANGUAGES.map(takePictures)));

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FREQUENCIES } from '#rules/prescribing/vocabulary.js';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES } from './support/browser.js';
import {
  fieldOf,
  pickDrug,
  practiceOf,
  sign,
  waitForValue,
  writePrescription,
} from './support/prescribing.js';

const clinic = clinicForTests();

/** Runs in the page: where each part of an element's text starts, from the left. */
function leftEdges(element, parts) {
  const node = element.firstChild;
  return parts.map(part => {
    const range = document.createRange();
    range.setStart(node, node.data.indexOf(part));
    range.setEnd(node, node.data.indexOf(part) + 1);
    return range.getBoundingClientRect().left;
  });
}

async function assertDoseReadsLeftToRight(app) {
  const text = app.page.getByText('\u206625-50 mg\u2069').filter({ visible: true });
  const [low, high, unit] = await text.evaluate(leftEdges, ['25', '50', 'mg']);
  assert.ok(low < high && high < unit, `drawn at ${[low, high, unit]}`);
}

for (const language of LANGUAGES) {
  test(`an allergy is shown while typing, and signing takes a reason that is kept (${language})`, async () => {
    const { provider, list, openProfile } = await practiceOf(clinic, {
      language,
      allergies: 'حساسية من السيرترالين',
    });
    const app = await openProfile();
    const t = (key, values) => app.t(`prescriptions:${key}`, values);
    await writePrescription(app);
    await app.see(t('checks.unreviewed'));

    await app.fill(t('fields.name'), 'Kavalin');
    await app.see(t('notListed'));
    await app.fill(t('fields.quantity'), '30');
    await app.tap(t('review'));
    await app.see(t('checks.unchecked'));
    await app.tap(t('edit'));
    await app.fill(t('fields.name'), 'Lustral');
    await app.see(t('checks.serious', { kind: t('checks.kinds.allergy') }));
    await app.tap(t('review'));
    await app.tap(t('sign.action'));
    await app.see(t('checks.reasonNeeded'));
    await app.picture('checks-review');

    await app.fill(t('checks.reason'), 'It was nausea, not an allergy');
    await app.tap(t('edit'));
    await app.tap(t('review'));
    await sign(app, provider.password);
    await app.see(t('checks.kept'));
    await app.see('Lustral (Sertraline)');
    assert.deepEqual(
      (await list())[0].overrides.map(({ kind, reason }) => [kind, reason]),
      [['allergy', 'It was nausea, not an allergy']],
    );
    await app.close();
  });

  test(`a taper and a controlled as-needed line are written, checked and shown as current (${language})`, async () => {
    const { provider, list, openProfile } = await practiceOf(clinic, { language });
    const app = await openProfile();
    const t = (key, values) => app.t(`prescriptions:${key}`, values);
    await writePrescription(app);
    await app.fill(t('fields.dose'), '200 mg');
    await app.fill(t('fields.duration_days'), '٧');
    await app.tapText('14 × 100 mg');
    await app.tap(t('taper.add'));
    await app.fill(t('fields.dose'), '1.5 tablets');
    await waitForValue(app, 'quantity', '11');
    await app.picture('taper-step');
    const overdose = app.page.getByText(t('checks.serious', { kind: t('checks.kinds.dose') })).first();
    await app.tap(t('taper.together'), 'radio');
    await overdose.waitFor();
    await app.tap(t('taper.after', { number: 1 }), 'radio');
    await overdose.waitFor({ state: 'hidden' });

    await app.tap(t('addMedicine'));
    await app.fill(t('fields.name'), 'xana');
    await pickDrug(app, 'ALPRAZolam');
    await app.see(t('controlled.notice'));
    await app.tap('0.5 mg');
    await app.tap(FREQUENCIES.as_needed[language]);
    await app.fill(t('fields.duration_days'), '5');
    await app.fill(t('fields.quantity'), '10');
    await app.tapText(t('medicine', { number: 1 }));
    await app.tap(t('review'));
    await app.fill(t('fields.max_per_day'), '2');
    await app.picture('as-needed');
    await app.tap(t('review'));
    await app.see(t('reviewTitle'));
    await app.picture('taper-review');
    await sign(app, provider.password);
    const [{ items, overrides }] = await list();
    assert.deepEqual(
      items.map(item => [item.name, item.quantity, item.follows_previous, item.max_per_day, item.controlled]),
      [
        ['Sertraline 100 mg', 14, false, null, false],
        ['Sertraline 100 mg', 11, true, null, false],
        ['Alprazolam', 10, false, 2, true],
      ],
    );
    assert.deepEqual(overrides, []);

    await app.tap(app.t('back'));
    for (const text of [t('taper.then'), t('controlled.mark'), /^ALPRAZolam$/]) await app.see(text);
    await app.picture('profile-current');
    await app.close();
  });

  test(`instructions show as they will print, and an emoji is named but never stops signing (${language})`, async () => {
    const { provider, list, openProfile } = await practiceOf(clinic, { language });
    const app = await openProfile();
    const typed = 'الجرعة 25-50 mg عند اللزوم 😀';
    await writePrescription(app);
    await app.fill(fieldOf(app, 'instructions'), typed);
    await app.see(app.t('prescriptions:unprintable', { characters: '\u2068😀\u2069' }));
    await assertDoseReadsLeftToRight(app);
    await app.control(app.t('prescriptions:taper.add')).scrollIntoViewIfNeeded();
    await app.picture('as-printed');
    await app.tap(app.t('prescriptions:review'));
    await sign(app, provider.password);
    await assertDoseReadsLeftToRight(app);
    assert.equal((await list())[0].items[0].instructions, typed);
    await app.close();
  });
}

test('a dose that could be misread says why beside its field, and cannot go to review', async () => {
  const app = await (await practiceOf(clinic)).openProfile();
  await writePrescription(app);
  for (const [dose, reason] of [
    ['1,500 mg', 'Enter 1500 or 1.5'],
    ['0 mg', 'more than zero'],
    ['50', 'Add a unit'],
  ]) {
    await app.fill(fieldOf(app, 'dose'), dose);
    await app.tap(app.t('prescriptions:review'));
    await app.see(reason);
    await app.see('Complete or correct: Dose, Quantity');
  }
  await app.fill(fieldOf(app, 'dose'), '٠٫٥ mg');
  await app.see(/Prints as .0\.5 mg/);
  // The quantity that was calculated for 50 mg is not kept.
  await waitForValue(app, 'quantity', '');
  await app.fill(fieldOf(app, 'quantity'), '30');
  await app.tap(app.t('prescriptions:review'));
  await app.see(app.t('prescriptions:reviewTitle'));
  await app.see('0.5 mg');
  await app.close();
});

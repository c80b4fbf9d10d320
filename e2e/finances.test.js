import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { clinicForTests } from '#test/clinic.js';
import { moneySteps } from '#test/money.js';
import { seedLedger } from '#test/seed-ledger.js';
import { LANGUAGES } from './support/browser.js';
import { openFinances, sar } from './support/finances.js';

const clinic = clinicForTests();
const { earned, refund } = moneySteps(clinic);

const monthOf = (app, net) => app.page.getByRole('button', { name: `: ${sar(net)}` });

/** Earned 16,000 last month. This month that was refunded and 8,000 earned, which leaves it at −8,000. */
async function providerWithTwoMonths(language) {
  const startNextMonth = () =>
    clinic.advanceTo(Date.UTC(clinic.now().getUTCFullYear(), clinic.now().getUTCMonth() + 1, 10));
  await startNextMonth();
  const { provider, session, ref } = await earned({ language });
  await startNextMonth();
  await refund(session, ref);
  await earned({ provider, price: 10_000 });
  return provider;
}

for (const language of LANGUAGES) {
  test(`Acceptance check 6: a completed session shows a pending fee and its commission (${language})`, async () => {
    const app = await openFinances(clinic, (await earned({ language })).provider);
    await app.seeIn('balance.title', sar(16_000));
    await app.seeIn('balance.title', app.f('balance.nextRelease'));
    await app.picture('finances');
    await app.seeIn('kind.fee', sar(20_000));
    await app.seeIn('kind.fee', app.f('transactions.pendingUntil', { date: '' }));
    await app.seeIn('kind.commission', sar(-4000));

    await app.group('kind.commission').click();
    for (const text of [sar(20_000), sar(-4000), sar(16_000), app.f('story.availableFrom'), 'Omar Farouk']) {
      await app.page.getByRole('dialog').getByText(text).waitFor();
    }
    await app.picture('finances-story');
    await app.close();
  });

  test(`the chart has twelve months wide enough to tap, and they and the kinds filter the list (${language})`, async () => {
    const app = await openFinances(clinic, await providerWithTwoMonths(language));
    const [earlier, latest] = [
      await monthOf(app, 16_000).boundingBox(),
      await monthOf(app, -8000).boundingBox(),
    ];
    assert.equal(await monthOf(app, 0).count(), 10);
    assert.ok(latest.width >= 44 && latest.x >= 0 && latest.x + latest.width <= 390);
    assert.equal(latest.x < earlier.x, language === 'ar');

    await app.seeIn('kind.refund', sar(-20_000));
    await monthOf(app, 16_000).click();
    await app.group('kind.refund').waitFor({ state: 'detached' });
    await app.seeIn('kind.fee', sar(20_000));
    await app.tap(app.f('filter.kind.refund'), 'radio');
    await app.see(app.f('filter.none'));
    await monthOf(app, -8000).click();
    await app.seeIn('kind.refund', sar(-20_000));
    assert.equal(await app.group('kind.fee').count(), 0);
    await app.picture('finances-filters');
    await app.close();
  });

  test(`a provider takes each month’s statement as CSV and as PDF (${language})`, async () => {
    const app = await openFinances(clinic, await providerWithTwoMonths(language));
    async function downloadCsv() {
      const [file] = await Promise.all([app.page.waitForEvent('download'), app.tap(app.f('statement.csv'))]);
      const csv = await readFile(await file.path(), 'utf8');
      assert.ok(csv.startsWith('\uFEFF') && csv.includes(app.f('kind.fee')));
      return csv.match(/-?\d+\.\d\d(?=\r\n)/g);
    }
    await app.tap(app.f('statement.open'));
    assert.deepEqual(await downloadCsv(), ['160.00', '-40.00', '0.00', '100.00', '80.00', '80.00']);
    await app.picture('finances-statements');
    await app.tap(app.f('statement.earlier'));
    assert.deepEqual(await downloadCsv(), ['0.00', '200.00', '160.00', '160.00']);

    const [reply] = await Promise.all([
      app.page.waitForResponse(/format=pdf/),
      app.tap(app.f('statement.pdf')),
    ]);
    const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
      input: await reply.body(),
      encoding: 'utf8',
    });
    assert.match(text, /Closing balance[^]*160\.00/);
    await app.control(app.t('documents:share')).click({ trial: true });
    await app.close();
  });
}

test('the list follows the chosen currency', async () => {
  const { provider } = await earned();
  await earned({ provider, price: 12_345, currency: 'KWD' });
  const app = await openFinances(clinic, provider);
  await app.tap('KWD', 'radio');
  await app.seeIn('kind.fee', '12.345');
  await app.page.getByText(sar(20_000)).waitFor({ state: 'detached' });
  await app.close();
});

test('the list loads more as it scrolls', async () => {
  const provider = await clinic.provider();
  await clinic.book(provider);
  await seedLedger(clinic.db, [provider.id], 60);
  const app = await openFinances(clinic, provider);
  await app.seeIn('kind.fee', sar(20_000));
  await app.page.waitForFunction(label => {
    const fees = document.querySelectorAll(`[aria-label="${label}"]`);
    fees[fees.length - 1].scrollIntoView();
    return fees.length === 30;
  }, app.f('kind.fee'));
  await app.close();
});

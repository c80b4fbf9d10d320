import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { displayAmount } from '#rules/money/amounts.js';
import { leftToRight } from '#rules/text.js';
import { clinicForTests } from '#test/clinic.js';
import { LANGUAGES, openApp } from './support/browser.js';

const clinic = clinicForTests();
const IBAN = 'SA0380000000608010167519';
const EIGHT_DAYS = 8 * 24 * 60 * 60;

const sar = amountMinor => leftToRight(displayAmount(amountMinor, 'SAR'));
const seeIn = (app, group, text) =>
  app.page
    .getByRole('group', { name: app.t(group), exact: true })
    .getByText(text)
    .first()
    .waitFor();

async function providerWhoEarned(price, language) {
  const provider = await clinic.provider({ language });
  const session = await clinic.book(provider, { price });
  await clinic.pay(session);
  assert.equal((await clinic.holdSession(provider, session, 30)).status, 'completed');
  return provider;
}

async function providerReadyForPayout(price, language = 'en') {
  const provider = await providerWhoEarned(price, language);
  const account = await provider.post('/bank-accounts', {
    holder_name: provider.full_name,
    iban: IBAN,
    password: provider.password,
  });
  await (await clinic.reviewer()).post(`/review/bank-accounts/${account.id}/approve`);
  await clinic.advance(EIGHT_DAYS);
  return provider;
}

async function openFinances(provider) {
  const app = await openApp(clinic, { language: provider.language, as: provider });
  await app.tab('Finances');
  return app;
}

async function requestPayout(app, amount) {
  await app.tap(app.t('finances:request.title'));
  await app.fill(app.t('finances:request.amount', { currency: 'SAR' }), amount);
  await app.tap(app.t('finances:request.send'));
}

const payoutAmounts = async provider =>
  (await provider.get('/payouts')).items.map(payout => payout.amount_minor);

for (const language of LANGUAGES) {
  test(`Acceptance check 6: a completed session shows a pending fee and its commission (${language})`, async () => {
    const app = await openFinances(await providerWhoEarned(20_000, language));
    await seeIn(app, 'finances:balance.title', sar(16_000));
    await app.picture('finances');
    await seeIn(app, 'finances:kind.fee', sar(20_000));
    await seeIn(app, 'finances:kind.fee', app.t('finances:transactions.pendingUntil', { date: '' }));
    await seeIn(app, 'finances:kind.commission', sar(-4000));
    await app.page.mouse.move(200, 400);
    await app.page.mouse.wheel(0, 2000);
    await app.picture('finances-ledger');
    await app.close();
  });

  test(`Acceptance check 10: a payout from a balance of 8,000 is refused as below the minimum (${language})`, async () => {
    const provider = await providerReadyForPayout(10_000, language);
    const app = await openFinances(provider);
    await seeIn(app, 'finances:balance.title', sar(8000));
    const replying = app.page.waitForResponse(
      reply => reply.url().endsWith('/payouts') && reply.request().method() === 'POST',
    );
    await requestPayout(app, '80');

    const { error } = await (await replying).json();
    assert.equal(error.code, 'payout_below_minimum');
    await app.see(error.message);
    await app.picture('payout-refused');
    assert.deepEqual(await payoutAmounts(provider), []);
    await app.close();
  });
}

test('a payout typed in Arabic digits leaves the balance and is listed', async () => {
  const provider = await providerReadyForPayout(20_000, 'ar');
  const app = await openFinances(provider);
  await requestPayout(app, '١٥٠٫٥');
  await seeIn(app, 'finances:balance.title', sar(950));
  await app.tap(app.t('finances:payouts.title'), 'radio');
  await app.see(app.t('finances:payouts.status.requested'));
  await app.picture('payouts');
  assert.deepEqual(await payoutAmounts(provider), [15_050]);
  await app.close();
});

test('a retry after a lost reply makes one payout', async () => {
  const provider = await providerReadyForPayout(40_000);
  const app = await openFinances(provider);
  let lost = false;
  await app.page.route('**/payouts', async route => {
    if (lost || route.request().method() !== 'POST') return route.continue();
    lost = true;
    await route.fetch();
    return route.abort();
  });
  await requestPayout(app, '100');
  await app.tap(app.t('retry'));
  await app.see(app.t('finances:request.done', { amount: sar(10_000) }));
  assert.deepEqual(await payoutAmounts(provider), [10_000]);
  await app.close();
});

test('a provider saves a bank account and a reviewer verifies it', async () => {
  const provider = await clinic.provider({ full_name: 'Huda Nasser' });
  const app = await openFinances(provider);
  await app.tapText(app.t('finances:bank.add'));
  await app.fill(app.t('finances:bank.holder'), 'Huda Nasser');
  await app.fill(app.t('finances:bank.iban'), 'sa03 8000 0000 6080 1016 7519');
  await app.fill(app.t('finances:bank.password'), provider.password);
  await app.picture('bank-account');
  await app.tap(app.t('finances:bank.send'));
  await app.see(app.t('finances:bank.status.pending'));

  const desk = await openApp(clinic, { as: await clinic.reviewer() });
  await desk.tapText('Huda Nasser');
  await desk.see('SA03 8000 0000 6080 1016 7519');
  await desk.picture('bank-account-review');
  await desk.tap(desk.t('finances:review.approve'));
  await desk.see(desk.t('finances:review.none'));

  await app.see(app.t('finances:bank.status.verified'));
  await Promise.all([app.close(), desk.close()]);
});

for (const language of LANGUAGES) {
  test(`a provider traces a fee, filters the list and takes both statements (${language})`, async () => {
    const app = await openFinances(await providerWhoEarned(20_000, language));
    const row = kind => app.page.getByRole('group', { name: app.t(`finances:kind.${kind}`), exact: true });
    await seeIn(app, 'finances:balance.title', app.t('finances:balance.nextRelease', { date: '' }));

    await app.tap(app.t('finances:filter.kind.commission'), 'radio');
    await row('fee').waitFor({ state: 'detached' });
    await row('commission').click();
    await app.page.getByRole('dialog').getByText(sar(20_000)).waitFor();
    await app.page.getByRole('dialog').getByText(sar(16_000)).waitFor();
    await app.picture('finances-story');
    await app.tap(app.t('close'));

    await app.page
      .getByRole('button', { name: `: ${sar(0)}` })
      .first()
      .click();
    await app.see(app.t('finances:filter.none'));
    await app.page.getByRole('button', { name: `: ${sar(16_000)}` }).click();
    await row('commission').waitFor();

    const [download] = await Promise.all([
      app.page.waitForEvent('download'),
      app.tap(app.t('finances:statement.csv')),
    ]);
    const csv = await readFile(await download.path(), 'utf8');
    assert.ok(csv.startsWith('\uFEFF') && csv.includes(app.t('finances:kind.fee')));
    assert.match(csv, /,160\.00\r\n$/);
    await app.picture('finances-filters');

    const [reply] = await Promise.all([
      app.page.waitForResponse(/format=pdf/),
      app.tap(app.t('finances:statement.pdf')),
    ]);
    assert.equal(reply.headers()['content-type'], 'application/pdf');
    await app.control(app.t('documents:share')).click({ trial: true });
    await app.picture('finances-statement');
    await app.close();
  });

  test(`a payout shows when it was paid, and why the bank returned it (${language})`, async () => {
    const provider = await providerReadyForPayout(20_000, language);
    const app = await openFinances(provider);
    await requestPayout(app, '100');
    await app.tap(app.t('finances:payouts.title'), 'radio');
    await app.see(app.t('finances:payouts.timeline.requested_at'));
    const [payout] = (await provider.get('/payouts')).items;
    const settle = outcome => clinic.operator.post(`/operator/payouts/${payout.id}/settle`, outcome);

    await settle({ status: 'paid' });
    await app.see(app.t('finances:payouts.timeline.paid_at'));
    await settle({ status: 'failed', reason: 'Account closed' });
    await app.see(app.t('finances:payouts.timeline.failed_at'));
    await app.see('Account closed');
    await seeIn(app, 'finances:balance.title', sar(16_000));
    await app.close();
  });
}

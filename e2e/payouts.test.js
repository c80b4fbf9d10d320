import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayAmount } from '#rules/money/amounts.js';
import { moneyRefusals } from '#rules/money/refusals.js';
import { bankSteps, because, report } from '#test/bank.js';
import { clinicForTests } from '#test/clinic.js';
import { itemsOf, moneySteps, WEEK_SECONDS } from '#test/money.js';
import { LANGUAGES } from './support/browser.js';
import { openFinances, sar } from './support/finances.js';

const clinic = clinicForTests();
const { earned, readyToPayOut } = moneySteps(clinic);
const { upload } = bankSteps(clinic);

const payoutAmounts = async provider =>
  (await itemsOf(provider, '/payouts')).map(payout => payout.amount_minor);
const typeAmount = (app, amount) => app.fill(app.f('request.amount', { currency: 'SAR' }), amount);

async function openRequest(provider) {
  const app = await openFinances(clinic, provider);
  await app.tap(app.f('request.title'));
  return app;
}

async function confirm(app) {
  await app.tap(app.f('request.send'));
  await app.tap(app.f('request.confirm'));
}

async function sendToBank(app) {
  await app.tap(app.f('payouts.title'), 'radio');
  await app.seeIn('payouts.timeline.sent_at', app.f('payouts.notYet'));
  const batch = await clinic.operator.post('/operator/payout-batches');
  await app.seeIn('payouts.timeline.sent_at', /\d{4}/);
  return batch;
}

/** The payout is stored, but the app never hears so. */
async function loseFirstReply(app) {
  let lost = false;
  await app.page.route('**/payouts', async route => {
    if (lost || route.request().method() !== 'POST') return route.continue();
    lost = true;
    await route.fetch();
    return route.abort();
  });
}

for (const language of LANGUAGES) {
  test(`Acceptance check 10: a payout from a balance of 8,000 is refused as below the minimum (${language})`, async () => {
    const { provider, ask } = await readyToPayOut({ price: 10_000, language });
    const app = await openRequest(provider);
    await app.see(app.f('request.tooLittle', { minimum: sar(10_000) }));
    await typeAmount(app, '80');
    await app.tap(app.f('request.send'));
    const minimum = displayAmount(10_000, 'SAR');
    await app.see(moneyRefusals.payout_below_minimum({ minimum }).textIn(language));
    await app.picture('payout-refused');
    assert.equal((await ask(8000)).body.error.code, 'payout_below_minimum');
    assert.deepEqual(await payoutAmounts(provider), []);
    await app.close();
  });

  test(`all that is available is confirmed with a double tap, sent once, and paid (${language})`, async () => {
    const { provider } = await readyToPayOut({ language });
    const app = await openRequest(provider);
    await typeAmount(app, '160.01');
    const available = displayAmount(16_000, 'SAR');
    await app.see(moneyRefusals.payout_exceeds_balance({ available }).textIn(language));
    await app.tap(app.f('request.all'));
    await app.picture('payout-request');
    await app.tap(app.f('request.send'));
    await app.page.getByRole('dialog').getByText(sar(16_000)).waitFor();
    await app.picture('payout-confirm');
    assert.deepEqual(await payoutAmounts(provider), []);
    await app.control(app.f('request.confirm')).dblclick();
    await app.see(app.f('request.done', { amount: sar(16_000) }));

    await upload(report(await sendToBank(app), 'ACSC'));
    await app.seeIn('payouts.timeline.paid_at', /\d{4}/);
    await app.group('payouts.timeline.paid_at').scrollIntoViewIfNeeded();
    await app.picture('payout-paid');
    assert.deepEqual(await payoutAmounts(provider), [16_000]);
    await app.close();
  });

  test(`a payout typed in Arabic digits fails at the bank, says why, and comes back (${language})`, async () => {
    const { provider } = await readyToPayOut({ language });
    const app = await openRequest(provider);
    await typeAmount(app, '١٥٠٫٥');
    await confirm(app);
    await app.seeIn('balance.title', sar(950));

    await upload(report(await sendToBank(app), 'RJCT', { reason: because('AC04') }));
    await app.seeIn('payouts.timeline.failed_at', /\d{4}/);
    await app.see(app.f('payouts.reasons.AC04'));
    await app.seeIn('balance.title', sar(16_000));

    await app.tap(app.f('transactions.title'), 'radio');
    await app.group('reversed.payout').click();
    await app.page.getByRole('dialog').getByText(app.f('payouts.reasons.AC04')).waitFor();
    await app.picture('payout-failed');
    await app.close();
  });

  test(`a retry after a lost reply makes one payout (${language})`, async () => {
    const { provider } = await readyToPayOut({ language });
    const app = await openRequest(provider);
    await loseFirstReply(app);
    await app.tap(app.f('request.all'));
    await confirm(app);
    await app.see(app.f('request.unconfirmed'));
    await app.tap(app.t('retry'));
    await app.see(app.f('request.done', { amount: sar(16_000) }));
    assert.deepEqual(await payoutAmounts(provider), [16_000]);
    await app.close();
  });
}

test('another amount after a lost reply makes no second payout', async () => {
  const { provider } = await readyToPayOut({ price: 40_000 });
  const app = await openRequest(provider);
  await loseFirstReply(app);
  await typeAmount(app, '100');
  await confirm(app);
  await app.see(app.f('request.unconfirmed'));
  await app.tap(app.t('close'));
  await typeAmount(app, '110');
  await confirm(app);
  await app.see(app.f('request.alreadySent'));
  assert.deepEqual(await payoutAmounts(provider), [10_000]);
  await app.close();
});

test('without a verified account, the screen says so and asks for no confirmation', async () => {
  const { provider } = await earned();
  await clinic.advance(WEEK_SECONDS);
  const app = await openRequest(provider);
  await app.see(app.f('request.needsAccount'));
  await app.tap(app.f('request.all'));
  await app.tap(app.f('request.send'));
  await app.see(moneyRefusals.bank_account_unverified().textIn('en'));
  await app.close();
});

test('offline, a payout says that it needs a connection and waits for a tap', async () => {
  const { provider } = await readyToPayOut();
  const app = await openRequest(provider);
  await app.tap(app.f('request.all'));
  await app.page.context().setOffline(true);
  await app.see(app.f('request.offline'));
  assert.ok(await app.control(app.f('request.send')).isDisabled());
  await app.page.context().setOffline(false);
  await confirm(app);
  await app.see(app.f('request.done', { amount: sar(16_000) }));
  await app.close();
});

test('the demo page sends a payout to the bank and pays it', async () => {
  const { provider, ask } = await readyToPayOut({ bank: { holder_name: 'Dina Mansour' } });
  await ask(16_000);
  const app = await openFinances(clinic, provider);
  await app.page.goto(`${clinic.url}/demo/`);
  await app.tap('Send the batch to the bank');
  await app.see('Payouts sent to the bank');
  await app.tap('Mark paid: SAR 160.00 to Dina Mansour');
  await app.see('Paid SAR 160.00 to Dina Mansour.');
  const [payout] = await itemsOf(provider, '/payouts');
  assert.ok(payout.status === 'paid' && payout.sent_at);
  await app.close();
});

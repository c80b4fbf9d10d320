import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { validateXML } from 'xmllint-wasm';
import { bankSteps, report, sample, withSamples } from '#test/bank.js';
import { clinicForTests } from '#test/clinic.js';
import { makeBatch } from './batches.js';
import { settings } from './settings.js';

const clinic = clinicForTests({ env: { PAYER_BIC: 'RIBLSARI' } });
const { assertBooksBalance, fileOf, requested, sent, upload } = bankSteps(clinic);
afterEach(assertBooksBalance);

test('a payout joins one batch only, whose file never changes', async () => {
  const { ids, statuses } = await requested([12_345], { currency: 'KWD' });
  const replies = await Promise.all(
    [1, 2, 3].map(() => clinic.operator.send('POST', '/operator/payout-batches', {})),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409]);
  const batch = replies.find(({ status }) => status === 200).body;
  assert.deepEqual(batch.payout_ids, ids);
  assert.deepEqual(await clinic.operator.post('/operator/payout-batches', { id: batch.id }), batch);
  assert.deepEqual(await statuses(), ['processing']);
  await assert.rejects(clinic.db.updateTable('payouts').set({ batch_id: null }).execute(), /is refused/);

  const file = await fileOf(batch, '03');
  assert.match(file, /<InstdAmt Ccy="KWD">12\.345</);
  assert.match(file, /<Nm>=1\+1 &amp; &lt;Sons&gt;</);
  assert.doesNotMatch(file, /عمر/);
  await upload(report(batch, 'ACSC'));
  assert.deepEqual(await statuses(), ['paid']);
  assert.equal(await fileOf(batch, '03'), file);
});

test('production starts without a paying account, but makes no batch', async () => {
  const context = { ...clinic.context, settings: { finances: settings('serve').parse({}) } };
  await assert.rejects(makeBatch(context), { code: 'paying_account_missing' });
  assert.equal(settings('serve').safeParse({ PAYER_IBAN: 'SA00' }).success, false);
});

test('a batch in two currencies passes both schemas', withSamples, async () => {
  await requested([12_345], { currency: 'KWD' });
  const { batch } = await sent([10_000, 15_050]);
  for (const version of ['03', '09']) {
    const xml = await fileOf(batch, version);
    assert.match(xml, /<CtrlSum>262\.845</);
    const { errors } = await validateXML({ xml, schema: String(sample(`pain.001.001.${version}.xsd`)) });
    assert.deepEqual(errors, []);
  }
});

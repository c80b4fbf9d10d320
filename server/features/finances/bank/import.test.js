import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { afterEach, test } from 'node:test';
import {
  bankSteps,
  because,
  booking,
  detail,
  report,
  sample,
  SAMPLES,
  transfer,
  withSamples,
  XML,
} from '#test/bank.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';
import { readBankFile } from './read-bank-file.js';
import { referenceOf } from './references.js';

const clinic = clinicForTests();
const { assertBooksBalance, fileOf, sent, upload } = bankSteps(clinic);
afterEach(assertBooksBalance);

const problemsOf = async xml => (await upload(xml)).unmatched.map(({ problem }) => problem);

test('acceptance, and rejection as a duplicate, settle nothing', async () => {
  const { batch, ids, statuses } = await sent([10_000]);
  assert.deepEqual(await upload(report(batch, 'ACSP')), { applied: [], unmatched: [] });
  const reason = because('DU01');
  assert.deepEqual(await problemsOf(report(batch, 'RJCT', { reason })), ['duplicate']);
  assert.deepEqual(await problemsOf(report(batch, 'RJCT', { reason, transfers: transfer(ids[0], 'RJCT') })), [
    'duplicate',
  ]);
  assert.deepEqual(await statuses(), ['processing']);
});

test('one rejected transfer fails alone, and the rest is booked as a batch', async () => {
  const { batch, ids, statuses } = await sent([10_000, 20_000, 30_000]);
  const file = report(batch, 'PART', { transfers: transfer(ids[0], 'RJCT', because('AC04')) });
  assert.deepEqual((await upload(file)).applied, [{ payout_id: ids[0], status: 'failed', reason: 'AC04' }]);
  assert.deepEqual(await upload(file), { applied: [], unmatched: [] });
  assert.deepEqual(
    await problemsOf(booking(`<Btch><PmtInfId>${referenceOf(batch.id)}SAR</PmtInfId></Btch>`, '500')),
    [],
  );
  assert.deepEqual(await problemsOf(booking(detail(ids[0]), '100')), ['already_failed']);
  assert.deepEqual(await problemsOf(report(batch, 'RJCT')), ['already_paid', 'already_paid']);
  assert.deepEqual(await statuses(), ['failed', 'paid', 'paid']);
});

test('a rejected batch fails the transfers that it does not list too', async () => {
  const { batch, ids, statuses } = await sent([10_000, 20_000]);
  await upload(report(batch, 'RJCT', { transfers: transfer(ids[0], 'RJCT') }));
  assert.deepEqual(await statuses(), ['failed', 'failed']);
});

test('a statement pays on the right amount only, and a return gives the money back once', async () => {
  const { provider, ids, statuses } = await sent([15_050]);
  const entry = (...rest) => booking(detail(ids[0]), ...rest);
  assert.deepEqual(await problemsOf(entry('150.51')), ['amount_differs']);
  assert.deepEqual(await problemsOf(entry('150.50', { currency: 'AED' })), ['amount_differs']);
  await upload(entry('150.50', { status: 'PDNG' }));
  assert.deepEqual(await statuses(), ['processing']);
  const files = [entry('150.500'), entry('150.5', { direction: 'CRDT' })];
  assert.equal((await upload(files[0])).applied[0].status, 'paid');
  assert.equal((await upload(files[1])).applied[0].status, 'failed');
  for (const file of files) assert.deepEqual(await upload(file), { applied: [], unmatched: [] });
  assert.equal((await provider.get('/balances')).items[0].available_minor, 80_000);
});

test('anything but a whole bank file is refused', async () => {
  const { batch, statuses } = await sent([10_000]);
  for (const body of ['', 'a,b', '<html/>', await fileOf(batch, '09'), report(batch, 'RJCT').slice(0, -11)]) {
    await assertRefused(
      clinic.operator.send('POST', '/operator/bank-files', body, XML),
      422,
      'not_a_bank_file',
    );
  }
  assert.deepEqual(await statuses(), ['processing']);
});

test('real banks’ files are read with their statuses and amounts', withSamples, async () => {
  const expected = {
    cross_river_pain_002_credit_accepted: ['ACSP none'],
    goldman_sachs_pain_002_v3_accepted: ['ACCP none 10.00 USD'],
    nordea_pain_002_v3_group_reject: ['RJCT duplicate'],
    nordea_pain_002_v3_txn_reject: ['RJCT failed', 'RJCT failed'],
    'genkgo_camt053.v2.five.decimals': ['BOOK CRDT failed 8.850 EUR'],
    'genkgo_camt053.v2.multi.statement': ['BOOK CRDT failed 8.85 EUR', 'BOOK DBIT paid 7.00 EUR'],
    'genkgo_camt053.v8': ['BOOK CRDT failed 8.85 EUR'],
    nordea_example_camt: [
      ...['10000.00', '100.50'].map(amount => `BOOK CRDT failed ${amount} EUR`),
      ...['700.50', '300.00', '400.00', '100.00'].map(amount => `BOOK DBIT paid ${amount} EUR`),
    ],
  };
  const files = readdirSync(SAMPLES).filter(name => name.endsWith('.xml'));
  assert.deepEqual(Object.keys(expected).sort(), files.map(name => basename(name, '.xml')).sort());
  const describe = line => [line.status, line.outcome, line.amount, line.currency].join(' ').trim();
  for (const [name, lines] of Object.entries(expected)) {
    const bytes = sample(`${name}.xml`);
    assert.deepEqual(
      readBankFile(bytes)
        .filter(line => !line.summary)
        .map(describe),
      lines,
      name,
    );
    assert.deepEqual(
      await problemsOf(bytes),
      lines.map(() => 'unknown_reference'),
      name,
    );
  }
});

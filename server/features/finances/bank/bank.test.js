import assert from 'node:assert/strict';
import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { validateXML } from 'xmllint-wasm';
import { toDecimal } from '#rules/money/amounts.js';
import { monthIn } from '#rules/money/ledger.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests, PASSWORD } from '#test/clinic.js';
import { makeBatch } from './batches.js';
import { readBankFile } from './read-bank-file.js';
import { referenceOf } from './references.js';
import { settings } from './settings.js';

const clinic = clinicForTests({ env: { PAYER_BIC: 'RIBLSARI' } });
const XML = { 'content-type': 'application/xml' };
const CLI = fileURLToPath(new URL('../../../cli.js', import.meta.url));
const SAMPLES =
  process.env.BANK_SAMPLES_DIR ?? fileURLToPath(new URL('../../../../../shared/bank', import.meta.url));
const withSamples = { skip: !existsSync(SAMPLES) && process.env.CI !== 'true' && 'no bank samples' };
const sample = name => readFileSync(join(SAMPLES, name));

afterEach(async () => {
  assert.deepEqual(await clinic.operator.get('/operator/books'), { balanced: true, problems: [] });
});

/** A provider who has earned 80,000 and asked for these payouts. */
async function requested(amounts, { currency = 'SAR', language = 'en' } = {}) {
  const provider = await clinic.provider({ language });
  const patient = await clinic.patient({ full_name: 'عمر فاروق' });
  const session = await clinic.book(provider, { patient, price: 100_000, currency });
  await clinic.pay(session);
  await clinic.holdSession(provider, session);
  const month = monthIn(clinic.now(), provider.timezone);
  await clinic.advance(7 * 24 * 3600);
  const account = await provider.post('/bank-accounts', {
    holder_name: '=1+1 & <Sons>',
    iban: 'SA0380000000608010167519',
    password: PASSWORD,
  });
  await (await clinic.reviewer()).post(`/review/bank-accounts/${account.id}/approve`);
  const ids = amounts.map(() => randomUUID());
  for (const [index, id] of ids.entries()) {
    await provider.post('/payouts', {
      id,
      amount_minor: amounts[index],
      currency,
      bank_account_id: account.id,
    });
  }
  const statuses = async () => (await provider.get('/payouts')).items.map(({ status }) => status).reverse();
  return { provider, month, ids, statuses };
}

async function sent(amounts) {
  const payouts = await requested(amounts);
  return { ...payouts, batch: await clinic.operator.post('/operator/payout-batches') };
}

const fileOf = async (batch, version) =>
  String(await clinic.operator.get(`/operator/payout-batches/${batch.id}/file?version=${version}`));
const upload = xml => clinic.operator.post('/operator/bank-files', xml, XML);
const problemsOf = async xml => (await upload(xml)).unmatched.map(({ problem }) => problem);

const because = code => `<StsRsnInf><Rsn><Cd>${code}</Cd></Rsn></StsRsnInf>`;
const transfer = (id, status, extra = '') =>
  `<TxInfAndSts><OrgnlEndToEndId>${referenceOf(id)}</OrgnlEndToEndId><TxSts>${status}</TxSts>${extra}</TxInfAndSts>`;
const report = (batch, status, { reason = '', transfers } = {}) => `<Document><CstmrPmtStsRpt>
  <OrgnlGrpInfAndSts><OrgnlMsgId>${referenceOf(batch.id)}</OrgnlMsgId><GrpSts>${status}</GrpSts>${reason}</OrgnlGrpInfAndSts>
  ${transfers ? `<OrgnlPmtInfAndSts><OrgnlPmtInfId>${referenceOf(batch.id)}SAR</OrgnlPmtInfId>${transfers}</OrgnlPmtInfAndSts>` : ''}
  </CstmrPmtStsRpt></Document>`;
const detail = id => `<TxDtls><Refs><EndToEndId>${referenceOf(id)}</EndToEndId></Refs></TxDtls>`;
const booking = (details, amount, { direction = 'DBIT', currency = 'SAR', status = 'BOOK' } = {}) =>
  `<Document><BkToCstmrStmt><Stmt><Ntry><Amt Ccy="${currency}">${amount}</Amt><CdtDbtInd>${direction}</CdtDbtInd>
  <Sts>${status}</Sts><NtryDtls>${details}</NtryDtls></Ntry></Stmt></BkToCstmrStmt></Document>`;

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

test(
  'hledger’s balances equal ours',
  { skip: spawnSync('hledger', ['--version']).error && 'no hledger' },
  async () => {
    await sent([10_000]);
    const input = await clinic.operator.get('/operator/books/journal');
    const balanceOf = (account, currency) =>
      execFileSync(
        'hledger',
        ['-f-', 'balance', '-N', '--invert', '--format=%(total)', account, `cur:${currency}`],
        { input },
      )
        .toString()
        .trim();
    const totals = await clinic.db.selectFrom('ledger_months').selectAll().execute();
    for (const { provider_id: id, currency } of totals) {
      const ours = totals
        .filter(row => row.provider_id === id)
        .reduce((sum, row) => sum + row.net_minor + row.payouts_minor, 0);
      assert.equal(balanceOf(id, currency), `${toDecimal(ours, currency)} ${currency}`);
    }
  },
);

test('the operator’s commands take a payout from requested to paid, and back', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'bank-'));
  t.after(() => rm(folder, { recursive: true }));
  const env = { PUBLIC_URL: clinic.url, OPERATOR_KEY: clinic.env.OPERATOR_KEY };
  const run = async (...words) =>
    (await promisify(execFile)(process.execPath, [CLI, ...words], { env, cwd: folder })).stdout;
  const [payoutId] = (await requested([10_000])).ids;

  assert.match(await run('payouts', 'list'), new RegExp(payoutId));
  const [id] = /[\da-f-]{36}/.exec(await run('payouts', 'batch'));
  assert.match(await run('payouts', 'batches'), new RegExp(id));
  assert.equal(await run('payouts', 'file', id, '--pain', '09'), await fileOf({ id }, '09'));
  await writeFile(join(folder, 'reply.xml'), report({ id }, 'ACSC'));
  assert.match(await run('payouts', 'import', 'reply.xml'), /is marked paid/);
  await writeFile(join(folder, 'notes.txt'), 'notes');
  await assert.rejects(run('payouts', 'import', 'notes.txt'), /notes\.txt: This is not/);
  assert.match(await run('payouts', 'settle', payoutId, 'failed', 'Account closed'), /is marked failed/);
  assert.match(await run('books', 'check'), /The books balance/);
  assert.match(await run('books', 'export'), /payout_returned/);
});

test('a statement adds up, opens where the last one closed, and keeps names as text', async () => {
  const { provider, month } = await requested([12_345], { currency: 'KWD', language: 'ar' });
  const rowsOf = async (client, wanted) =>
    String(await client.get(`/statements/${wanted}?currency=KWD&format=csv`))
      .trimEnd()
      .split('\r\n')
      .map(row => row.split(','));
  const next = monthIn(Date.parse(`${month}-15`) + 30 * 24 * 3600_000, 'UTC');
  const [first, second] = [await rowsOf(provider, month), await rowsOf(provider, next)];
  assert.equal(first[0][0], '\uFEFFالتاريخ');
  assert.deepEqual([first[1][6], second[1][6], second.at(-1)[6]], ['0.000', first.at(-1)[6], '67.655']);
  assert.deepEqual(
    [...first.slice(2, -1), ...second.slice(2, -1)].map(row => [row[2], row[5], row[6]]),
    [
      ['عمر فاروق', '100.000', '100.000'],
      ['عمر فاروق', '-20.000', '80.000'],
      ["'=1+1 & <Sons>", '-12.345', '67.655'],
    ],
  );
  assert.equal((await rowsOf(await clinic.provider(), month)).length, 3);
  await assertRefused(provider.send('GET', '/statements/2027-13'), 404, 'not_found');
});

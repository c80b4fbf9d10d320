import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { bankSteps, report } from '#test/bank.js';
import { clinicForTests } from '#test/clinic.js';

const clinic = clinicForTests();
const { assertBooksBalance, fileOf, requested } = bankSteps(clinic);
afterEach(assertBooksBalance);

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

async function run(...words) {
  const env = { PUBLIC_URL: clinic.url, OPERATOR_KEY: clinic.env.OPERATOR_KEY };
  return (await promisify(execFile)(process.execPath, [CLI, ...words], { env })).stdout;
}

test('the operator’s commands take a payout from requested to paid, and back', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'bank-'));
  t.after(() => rm(folder, { recursive: true }));
  const [payoutId] = (await requested([10_000])).ids;

  assert.match(await run('payouts', 'list'), new RegExp(payoutId));
  const [id] = /[\da-f-]{36}/.exec(await run('payouts', 'batch'));
  assert.match(await run('payouts', 'batches'), new RegExp(id));
  assert.equal(await run('payouts', 'file', id, '--pain', '09'), await fileOf({ id }, '09'));
  await writeFile(join(folder, 'reply.xml'), report({ id }, 'ACSC'));
  assert.match(await run('payouts', 'import', join(folder, 'reply.xml')), /is marked paid/);
  await writeFile(join(folder, 'notes.txt'), 'notes');
  await assert.rejects(run('payouts', 'import', join(folder, 'notes.txt')), /notes\.txt: This is not/);
  assert.match(await run('payouts', 'settle', payoutId, 'failed', 'Account closed'), /is marked failed/);
  assert.match(await run('books', 'check'), /The books balance/);
  assert.match(await run('books', 'export'), /payout_returned/);
});

test('the operator settles a closed account’s debt by its exact amount', async () => {
  const { provider } = await requested([]);
  await clinic.db
    .updateTable('providers')
    .set({ closed_at: clinic.now() })
    .where('id', '=', provider.id)
    .execute();
  const settle = (...options) =>
    run('payouts', 'settle-debt', provider.id, 'sar', '800.00', 'Cheque', ...options);
  await assert.rejects(settle('--write-off'), /The available balance is SAR.800\.00/);
  assert.match(await settle(), /Still owed: nothing/);
});

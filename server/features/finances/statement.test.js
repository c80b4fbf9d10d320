import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { afterEach, test } from 'node:test';
import { monthIn } from '#rules/money/ledger.js';
import { bankSteps } from '#test/bank.js';
import { assertRefused } from '#test/client.js';
import { clinicForTests } from '#test/clinic.js';
import { seedLedger } from '#test/seed-ledger.js';

const clinic = clinicForTests();
const { assertBooksBalance, requested } = bankSteps(clinic);
afterEach(assertBooksBalance);

test('a statement adds up, opens where the last one closed, and keeps names as text', async () => {
  const { provider } = await requested([12_345], { currency: 'KWD', language: 'ar' });
  const [{ month }] = (await provider.get('/ledger-entries?kind=fee')).items;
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

/** A provider with two years of sessions. */
async function busyProvider(entries) {
  const provider = await clinic.provider();
  const names = [
    'عبد الرحمن بن عبد العزيز بن محمد آل الشيخ القحطاني',
    'Maximiliana #read("x") Wolfeschlegelsteinhausen-Bergerdorff',
  ];
  for (const [hour, name] of names.entries())
    await clinic.book(provider, { patient: await clinic.patient({ full_name: name }), inMinutes: 60 * hour });
  await seedLedger(clinic.db, [provider.id], entries);
  const months = await clinic.db
    .selectFrom('ledger_months')
    .select('month')
    .where('provider_id', '=', provider.id)
    .orderBy('month')
    .execute();
  return { provider, months: months.map(row => row.month) };
}

const balancesIn = async (provider, month) =>
  String(await provider.get(`/statements/${month}`))
    .trimEnd()
    .split('\r\n')
    .slice(1)
    .map(row => row.split(',').at(-1));

test('over two years, each month opens where the last one closed', async () => {
  const { provider, months } = await busyProvider(200);
  let closing = '0.00';
  for (const month of months) {
    const balances = await balancesIn(provider, month);
    assert.equal(balances[0], closing, month);
    closing = balances.at(-1);
  }
  assert.equal(closing, '16000.00');
});

test('a PDF of many pages has every entry, and its headings on each page', async () => {
  const { provider, months } = await busyProvider(2400);
  const pdf = await provider.get(`/statements/${months[12]}?format=pdf`);
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  const pages = text.split('\f').slice(0, -1);
  assert.ok(pages.length > 3);
  for (const page of pages) assert.match(page, new RegExp(`${months[12]}[^]*Description`));
  const printed = [...text.matchAll(/SAR\s([\d,]+\.\d\d)\P{L}*$/gmu)].map(([, amount]) =>
    amount.replace(',', ''),
  );
  assert.deepEqual(printed, await balancesIn(provider, months[12]));
  const summary = text.slice(0, text.indexOf('Description')).replace(/[,\p{Cf}]/gu, '');
  const [opening, fees, commission, , , closing] = summary.match(/(?<=SAR\s)[\d.]+/g).map(Number);
  assert.deepEqual([commission, opening + fees - commission], [fees / 5, closing]);
  assert.match(pages.at(-1), /Closing balance/);
  if (process.env.SCREENSHOTS) await writeFile(`${process.env.SCREENSHOTS}/statement.pdf`, pdf);
});

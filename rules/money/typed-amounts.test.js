import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toDecimal } from './amounts.js';
import { parseAmount } from './typed-amounts.js';

const READ = [
  ['KWD', '12.345', 12_345],
  ['KWD', '0,250', 250],
  ['KWD', '1,250.000', 1_250_000],
  ['KWD', '١٬٢٥٠', 1_250_000],
  ['SAR', '١٥٠٫٥', 15_050],
  ['SAR', '150.50', 15_050],
  ['SAR', '150,50', 15_050],
  ['SAR', '1,250.00', 125_000],
  ['SAR', '1,250', 125_000],
  ['SAR', '\u200F 1 250 ', 125_000],
  ['SAR', '.5', 50],
  ['SAR', '19.99', 1999],
  ['JPY', '1,250', 1250],
];
for (const [currency, text, amountMinor] of READ) {
  test(`${currency} "${text}" is ${amountMinor} minor units`, () => {
    assert.deepEqual(parseAmount(text, currency), { amountMinor });
    assert.deepEqual(parseAmount(toDecimal(amountMinor, currency), currency), { amountMinor });
  });
}

const REFUSED = [
  ['SAR', '10.005', 'too_many_decimals'],
  ['JPY', '10.5', 'too_many_decimals'],
  ['KWD', '1,250', 'ambiguous_amount'],
  ['SAR', ' ', 'required'],
  ['SAR', '.', 'not_amount'],
  ['SAR', '-5', 'not_amount'],
  ['SAR', '1e3', 'not_amount'],
  ['SAR', '1,25,0', 'not_amount'],
  ['SAR', '9'.repeat(20), 'amount_too_large'],
];
for (const [currency, text, code] of REFUSED) {
  test(`${currency} "${text}" is refused as ${code}`, () => {
    assert.equal(parseAmount(text, currency).refusal.code, code);
  });
}

test('an ambiguous comma is answered with both readings', () => {
  const { refusal } = parseAmount('1,250', 'KWD');
  assert.match(refusal.textIn('en'), /1250 or 1\.250/);
  assert.match(refusal.textIn('ar'), /1250 أو 1\.250/);
});

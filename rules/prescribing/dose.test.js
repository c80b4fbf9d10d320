import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validate } from '../validation.js';
import { normaliseDose, readDose } from './dose.js';
import { completePrescription, draftChange } from './schemas.js';

test('a dose is written one way, however it was typed', () => {
  for (const typed of ['٠٫٥ mg', '.5mg', '0,5 mg', '0.50 MG', '0,500 ملغ']) {
    assert.equal(normaliseDose(typed), '0.5 mg');
  }
  assert.equal(normaliseDose('25 – 50mg'), '25-50 mg');
  assert.equal(normaliseDose('100 µg'), '100 mcg');
  assert.equal(normaliseDose('1 tabs'), '1 tablet');
});

test('a dose that could be misread is refused, with the reason', () => {
  const reasons = {
    '0 mg': 'dose_zero',
    50: 'dose_needs_unit',
    '-5 mg': 'dose_unreadable',
    '5 spoons': 'dose_unreadable',
    '50-25 mg': 'dose_range_reversed',
  };
  for (const [typed, code] of Object.entries(reasons)) assert.equal(readDose(typed).refusal.code, code);
  assert.match(readDose('1,500 mg').refusal.textIn('en'), /1500 or 1\.5/);
});

test('an unfinished draft can be saved, but not signed', () => {
  const { value } = validate(draftChange, { revision: 1, items: [{ name: 'Sertraline', dose: '50' }] });
  const { fields } = validate(completePrescription, value).refusal;
  assert.equal(fields.diagnosis.code, 'required');
  assert.equal(fields['items.0.dose'].code, 'dose_needs_unit');
  assert.equal(fields['items.0.quantity'].code, 'required');
});

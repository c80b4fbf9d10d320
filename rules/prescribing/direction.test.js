import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asPrinted, mayShowReordered } from './direction.js';

test('a dose inside Arabic is kept left to right, and the line keeps its own direction', () => {
  assert.equal(asPrinted('الجرعة 25-50 mg عند اللزوم'), '\u200Fالجرعة \u206625-50 mg\u2069 عند اللزوم');
  assert.equal(asPrinted('Take بعد الأكل')[0], '\u200E');
});

test('a direction override is dropped, and markup stays text', () => {
  assert.equal(asPrinted('Take for \u202E15 days'), 'Take for 15 days');
  assert.equal(asPrinted('#read("x") *b* <b>x</b>'), '#read("x") *b* <b>x</b>');
});

test('only Arabic with a range or a Latin unit may be reordered by a field', () => {
  const texts = ['الجرعة 25-50 عند اللزوم', 'الجرعة 50 mg', 'تناول 1.5 قرص لمدة 14 يومًا', 'Take 25-50 mg'];
  assert.deepEqual(texts.map(mayShowReordered), [true, true, false, false]);
});

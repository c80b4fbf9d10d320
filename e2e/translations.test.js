import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { textsIn } from './support/locales.js';

const PLURAL = /_(one|other)$/;
const englishKeys = Object.keys(textsIn('en'));

const asArabicKeys = key =>
  PLURAL.test(key)
    ? ['zero', 'one', 'two', 'few', 'many', 'other'].map(form => key.replace(PLURAL, `_${form}`))
    : key;

test('both languages have every key, and Arabic plurals have all six forms', () => {
  assert.deepEqual(new Set(Object.keys(textsIn('ar'))), new Set(englishKeys.flatMap(asArabicKeys)));
});

test('no wording is left that the app never names', () => {
  const source = ['../app/src/', '../rules/']
    .map(folder => new URL(folder, import.meta.url))
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => new URL(file, folder)))
    .filter(({ pathname }) => /(?<!\.test)\.js$/.test(pathname))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
  const words = new Set(source.match(/\w+/g));

  // Keys are often put together, so one counts as named if its last part is, or if its group is looked into.
  function isNamed(key) {
    const parts = key.replace(PLURAL, '').split(/[:.]/);
    return words.has(parts.at(-1)) || source.includes(`${parts.at(-2)}.\${`);
  }
  assert.deepEqual(
    englishKeys.filter(key => !isNamed(key)),
    [],
  );
});

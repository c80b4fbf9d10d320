import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const LOCALES = new URL('../app/src/assets/locale/', import.meta.url);

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : keysOf(value, `${prefix}${key}.`),
  );

const keysIn = (language, file) => keysOf(JSON.parse(readFileSync(new URL(`${language}/${file}`, LOCALES))));

function asArabicKeys(key) {
  const stem = /^(.*)_(one|other)$/.exec(key)?.[1];
  return stem ? ['zero', 'one', 'two', 'few', 'many', 'other'].map(form => `${stem}_${form}`) : key;
}

test('both languages have every key, and Arabic plurals have all six forms', () => {
  for (const file of readdirSync(new URL('en', LOCALES)).filter(name => name.endsWith('.json'))) {
    assert.deepEqual(new Set(keysIn('ar', file)), new Set(keysIn('en', file).flatMap(asArabicKeys)), file);
  }
});

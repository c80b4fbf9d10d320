import assert from 'node:assert/strict';
import { test } from 'node:test';
import { languageOf } from './errors.js';

test('a refusal is in the language that the caller prefers most, and otherwise in English', () => {
  const headers = ['en;q=0.2, ar-SA;q=0.9', 'AR', 'fr, EN-gb;q=0.8, ar;q=0.1', 'fr', '*', undefined];
  assert.deepEqual(
    headers.map(header => languageOf({ headers: { 'accept-language': header } })),
    ['ar', 'ar', 'en', 'en', 'en', 'en'],
  );
});

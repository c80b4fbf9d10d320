import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { PDF } from '@libpdf/core';
import { hasGlyph, printable, unprintable } from './printable.js';

const CHARACTERS = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code)).filter(
  character => !/\p{C}/u.test(character),
);

for (const weight of ['Regular', 'Bold']) {
  test(`the list of characters is that of the ${weight} font`, async () => {
    const file = new URL(`../../app/src/assets/fonts/IBMPlexSansArabic-${weight}.ttf`, import.meta.url);
    const font = PDF.create().embedFont(await readFile(file));
    assert.deepEqual(
      CHARACTERS.filter(character => hasGlyph(character) !== font.canEncode(character)),
      [],
    );
  });
}

test('each character that cannot be printed is named once', () => {
  assert.deepEqual(unprintable('خذ 💊 ثم 药 ثم 💊'), ['💊', '药']);
  assert.equal(printable('a 💊'), 'a [U+1F48A]');
});

test('ordinary text, invisible marks and characters with an equivalent are not named', () => {
  assert.deepEqual(unprintable('تناوَل ½ قرص ≤ 25–50 mg\r\n\tCafe\u0301 \u202E15\u200F ℞ 5 \u03BCg'), []);
  assert.equal(printable('℞\t5 \u03BCg\r\n\u202E15'), 'Rx 5 µg\n15');
});

import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { renderPdf } from './render.js';

const SOURCE = `#set text(font: "IBM Plex Sans Arabic", fallback: false)
#for line in json(bytes(sys.inputs.data)) [#line #strong(line) \\ ]`;
const RANGES = [
  [0, 0x900],
  [0x1e00, 0x2800],
  [0xfb00, 0x10000],
  [0x1f600, 0x1f650],
];

test('no Latin, Arabic, symbol or emoji character stops a PDF from being made', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'pdf-'));
  t.after(() => rm(folder, { recursive: true }));
  const template = pathToFileURL(join(folder, 'all.typ'));
  await writeFile(template, SOURCE);

  const lines = RANGES.map(([from, to]) =>
    Array.from({ length: to - from }, (_, index) => String.fromCodePoint(from + index)).join(' '),
  );
  const pdf = await renderPdf(template, lines, new Date());
  assert.equal(pdf.toString('latin1', 0, 5), '%PDF-');
});

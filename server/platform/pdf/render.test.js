import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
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

async function templateOf(t, source) {
  const folder = await mkdtemp(join(tmpdir(), 'pdf-'));
  t.after(() => rm(folder, { recursive: true }));
  const template = pathToFileURL(join(folder, 'sample.typ'));
  await writeFile(template, source);
  return template;
}

test('no Latin, Arabic, symbol or emoji character stops a PDF from being made', async t => {
  const template = await templateOf(t, SOURCE);
  const lines = RANGES.map(([from, to]) =>
    Array.from({ length: to - from }, (_, index) => String.fromCodePoint(from + index)).join(' '),
  );
  const pdf = await renderPdf(template, lines, new Date());
  assert.equal(pdf.toString('latin1', 0, 5), '%PDF-');
});

test('a broken template is named in the error, and the orders beside it each get their own PDF', async t => {
  const [broken, sound] = [await templateOf(t, '#nothing'), await templateOf(t, SOURCE)];
  const failure = assert.rejects(renderPdf(broken, [], new Date()), /sample\.typ: unknown variable/);
  const words = ['one', 'two', 'three', 'four', 'five'];
  const pdfs = await Promise.all(words.map(word => renderPdf(sound, [word], new Date())));
  await failure;
  const firstWordOf = pdf => /\w+/.exec(execFileSync('pdftotext', ['-q', '-', '-'], { input: pdf }))[0];
  assert.deepEqual(pdfs.map(firstWordOf), words);
});

import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { printable } from '#rules/prescribing/printable.js';
import { SECOND } from '#rules/time.js';
import { qrCodeOf } from './qr-code.js';

const FONTS = new URL('../../../app/src/assets/fonts/', import.meta.url);
// Typst reuses the layout of whatever repeats, such as labels, and would keep all of it for good.
const RENDERS_CACHED = 10;

const fontBlobs = ['Regular', 'Bold'].map(weight =>
  readFileSync(new URL(`IBMPlexSansArabic-${weight}.ttf`, FONTS)),
);
const compiler = NodeCompiler.create({ workspace: fileURLToPath(FONTS), fontArgs: [{ fontBlobs }] });

const printableJson = data =>
  JSON.stringify(data, (key, value) => (typeof value === 'string' ? printable(value) : value));

/** The files exist only in the compiler's memory. Any change to `inputs` makes it lay out everything anew. */
function compile({ template, inputData, fileData, link }) {
  const mount = (name, text) => compiler.mapShadow(fileURLToPath(new URL(name, FONTS)), Buffer.from(text));
  if (fileData) mount('data.json', printableJson(fileData));
  if (link) mount('qr.svg', qrCodeOf(link));
  return compiler.compile({
    mainFileContent: readFileSync(new URL(template), 'utf8'),
    inputs: inputData && { data: printableJson(inputData) },
  });
}

export function typeset(order) {
  try {
    const compiled = compile(order);
    if (!compiled.result) {
      const problems = compiled.takeError().shortDiagnostics.map(({ message }) => message);
      throw new Error(`${basename(order.template)}: ${problems.join('; ')}`);
    }
    const creationTimestamp = Math.floor(order.createdAt / SECOND);
    return compiler.pdf(compiled.result, { pdfStandard: 'a-2b', creationTimestamp });
  } finally {
    compiler.evictCache(RENDERS_CACHED);
  }
}

// Typesets a Typst template as PDF/A. The compiler and fonts load on first use, which keeps the start quick.
import { readFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SECOND } from '#rules/time.js';
import { printableWith } from './printable.js';

const FONTS = ['Regular', 'Bold'].map(
  weight => new URL(`../../../app/src/assets/fonts/IBMPlexSansArabic-${weight}.ttf`, import.meta.url),
);
const RENDERS_CACHED = 10;

async function loadTypesetter() {
  const [{ NodeCompiler }, { PDF }, ...fontBlobs] = await Promise.all([
    import('@myriaddreamin/typst-ts-node-compiler'),
    import('@libpdf/core'),
    ...FONTS.map(font => readFile(font)),
  ]);
  const font = PDF.create().embedFont(fontBlobs[0]);
  return {
    compiler: NodeCompiler.create({ workspace: dirname(fileURLToPath(FONTS[0])), fontArgs: [{ fontBlobs }] }),
    printable: printableWith(character => font.canEncode(character)),
  };
}

let typesetter;

/**
 * `template` is the file URL of a template that reads `json(bytes(sys.inputs.data))`.
 * Passing `data` that way keeps what people typed from being read as markup. Gives the PDF's bytes.
 */
export async function renderPdf(template, data, createdAt) {
  const { compiler, printable } = await (typesetter ??= loadTypesetter());
  const mainFileContent = await readFile(template, 'utf8');
  const json = JSON.stringify(data, (key, value) => (typeof value === 'string' ? printable(value) : value));
  try {
    const compiled = compiler.compile({ mainFileContent, inputs: { data: json } });
    if (!compiled.result) {
      const problems = compiled.takeError().shortDiagnostics.map(({ message }) => message);
      throw new Error(`${basename(template.pathname)}: ${problems.join('; ')}`);
    }
    const creationTimestamp = Math.floor(createdAt / SECOND);
    return compiler.pdf(compiled.result, { pdfStandard: 'a-2b', creationTimestamp });
  } finally {
    compiler.evictCache(RENDERS_CACHED);
  }
}

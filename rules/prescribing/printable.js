// PDF/A refuses a character that the font lacks. The editor names such characters, and the PDF replaces them.

/** The code points of IBM Plex Sans Arabic, in hex. A test compares them with the font files. */
const FONT_RANGES = `
20-7e a0-ac ae-ff 110 131-133 135 140-142 152-153 160-161 178 17d-17e 192 237 2bb-2bc 2c6-2c7 2d8-2dd
300-304 307-308 30a-30c 315 327-328 3c0 606-61b 61e-6a1 6a3-6dc 6de-6ff 750-77f 8a0 8a2-8ac 8b3 8e4-8fe e3f
1e9e 2010 2013-2015 2018-201a 201c-201e 2020-2022 2026 2030 2039-203a 2044 2070 2074-2079 2080-2089 20a1
20a4 20a6 20a8-20ae 20b1-20b2 20b4-20b5 20b8-20ba 20bd 20bf 2113 2116 2122 2126 212e 2150-2151 2153-215e
2190-2199 21a9-21aa 21b0-21b3 21b6-21b7 21ba-21bb 21c4 21c6 2202 2206 220f 2211-2212 2215 221a 221e 222b
2248 2260 2264-2265 25ca 25cc 2713 274c 2b0e-2b11 fb01-fb02 fb51 fb53-fb55 fb57-fb59 fb5b-fb5d fb5f-fb61
fb63-fb65 fb67-fb69 fb6b-fb6d fb6f-fb71 fb73-fb75 fb77-fb79 fb7b-fb7d fb7f-fb81 fb83 fb85 fb87 fb89 fb8b
fb8d fb8f-fb91 fb93-fb95 fb97-fb99 fb9b-fb9d fb9f fba1 fba5 fba7-fba9 fbab-fbad fbaf fbb1-fbc1 fbd4-fbd6
fbd8 fbda fbdc fbdf fbe1 fbe3 fbe5-fbe9 fbfd-fbff fc03-fc04 fc09-fc0a fc0f-fc10 fc13-fc14 fc31-fc32
fc35-fc36 fc3d-fc3e fc42-fc44 fc4f-fc50 fc59-fc5d fc64-fc65 fc67-fc6b fc6d-fc71 fc73-fc77 fc79-fc7b
fc83-fc84 fc8a-fc8b fc8d-fc92 fc94-fc96 fccc fcd9 fcf2-fcf4 fcfb-fcfe fd05-fd08 fd0d-fd10 fd17-fd1a
fd21-fd24 fd29-fd2c fd3c-fd3f fdf1-fdf2 fdf4 fdfa-fdfd fe70-fe74 fe76-fefc`
  .trim()
  .split(/\s/)
  .map(range => range.split('-').map(hex => parseInt(hex, 16)));

const BEYOND_ASCII = /[^ -~]/gu;
const LAYOUT_MARKS = /[\n\u00A0\u2066-\u2069]/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}]/u;
// Greek mu is what many keyboards give for the micro sign, and the non-breaking hyphen comes with pasted text.
const EQUIVALENTS = { '℞': 'Rx', '\u03BC': '\u00B5', '\u2011': '-', '\u2012': '-' };

export function hasGlyph(character) {
  const code = character.codePointAt(0);
  return FONT_RANGES.some(([first, last = first]) => code >= first && code <= last);
}

/** What stands for the character on paper, or undefined if nothing can. */
function printedForm(character) {
  if (LAYOUT_MARKS.test(character)) return character;
  if (/\s/.test(character)) return ' ';
  if (INVISIBLE.test(character)) return '';
  return hasGlyph(character) ? character : EQUIVALENTS[character];
}

const codeOf = character => `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** The distinct characters that the PDF cannot print, in the order typed. */
export const unprintable = text =>
  [...new Set(text.normalize().match(BEYOND_ASCII))].filter(
    character => printedForm(character) === undefined,
  );

/** The text as the PDF prints it. What cannot be drawn is named by its code, never dropped. */
export const printable = text =>
  text
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(BEYOND_ASCII, character => printedForm(character) ?? codeOf(character));

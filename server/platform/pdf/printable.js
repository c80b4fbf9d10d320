// PDF/A refuses a character that the font lacks, so each one is replaced before it gets there.
const SPELLED_OUT = { '℞': 'Rx' };
const LAYOUT_MARKS = /[\n\u2066-\u2069]/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}]/u;

const codeOf = character => `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** Gives a function that makes any text printable. What cannot be drawn is named by its code, never dropped. */
export function printableWith(hasGlyph) {
  function replace(character) {
    if (LAYOUT_MARKS.test(character)) return character;
    if (/\s/.test(character)) return ' ';
    if (INVISIBLE.test(character)) return '';
    if (!/\p{C}/u.test(character) && hasGlyph(character)) return character;
    return SPELLED_OUT[character] ?? codeOf(character);
  }
  return text =>
    text
      .normalize()
      .replace(/\r\n?/g, '\n')
      .replace(/[^ -~]/gu, replace);
}

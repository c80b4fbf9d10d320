const DIRECTION_CONTROLS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SEARCH_FOLDS = { ة: 'ه', ى: 'ي', ٱ: 'ا', ـ: '' };

export const withoutDirectionControls = text => text.replace(DIRECTION_CONTROLS, '');

/** Arabic-Indic and Persian digits both keep their value in the low four bits. */
const westernDigits = text => text.replace(EASTERN_DIGITS, digit => digit.charCodeAt(0) % 16);

/** A number, code or address as typed or pasted, ready to parse. */
export const cleanTyped = text => westernDigits(withoutDirectionControls(text)).trim();

/** Keeps a dose, amount, serial or phone number left to right inside an Arabic line. */
export const leftToRight = text => `\u2066${withoutDirectionControls(String(text))}\u2069`;

/** Keeps a person's own text from reordering the line around it. */
export const isolated = text => `\u2068${withoutDirectionControls(String(text))}\u2069`;

/** The form in which names are compared. Decomposing turns أ إ آ into ا plus a mark. */
export const searchKey = text =>
  cleanTyped(text)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[ةىٱـ]/g, letter => SEARCH_FOLDS[letter])
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

/** The first letters of the first and last names, without a title or the article ال. */
export function initialsOf(fullName) {
  const words = withoutDirectionControls(fullName)
    .replace(/^(dr\.?\s|د\.)\s*/i, '')
    .trim()
    .split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map(word => [...word.replace(/^(al-|ال)(?=..)/i, '')][0]?.toUpperCase() ?? '');
}

// Lays out text that mixes Arabic with doses, the same way on screen and on paper.
import { leftToRight, withoutDirectionControls } from '../text.js';

const ARABIC = /\p{Script=Arabic}/u;
const LATIN_RUN = /(?:(?<!\S)\.)?[A-Za-z\d](?:[A-Za-z\dµ .,:/+%–-]*[A-Za-z\d%])?/g;

/** The direction of the first letter. */
export const directionOf = text => (ARABIC.test(/\p{L}/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr');

/** After an Arabic word, `25-50 mg` would otherwise be drawn as `mg 50-25`. */
export function withDosesInOrder(text) {
  const plain = withoutDirectionControls(text);
  return ARABIC.test(plain) ? plain.replace(LATIN_RUN, leftToRight) : plain;
}

/** For a screen, which takes its direction from the first letter outside the doses unless a mark sets it. */
export const asPrinted = text =>
  ARABIC.test(text)
    ? (directionOf(text) === 'rtl' ? '\u200F' : '\u200E') + withDosesInOrder(text)
    : withoutDirectionControls(text);

/** Whether a text field may draw this text's doses in another order than the PDF does. */
export const mayShowReordered = text => ARABIC.test(text) && /\d\s*[-–+/:]\s*\d|\d\s*[A-Za-zµ%]/.test(text);

// How drug names are compared, given typos and the many ways to write one in Arabic.
import { searchKey } from '../text.js';

const ARABIC_PREFIXES = [/^ال/, /^و/, /^[وب]ال/, /^و?لل/, /^[بل]/];

const SOUNDS_ALIKE = { ph: 'f', th: 't', y: 'i', غ: 'ج', ڤ: 'ف', پ: 'ب', ث: 'ت' };
const LONGEST_NAME_WORDS = 4;

/** Ignores what spellings differ in: letters that sound alike, doubled letters, and Arabic's long vowels. */
const fold = word =>
  word
    .replace(/ph|th|[yغڤپث]/g, letters => SOUNDS_ALIKE[letters])
    .replace(/(?!^)[اي]/g, '')
    .replace(/([a-z])\1/g, '$1');

const split = text => searchKey(text).match(/\p{L}+/gu) ?? [];

/** The word with and without what Arabic joins to its front. */
const readingsOf = word => [...new Set([word, ...ARABIC_PREFIXES.map(prefix => word.replace(prefix, ''))])];

export const spellingKey = name => fold(split(name).join(''));

export const wordsIn = text => split(text).flatMap(readingsOf).map(fold);

/** The key of each run of words, since a name may be written as several. */
export function phrasesIn(text) {
  const words = split(text);
  const phrases = [];
  for (let first = 0; first < words.length; first += 1) {
    for (let end = first + 2; end <= Math.min(first + LONGEST_NAME_WORDS, words.length); end += 1) {
      phrases.push(...readingsOf(words.slice(first, end).join('')));
    }
  }
  return phrases.map(fold);
}

/** True if they are equal, or differ by one letter added, dropped, changed or swapped. */
export function isOneTypoFrom(one, other) {
  if (Math.abs(one.length - other.length) > 1) return false;
  let at = 0;
  while (at < one.length && one[at] === other[at]) at += 1;
  // A difference this early leaves the last letters alike, which rules out most pairs cheaply.
  if (at < one.length - 2 && one[one.length - 1] !== other[other.length - 1]) return false;
  const restMatches = (skip, otherSkip) => one.slice(at + skip) === other.slice(at + otherSkip);
  const swapped = one[at] === other[at + 1] && one[at + 1] === other[at];
  return restMatches(1, 1) || restMatches(1, 0) || restMatches(0, 1) || (swapped && restMatches(2, 2));
}

/** Forgives a typo only in a key too long to be mistaken for an ordinary word. Arabic keys have lost vowels. */
export const mayMean = (word, key) =>
  word === key || (isOneTypoFrom(word, key) && key.length >= (/[a-z]/.test(key) ? 7 : 6));

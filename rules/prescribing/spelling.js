// How drug names are compared, given typos and the many ways to write one in Arabic.
import { searchKey } from '../text.js';

const ARABIC_PREFIXES = [/^ال/, /^و/, /^[وب]ال/, /^و?لل/, /^[بل]/];

/** Transliterations differ in writing ي, and in ج or غ for g, so those are ignored. */
const fold = word => word.replace(/غ/g, 'ج').replace(/(?!^)ي/g, '');

export const spellingKey = name => fold(searchKey(name).replace(/ /g, ''));

/** The key of each word, with and without what Arabic joins to its front. */
export const wordsIn = text =>
  (searchKey(text).match(/\p{L}+/gu) ?? [])
    .flatMap(word => [...new Set([word, ...ARABIC_PREFIXES.map(prefix => word.replace(prefix, ''))])])
    .map(fold);

/** True if they are equal, or differ by one letter added, dropped, changed or swapped. */
export function isOneTypoFrom(one, other) {
  if (Math.abs(one.length - other.length) > 1) return false;
  let at = 0;
  while (at < one.length && one[at] === other[at]) at += 1;
  const restMatches = (skip, otherSkip) => one.slice(at + skip) === other.slice(at + otherSkip);
  const swapped = one[at] === other[at + 1] && one[at + 1] === other[at];
  return restMatches(1, 1) || restMatches(1, 0) || restMatches(0, 1) || (swapped && restMatches(2, 2));
}

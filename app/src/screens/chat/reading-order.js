import { directionOf, withDosesInOrder } from '#rules/prescribing/direction.js';
import { withoutDirectionControls } from '#rules/text.js';

/** A message runs in the direction of its first letter, and a dose in an Arabic one still reads left to right. */
export function inReadingOrder(body) {
  const direction = directionOf(body);
  return { direction, text: direction === 'rtl' ? withDosesInOrder(body) : withoutDirectionControls(body) };
}

import { cleanTyped, leftToRight } from '../text.js';

const PHONE_NUMBER = /\+?\(?\d[\d ().-]*\d/g;

/** After an Arabic name, `+966 55 765 4321` would otherwise be drawn as `4321 765 55 966+`. */
export const withPhonesInOrder = text => cleanTyped(text).replace(PHONE_NUMBER, leftToRight);

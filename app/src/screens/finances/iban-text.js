import { leftToRight } from '#rules/text.js';

/** In groups of four, as a bank prints it. */
export const ibanText = iban => leftToRight(iban.includes(' ') ? iban : iban.replace(/.{4}(?=.)/g, '$& '));

import { countrySpecs, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { typed } from '../fields.js';
import { cleanTyped } from '../text.js';
import { because, fieldRefusals } from '../validation.js';
import { moneyRefusals } from './refusals.js';

/** Banks print an IBAN in groups, often after the word itself. */
const compact = text =>
  text
    .replace(/[\s\p{Cf}\p{Pd}.:]/gu, '')
    .toUpperCase()
    .replace(/^IBAN/, '');

export const iban = typed(
  z.string().superRefine((value, issues) => {
    if (value === '') issues.addIssue(because(fieldRefusals.required()));
    else if (!isValidIBAN(value)) issues.addIssue(because(moneyRefusals.iban_invalid()));
  }),
  compact,
);

const SHORTEST = 15;

/** Whether the text is as long as an IBAN of its country, so that it can be judged. */
export function hasFullIbanLength(text) {
  const value = compact(cleanTyped(text));
  return value.length >= (countrySpecs[value.slice(0, 2)]?.chars ?? SHORTEST);
}

export const maskIban = value => `${value.slice(0, 2)}•• •••• ${value.slice(-4)}`;

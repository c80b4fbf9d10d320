import { isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { typed } from '../fields.js';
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

export const maskIban = value => `${value.slice(0, 2)}•• •••• ${value.slice(-4)}`;

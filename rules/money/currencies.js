import iso4217 from 'currency-codes';
import { z } from 'zod';
import { typed } from '../fields.js';
import { because, fieldRefusals } from '../validation.js';

// Intl is no source for these: it gives IQD no decimals where ISO 4217 gives three.
const EXPONENTS = new Map(iso4217.data.map(({ code, digits }) => [code, digits]));

export const exponentOf = currencyCode => EXPONENTS.get(currencyCode);

export const currency = typed(
  z.string().refine(code => EXPONENTS.has(code), because(fieldRefusals.not_a_choice())),
  value => value.toUpperCase(),
);

const COUNTRY_CURRENCIES = {
  AE: 'AED',
  AU: 'AUD',
  BH: 'BHD',
  CA: 'CAD',
  CH: 'CHF',
  DZ: 'DZD',
  EG: 'EGP',
  GB: 'GBP',
  IN: 'INR',
  IQ: 'IQD',
  JO: 'JOD',
  KW: 'KWD',
  LB: 'LBP',
  LY: 'LYD',
  MA: 'MAD',
  MR: 'MRU',
  OM: 'OMR',
  PK: 'PKR',
  PS: 'ILS',
  QA: 'QAR',
  SA: 'SAR',
  SD: 'SDG',
  SE: 'SEK',
  SO: 'SOS',
  SY: 'SYP',
  TN: 'TND',
  TR: 'TRY',
  US: 'USD',
  YE: 'YER',
  DJ: 'DJF',
  KM: 'KMF',
  AT: 'EUR',
  BE: 'EUR',
  DE: 'EUR',
  ES: 'EUR',
  FI: 'EUR',
  FR: 'EUR',
  GR: 'EUR',
  IE: 'EUR',
  IT: 'EUR',
  NL: 'EUR',
  PT: 'EUR',
};

/** Undefined for a country that is not listed: its provider names the currency. */
export const currencyOfCountry = country => COUNTRY_CURRENCIES[country];

export const COMMON_CURRENCIES = [...new Set(Object.values(COUNTRY_CURRENCIES))].sort();

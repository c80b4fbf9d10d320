import { exponentOf } from './currencies.js';

/** 12345 fils is "12.345". Works on digits, so that no amount passes through a float. */
export function toDecimal(amountMinor, currency) {
  const exponent = exponentOf(currency);
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  const point = digits.length - exponent;
  const fraction = exponent ? `.${digits.slice(point)}` : '';
  return `${amountMinor < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

/** "SAR 1,250.00", in both languages. */
export function displayAmount(amountMinor, currency) {
  const [units, fraction] = toDecimal(Math.abs(amountMinor), currency).split('.');
  const grouped = units.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amountMinor < 0 ? '−' : ''}${currency}\u00A0${fraction ? `${grouped}.${fraction}` : grouped}`;
}

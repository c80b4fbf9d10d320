import { defineRefusals } from '../refusal.js';
import { cleanTyped } from '../text.js';
import { fieldRefusals } from '../validation.js';
import { exponentOf } from './currencies.js';

const amountRefusals = defineRefusals({
  not_amount: {
    status: 400,
    en: 'Enter an amount in digits, such as 150.',
    ar: 'أدخل المبلغ بالأرقام، مثل 150.',
  },
  too_many_decimals: {
    status: 400,
    en: ({ currency, exponent }) =>
      exponent ? `${currency} has at most ${exponent} decimals.` : `${currency} has no decimals.`,
    ar: ({ currency, exponent }) =>
      exponent ? `أقصى عدد للخانات العشرية في ${currency} هو ${exponent}.` : `لا كسور في عملة ${currency}.`,
  },
  ambiguous_amount: {
    status: 400,
    en: ({ whole, decimal }) => `The comma can be read two ways. Type ${whole} or ${decimal}.`,
    ar: ({ whole, decimal }) => `تحتمل الفاصلة معنيين. اكتب ${whole} أو ${decimal}.`,
  },
  amount_too_large: { status: 400, en: 'This amount is too large.', ar: 'هذا المبلغ كبير جدًا.' },
});

const ONE_GROUP = /^[1-9]\d{0,2},\d{3}$/;
// U+066C is the Arabic thousands separator, and U+066B the decimal one.
const GROUPED = /^[1-9]\d{0,2}([,\u066C\s]\d{3})+(\.\d*)?$/;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** Reads an amount as people type it, in either script. Gives `{amountMinor}` or `{refusal}`, and never rounds. */
export function parseAmount(text, currency) {
  const exponent = exponentOf(currency);
  const typed = cleanTyped(text ?? '')
    .replace(/\u066B/g, '.')
    .replace(/،/g, ',');
  if (typed === '') return { refusal: fieldRefusals.required() };

  // Where there are three decimals, the two readings differ a thousandfold.
  if (exponent >= 3 && ONE_GROUP.test(typed)) {
    const readings = { whole: typed.replace(',', ''), decimal: typed.replace(',', '.') };
    return { refusal: amountRefusals.ambiguous_amount(readings) };
  }

  const match = PLAIN.exec(GROUPED.test(typed) ? typed.replace(/[^\d.]/g, '') : typed);
  if (!match) return { refusal: amountRefusals.not_amount() };
  const [, units, fraction = ''] = match;
  if (fraction.length > exponent)
    return { refusal: amountRefusals.too_many_decimals({ currency, exponent }) };

  const amountMinor = Number(units + fraction.padEnd(exponent, '0'));
  return Number.isSafeInteger(amountMinor) ? { amountMinor } : { refusal: amountRefusals.amount_too_large() };
}

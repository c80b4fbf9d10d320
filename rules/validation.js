import { generalRefusals } from './general-refusals.js';
import { defineRefusals } from './refusal.js';

const malformed = (en, ar) => ({ status: 400, en, ar });

export const fieldRefusals = defineRefusals({
  required: malformed('This is required.', 'هذا الحقل مطلوب.'),
  not_valid: malformed('This value is not valid.', 'هذه القيمة غير صحيحة.'),
  not_a_choice: malformed('Choose one of the options.', 'اختر أحد الخيارات.'),
  not_whole: malformed('Enter a whole number.', 'أدخل عددًا صحيحًا.'),
  not_text: malformed(
    'This text holds a character that cannot be stored.',
    'يحتوي النص على رمز لا يمكن حفظه.',
  ),
  not_email: malformed(
    'Enter an email address, such as name@example.com.',
    'أدخل بريدًا إلكترونيًا، مثل name@example.com.',
  ),
  not_date: malformed('Enter a date as year-month-day.', 'أدخل التاريخ بصيغة سنة-شهر-يوم.'),
  not_time: malformed('Enter a time as hours:minutes.', 'أدخل الوقت بصيغة ساعات:دقائق.'),
  too_short: malformed(
    ({ minimum }) => `Use at least ${minimum} characters.`,
    ({ minimum }) => `الحد الأدنى لعدد الأحرف ${minimum}.`,
  ),
  too_long: malformed(
    ({ maximum }) => `Use at most ${maximum} characters.`,
    ({ maximum }) => `الحد الأقصى لعدد الأحرف ${maximum}.`,
  ),
  too_few: malformed(
    ({ minimum }) => `Add at least ${minimum}.`,
    ({ minimum }) => `أضف ${minimum} على الأقل.`,
  ),
  too_many: malformed(
    ({ maximum }) => `Add at most ${maximum}.`,
    ({ maximum }) => `الحد الأقصى للعدد ${maximum}.`,
  ),
  too_low: malformed(
    ({ minimum }) => `Enter ${minimum} or more.`,
    ({ minimum }) => `أدخل ${minimum} أو أكثر.`,
  ),
  too_high: malformed(
    ({ maximum }) => `Enter ${maximum} or less.`,
    ({ maximum }) => `أدخل ${maximum} أو أقل.`,
  ),
});

/** Options for zod's `refine` and `addIssue`, so that the issue speaks in a refusal's words. */
export const because = (refusal, path) => ({ code: 'custom', params: { refusal }, ...(path && { path }) });

const BELOW = { string: 'too_short', array: 'too_few' };
const ABOVE = { string: 'too_long', array: 'too_many' };
const FORMATS = { email: 'not_email', date: 'not_date' };

function codeFor(issue, value) {
  if (value == null || (typeof value === 'string' && value.trim() === '')) return 'required';
  switch (issue.code) {
    case 'too_small':
      return BELOW[issue.origin] ?? 'too_low';
    case 'too_big':
      return ABOVE[issue.origin] ?? 'too_high';
    case 'invalid_format':
      return FORMATS[issue.format] ?? 'not_valid';
    case 'invalid_value':
      return 'not_a_choice';
    default:
      return ['number', 'int'].includes(issue.expected) ? 'not_whole' : 'not_valid';
  }
}

function refusalFor(issue, input) {
  const value = issue.path.reduce((parent, key) => parent?.[key], input);
  return issue.params?.refusal ?? fieldRefusals[codeFor(issue, value)](issue);
}

const MAX_FIELDS_NAMED = 100;

/** Gives `{value}`, or `{refusal}` whose `fields` holds a refusal for each dotted path. */
export function validate(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };

  const fields = {};
  for (const issue of result.error.issues.slice(0, MAX_FIELDS_NAMED)) {
    fields[issue.path.join('.')] ??= refusalFor(issue, input);
  }
  // Well-formed input that breaks a rule is refused in that rule's name.
  const causes = Object.values(fields);
  const refusal = causes.every(cause => cause.status !== 400)
    ? Object.create(causes[0])
    : generalRefusals.invalid_input();
  refusal.fields = fields;
  return { refusal };
}

/** The `error` object of a reply or a socket frame. */
export function describeRefusal(refusal, language) {
  const fields = refusal.fields ?? (refusal.field && { [refusal.field]: refusal });
  return {
    code: refusal.code,
    message: refusal.textIn(language),
    ...(fields && {
      fields: Object.fromEntries(
        Object.entries(fields).map(([path, cause]) => [path, cause.textIn(language)]),
      ),
    }),
    ...refusal.extra,
  };
}

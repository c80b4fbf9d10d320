// The pieces that request schemas are made of. Each reads a value as people type it.
import { z } from 'zod';
import { cleanTyped } from './text.js';
import { isTimeZone } from './time.js';
import { because, fieldRefusals } from './validation.js';

export const LANGUAGES = ['ar', 'en'];

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Cs}]/u;

const storable = () => z.string().refine(value => !UNSTORABLE.test(value), because(fieldRefusals.not_text()));

/** Cleans a typed string with `tidy` before `schema` judges it. */
export const typed = (schema, tidy = value => value) =>
  z.preprocess(value => (typeof value === 'string' ? tidy(cleanTyped(value)) : value), schema);

export const text = max => storable().trim().min(1).max(max);

/** Absent, null and blank all read as the empty string. */
export const optionalText = max =>
  storable()
    .trim()
    .max(max)
    .nullish()
    .transform(value => value ?? '');

/** Absent, null and blank all read as null. */
export const orNull = schema =>
  z.preprocess(
    value => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable().default(null),
  );

export const id = z.guid().toLowerCase();

export const whole = (min, max) =>
  typed(z.number().int().min(min).max(max), value => (/^-?\d+$/.test(value) ? Number(value) : value));

export const choice = options => typed(z.enum(options), value => value.toLowerCase());

export const email = typed(z.email().max(254), value => value.toLowerCase());

/** A password is the one text that is never trimmed. */
export const password = storable().min(1).max(200);

export const newPassword = storable().min(10).max(200);

const inOurEra = value => value >= '1900' && value < '2200';

export const date = typed(z.iso.date().refine(inOurEra, because(fieldRefusals.not_date())));

export const time = typed(
  z
    .string()
    .refine(value => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(value), because(fieldRefusals.not_time())),
  value => value.replace(/^\d:/, '0$&'),
);

export const instant = typed(z.iso.datetime({ offset: true }).refine(inOurEra)).transform(
  value => new Date(value),
);

export const timeZone = z.string().trim().max(60).refine(isTimeZone, because(fieldRefusals.not_a_choice()));

export const filePath = z.string().regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const withReason = z.object({ reason: text(500) });

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: whole(1, 200).default(50),
});

import { z } from 'zod';
import { choice, date, id, optionalText, orNull, pageQuery, text, typed } from '../fields.js';

export const SEXES = ['female', 'male', 'other', 'unknown'];

const details = {
  full_name: text(120),
  birth_date: date,
  sex: choice(SEXES),
  allergies: optionalText(1000),
  phone_verified: z.boolean(),
  phone: orNull(typed(text(30))),
  national_id: orNull(typed(text(30))),
  emergency_contact: orNull(text(200)),
};

export const patientRequest = z.object({
  id: id.optional(),
  ...details,
  phone_verified: z.boolean().default(false),
});

/** A field that is left out keeps its value, so that a change of phone never clears the allergies. */
export const patientChange = z
  .object({
    ...details,
    allergies: z.string().nullable().pipe(details.allergies),
    phone: z.string().nullable().pipe(details.phone),
    national_id: z.string().nullable().pipe(details.national_id),
    emergency_contact: z.string().nullable().pipe(details.emergency_contact),
  })
  .partial();

export const patientSearch = pageQuery.extend({ q: optionalText(120) });

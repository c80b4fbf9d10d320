import { z } from 'zod';
import { date, instant, integer, string, uuid } from '#platform/http/replies.js';
import { PRESCRIPTION_STATUSES } from '#rules/prescribing/vocabulary.js';
import { RECENT_FIELDS } from './recent.js';

const itemReply = z.object({
  id: uuid,
  prescription_id: uuid,
  name: string,
  dose: string,
  form: string.nullable(),
  route: string.nullable(),
  frequency: string.nullable(),
  max_per_day: integer.nullable(),
  follows_previous: z.boolean().nullable(),
  controlled: z.boolean(),
  duration_days: integer.nullable(),
  quantity: integer.nullable(),
  instructions: string,
});

export const recentReply = z.object({
  diagnoses: z.array(string),
  lines: z.array(itemReply.pick(Object.fromEntries(RECENT_FIELDS.map(field => [field, true])))),
});

const snapshotReply = z.object({
  prescriber: z.object({
    full_name: string,
    specialty: string,
    licence_number: string,
    licence_country: string,
  }),
  patient: z.object({ full_name: string, birth_date: date, sex: string, allergies: string }),
});

const warningKind = z.enum(['allergy', 'interaction', 'duplicate', 'dose', 'age']);

export const checksReply = z.object({
  warnings: z.array(z.object({ id: string, kind: warningKind, serious: z.boolean(), message: string })),
  checked: z.array(string),
  unchecked: z.array(string),
  unchecked_doses: z.array(string),
});

const overrideReply = z.object({
  warning_id: string,
  kind: warningKind,
  text: z.object({ en: string, ar: string }),
  reason: string,
});

export const prescriptionReply = z.object({
  id: uuid,
  provider_id: uuid,
  provider_name: string,
  patient_id: uuid,
  patient_name: string,
  diagnosis: string,
  status: z.enum(PRESCRIPTION_STATUSES),
  revision: integer,
  items: z.array(itemReply),
  renews_id: uuid.nullable(),
  replaces_id: uuid.nullable(),
  original_serial: string.nullable(),
  successors: z.array(z.object({ id: uuid, serial: string, signed_at: instant, replaces: z.boolean() })),
  created_at: instant,
  updated_at: instant,
  serial: string.nullable(),
  signed_at: instant.nullable(),
  snapshot: snapshotReply.nullable(),
  overrides: z.array(overrideReply),
  pdf_path: string.nullable(),
  verify_url: string.nullable(),
  void_reason: string.nullable(),
  voided_at: instant.nullable(),
  void_pdf_path: string.nullable(),
});

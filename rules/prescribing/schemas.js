// A draft may be unfinished, so that it can always be saved. `completePrescription` is what can be signed.
import { z } from 'zod';
import { choice, id, optionalText, orNull, pageQuery, password, text, whole } from '../fields.js';
import { withoutDirectionControls } from '../text.js';
import { because } from '../validation.js';
import { normaliseDose, readDose } from './dose.js';
import { FORMS, FREQUENCIES, PRESCRIPTION_STATUSES } from './vocabulary.js';

export const MAX_ITEMS = 20;
export const MAX_LENGTHS = { diagnosis: 1000, name: 120, dose: 40, instructions: 500, reason: 500 };

/** A pasted direction override could show 15 as 51. */
const inReadingOrder = schema =>
  z.preprocess(value => (typeof value === 'string' ? withoutDirectionControls(value) : value), schema);

const draftText = field => inReadingOrder(optionalText(MAX_LENGTHS[field]));
const requiredText = field => inReadingOrder(text(MAX_LENGTHS[field]));

const form = choice(Object.keys(FORMS));
const frequency = choice(Object.keys(FREQUENCIES));
const durationDays = whole(1, 365);
const quantity = whole(1, 9999);
const revision = whole(1, 2 ** 31 - 1);

function refuseUnreadableDose(typed, context) {
  const { refusal } = readDose(typed);
  if (refusal) context.addIssue(because(refusal));
}

export const draftItem = z.object({
  name: draftText('name'),
  dose: draftText('dose').transform(normaliseDose),
  form: orNull(form),
  frequency: orNull(frequency),
  duration_days: orNull(durationDays),
  quantity: orNull(quantity),
  instructions: draftText('instructions'),
});

export const completeItem = draftItem.extend({
  name: requiredText('name'),
  dose: requiredText('dose').superRefine(refuseUnreadableDose).transform(normaliseDose),
  form,
  frequency,
  duration_days: durationDays,
  quantity,
});

const draftContent = z.object({
  diagnosis: draftText('diagnosis'),
  items: z.array(draftItem).max(MAX_ITEMS),
});

export const draftRequest = draftContent.extend({ id: id.optional(), patient_id: id });

/** Replaces the whole content. `revision` is the one that the edit started from. */
export const draftChange = draftContent.extend({ revision });

export const completePrescription = z.object({
  diagnosis: requiredText('diagnosis'),
  items: z.array(completeItem).min(1).max(MAX_ITEMS),
});

export const warningAnswer = z.object({ warning_id: text(200), reason: requiredText('reason') });

export const signRequest = z.object({
  password,
  revision,
  overrides: z.array(warningAnswer).max(1000).default([]),
});

export const prescriptionSearch = pageQuery.extend({
  patient_id: id.optional(),
  status: choice(PRESCRIPTION_STATUSES).optional(),
});

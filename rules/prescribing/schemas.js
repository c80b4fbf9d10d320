// A draft may be unfinished, so that it can always be saved. `completePrescription` is what can be signed.
import { z } from 'zod';
import { choice, id, optionalText, orNull, pageQuery, password, text, whole } from '../fields.js';
import { withoutDirectionControls } from '../text.js';
import { because, fieldRefusals } from '../validation.js';
import { normaliseDose, readDose } from './dose.js';
import { prescribingRefusals } from './refusals.js';
import { FORMS, FREQUENCIES, PRESCRIPTION_STATUSES, ROUTES, usualRouteOf } from './vocabulary.js';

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

/** An unfinished dose may wait in a draft. One that reads two ways is never stored. */
function refuseAmbiguousDose({ dose }, context) {
  const { refusal } = readDose(dose);
  if (refusal?.code === 'dose_ambiguous') context.addIssue(because(refusal, ['dose']));
}

export const draftItem = z.object({
  name: draftText('name'),
  dose: draftText('dose').transform(normaliseDose),
  form: orNull(form),
  route: orNull(choice(Object.keys(ROUTES))),
  frequency: orNull(frequency),
  max_per_day: orNull(whole(1, 24)),
  follows_previous: orNull(z.boolean()),
  duration_days: orNull(durationDays),
  quantity: orNull(quantity),
  instructions: draftText('instructions'),
});

const completeItem = draftItem.extend({
  name: requiredText('name'),
  dose: requiredText('dose').superRefine(refuseUnreadableDose).transform(normaliseDose),
  form,
  frequency,
  duration_days: durationDays,
  quantity,
});

/** Fills in what the form implies, and drops what means nothing on this line. */
const settled = (item, position) => ({
  ...item,
  route: item.route ?? usualRouteOf(item.form),
  max_per_day: item.frequency === 'as_needed' ? item.max_per_day : null,
  follows_previous: position > 0 && item.follows_previous,
});

const draftContent = z.object({
  diagnosis: draftText('diagnosis'),
  items: z
    .array(draftItem.superRefine(refuseAmbiguousDose))
    .max(MAX_ITEMS)
    .transform(items => items.map(settled)),
});

export const draftRequest = draftContent
  .extend({ id: id.optional(), patient_id: id, renews_id: orNull(id), replaces_id: orNull(id) })
  .refine(
    draft => !(draft.renews_id && draft.replaces_id),
    because(prescribingRefusals.renews_and_replaces(), ['replaces_id']),
  );

/** Replaces the whole content. `revision` is the one that the edit started from. */
export const draftChange = draftContent.extend({ revision });

export const completePrescription = z.object({
  diagnosis: requiredText('diagnosis'),
  items: z.array(completeItem).min(1).max(MAX_ITEMS),
});

function requireRouteAndLimit(item, context) {
  const ask = field => !item[field] && context.addIssue(because(fieldRefusals.required(), [field]));
  ask('route');
  if (item.frequency === 'as_needed') ask('max_per_day');
}

/** What our own editor asks for. Other clients may leave out the route and the as-needed limit. */
export const fullPrescription = completePrescription.extend({
  items: z.array(completeItem.superRefine(requireRouteAndLimit)).min(1).max(MAX_ITEMS),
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

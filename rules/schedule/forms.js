// Rules and blocks as a person enters them. Each schema gives the request that the server takes.
import moment from 'moment-timezone';
import { z } from 'zod';
import { date, time } from '../fields.js';
import { parseAmount } from '../money/typed-amounts.js';
import { because } from '../validation.js';
import { scheduleRefusals } from './refusals.js';
import { blockRequest, MAX_PRICE_MINOR, ruleRequest, whenWellFormed } from './schemas.js';

// A time picker cannot show 24:00.
const asEndTime = picked => (picked === '00:00' ? '24:00' : picked);

const readPrice = z.any().transform(({ amountMinor, refusal }, check) => {
  if (refusal) check.addIssue(because(refusal));
  else if (amountMinor === 0) check.addIssue(because(scheduleRefusals.price_missing()));
  else if (amountMinor > MAX_PRICE_MINOR) check.addIssue(because(scheduleRefusals.price_too_high()));
  return amountMinor;
});

export const ruleForm = z.preprocess(
  form => ({
    ...form,
    end_time: asEndTime(form.end_time),
    price_minor: parseAmount(form.price_minor, form.currency),
  }),
  ruleRequest.safeExtend({ price_minor: readPrice }),
);

// Whole days hide the time fields, so nothing left in them may count.
const withBlockTimes = form =>
  form.all_day
    ? { ...form, start_time: '00:00', end_time: '24:00' }
    : { ...form, end_time: asEndTime(form.end_time) };

const blockFields = z
  .looseObject({ starts_at: date, ends_at: date, start_time: time, end_time: time })
  .refine(
    form => form.starts_at !== form.ends_at || form.start_time < form.end_time,
    whenWellFormed(scheduleRefusals.end_before_start(), 'end_time'),
  );

/** `starts_at` and `ends_at` hold dates here, so that the request's refusals land beside them. */
export const blockForm = zone =>
  z
    .preprocess(withBlockTimes, blockFields)
    .transform(form => {
      const at = (day, clock) => moment.tz(`${day}T${clock}`, zone).toISOString();
      return {
        ...form,
        starts_at: at(form.starts_at, form.start_time),
        ends_at: at(form.ends_at, form.end_time),
      };
    })
    .pipe(blockRequest);

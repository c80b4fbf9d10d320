import { z } from 'zod';
import { id, instant, optionalText, time, whole } from '../fields.js';
import { currency } from '../money/currencies.js';
import { DAY, minutesOfDay } from '../time.js';
import { because, fieldRefusals } from '../validation.js';
import { scheduleRefusals } from './refusals.js';

export const SESSION_LENGTHS = [30, 45, 60];
export const MAX_PRICE_MINOR = 2_000_000_000;
const MAX_SLOT_RANGE_DAYS = 62;

const wellFormed = ({ issues }) => issues.length === 0;
export const whenWellFormed = (refusal, field) => ({ ...because(refusal, [field]), when: wellFormed });

export const ruleRequest = z
  .object({
    id: id.optional(),
    weekday: whole(0, 6),
    start_time: time,
    end_time: time,
    session_minutes: whole(30, 60).refine(
      minutes => SESSION_LENGTHS.includes(minutes),
      because(fieldRefusals.not_a_choice()),
    ),
    price_minor: whole(1, MAX_PRICE_MINOR),
    currency: currency.optional(),
  })
  .superRefine((rule, check) => {
    const length = minutesOfDay(rule.end_time) - minutesOfDay(rule.start_time);
    if (length <= 0) check.addIssue(because(scheduleRefusals.end_before_start(), ['end_time']));
    else if (length % rule.session_minutes > 0) {
      check.addIssue(
        because(scheduleRefusals.rule_not_multiple({ minutes: rule.session_minutes }), ['end_time']),
      );
    }
  });

export const blockRequest = z
  .object({ id: id.optional(), starts_at: instant, ends_at: instant, reason: optionalText(200) })
  .refine(
    block => block.ends_at > block.starts_at,
    whenWellFormed(scheduleRefusals.end_before_start(), 'ends_at'),
  );

export const slotRange = z
  .object({ from: instant, to: instant })
  .refine(({ from, to }) => to > from, whenWellFormed(scheduleRefusals.end_before_start(), 'to'))
  .refine(
    ({ from, to }) => to - from <= MAX_SLOT_RANGE_DAYS * DAY,
    whenWellFormed(scheduleRefusals.range_too_long({ days: MAX_SLOT_RANGE_DAYS }), 'to'),
  );

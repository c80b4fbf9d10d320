import { z } from 'zod';
import { choice, id, instant, pageQuery } from '../fields.js';

export const bookingRequest = z.object({
  id: id.optional(),
  provider_id: id,
  patient_id: id,
  starts_at: instant,
});

export const sessionSearch = pageQuery.extend({
  from: instant.optional(),
  to: instant.optional(),
  patient_id: id.optional(),
  unfinished: z.stringbool().optional(),
  order: choice(['asc', 'desc']).default('asc'),
});

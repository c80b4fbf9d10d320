import { z } from 'zod';
import { id, text } from '../fields.js';

export const referralRequest = z.object({
  id: id.optional(),
  to_provider_id: id,
  patient_id: id,
  note: text(2000),
});

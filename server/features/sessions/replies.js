import { z } from 'zod';
import { boolean, instant, integer, string, uuid } from '#platform/http/replies.js';
import { PAYMENT_STATUSES, SESSION_STATUSES } from '#rules/sessions/moves.js';

export const sessionReply = z.object({
  id: uuid,
  provider_id: uuid,
  patient_id: uuid,
  patient_name: string,
  starts_at: instant,
  ends_at: instant,
  status: z.enum(SESSION_STATUSES),
  cancel_reason: string.nullable(),
  cancelled_by: string.nullable(),
  call_room_name: string,
  price_minor: integer,
  currency: string,
  commission_bps: integer,
  payment_status: z.enum(PAYMENT_STATUSES),
  payment_ref: string.nullable(),
  together_seconds: integer,
  patient_joined: boolean,
});

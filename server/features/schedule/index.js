import { z } from 'zod';
import { instant, integer, listOf, string, uuid, wholeList } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import * as fields from '#rules/fields.js';
import { blockRequest, ruleRequest, slotRange } from '#rules/schedule/schemas.js';
import { bookingRequest } from '#rules/sessions/schemas.js';
import { sessionReply } from '../sessions/replies.js';
import { addBlock, addRule, listBlocks, listRules, removeBlock, removeRule } from './availability.js';
import { bookSession } from './booking.js';
import { findOpenSlots } from './open-slots.js';

const price = { price_minor: integer, currency: string };
const period = { starts_at: instant, ends_at: instant };
const ruleReply = z.object({
  id: uuid,
  provider_id: uuid,
  weekday: integer,
  start_time: string,
  end_time: string,
  session_minutes: integer,
  ...price,
});
const blockReply = z.object({ id: uuid, provider_id: uuid, ...period, reason: string });
const slotReply = z.object({ ...period, ...price });

const blockSearch = fields.pageQuery.extend({
  from: fields.instant.optional(),
  to: fields.instant.optional(),
});

export const schedule = {
  name: 'schedule',
  routes: [
    get(
      '/availability-rules',
      { access: 'practice', summary: 'Your weekly hours', query: fields.pageQuery, reply: listOf(ruleReply) },
      (context, { query }) => listRules(context, query),
    ),
    post(
      '/availability-rules',
      { access: 'practising', summary: 'Add weekly hours', body: ruleRequest, reply: ruleReply },
      (context, { body }) => addRule(context, body),
    ),
    post(
      '/availability-rules/:id/remove',
      { access: 'practising', summary: 'Remove weekly hours; bookings stay', reply: ruleReply },
      (context, { params }) => removeRule(context, params.id),
    ),
    get(
      '/availability-blocks',
      { access: 'practice', summary: 'Your blocked times', query: blockSearch, reply: listOf(blockReply) },
      (context, { query }) => listBlocks(context, query),
    ),
    post(
      '/availability-blocks',
      { access: 'practising', summary: 'Block a time', body: blockRequest, reply: blockReply },
      (context, { body }) => addBlock(context, body),
    ),
    post(
      '/availability-blocks/:id/remove',
      { access: 'practising', summary: 'Remove a block', reply: blockReply },
      (context, { params }) => removeBlock(context, params.id),
    ),
    get(
      '/patient-service/providers/:id/slots',
      {
        access: 'patient_service',
        summary: "A provider's open slots",
        query: slotRange,
        reply: listOf(slotReply),
      },
      async (context, { params, query }) => wholeList(await findOpenSlots(context, params.id, query)),
    ),
    post(
      '/patient-service/sessions',
      { access: 'patient_service', summary: 'Book an open slot', body: bookingRequest, reply: sessionReply },
      (context, { body }) => bookSession(context, body),
    ),
  ],
};

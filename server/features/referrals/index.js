import { z } from 'zod';
import { instant, integer, listOf, string, uuid } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { pageQuery } from '#rules/fields.js';
import { referralRequest } from '#rules/referrals/schemas.js';
import { listReceivedReferrals, referPatient } from './referrals.js';

const referralReply = z.object({
  id: uuid,
  from_provider_id: uuid,
  from_provider_name: string,
  to_provider_id: uuid,
  patient_id: uuid,
  patient_name: string,
  patient_age: integer,
  note: string,
  created_at: instant,
});

export const referrals = {
  name: 'referrals',
  routes: [
    get(
      '/referrals',
      {
        access: 'practice',
        summary: 'Referrals to you, newest first',
        query: pageQuery,
        reply: listOf(referralReply),
      },
      (context, { query }) => listReceivedReferrals(context, query),
    ),
    post(
      '/referrals',
      {
        access: 'practice',
        summary: 'Refer one of your patients to a colleague',
        body: referralRequest,
        reply: referralReply,
      },
      (context, { body }) => referPatient(context, body),
    ),
  ],
};

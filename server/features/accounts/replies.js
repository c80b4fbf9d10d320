import { z } from 'zod';
import { boolean, date, instant, string, uuid } from '#platform/http/replies.js';
import { PROVIDER_STATUSES } from '#rules/accounts/licence.js';

const status = z.enum(PROVIDER_STATUSES);

const reviewedFields = {
  full_name: string,
  specialty: string.nullable(),
  licence_number: string.nullable(),
  licence_country: string.nullable(),
  licence_expiry: date.nullable(),
  licence_doc_path: string.nullable(),
};

export const colleagueReply = z.object({
  id: uuid,
  full_name: string,
  specialty: string,
  licence_country: string,
  language: string,
  timezone: string,
});

export const providerReply = z.object({
  id: uuid,
  ...reviewedFields,
  email: string,
  status,
  rejection_reason: string.nullable(),
  is_reviewer: boolean,
  language: string,
  timezone: string,
  created_at: instant,
});

export const accountReply = providerReply.extend({
  auth_user_id: string,
  submission: z
    .object({
      id: uuid,
      ...reviewedFields,
      status: z.enum(['pending', 'approved', 'rejected']),
      rejection_reason: string.nullable(),
      submitted_at: instant,
    })
    .nullable(),
});

export const credentialsReply = z.object({
  access_token: string,
  refresh_token: string,
  provider: accountReply,
});

export const queuedLicenceReply = z.object({
  id: uuid,
  provider_id: uuid,
  submission_id: uuid,
  ...reviewedFields,
  on_file: z.object(reviewedFields),
  email: string,
  status,
  submitted_at: instant,
});

export const resetCodeReply = z.object({ code: string, expires_at: instant });

import { z } from 'zod';
import { instant, integer, string, uuid } from '#platform/http/replies.js';
import { SENDER_ROLES } from '#rules/chat/schemas.js';

export const messageReply = z.object({
  id: uuid,
  thread_id: uuid,
  seq: integer,
  provider_id: uuid,
  patient_id: uuid,
  sender_role: z.enum(SENDER_ROLES),
  body: string,
  attachment_path: string.nullable(),
  attachment_name: string.nullable(),
  attachment_type: string.nullable(),
  attachment_size: integer.nullable(),
  sent_at: instant,
  read_at: instant.nullable(),
});

/** How far a thread has come. Frames carry it, so that an open app has nothing to fetch. */
export const progressReply = z.object({
  last_seq: integer,
  provider_read_seq: integer,
  patient_read_seq: integer,
  provider_unread: integer,
  patient_unread: integer,
});

export const threadReply = progressReply.extend({
  id: uuid,
  provider_id: uuid,
  patient_id: uuid,
  patient_name: string,
  active_at: instant,
  last_message_at: instant.nullable(),
  last_message: messageReply.nullable(),
});

export const MESSAGE_FIELDS = Object.keys(messageReply.shape);
export const PROGRESS_FIELDS = Object.keys(progressReply.shape);

const only = fields => row => Object.fromEntries(fields.map(field => [field, row[field]]));

export const presentMessage = only(MESSAGE_FIELDS);
export const presentProgress = only(PROGRESS_FIELDS);

import { z } from 'zod';
import { choice, filePath, id, optionalText, orNull, pageQuery, text, whole } from '../fields.js';
import { because, fieldRefusals } from '../validation.js';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ATTACHMENT_NAME_LENGTH = 255;
export const SENDER_ROLES = ['provider', 'patient'];

const seq = whole(0, 2 ** 31 - 1);

const messageWith = address =>
  z
    .object({
      ...address,
      body: optionalText(MAX_MESSAGE_LENGTH),
      attachment_path: orNull(filePath),
      attachment_name: orNull(text(MAX_ATTACHMENT_NAME_LENGTH)),
    })
    .refine(message => message.body || message.attachment_path, because(fieldRefusals.required(), ['body']));

const pair = { provider_id: id, patient_id: id };

export const providerMessage = messageWith({ id, thread_id: id });
export const patientMessage = messageWith({ id: id.optional(), ...pair });

/** `up_to_seq` names the last message that was on screen. Without it, everything counts as read. */
export const providerReadMark = z.object({ thread_id: id, up_to_seq: seq.optional() });
export const patientReadMark = z.object({ ...pair, up_to_seq: seq.optional() });

export const threadSearch = pageQuery.extend({ q: optionalText(120), patient_id: id.optional() });

const messagePage = pageQuery.extend({ order: choice(['asc', 'desc']).default('asc') });

export const threadMessageSearch = messagePage.extend({ before_seq: seq.optional() });
export const patientMessageSearch = messagePage.extend({ provider_id: id.optional() });

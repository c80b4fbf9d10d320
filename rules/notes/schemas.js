import { z } from 'zod';
import { choice, id, orNull, pageQuery, text, whole } from '../fields.js';

export const MAX_NOTE_LENGTH = 20_000;
export const MAX_MOOD = 10;
export const RISKS = ['none', 'low', 'high'];

export const addendumRequest = z.object({ id: id.optional(), text: text(MAX_NOTE_LENGTH) });

export const noteRequest = addendumRequest.extend({
  session_id: id,
  mood: orNull(whole(1, MAX_MOOD)),
  risk: choice(RISKS),
});

export const noteSearch = pageQuery.extend({ patient_id: id, session_id: id.optional() });

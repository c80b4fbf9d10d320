import { z } from 'zod';
import { instant, integer, listOf, string, uuid } from '#platform/http/replies.js';
import { get, post } from '#platform/http/route.js';
import { addendumRequest, noteRequest, noteSearch, RISKS } from '#rules/notes/schemas.js';
import { listNotes } from './queries.js';
import { addAddendum, submitNote } from './writing.js';

const noteReply = z.object({
  id: uuid,
  session_id: uuid,
  patient_id: uuid,
  starts_at: instant,
  text: string,
  mood: integer.nullable(),
  risk: z.enum(RISKS),
  submitted_at: instant,
  addenda: z.array(z.object({ id: uuid, text: string, created_at: instant })),
});

const own = { access: 'practice', reply: noteReply };

export const notes = {
  name: 'notes',
  routes: [
    get(
      '/session-notes',
      {
        ...own,
        summary: 'Your notes on a patient, newest session first',
        query: noteSearch,
        reply: listOf(noteReply),
      },
      (context, { query }) => listNotes(context, query),
    ),
    post(
      '/session-notes',
      { ...own, summary: "Submit and lock a session's note", body: noteRequest },
      (context, { body }) => submitNote(context, body),
    ),
    post(
      '/session-notes/:id/addenda',
      { ...own, summary: 'Add a dated addendum to a note', body: addendumRequest },
      (context, { params, body }) => addAddendum(context, params.id, body),
    ),
  ],
};

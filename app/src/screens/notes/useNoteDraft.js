import { useEffect } from 'react';
import { toFailure } from '@api/failure';
import { discard } from '@api/outbox';
import { dropDraft, keepDraft, readDraft, useDrafts } from '@store/drafts';
import { toast } from '@store/overlays';

const nameOf = sessionId => `note.${sessionId}`;

const isBlank = ({ text, risk, mood }) => !text && !risk && !mood;

export const readNoteDraft = sessionId => readDraft(nameOf(sessionId));

/** Keeps a form's values on the device as they are typed. */
export function useNoteDraft(sessionId, { values }) {
  useEffect(() => {
    if (!isBlank(values)) keepDraft(nameOf(sessionId), values);
    else if (readNoteDraft(sessionId)) dropDraft(nameOf(sessionId));
  }, [sessionId, values]);
}

/** For text that the form has not rendered yet, and never will if its screen closes first. */
export const keepNoteText = (note, text) =>
  keepDraft(nameOf(note.session_id), { ...(readNoteDraft(note.session_id) ?? note), text });

/** Drops a draft once `queueing` has put it in the outbox. The form may be gone by then, so a failure is a toast. */
export const handOverDraft = (sessionId, queueing) =>
  queueing.then(
    () => dropDraft(nameOf(sessionId)),
    error => {
      toast(toFailure(error).message, 'danger');
      throw error;
    },
  );

/** Turns a failed item back into a draft, ahead of anything typed since. It is on disk as one or the other throughout. */
export async function reopenAsDraft({ id, payload: { visit, request } }) {
  const texts = new Set([request.text, readNoteDraft(visit.sessionId)?.text.trim()].filter(Boolean));
  keepDraft(nameOf(visit.sessionId), { ...request, text: [...texts].join('\n\n') });
  await useDrafts.flush();
  await discard(id);
}

import { useEffect } from 'react';
import { dropDraft, keepDraft, readDraft } from '@store/drafts';

const nameOf = sessionId => `note.${sessionId}`;

export const readNoteDraft = sessionId => readDraft(nameOf(sessionId));

export const dropNoteDraft = sessionId => dropDraft(nameOf(sessionId));

/** Keeps a form's values on the device as they are typed. */
export function useNoteDraft(sessionId, { values, dirty }) {
  useEffect(() => {
    if (dirty || readNoteDraft(sessionId)) keepDraft(nameOf(sessionId), values);
  }, [sessionId, values, dirty]);
}

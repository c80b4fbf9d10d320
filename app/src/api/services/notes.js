import { api } from '../client';
import { useAction, usePages } from '../queries';

const NOTES_PER_PAGE = 5;

/** Newest first, of a patient or of one of their sessions. */
export const useNotes = (patientId, sessionId) =>
  usePages('/session-notes', { patient_id: patientId, session_id: sessionId, limit: NOTES_PER_PAGE });

export const useNoteSubmission = () =>
  useAction(note => api.post('/session-notes', note), ['session-notes', 'patients']);

export const useAddendumAddition = noteId =>
  useAction(addendum => api.post(`/session-notes/${noteId}/addenda`, addendum), ['session-notes']);

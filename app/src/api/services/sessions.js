import { api } from '../client';
import { useAction, usePages, useRemote, useWholeList } from '../queries';

export const useSession = sessionId => useRemote(`/sessions/${sessionId}`);

/** Those that start in [from, to). */
export const useSessionsBetween = (from, to) =>
  useWholeList('/sessions', { from: from.toISOString(), to: to.toISOString() });

export const useUnfinishedSessions = options => useWholeList('/sessions', { unfinished: true }, options);

/** Newest first, of one patient or of all. */
export const useSessionHistory = (patientId, limit) =>
  usePages('/sessions', { patient_id: patientId, order: 'desc', limit });

/** `move` is `end`, `cancel` or `no-show`. */
export const useSessionMove = (sessionId, move) =>
  useAction(body => api.post(`/sessions/${sessionId}/${move}`, body), ['sessions']);

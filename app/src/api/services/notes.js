import { i18n } from '@config/i18n';
import { toast } from '@store/overlays';
import { api } from '../client';
import { defineDelivery, enqueue, useOutbox } from '../outbox';
import { flattenPages, keyOf, queryClient, refetchResources, usePages } from '../queries';

const PATH = '/session-notes';
const NOTES_PER_PAGE = 5;
const KINDS = ['note', 'addendum'];

const searchFor = (patientId, sessionId) => ({
  patient_id: patientId,
  session_id: sessionId,
  limit: NOTES_PER_PAGE,
});
const keyFor = (patientId, sessionId) => [...keyOf(PATH, searchFor(patientId, sessionId)), 'pages'];
const onlyPage = note => ({ pages: [{ items: [note], next_cursor: null }], pageParams: [null] });

/** A patient's notes, newest first. */
export const useNotes = patientId => usePages(PATH, searchFor(patientId));

/** A list of at most one. It starts from the patient's list, so that a note seen there opens offline. */
export const useSessionNote = ({ patientId, sessionId }) =>
  usePages(PATH, searchFor(patientId, sessionId), {
    initialDataUpdatedAt: 0,
    initialData() {
      const listed = queryClient.getQueryData(keyFor(patientId));
      const note = listed && flattenPages(listed).find(other => other.session_id === sessionId);
      return note && onlyPage(note);
    },
  });

/** The reply is cached before the item leaves the outbox, so that the screen never shows neither. */
async function deliver(path, request) {
  try {
    const note = await api.post(path, request);
    const queryKey = keyFor(note.patient_id, note.session_id);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, onlyPage(note));
  } finally {
    refetchResources('session-notes', 'patients');
  }
}

defineDelivery('note', async ({ payload }) => {
  await deliver(PATH, payload.request);
  toast(i18n.t('notes:submitted'));
});
defineDelivery('addendum', ({ payload }) => deliver(`${PATH}/${payload.noteId}/addenda`, payload.request));

/** Offline, the list on the device must not wait for the server to put a patient at risk first. */
function pinInCachedLists(patientId) {
  queryClient.setQueriesData({ queryKey: ['patients', '/patients'] }, list => {
    const patient = list?.pages && flattenPages(list).find(({ id }) => id === patientId);
    if (!patient) return undefined;
    const pages = list.pages.map((page, index) => ({
      ...page,
      items: [
        ...(index === 0 ? [{ ...patient, pinned: true }] : []),
        ...page.items.filter(other => other !== patient),
      ],
    }));
    return { ...list, pages };
  });
}

const queue = (kind, payload) =>
  enqueue({ id: payload.request.id, kind, lane: `note.${payload.visit.sessionId}`, payload });

/** A `visit` is `{sessionId, patientId, patientName}`, as the Notes screen takes it. */
export async function queueNote(visit, request) {
  await queue('note', { visit, request });
  if (request.risk === 'high') pinInCachedLists(visit.patientId);
}

export const queueAddendum = (visit, noteId, request) => queue('addendum', { visit, noteId, request });

/** The notes and addenda in the outbox whose visit `matches`. */
export const useQueuedNotes = (matches = () => true) =>
  useOutbox(({ items }) => items.filter(item => KINDS.includes(item.kind) && matches(item.payload.visit)));

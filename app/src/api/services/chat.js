import { keepPreviousData, useMutation, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { v4 as uuid } from 'uuid';
import { catchUp, hasGap, mergeMessages } from '#rules/chat/history.js';
import { api } from '../client';
import { defineDelivery, enqueue, useOutbox } from '../outbox';
import { flattenPages, keyOf, queryClient, usePages, useRemote, useWholeList } from '../queries';
import { exchangeFrames, onFrame, sendFrame } from '../socket';
import { amendCached, messagesPath, threadPath, THREADS_PATH, UNREAD_PATH } from './chat-updates';

const MESSAGES_KEPT = 50;
const MESSAGES_KEPT_OFFLINE = 25;
const THREADS_KEPT_READY = 8;
const MESSAGE = 'message';

const byActivity = list =>
  flattenPages(list).sort((one, other) => other.active_at.localeCompare(one.active_at));

export const useThreads = search =>
  usePages(THREADS_PATH, { q: search }, { select: byActivity, placeholderData: keepPreviousData });

const findListed = threadId =>
  queryClient
    .getQueriesData({ queryKey: keyOf(THREADS_PATH) })
    .flatMap(([, list]) => (list ? flattenPages(list) : []))
    .find(({ id }) => id === threadId);

/** Starts from the list's row, so that the name shows at once, offline too. */
export const useThread = threadId =>
  useRemote(threadPath(threadId), undefined, {
    initialData: () => findListed(threadId),
    initialDataUpdatedAt: 0,
  });

const totalUnread = counts => counts.reduce((total, count) => total + count.provider_unread, 0);

export const useUnreadTotal = () => useWholeList(UNREAD_PATH, undefined, { select: totalUnread }).data ?? 0;

const fetchPage = async (path, beforeSeq) =>
  (await api.get(path, { order: 'desc', before_seq: beforeSeq })).items;

const newestMessagesOf = threadId => ({
  queryKey: keyOf(messagesPath(threadId)),
  async queryFn({ queryKey }) {
    const page = await fetchPage(messagesPath(threadId));
    return catchUp(queryClient.getQueryData(queryKey) ?? [], page);
  },
  // Messages never change, and comparing them by position would copy each one as the next arrives.
  structuralSharing: false,
  meta: { keptItems: MESSAGES_KEPT_OFFLINE },
});

const unreadFirst = (one, other) => Math.sign(other.provider_unread) - Math.sign(one.provider_unread);

/**
 * Holds the latest page of the unread and the recent threads, and fetches one only when it has fallen behind.
 * The list itself carries the message of a thread that has only one.
 */
export function useRecentMessages(threads = []) {
  const recent = threads.filter(thread => thread.last_seq > 1).sort(unreadFirst);
  useQueries({
    queries: recent.slice(0, THREADS_KEPT_READY).map(thread => ({
      ...newestMessagesOf(thread.id),
      staleTime: 0,
      notifyOnChangeProps: [],
      enabled: ({ state: { data: held = [] } }) => (held[0]?.seq ?? 0) < thread.last_seq || hasGap(held),
    })),
  });
}

/**
 * `newest` is a query whose `data` is the messages held, newest first; fetching it catches up.
 * `older.mutate(seq)` adds the page before that message. A thread that is left keeps only its latest messages.
 */
export function useMessages(threadId) {
  const path = messagesPath(threadId);
  const newest = useQuery(newestMessagesOf(threadId));
  const older = useMutation({
    mutationFn: beforeSeq => fetchPage(path, beforeSeq),
    onSuccess: (page, beforeSeq) =>
      amendCached(path, held => (held.at(-1)?.seq === beforeSeq ? mergeMessages(held, page) : held)),
  });
  useEffect(() => () => amendCached(path, held => held.slice(0, MESSAGES_KEPT)), [path]);
  return { newest, older };
}

defineDelivery(MESSAGE, ({ id, payload }) =>
  exchangeFrames({ type: 'message.send', id, ...payload }, 'message.new', ({ message }) => message.id === id),
);

const laneOf = threadId => `chat.${threadId}`;

/** Resolves once the message is safe on the device. */
export const queueMessage = (threadId, content) =>
  enqueue({
    id: uuid(),
    kind: MESSAGE,
    lane: laneOf(threadId),
    payload: { ...content, thread_id: threadId },
  });

/** The thread's outbox items, oldest first. */
export const useUnsentMessages = threadId =>
  useOutbox(({ items }) => items.filter(item => item.lane === laneOf(threadId)));

/** Marks the thread read up to a message, now and after each reconnection, until given null. */
export function useReadMark(threadId, upToSeq) {
  useEffect(() => {
    if (upToSeq === null) return undefined;
    const mark = () => sendFrame({ type: 'message.read', thread_id: threadId, up_to_seq: upToSeq });
    mark();
    return onFrame('ready', mark);
  }, [threadId, upToSeq]);
}

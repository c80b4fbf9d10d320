// Applies the socket's chat frames to the cached queries, so that a message costs no request.
import { hasGap, mergeMessages, withLastMessage, withProgress } from '#rules/chat/history.js';
import { flattenPages, keyOf, queryClient } from '../queries';
import { onFrame } from '../socket';

export const THREADS_PATH = '/chat-threads';
export const UNREAD_PATH = `${THREADS_PATH}/unread`;
export const threadPath = threadId => `${THREADS_PATH}/${threadId}`;
export const messagesPath = threadId => `${threadPath(threadId)}/messages`;

/**
 * Changes every cached query of a path, and fetches one again only if `isLacking(data, params)`.
 * A reply that is on its way may predate the news, so the change is made to that too.
 */
export function amendCached(path, change, isLacking = () => false) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keyOf(path) })) {
    const amend = () => {
      if (query.state.data === undefined) return;
      // Unlike setQueryData, this leaves a stale query stale.
      query.setState({ data: change(query.state.data) });
      if (isLacking(query.state.data, query.queryKey[2]))
        queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    };
    if (query.state.fetchStatus === 'fetching') query.promise.then(amend, () => {});
    amend();
  }
}

function amendThread(threadId, change, isLacking) {
  const changeIfSame = thread => (thread.id === threadId ? change(thread) : thread);
  const changePage = page => ({ ...page, items: page.items.map(changeIfSame) });
  amendCached(threadPath(threadId), change);
  amendCached(THREADS_PATH, list => ({ ...list, pages: list.pages.map(changePage) }), isLacking);
}

function amendUnread(threadId, progress) {
  amendCached(UNREAD_PATH, counts => {
    const known = counts.find(({ id }) => id === threadId);
    const others = counts.filter(count => count !== known);
    return [...others, known ? withProgress(known, progress) : { id: threadId, ...progress }];
  });
}

onFrame('message.new', ({ message, progress }) => {
  const threadId = message.thread_id;
  const isBeyondPages = (list, { q }) => !q && !flattenPages(list).some(({ id }) => id === threadId);
  amendCached(messagesPath(threadId), held => mergeMessages(held, [message]), hasGap);
  amendThread(threadId, thread => withLastMessage(withProgress(thread, progress), message), isBeyondPages);
  amendUnread(threadId, progress);
});

onFrame('message.read', ({ thread_id: threadId, progress }) => {
  amendThread(threadId, thread => withProgress(thread, progress));
  amendUnread(threadId, progress);
});

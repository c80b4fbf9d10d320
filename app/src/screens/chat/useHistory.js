import { useMemo } from 'react';
import { useMessages } from '@api/services/chat';

/** A thread's stored messages, newest first. Until its first page has come, the last message stands for them. */
export function useHistory({ id, last_message: last }) {
  const { newest, older } = useMessages(id);
  const held = newest.data;
  const messages = useMemo(() => held ?? (last ? [last] : []), [held, last]);
  const oldestSeq = messages.at(-1)?.seq;
  const isPartial = oldestSeq > 1;

  function loadOlder() {
    if (!held) {
      if (!newest.isFetching) newest.refetch();
    } else if (isPartial && !older.isPending) older.mutate(oldestSeq);
  }

  return {
    messages,
    isPartial,
    loadOlder,
    failed: held ? older.isError : newest.isError,
    /** The newest message that can be shown with all that came before it. */
    seenSeq: held?.[0]?.seq ?? null,
  };
}

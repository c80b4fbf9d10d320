// How a client folds news into what it holds. News may come twice, late or out of order.

/** Each of the three only rises, and one rises with every change. */
const stepsOf = progress => progress.last_seq + progress.provider_read_seq + progress.patient_read_seq;

export const withProgress = (thread, progress) =>
  stepsOf(progress) > stepsOf(thread) ? { ...thread, ...progress } : thread;

export const withLastMessage = (thread, message) =>
  message.seq > (thread.last_message?.seq ?? 0)
    ? { ...thread, last_message: message, last_message_at: message.sent_at, active_at: message.sent_at }
    : thread;

/** Each message once, newest first. */
export function mergeMessages(held, arrived) {
  const bySeq = new Map([...arrived, ...held].map(message => [message.seq, message]));
  return [...bySeq.values()].sort((one, other) => other.seq - one.seq);
}

export const hasGap = messages =>
  messages.length > 0 && messages[0].seq - messages.at(-1).seq >= messages.length;

/**
 * Joins the newest page to what was held. Whatever lies beyond a gap is let go, and is paged in again on
 * scrolling, so catching up takes one request however much was missed.
 */
export function catchUp(held, newestPage) {
  const merged = mergeMessages(held, newestPage);
  const pageEnd = newestPage.at(-1)?.seq ?? 0;
  const gapAt = merged.findIndex(({ seq }, index) => seq < pageEnd && merged[index - 1].seq !== seq + 1);
  return gapAt < 0 ? merged : merged.slice(0, gapAt);
}

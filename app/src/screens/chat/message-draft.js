// What is in a thread's composer: a message's `body` and `attachment_…` fields, kept on the device.
import { queueMessage } from '@api/services/chat';
import { dropDraft, keepDraft, readDraft, useDrafts } from '@store/drafts';

const BLANK = { body: '' };

const nameOf = threadId => `chat.${threadId}`;
const read = threadId => readDraft(nameOf(threadId)) ?? BLANK;

export const useMessageDraft = threadId => useDrafts(drafts => drafts[nameOf(threadId)] ?? BLANK);

export function changeDraft(threadId, fields) {
  const draft = { ...read(threadId), ...fields };
  if (draft.body || draft.attachment_path) keepDraft(nameOf(threadId), draft);
  else dropDraft(nameOf(threadId));
}

/** Puts a message that did not go out before whatever has been typed since. */
export function returnToDraft(threadId, message) {
  const draft = read(threadId);
  const body = [message.body, draft.body].filter(Boolean).join('\n');
  changeDraft(threadId, { ...message, ...(draft.attachment_path && draft), body });
  return useDrafts.flush();
}

/** Empties the composer at once, so that a second tap sends nothing and typing can go on. */
export async function sendDraft(threadId) {
  const draft = readDraft(nameOf(threadId));
  if (!draft) return;
  const queued = queueMessage(threadId, { ...draft, body: draft.body.trim() });
  dropDraft(nameOf(threadId));
  await queued.catch(error => {
    returnToDraft(threadId, draft);
    throw error;
  });
}

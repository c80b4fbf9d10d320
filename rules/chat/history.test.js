import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catchUp, hasGap, mergeMessages, withLastMessage, withProgress } from './history.js';

const messages = (...seqs) => seqs.map(seq => ({ seq, sent_at: `at ${seq}` }));

test('messages that come twice or out of order are held once, newest first', () => {
  assert.deepEqual(mergeMessages(messages(4, 2, 1), messages(3, 4)), messages(4, 3, 2, 1));
  assert.deepEqual([messages(), messages(7), messages(3, 2), messages(4, 2)].map(hasGap), [
    false,
    false,
    false,
    true,
  ]);
});

test('catching up keeps the history that joins the newest page, and no more', () => {
  assert.deepEqual(catchUp(messages(3, 2, 1), messages(5, 4)), messages(5, 4, 3, 2, 1));
  assert.deepEqual(catchUp(messages(3, 2, 1), messages(9, 8)), messages(9, 8));
  assert.deepEqual(catchUp(messages(10, 7, 2, 1), messages(9, 8)), messages(10, 9, 8, 7));
  assert.deepEqual(catchUp(messages(1), []), messages(1));
});

test('late news does not turn a thread back', () => {
  const unread = { last_seq: 2, provider_read_seq: 0, patient_read_seq: 0, provider_unread: 2 };
  const read = { ...unread, provider_read_seq: 2, provider_unread: 0 };
  assert.deepEqual([withProgress(unread, read), withProgress(read, unread)], [read, read]);

  const thread = messages(2, 1).reduce(withLastMessage, { last_message: null });
  assert.deepEqual([thread.last_message.seq, thread.active_at], [2, 'at 2']);
});

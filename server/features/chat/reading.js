import { transact } from '#platform/database/transact.js';
import { tellPatientApp } from '#platform/patient-events.js';
import { sendToProvider } from '#platform/realtime/bus.js';
import { presentProgress } from './replies.js';
import { lockThread } from './threads.js';

/** Marks the other side's messages as read by `role`, up to `upToSeq` or all. A mark never moves back. */
export const markRead = (context, key, role, upToSeq = Infinity) =>
  transact(context, async tx => {
    const [readSeq, unread] = [`${role}_read_seq`, `${role}_unread`];
    const thread = await lockThread(tx, key);
    const reached = Math.max(thread[readSeq], Math.min(upToSeq, thread.last_seq));
    const now = tx.clock.now();

    const { numUpdatedRows } = await tx.db
      .updateTable('messages')
      .set({ read_at: now })
      .where('thread_id', '=', thread.id)
      .where('seq', '>', thread[readSeq])
      .where('seq', '<=', reached)
      .where('sender_role', '<>', role)
      .executeTakeFirst();
    const change = { [readSeq]: reached, [unread]: thread[unread] - Number(numUpdatedRows) };
    await tx.db.updateTable('chat_threads').set(change).where('id', '=', thread.id).execute();

    const mark = { thread_id: thread.id, reader_role: role, up_to_seq: reached, read_at: now };
    if (role === 'provider' && numUpdatedRows > 0) {
      const { provider_id: providerId, patient_id: patientId } = thread;
      await tellPatientApp(tx, 'message.read', { ...mark, provider_id: providerId, patient_id: patientId });
    }
    const progress = presentProgress({ ...thread, ...change });
    sendToProvider(tx, thread.provider_id, { type: 'message.read', ...mark, progress });
    return progress;
  });

import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { findRepeat, oneOrNotFound } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { sendToProvider } from '#platform/realtime/bus.js';
import { chatRefusals } from '#rules/chat/refusals.js';
import { claimAttachment } from './attachments.js';
import { presentMessage, presentProgress, PROGRESS_FIELDS } from './replies.js';
import { lockThread, selectThread } from './threads.js';

const UNIQUE_VIOLATION = '23505';
const PROGRESS = sql.raw(PROGRESS_FIELDS.join(', '));

const matching = key =>
  key.id
    ? sql`id = ${key.id} and provider_id = ${key.provider_id}`
    : sql`patient_id = ${key.patient_id} and provider_id = ${key.provider_id}`;

/**
 * One statement, so one round trip holds the thread's lock: it numbers the message, counts it unread,
 * stores it and tells the patient app. It gives nothing for a known id, or a thread missing or closed.
 */
async function append({ db, clock }, key, message) {
  const { rows } = await sql`
    with draft as (
      select * from json_populate_record(null::messages, ${JSON.stringify({ ...message, sent_at: clock.now() })}::text::json)
    ), thread as (
      update chat_threads set
        last_seq = last_seq + 1,
        (active_at, last_message_at) = (
          select at, at from draft, greatest(sent_at, last_message_at + interval '1 millisecond') as at
        ),
        provider_unread = provider_unread + (select (sender_role = 'patient')::integer from draft),
        patient_unread = patient_unread + (select (sender_role = 'provider')::integer from draft)
      where ${matching(key)}
        and not exists (select from messages where id = ${message.id})
        and exists (select from providers where id = ${key.provider_id} and closed_at is null)
      returning *
    ), numbered as (
      select
        draft.id, thread.id as thread_id, last_seq as seq, thread.provider_id, thread.patient_id, sender_role, body,
        attachment_path, attachment_name, attachment_type, attachment_size, last_message_at as sent_at
      from draft, thread
    ), event as (
      insert into patient_events (type, data, created_at)
      select 'message.sent', to_jsonb(numbered) - 'id' - 'sent_at' || jsonb_build_object('message_id', id), sent_at
      from numbered where sender_role = 'provider'
      returning id
    ), stored as (
      insert into messages (
        id, thread_id, seq, provider_id, patient_id, sender_role, body,
        attachment_path, attachment_name, attachment_type, attachment_size, sent_at, event_id
      )
      select numbered.*, (select id from event) from numbered
      returning *
    )
    select stored.*, ${PROGRESS} from stored, thread`.execute(db);
  return rows[0];
}

const appendWithAttachment = (context, key, content) =>
  transact(context, async tx => {
    const attachment = await claimAttachment(tx, await lockThread(tx, key), content);
    const row = await append(tx, key, { ...content, ...attachment });
    // Throwing here, for a closed account or a reused id, also gives the file back.
    if (!row) await findEarlier(tx, key, content);
    return row;
  });

/** Says why nothing was stored: gives the earlier message with this id, or throws the refusal. */
async function findEarlier(context, key, content) {
  const thread = await oneOrNotFound(selectThread(context, key));
  const message = await findRepeat(context, 'messages', { ...content, thread_id: thread.id });
  if (!message) throw chatRefusals.chat_closed();
  return { ...thread, ...message };
}

function ignoreLostRace(error) {
  if (error.code !== UNIQUE_VIOLATION) throw error;
}

const frameOf = row => ({
  type: 'message.new',
  message: presentMessage(row),
  progress: presentProgress(row),
});

/** Stores a message once, and tells the provider's open apps. Gives `{frame, created}`. */
export async function sendMessage(context, key, role, request) {
  const content = {
    id: request.id ?? randomUUID(),
    sender_role: role,
    body: request.body,
    attachment_path: request.attachment_path,
    attachment_name: request.attachment_path && request.attachment_name,
  };
  const store = content.attachment_path ? appendWithAttachment : append;
  const row = await store(context, key, content).catch(ignoreLostRace);
  if (!row) return { frame: frameOf(await findEarlier(context, key, content)), created: false };

  const frame = frameOf(row);
  sendToProvider(context, key.provider_id, frame);
  return { frame, created: true };
}

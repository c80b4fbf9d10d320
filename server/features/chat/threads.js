// A thread is found by a `key`: the provider's `{id, provider_id}`, or the patient app's `{provider_id, patient_id}`.
import { sql } from 'kysely';
import { readPage } from '#platform/database/paging.js';
import { oneOrNotFound } from '#platform/database/rows.js';
import { announceChange } from '#platform/realtime/bus.js';
import { searchKey } from '#rules/text.js';

export const ownThreadKey = ({ provider }, threadId) => ({ id: threadId, provider_id: provider.id });

export const selectThread = ({ db }, key) =>
  db
    .selectFrom('chat_threads')
    .selectAll()
    .where(({ and }) => and(key));

export const lockThread = (tx, key) => oneOrNotFound(selectThread(tx, key).forNoKeyUpdate());

export async function openThread(tx, session) {
  const opened = await tx.db
    .insertInto('chat_threads')
    .values({ provider_id: session.provider_id, patient_id: session.patient_id, active_at: tx.clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (opened) announceChange(tx, session.provider_id, 'chat-threads');
}

const selectOwnThreads = ({ db, provider }) =>
  db
    .selectFrom('chat_threads')
    .innerJoin('patients', 'patients.id', 'chat_threads.patient_id')
    .selectAll('chat_threads')
    .select('patients.full_name as patient_name')
    .where('provider_id', '=', provider.id);

async function withLastMessages({ db }, threads) {
  const { rows } = await sql`
    select messages.*
    from unnest(${threads.map(thread => thread.id)}::uuid[], ${threads.map(thread => thread.last_seq)}::integer[])
      as last (thread_id, seq)
    join messages using (thread_id, seq)`.execute(db);
  const byThread = new Map(rows.map(message => [message.thread_id, message]));
  return threads.map(thread => Object.assign(thread, { last_message: byThread.get(thread.id) ?? null }));
}

/** The most recently active first. Each searched word may be anywhere in the patient's name. */
export async function listThreads(context, { q, patient_id: patientId, ...page }) {
  const words = searchKey(q).split(' ').filter(Boolean);
  const query = words
    .reduce(
      (matching, word) => matching.where(sql`strpos(patients.search_name, ${word})`, '>', 0),
      selectOwnThreads(context),
    )
    .$if(Boolean(patientId), threads => threads.where('patient_id', '=', patientId));
  const list = await readPage(query, page, { by: ['active_at', 'chat_threads.id'], order: 'desc' });
  return { ...list, items: await withLastMessages(context, list.items) };
}

export async function readThread(context, threadId) {
  const thread = await oneOrNotFound(selectOwnThreads(context).where('chat_threads.id', '=', threadId));
  const [withLast] = await withLastMessages(context, [thread]);
  return withLast;
}

/** The threads that wait for the provider, which the partial index finds however many others there are. */
export const listUnreadThreads = ({ db, provider }, page) =>
  readPage(
    db
      .selectFrom('chat_threads')
      .selectAll()
      .where('provider_id', '=', provider.id)
      .where(sql`provider_unread > 0`),
    page,
    { by: ['id'] },
  );

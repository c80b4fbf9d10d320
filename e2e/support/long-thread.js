import { sql } from 'kysely';

/** Writes "Message 1" and onwards straight to the database. */
export async function fillThread(clinic, chat, count) {
  await sql`
    insert into messages (id, thread_id, seq, provider_id, patient_id, sender_role, body, sent_at)
    select gen_random_uuid(), id, seq, provider_id, patient_id, 'patient', 'Message ' || seq,
      active_at - (${count} - seq) * interval '1 second'
    from chat_threads, generate_series(1, ${count}::integer) as seq where id = ${chat.id}`.execute(clinic.db);
  await clinic.db
    .updateTable('chat_threads')
    .set(({ ref }) => ({ last_seq: count, provider_unread: count, last_message_at: ref('active_at') }))
    .where('id', '=', chat.id)
    .execute();
}

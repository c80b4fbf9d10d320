-- A thread's row is its lock: each message takes the next `seq` from it, so the order has no gaps or ties.
create table chat_threads (
  id uuid primary key default gen_random_uuid(),
  provider_id uuid not null,
  patient_id uuid not null,
  -- The last message's time, or the first booking's while there is none.
  active_at timestamptz not null,
  last_message_at timestamptz,
  last_seq integer not null default 0,
  provider_read_seq integer not null default 0 check (provider_read_seq <= last_seq),
  patient_read_seq integer not null default 0 check (patient_read_seq <= last_seq),
  provider_unread integer not null default 0 check (provider_unread >= 0),
  patient_unread integer not null default 0 check (patient_unread >= 0),
  unique (patient_id, provider_id),
  foreign key (provider_id, patient_id) references care_links
);
create index on chat_threads (provider_id, active_at, id);
create index on chat_threads (provider_id, id) where provider_unread > 0;

create table messages (
  id uuid primary key,
  thread_id uuid not null references chat_threads on delete cascade,
  seq integer not null,
  provider_id uuid not null,
  patient_id uuid not null,
  sender_role text not null check (sender_role in ('provider', 'patient')),
  body text not null,
  attachment_path text check (attachment_path is not null or body <> ''),
  attachment_name text,
  attachment_type text,
  attachment_size integer,
  sent_at timestamptz not null,
  read_at timestamptz,
  -- The patient app's event that holds a copy of this message, so that erasure can find it.
  event_id bigint,
  unique (thread_id, seq)
);
create index on messages (patient_id, sent_at, id);
create index on messages (attachment_path) where attachment_path is not null;

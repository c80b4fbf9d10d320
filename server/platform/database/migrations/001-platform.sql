create extension if not exists btree_gist;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is refused: these rows are permanent', tg_op, tg_table_name
    using errcode = 'restrict_violation';
end $$;

create table installation (
  only_row boolean primary key default true check (only_row),
  mode text not null check (mode in ('demo', 'serve')),
  key_check text not null,
  clock_offset_ms bigint not null default 0 check (mode = 'demo' or clock_offset_ms = 0)
);

create table audit_trail (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  actor text not null,
  action text not null,
  subject_id uuid not null,
  details jsonb
);
create index on audit_trail (subject_id, id);
create trigger append_only before update or delete or truncate on audit_trail
  for each statement execute function refuse_change();

create table patient_events (
  id bigint generated always as identity primary key,
  position bigint,
  type text not null,
  data jsonb not null,
  created_at timestamptz not null
);
create unique index on patient_events (position) where position is not null;
create index on patient_events (id) where position is null;

create table files (
  id uuid primary key,
  purpose text not null,
  owner_id uuid,
  content_type text not null,
  size integer not null,
  sha256 text not null,
  sealed_bytes bytea not null,
  claimed boolean not null,
  created_at timestamptz not null
);
-- Sealed bytes do not compress.
alter table files alter sealed_bytes set storage external;
create index on files (owner_id);
create index on files (created_at) where not claimed;

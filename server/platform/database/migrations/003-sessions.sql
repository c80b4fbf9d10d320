create table patients (
  id uuid primary key,
  full_name text not null,
  search_name text collate "C" not null,
  birth_date date not null,
  sex text not null,
  allergies text not null,
  phone_verified boolean not null,
  phone text,
  national_id text,
  emergency_contact text,
  unique (id, search_name)
);

-- A provider may open a patient's record only through a row here, which their first booking makes.
-- The name is repeated so that one index serves the provider's list in order.
create table care_links (
  provider_id uuid not null references providers,
  patient_id uuid not null,
  search_name text collate "C" not null,
  pinned boolean not null default false,
  unpinned boolean not null generated always as (not pinned) stored,
  -- The start of the latest session with a note. Kept beside the pin, so that two notes written at once
  -- decide the pin in turn.
  latest_noted_start timestamptz,
  primary key (provider_id, patient_id),
  foreign key (patient_id, search_name) references patients (id, search_name) on update cascade
);
create index on care_links (provider_id, unpinned, search_name, patient_id);
create index on care_links (patient_id);

create table availability_rules (
  id uuid primary key,
  provider_id uuid not null references providers,
  weekday integer not null check (weekday between 0 and 6),
  start_time text not null,
  end_time text not null,
  session_minutes integer not null check (session_minutes in (30, 45, 60)),
  price_minor integer not null check (price_minor > 0),
  currency text not null,
  minutes int4range not null generated always as (
    int4range(
      left(start_time, 2)::integer * 60 + right(start_time, 2)::integer,
      left(end_time, 2)::integer * 60 + right(end_time, 2)::integer
    )
  ) stored check (not isempty(minutes) and (upper(minutes) - lower(minutes)) % session_minutes = 0),
  exclude using gist (provider_id with =, weekday with =, minutes with &&)
);
create index on availability_rules (provider_id);

create table availability_blocks (
  id uuid primary key,
  provider_id uuid not null references providers,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  reason text not null
);
create index on availability_blocks (provider_id, ends_at);

create table sessions (
  id uuid primary key,
  provider_id uuid not null,
  patient_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at and ends_at - starts_at <= interval '1 hour'),
  status text not null default 'booked'
    check (status in ('booked', 'in_progress', 'completed', 'cancelled', 'no_show')),
  cancel_reason text,
  cancelled_by text check (cancelled_by in ('provider', 'patient')),
  closed_at timestamptz,
  call_room_name text not null,
  price_minor integer not null check (price_minor > 0),
  currency text not null,
  commission_bps integer not null,
  payment_status text not null default 'unpaid' check (payment_status in ('unpaid', 'paid', 'refunded')),
  payment_ref text,
  created_at timestamptz not null,
  -- The call: each side's open connection and its last sign of life, and their time together.
  provider_connection uuid,
  provider_seen_at timestamptz,
  patient_connection uuid,
  patient_seen_at timestamptz,
  together_since timestamptz,
  together_ms bigint not null default 0,
  foreign key (provider_id, patient_id) references care_links,
  constraint no_double_booking
    exclude using gist (provider_id with =, tstzrange(starts_at, ends_at) with &&) where (status <> 'cancelled')
);
create index on sessions (provider_id, starts_at, id);
create index on sessions (patient_id, provider_id, starts_at);
create index on sessions (provider_id, starts_at, id) where status in ('booked', 'in_progress');
create index on sessions (ends_at) where status = 'in_progress';

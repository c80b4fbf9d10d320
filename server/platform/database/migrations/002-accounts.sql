create table providers (
  id uuid primary key,
  full_name text not null,
  email text unique check (email = lower(email)),
  password_hash text,
  -- The licence columns are null for staff who only review.
  specialty text check (specialty in ('psychologist', 'therapist', 'psychiatrist')),
  licence_number text,
  licence_country text,
  licence_expiry date,
  licence_ends_at timestamptz,
  licence_doc_path text,
  status text not null check (status in ('pending_review', 'approved', 'rejected', 'suspended')),
  rejection_reason text,
  is_reviewer boolean not null default false,
  language text not null check (language in ('ar', 'en')),
  timezone text not null,
  created_at timestamptz not null,
  -- Set by a deletion request: no sign-in, listing or booking from then on.
  closed_at timestamptz,
  -- Erasure empties the row and keeps it, since records and the ledger name their author.
  check (closed_at is not null or num_nonnulls(email, password_hash) = 2)
);
create index on providers (full_name, id);
create index on providers (id) where is_reviewer is true;
create index on providers (licence_ends_at) where status = 'approved';

create table licence_submissions (
  id uuid primary key,
  provider_id uuid not null references providers,
  full_name text not null,
  specialty text not null,
  licence_number text not null,
  licence_country text not null,
  licence_expiry date not null,
  licence_doc_path text not null,
  status text not null check (status in ('pending', 'approved', 'rejected', 'replaced')),
  rejection_reason text,
  reviewer_id uuid references providers check (reviewer_id <> provider_id),
  submitted_at timestamptz not null,
  reviewed_at timestamptz
);
create index on licence_submissions (provider_id, submitted_at);
create unique index on licence_submissions (provider_id) where status = 'pending';

create table sign_ins (
  id uuid primary key,
  provider_id uuid not null references providers,
  refresh_fingerprint text not null unique,
  address_fingerprint text not null,
  expires_at timestamptz not null
);
create index on sign_ins (provider_id);

create table password_failures (
  email_fingerprint text not null,
  address_fingerprint text not null,
  at timestamptz not null
);
create index on password_failures (email_fingerprint, at);

create table reset_codes (
  provider_id uuid primary key references providers,
  code_fingerprint text not null,
  attempts integer not null,
  expires_at timestamptz not null
);

-- Servers cache sign-ins. These rows tell them of a change whose announcement was lost.
create table account_changes (provider_id uuid not null, at timestamptz not null default clock_timestamp());

create function note_account_change() returns trigger language plpgsql as $$
begin
  insert into account_changes (provider_id) values ((to_jsonb(old) ->> tg_argv[0])::uuid);
  return null;
end $$;
create trigger changes_are_noted after update on providers
  for each row execute function note_account_change('id');
create trigger changes_are_noted after delete on sign_ins
  for each row execute function note_account_change('provider_id');

create table deletion_requests (
  id uuid primary key,
  provider_id uuid not null unique references providers,
  status text not null default 'open' check (status in ('open', 'done')),
  requested_at timestamptz not null,
  done_at timestamptz check ((done_at is not null) = (status = 'done')),
  -- Outlives the profile while money is owed. Null once the request is done and the money settled.
  contact_email text check (contact_email is not null or status = 'done')
);
create index on deletion_requests (requested_at, id);
create index on deletion_requests (requested_at) where contact_email is not null;

-- The last refresh tokens of deleted accounts, so that a device can be told to wipe itself whenever it next calls.
-- A row names nobody, and opens nothing.
create table closed_sign_ins (refresh_fingerprint text primary key);

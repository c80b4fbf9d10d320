create sequence prescription_serials;

create table prescriptions (
  id uuid primary key,
  provider_id uuid not null,
  patient_id uuid not null,
  diagnosis text not null,
  status text not null default 'draft' check (status in ('draft', 'signed', 'voided')),
  revision integer not null default 1,
  renews_id uuid references prescriptions,
  replaces_id uuid references prescriptions,
  -- Tells a repeat of the first request from a reused id, even after the draft has been edited.
  request_fingerprint text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  serial text unique,
  signed_at timestamptz,
  -- The clinic, prescriber and patient as they stood at signing.
  snapshot jsonb,
  pdf_file_id uuid unique references files,
  void_reason text,
  voided_at timestamptz,
  void_pdf_file_id uuid unique references files,
  foreign key (provider_id, patient_id) references care_links,
  check (num_nonnulls(serial, signed_at, snapshot, pdf_file_id) = case when status = 'draft' then 0 else 4 end),
  check (num_nonnulls(void_reason, voided_at, void_pdf_file_id) = case when status = 'voided' then 3 else 0 end),
  check (num_nonnulls(renews_id, replaces_id) <= 1)
);
create index on prescriptions (patient_id, created_at, id);
create index on prescriptions (provider_id, created_at, id);
create index on prescriptions (renews_id) where renews_id is not null;
create index on prescriptions (replaces_id) where replaces_id is not null;
create unique index replaced_once on prescriptions (replaces_id) where replaces_id is not null and status <> 'draft';

create table prescription_items (
  id uuid primary key,
  prescription_id uuid not null references prescriptions,
  position integer not null,
  name text not null,
  dose text not null,
  -- Null while a draft's line is unfinished.
  form text,
  route text,
  frequency text,
  duration_days integer check (duration_days > 0),
  quantity integer check (quantity > 0),
  instructions text not null,
  -- Doses a day, for a line that is taken as needed.
  max_per_day integer check (max_per_day > 0),
  -- True for a taper's step, which starts when the line above ends. Null where the client did not say.
  follows_previous boolean,
  -- As the formulary stood at signing.
  controlled boolean not null default false,
  unique (prescription_id, position)
);

-- Compares whole rows, so that a column added later is frozen too.
create function allow_only_voiding() returns trigger language plpgsql as $$
declare
  set_by_voiding constant text[] := array['status', 'void_reason', 'voided_at', 'void_pdf_file_id'];
begin
  if old.status = 'signed' and new.status = 'voided'
    and to_jsonb(new) - set_by_voiding = to_jsonb(old) - set_by_voiding then
    return new;
  end if;
  raise exception '% on % is refused: a signed prescription can only be voided', tg_op, tg_table_name
    using errcode = 'restrict_violation';
end $$;

create trigger frozen_once_signed before update or delete on prescriptions
  for each row when (old.status <> 'draft') execute function allow_only_voiding();

-- The lock makes a change wait for a signing that is under way, and then see its result.
create function allow_only_draft_items() returns trigger language plpgsql as $$
declare
  parent_status text;
begin
  for parent_status in
    select status from prescriptions where id in (old.prescription_id, new.prescription_id) for share
  loop
    if parent_status <> 'draft' then
      raise exception '% on % is refused: the prescription is signed', tg_op, tg_table_name
        using errcode = 'restrict_violation';
    end if;
  end loop;
  return coalesce(new, old);
end $$;

create trigger frozen_once_signed before insert or update or delete on prescription_items
  for each row execute function allow_only_draft_items();

create trigger prescription_files_are_permanent before update or delete on files
  for each row when (old.purpose = 'prescription') execute function refuse_change();

-- Truncating prescriptions or files must cascade to this table, so this guards all three.
create trigger never_truncated before truncate on prescription_items
  for each statement execute function refuse_change();

-- The platform's own certificate, and one for each name that a prescriber has signed under.
create table certificates (
  holder text not null,
  name text not null,
  certificate bytea not null,
  sealed_key bytea not null,
  primary key (holder, name)
);

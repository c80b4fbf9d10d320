-- Drafts stay on the provider's phone, so every row here is a submitted note.
create table session_notes (
  id uuid primary key,
  session_id uuid not null unique references sessions,
  text text not null,
  mood integer check (mood between 1 and 10),
  risk text not null check (risk in ('none', 'low', 'high')),
  submitted_at timestamptz not null
);

create table note_addenda (
  id uuid primary key,
  note_id uuid not null references session_notes,
  text text not null,
  created_at timestamptz not null
);
create index on note_addenda (note_id);

create trigger locked_once_submitted before update or delete on session_notes
  for each row execute function refuse_change();
create trigger locked_once_submitted before update or delete on note_addenda
  for each row execute function refuse_change();

create table treatment_plans (
  id uuid primary key,
  provider_id uuid not null references providers,
  patient_id uuid not null references patients,
  version integer not null check (version > 0),
  diagnosis text not null,
  interventions text not null,
  review_date date not null,
  is_active boolean not null,
  created_at timestamptz not null,
  unique (patient_id, provider_id, version)
);
create unique index on treatment_plans (patient_id, provider_id) where is_active;

create table plan_goals (
  id uuid primary key,
  plan_id uuid not null references treatment_plans,
  position integer not null,
  text text not null,
  target_date date not null,
  status text not null check (status in ('open', 'met', 'dropped')),
  unique (plan_id, position)
);

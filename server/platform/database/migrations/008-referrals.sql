create table referrals (
  id uuid primary key,
  from_provider_id uuid not null,
  to_provider_id uuid not null references providers check (to_provider_id <> from_provider_id),
  patient_id uuid not null,
  note text not null,
  created_at timestamptz not null,
  foreign key (from_provider_id, patient_id) references care_links
);
create index on referrals (to_provider_id, created_at, id);

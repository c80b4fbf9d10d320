-- The paying account is copied in, so that a batch's file survives a change of settings.
create table payout_batches (
  id uuid primary key,
  position bigint generated always as identity,
  payer_name text not null,
  payer_iban text not null,
  payer_bic text,
  created_at timestamptz not null
);
create trigger append_only before update or delete or truncate on payout_batches
  for each statement execute function refuse_change();

alter table payouts add column batch_id uuid references payout_batches;
create index on payouts (batch_id) where batch_id is not null;
create trigger one_batch_only before update of batch_id on payouts
  for each row when (old.batch_id is not null) execute function refuse_change();

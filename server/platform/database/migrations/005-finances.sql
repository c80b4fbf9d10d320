-- Every payment that the patient app reports, including those that earn nothing.
create table payments (
  id uuid primary key,
  payment_ref text not null unique,
  session_id uuid not null references sessions,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  received_at timestamptz not null,
  -- Why the money goes back. Null while the payment stands.
  refund_reason text,
  refund_ref text unique check (refund_ref is null or refund_reason is not null)
);
create unique index one_standing_payment on payments (session_id) where refund_reason is null;

create table bank_accounts (
  id uuid primary key,
  position bigint generated always as identity,
  provider_id uuid not null references providers,
  holder_name text not null,
  -- Null once erased. The row stays, since payouts refer to it.
  sealed_iban bytea,
  iban_fingerprint text,
  letter_path text,
  status text not null default 'pending' check (status in ('pending', 'verified', 'rejected', 'replaced')),
  rejection_reason text,
  reviewer_id uuid references providers check (reviewer_id <> provider_id),
  created_at timestamptz not null,
  reviewed_at timestamptz,
  unique (provider_id, id),
  check (sealed_iban is not null or status = 'replaced')
);
create index on bank_accounts (provider_id, position);
create unique index one_current_bank_account on bank_accounts (provider_id) where status <> 'replaced';
create index on bank_accounts (position) where status = 'pending';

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

create table payouts (
  id uuid primary key,
  position bigint generated always as identity,
  provider_id uuid not null references providers,
  -- Null where the operator paid by hand, to no account of ours and in no batch.
  bank_account_id uuid,
  batch_id uuid references payout_batches,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  status text not null default 'requested' check (status in ('requested', 'processing', 'paid', 'failed')),
  failure_reason text check ((failure_reason is not null) = (status = 'failed')),
  requested_at timestamptz not null,
  sent_at timestamptz,
  paid_at timestamptz,
  failed_at timestamptz,
  foreign key (provider_id, bank_account_id) references bank_accounts (provider_id, id),
  check (bank_account_id is not null or paid_at is not null),
  check ((sent_at is null) = (batch_id is null))
);
create index on payouts (provider_id, position);
create index on payouts (provider_id, currency) where status in ('requested', 'processing');
create index on payouts (position) where status in ('requested', 'processing');
create index on payouts (batch_id) where batch_id is not null;
create trigger one_batch_only before update of batch_id on payouts
  for each row when (old.batch_id is not null) execute function refuse_change();

create domain book_account as text
  check (value in ('bank', 'prepayments', 'refunds_due', 'provider', 'commission', 'in_transit'));

-- A row holds both sides of one posting, so an unbalanced one cannot be written.
create table journal (
  id uuid primary key,
  position bigint generated always as identity,
  event text not null,
  -- The payment or payout that the event happened to.
  subject_id uuid not null,
  debit book_account not null,
  credit book_account not null check (credit <> debit),
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  provider_id uuid not null references providers,
  session_id uuid references sessions,
  payout_id uuid references payouts,
  -- Set on the postings that the provider's ledger shows.
  kind text check (kind in ('fee', 'commission', 'refund', 'payout')),
  provider_minor bigint not null generated always as (
    case when credit = 'provider' then amount_minor when debit = 'provider' then -amount_minor else 0 end
  ) stored,
  -- In the provider's zone at the time, so that moving zone never changes a past month.
  month text,
  available_at timestamptz not null,
  created_at timestamptz not null,
  constraint each_event_once unique (subject_id, event),
  check ((kind is not null) = ('provider' in (debit, credit))),
  check (kind is null or month is not null),
  constraint one_subject check (num_nonnulls(session_id, payout_id) = (event <> 'debt_written_off')::integer)
);
create unique index one_fee_per_session on journal (session_id) where kind = 'fee';
create index on journal (session_id);
create index on journal (payout_id) where payout_id is not null;
-- Every mix of the ledger's filters reads one page and no more.
create index on journal (provider_id, position) where kind is not null;
create index on journal (provider_id, kind, position) where kind is not null;
create index on journal (provider_id, month, position) where kind is not null;
create index on journal (provider_id, month, kind, position) where kind is not null;
create index on journal (provider_id, currency, position) where kind is not null;
create index on journal (provider_id, currency, kind, position) where kind is not null;
create index on journal (provider_id, currency, month, position) where kind is not null;
create index on journal (provider_id, currency, month, kind, position) where kind is not null;
create index held_entries on journal (provider_id, currency, available_at) include (provider_minor)
  where available_at > created_at;
-- For the export. A B-tree would tempt the planner to read a quiet provider's ledger through everyone's postings.
create index on journal using brin (position);
create trigger append_only before update or delete or truncate on journal
  for each statement execute function refuse_change();

-- The ledger summed by month, so that a balance does not read a provider's whole history.
create table ledger_months (
  provider_id uuid not null references providers,
  currency text not null,
  month text not null,
  fees_minor bigint not null,
  commission_minor bigint not null,
  refunds_minor bigint not null,
  payouts_minor bigint not null,
  net_minor bigint not null generated always as (fees_minor + commission_minor + refunds_minor) stored,
  primary key (provider_id, currency, month)
);

create function add_to_ledger_month() returns trigger language plpgsql as $$
begin
  insert into ledger_months as totals
    (provider_id, currency, month, fees_minor, commission_minor, refunds_minor, payouts_minor)
  values (
    new.provider_id, new.currency, new.month,
    case new.kind when 'fee' then new.provider_minor else 0 end,
    case new.kind when 'commission' then new.provider_minor else 0 end,
    case new.kind when 'refund' then new.provider_minor else 0 end,
    case new.kind when 'payout' then new.provider_minor else 0 end
  )
  on conflict (provider_id, currency, month) do update set
    fees_minor = totals.fees_minor + excluded.fees_minor,
    commission_minor = totals.commission_minor + excluded.commission_minor,
    refunds_minor = totals.refunds_minor + excluded.refunds_minor,
    payouts_minor = totals.payouts_minor + excluded.payouts_minor;
  return null;
end $$;
create trigger keep_month_totals after insert on journal
  for each row when (new.kind is not null) execute function add_to_ledger_month();

-- What a posting adds to an account: credits count up, debits down.
create function signed_for(account text, debit text, credit text, amount bigint) returns bigint
  language sql immutable as $$
  select case account when credit then amount when debit then -amount else 0 end
$$;

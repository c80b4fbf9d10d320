// Fills providers' ledgers in SQL, with the rows that the server itself would have written.
import { sql } from 'kysely';
import { COMMISSION_BPS, commissionOn } from '#rules/money/commission.js';

const PRICE_MINOR = 20_000;

/** Each provider's sessions share the last 24 months evenly, ending a day ago, so none overlaps another. */
const planSessions = (providerIds, sessionsEach) => sql`
  insert into planned
  with practices as (
    select provider_id, array_agg(patient_id) as patients from care_links
    where provider_id = any(${providerIds}::uuid[]) group by provider_id
  ), spacing as (select interval '729 days' / ${sessionsEach}::integer as gap)
  select gen_random_uuid(), gen_random_uuid(), provider_id, timezone, patients[turn % cardinality(patients) + 1],
    ends_at - least(gap, interval '30 minutes'), ends_at
  from practices join providers on providers.id = provider_id
  cross join spacing
  cross join generate_series(0, ${sessionsEach}::integer - 1) as turn
  cross join lateral (select now() - interval '1 day' - gap * turn as ends_at) as times`;

const STEPS = [
  sql`
    insert into sessions (
      id, provider_id, patient_id, starts_at, ends_at, status, closed_at, call_room_name, price_minor,
      currency, commission_bps, payment_status, payment_ref, created_at, together_ms
    )
    select id, provider_id, patient_id, starts_at, ends_at, 'completed', ends_at, 'room-' || id, ${PRICE_MINOR},
      'SAR', ${COMMISSION_BPS}, 'paid', payment_id, starts_at, extract(epoch from ends_at - starts_at) * 1000
    from planned`,
  sql`
    insert into payments (id, payment_ref, session_id, amount_minor, currency, received_at)
    select payment_id, payment_id, id, ${PRICE_MINOR}, 'SAR', ends_at from planned`,
  // One upsert for each month, where the trigger would make one for each entry.
  sql`alter table journal disable trigger keep_month_totals`,
  sql`
    with posted as (
      insert into journal (
        id, event, subject_id, debit, credit, amount_minor, currency, provider_id, session_id, kind, month,
        available_at, created_at
      )
      select gen_random_uuid(), event, payment_id, debit, credit, amount, 'SAR', provider_id, id, kind,
        to_char(ends_at at time zone timezone, 'YYYY-MM'), ends_at + hold, ends_at
      from planned, (
        values (1, 'payment_received', 'bank', 'prepayments', ${PRICE_MINOR}::bigint, null, interval '0'),
          (2, 'fee_earned', 'prepayments', 'provider', ${PRICE_MINOR}, 'fee', '168 hours'),
          (3, 'commission_taken', 'provider', 'commission', ${commissionOn(PRICE_MINOR, COMMISSION_BPS)},
            'commission', '168 hours')
      ) as postings (step, event, debit, credit, amount, kind, hold)
      order by ends_at, id, step
      returning provider_id, currency, month, kind, provider_minor
    )
    insert into ledger_months as totals
      (provider_id, currency, month, fees_minor, commission_minor, refunds_minor, payouts_minor)
    select provider_id, currency, month, sum(provider_minor) filter (where kind = 'fee'),
      sum(provider_minor) filter (where kind = 'commission'), 0, 0
    from posted group by provider_id, currency, month
    on conflict (provider_id, currency, month) do update set
      fees_minor = totals.fees_minor + excluded.fees_minor,
      commission_minor = totals.commission_minor + excluded.commission_minor`,
  sql`alter table journal enable trigger keep_month_totals`,
];

/**
 * Gives each provider `entriesEach` ledger entries: a fee and a commission for each of half as many completed,
 * paid sessions, in SAR. Each needs a patient, and no session before yesterday.
 */
export async function seedLedger(db, providerIds, entriesEach) {
  await db.transaction().execute(async tx => {
    await sql`
      create temporary table planned (
        id uuid, payment_id uuid, provider_id uuid, timezone text, patient_id uuid, starts_at timestamptz, ends_at timestamptz
      ) on commit drop`.execute(tx);
    await planSessions(providerIds, Math.ceil(entriesEach / 2)).execute(tx);
    for (const step of STEPS) await step.execute(tx);
  });
}

import { sql } from 'kysely';

/** Each query gives the `subject`, `recorded` and `journal` figure of everything that it compares. */
const COMPARISONS = [
  sql`
    select concat_ws(' ', kind, 'total of provider', provider_id, currency, month) as subject,
      sum(recorded) as recorded, sum(journal) as journal
    from (
      select provider_id, currency, month, kind, 0 as recorded, provider_minor as journal
      from journal where kind is not null
      union all
      select provider_id, currency, month, kind, amount, 0 from ledger_months, lateral (
        values ('fee', fees_minor), ('commission', commission_minor),
          ('refund', refunds_minor), ('payout', payouts_minor)
      ) as totals (kind, amount)
    ) as sides
    group by provider_id, currency, month, kind`,
  sql`
    select concat(account, ' of payout ', payouts.id) as subject, recorded, (
      select coalesce(sum(signed_for(account, debit, credit, amount_minor)), 0)
      from journal where subject_id = payouts.id
    ) as journal
    from payouts, lateral (
      values ('in_transit', case when status in ('requested', 'processing') then amount_minor else 0 end),
        ('bank', case when status = 'paid' then amount_minor else 0 end)
    ) as expected (account, recorded)`,
  sql`
    select concat(account, ' of payment ', payment_ref) as subject, recorded, (
      select coalesce(sum(signed_for(account, debit, credit, amount_minor)), 0)
      from journal where subject_id = standing.id
    ) as journal
    from (
      select payments.*, refund_reason is null and status = 'completed' as earned,
        price_minor::bigint * commission_bps / 10000 as commission
      from payments join sessions on sessions.id = session_id
    ) as standing, lateral (
      values ('bank', case when refund_ref is null then -amount_minor else 0 end),
        ('refunds_due', case when refund_reason is not null and refund_ref is null then amount_minor else 0 end),
        ('provider', case when earned then amount_minor - commission else 0 end),
        ('commission', case when earned then commission else 0 end)
    ) as expected (account, recorded)`,
  sql`
    select concat('standing payment of session ', sessions.id) as subject,
      case payment_status when 'paid' then price_minor else 0 end as recorded, (
        select coalesce(sum(case event when 'payment_received' then amount_minor else -amount_minor end), 0)
        from journal where session_id = sessions.id and event in ('payment_received', 'refund_owed')
      ) as journal
    from sessions`,
  sql`
    select concat('posting ', id, ', which has no payment or payout,') as subject, 0 as recorded,
      amount_minor as journal
    from journal
    where event <> 'debt_written_off'
      and not exists (select from payments where id = subject_id)
      and not exists (select from payouts where id = subject_id)`,
];

/** Recomputes the totals, payouts and payments from the journal, and names each difference. */
export async function checkBooks({ db }) {
  const problems = [];
  for (const comparison of COMPARISONS) {
    const { rows } = await sql`select * from (${comparison}) as compared where recorded <> journal`.execute(
      db,
    );
    problems.push(
      ...rows.map(row => `The ${row.subject} should be ${row.recorded}; the journal has ${row.journal}.`),
    );
  }
  return { balanced: problems.length === 0, problems };
}

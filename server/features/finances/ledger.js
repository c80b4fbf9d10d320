// The provider's side of the journal.
import { sql } from 'kysely';
import { readPage } from '#platform/database/paging.js';
import { monthIn, stateOfEntry, twelveMonthsTo } from '#rules/money/ledger.js';

const NO_EARNINGS = { fees_minor: 0, commission_minor: 0, refunds_minor: 0, net_minor: 0 };

// An entry that was never held stays available, even if the server that wrote it had a fast clock.
const heldEntries = (providerId, now) => sql`
  journal where provider_id = ${providerId} and currency = totals.currency
    and available_at > ${now} and available_at > created_at`;

/** One statement, so that all the figures are of the same moment. */
export async function readBalances({ db, clock }, providerId) {
  const held = heldEntries(providerId, clock.now());
  const { rows } = await sql`
    with totals as (
      select currency, sum(net_minor + payouts_minor)::bigint as total
      from ledger_months where provider_id = ${providerId} group by currency
    )
    select currency, total - pending_minor as available_minor, pending_minor, next_release.*, (
      select coalesce(sum(amount_minor), 0)::bigint from payouts
      where provider_id = ${providerId} and currency = totals.currency
        and status in ('requested', 'processing')
    ) as in_transit_minor
    from totals
    cross join lateral (select coalesce(sum(provider_minor), 0)::bigint as pending_minor from ${held}) as pending
    left join lateral (
      select available_at as next_release_at, sum(provider_minor)::bigint as next_release_minor from ${held}
      group by available_at having sum(provider_minor) <> 0 order by available_at limit 1
    ) as next_release on true
    order by currency`.execute(db);
  return rows;
}

const ENTRY_COLUMNS = [
  ...['id', 'position', 'provider_id', 'session_id', 'payout_id', 'kind', 'provider_minor as amount_minor'],
  ...['currency', 'month', 'available_at', 'created_at'],
].map(column => `journal.${column}`);

export async function listLedgerEntries({ db, clock, provider }, { cursor, limit, ...filters }) {
  const entries = db
    .selectFrom('journal')
    .leftJoin('sessions', 'sessions.id', 'journal.session_id')
    .leftJoin('patients', 'patients.id', 'sessions.patient_id')
    .leftJoin('payouts', 'payouts.id', 'journal.payout_id')
    .select(ENTRY_COLUMNS)
    .select([
      'patients.full_name as patient_name',
      'sessions.starts_at as session_starts_at',
      'payouts.status as payout_status',
    ])
    .where('journal.provider_id', '=', provider.id)
    .where('journal.kind', 'is not', null);
  const matching = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .reduce((query, [column, value]) => query.where(`journal.${column}`, '=', value), entries);

  const list = await readPage(matching, { cursor, limit }, { by: ['journal.position'], order: 'desc' });
  const now = clock.now();
  return { ...list, items: list.items.map(row => Object.assign(row, { state: stateOfEntry(row, now) })) };
}

/** The last twelve months, oldest first and empty ones included, in one currency or in each that was earned. */
export async function readEarnings({ db, clock, provider }, { currency: wanted }) {
  const months = twelveMonthsTo(monthIn(clock.now(), provider.timezone));
  const totals = await db
    .selectFrom('ledger_months')
    .select(['month', 'currency', ...Object.keys(NO_EARNINGS)])
    .where('provider_id', '=', provider.id)
    .where('month', '>=', months[0])
    .orderBy('currency')
    .execute();
  const currencies = wanted ? [wanted] : [...new Set(totals.map(row => row.currency))];
  return currencies.flatMap(currency =>
    months.map(
      month =>
        totals.find(row => row.currency === currency && row.month === month) ?? {
          month,
          currency,
          ...NO_EARNINGS,
        },
    ),
  );
}

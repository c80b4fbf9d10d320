import { sql } from 'kysely';
import { currencyOfCountry } from '#rules/money/currencies.js';

async function latestCurrency({ db, provider }) {
  const latest = await db
    .selectFrom('ledger_months')
    .select('currency')
    .where('provider_id', '=', provider.id)
    .orderBy('month', 'desc')
    .orderBy('currency')
    .executeTakeFirst();
  return latest?.currency ?? currencyOfCountry(provider.licence_country) ?? 'USD';
}

/** One month of the provider's ledger. Its balances count pending money as well as available. */
export async function readStatement(context, month, wantedCurrency) {
  const { db, provider } = context;
  const currency = wantedCurrency ?? (await latestCurrency(context));
  const { opening } = await db
    .selectFrom('ledger_months')
    .select(sql`coalesce(sum(net_minor + payouts_minor), 0)::bigint`.as('opening'))
    .where('provider_id', '=', provider.id)
    .where('currency', '=', currency)
    .where('month', '<', month)
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('journal')
    .leftJoin('sessions', 'sessions.id', 'journal.session_id')
    .leftJoin('patients', 'patients.id', 'sessions.patient_id')
    .leftJoin('payouts', 'payouts.id', 'journal.payout_id')
    .leftJoin('bank_accounts', 'bank_accounts.id', 'payouts.bank_account_id')
    .select([
      'journal.event',
      'journal.kind',
      'journal.created_at',
      'journal.provider_minor as amount_minor',
      sql`coalesce(patients.full_name, bank_accounts.holder_name)`.as('name'),
      sql`coalesce(journal.session_id, journal.payout_id)`.as('reference'),
    ])
    .where('journal.provider_id', '=', provider.id)
    .where('journal.kind', 'is not', null)
    .where('journal.currency', '=', currency)
    .where('journal.month', '=', month)
    .orderBy('journal.position')
    .execute();

  let balance = opening;
  const entries = rows.map(row => ({ ...row, balance_minor: (balance += row.amount_minor) }));
  return { month, currency, opening_minor: opening, entries, closing_minor: balance };
}

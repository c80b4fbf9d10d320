import { sql } from 'kysely';
import { isPractising } from '#rules/accounts/licence.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { openSlots } from '#rules/schedule/slots.js';
import { HOUR } from '#rules/time.js';
import { asOfNow } from '../accounts/providers.js';

// No session is longer, which bounds the search for those that reach into a range.
const LONGEST_SESSION = HOUR;

async function readCalendar(db, providerId, from, to) {
  const [earliest, latest] = [new Date(from - LONGEST_SESSION), new Date(to + LONGEST_SESSION)];
  const { rows } = await sql`
    select status, specialty, licence_ends_at, closed_at, timezone,
      (select coalesce(json_agg(rules), '[]') from (
        select weekday, start_time, end_time, session_minutes, price_minor, currency
        from availability_rules where provider_id = ${providerId}
      ) as rules) as rules,
      (select coalesce(json_agg(busy), '[]') from (
        select starts_at, ends_at from availability_blocks
        where provider_id = ${providerId} and ends_at > ${earliest} and starts_at < ${latest}
        union all
        select starts_at, ends_at from sessions
        where provider_id = ${providerId} and starts_at > ${earliest} and starts_at < ${latest} and status <> 'cancelled'
      ) as busy) as busy
    from providers where id = ${providerId}`.execute(db);
  if (rows.length === 0) throw generalRefusals.not_found();
  return rows[0];
}

/** Slots that start in [from, to): none in the past, and none that outlasts the licence. */
export async function findOpenSlots({ db, clock }, providerId, range) {
  const now = clock.now();
  const [from, to] = [Math.max(range.from, now), Number(range.to)];
  const { rules, busy, ...provider } = await readCalendar(db, providerId, from, to);
  if (!isPractising(asOfNow(provider, now)) || provider.closed_at) return [];
  const licenceEnds = provider.licence_ends_at.getTime();
  return openSlots({ rules, busy, zone: provider.timezone, from, to }).filter(
    slot => slot.ends_at.getTime() <= licenceEnds,
  );
}

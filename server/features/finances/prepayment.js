import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { presentSession } from '#features/sessions/queries.js';
import { auditEach } from '#platform/audit.js';
import { announceChange } from '#platform/realtime/bus.js';
import { EVENTS } from './journal.js';

/**
 * Nearly every payment is the first, of the right amount, for a session that is still to come. This records
 * that one in a single statement instead of seven round trips, and gives the session. For any other payment
 * it changes nothing and gives undefined.
 */
export async function recordPrepayment(context, sessionId, request) {
  const { debit, credit } = EVENTS.payment_received;
  const { rows } = await sql`
    with due as (
      select id, provider_id, price_minor, currency from sessions
      where id = ${sessionId} and status = 'booked' and payment_status = 'unpaid'
        and price_minor = ${request.amount_minor}::bigint and currency = ${request.currency}
      for no key update
    ), payment as (
      insert into payments (id, payment_ref, session_id, amount_minor, currency, received_at)
      select ${randomUUID()}, ${request.payment_ref}, id, price_minor, currency, ${context.clock.now()} from due
      on conflict (payment_ref) do nothing
      returning *
    ), posted as (
      insert into journal (
        id, event, subject_id, debit, credit, amount_minor, currency, provider_id, session_id, available_at, created_at
      )
      select gen_random_uuid(), 'payment_received', payment.id, ${debit}, ${credit}, amount_minor,
        payment.currency, provider_id, session_id, received_at, received_at
      from payment, due
    ), audited as (${auditEach(context, 'payment.recorded', 'payment')})
    update sessions set payment_status = 'paid', payment_ref = payment.payment_ref
    from payment where sessions.id = payment.session_id
    returning sessions.*, (select full_name from patients where id = patient_id) as patient_name
  `.execute(context.db);
  const [session] = rows;
  if (!session) return undefined;
  announceChange(context, session.provider_id, 'sessions');
  return presentSession(context, session);
}

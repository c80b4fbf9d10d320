import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { auditEach } from '#platform/audit.js';
import { findRepeat } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { react } from '#platform/reactions.js';
import { announceChange } from '#platform/realtime/bus.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { COMMISSION_BPS } from '#rules/money/commission.js';
import { scheduleRefusals } from '#rules/schedule/refusals.js';
import { beginCare } from '../patients/care.js';
import { presentSession } from '../sessions/queries.js';
import { findOpenSlots } from './open-slots.js';

/** Books a slot that the caller knows to be open, at its price and today's commission. */
export const reserveSlot = (context, { id = randomUUID(), providerId, patient, slot }) =>
  transact(context, async tx => {
    const { rows } = await sql`
      with begun as (${beginCare(providerId, patient)}), session as (
        insert into sessions (
          id, provider_id, patient_id, starts_at, ends_at, price_minor, currency, commission_bps, call_room_name, created_at
        ) values (
          ${id}, ${providerId}, ${patient.id}, ${slot.starts_at}, ${slot.ends_at}, ${slot.price_minor}, ${slot.currency},
          ${COMMISSION_BPS}, ${`room-${id}`}, ${tx.clock.now()}
        ) returning *
      ), audited as (${auditEach(tx, 'session.booked', 'session')})
      select *, exists (select from begun) as is_first from session`.execute(tx.db);
    const [session] = rows;
    if (session.is_first) await react(tx, 'care.begun', session);
    announceChange(tx, providerId, 'sessions', 'patients');
    return session;
  });

/** Takes the lock that every change to a provider's calendar takes, and gives the patient. */
async function lockCalendarFor({ db }, request) {
  const { rows } = await sql`
    select patients.id, patients.full_name, search_name from providers, patients
    where providers.id = ${request.provider_id} and patients.id = ${request.patient_id}
    for no key update of providers`.execute(db);
  if (rows.length === 0) throw generalRefusals.not_found();
  return rows[0];
}

export const bookSession = (context, request) =>
  transact(context, async tx => {
    const patient = await lockCalendarFor(tx, request);
    let session = await findRepeat(tx, 'sessions', request);
    if (!session) {
      const start = request.starts_at.getTime();
      const [slot] = await findOpenSlots(tx, request.provider_id, { from: start, to: start + 1 });
      if (!slot) throw scheduleRefusals.slot_not_open();
      session = await reserveSlot(tx, { id: request.id, providerId: request.provider_id, patient, slot });
    }
    return presentSession(tx, Object.assign(session, { patient_name: patient.full_name }));
  });

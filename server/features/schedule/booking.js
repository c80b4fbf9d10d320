import { randomUUID } from 'node:crypto';
import { audit } from '#platform/audit.js';
import { findRepeat } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { react } from '#platform/reactions.js';
import { announceChange } from '#platform/realtime/bus.js';
import { COMMISSION_BPS } from '#rules/money/commission.js';
import { scheduleRefusals } from '#rules/schedule/refusals.js';
import { lockProvider } from '../accounts/providers.js';
import { beginCare } from '../patients/care.js';
import { readPatient } from '../patients/records.js';
import { presentSession } from '../sessions/queries.js';
import { findOpenSlots } from './open-slots.js';

/** Books a slot that the caller knows to be open, at its price and today's commission. */
export const reserveSlot = (context, { id = randomUUID(), providerId, patient, slot }) =>
  transact(context, async tx => {
    await beginCare(tx, providerId, patient);
    const session = await tx.db
      .insertInto('sessions')
      .values({
        id,
        provider_id: providerId,
        patient_id: patient.id,
        ...slot,
        commission_bps: COMMISSION_BPS,
        call_room_name: `room-${id}`,
        created_at: tx.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await audit(tx, 'session.booked', id);
    await react(tx, 'session.booked', session);
    announceChange(tx, providerId, 'sessions', 'patients');
    return session;
  });

export const bookSession = (context, request) =>
  transact(context, async tx => {
    const provider = await lockProvider(tx, request.provider_id);
    const patient = await readPatient(tx, request.patient_id);
    let session = await findRepeat(tx, 'sessions', request);
    if (!session) {
      const start = request.starts_at.getTime();
      const [slot] = await findOpenSlots(tx, provider, { from: start, to: start + 1 });
      if (!slot) throw scheduleRefusals.slot_not_open();
      session = await reserveSlot(tx, { id: request.id, providerId: provider.id, patient, slot });
    }
    return presentSession(tx, { ...session, patient_name: patient.full_name });
  });

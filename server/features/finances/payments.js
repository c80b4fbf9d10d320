// A session's money. Everything here runs under that session's lock.
import { randomUUID } from 'node:crypto';
import { updateSession } from '#features/sessions/moves.js';
import { lockSession } from '#features/sessions/queries.js';
import { audit } from '#platform/audit.js';
import { oneOrNotFound } from '#platform/database/rows.js';
import { transact } from '#platform/database/transact.js';
import { tellPatientApp } from '#platform/patient-events.js';
import { commissionOn } from '#rules/money/commission.js';
import { EARNINGS_HOLD, isLateCancellation } from '#rules/money/ledger.js';
import { moneyRefusals } from '#rules/money/refusals.js';
import { toMs } from '#rules/time.js';
import { postForPayment } from './journal.js';
import { recordPrepayment } from './prepayment.js';

const REVERSALS = { fee_earned: 'fee_refunded', commission_taken: 'commission_returned' };

const paymentByRef = ({ db }, ref) => db.selectFrom('payments').selectAll().where('payment_ref', '=', ref);

const standingPayment = (tx, session) => paymentByRef(tx, session.payment_ref).executeTakeFirstOrThrow();

const updatePayment = ({ db }, payment, columns) =>
  db.updateTable('payments').set(columns).where('id', '=', payment.id).execute();

const earningsOf = ({ db }, session) =>
  db
    .selectFrom('journal')
    .select(['event', 'amount_minor', 'available_at'])
    .where('session_id', '=', session.id)
    .where('event', 'in', Object.keys(REVERSALS))
    .orderBy('position')
    .execute();

/** Null for the payment that pays for the session. */
async function reasonToReturn(tx, session, request) {
  if (session.status === 'cancelled') return 'session_cancelled';
  if (session.payment_status === 'paid') return 'duplicate_payment';
  if (request.currency !== session.currency) return 'wrong_currency';
  if (request.amount_minor !== session.price_minor) return 'wrong_amount';
  const earnedBefore = session.payment_status === 'refunded' && (await earningsOf(tx, session)).length > 0;
  return earnedBefore ? 'duplicate_payment' : null;
}

async function orderRefund(tx, session, payment, reason) {
  await postForPayment(tx, session, payment, [{ event: 'refund_owed' }]);
  await tellPatientApp(tx, 'refund.due', {
    session_id: session.id,
    provider_id: session.provider_id,
    patient_id: session.patient_id,
    payment_ref: payment.payment_ref,
    amount_minor: payment.amount_minor,
    currency: payment.currency,
    reason,
  });
}

function earningPostings({ clock }, session) {
  if (session.status !== 'completed') return [];
  const held = { available_at: new Date(toMs(clock.now()) + EARNINGS_HOLD) };
  const commission = commissionOn(session.price_minor, session.commission_bps);
  return [
    { event: 'fee_earned', ...held },
    { event: 'commission_taken', amount_minor: commission, ...held },
  ];
}

export async function earnIfDue(tx, session) {
  if (session.payment_status !== 'paid') return;
  await postForPayment(tx, session, await standingPayment(tx, session), earningPostings(tx, session));
}

/** After a patient's own cancellation, the patient app decides on the refund and reports it. */
export async function refundIfProviderCancelled(tx, session) {
  if (session.cancelled_by !== 'provider' || session.payment_status !== 'paid') return;
  const payment = await standingPayment(tx, session);
  if (isLateCancellation(session, tx.clock.now())) {
    await postForPayment(tx, session, payment, [{ event: 'fee_earned' }, { event: 'fee_refunded' }]);
  }
  await updatePayment(tx, payment, { refund_reason: 'provider_cancelled' });
  await orderRefund(tx, session, payment, 'provider_cancelled');
  await updateSession(tx, session, { payment_status: 'refunded' });
}

async function requireSamePayment(tx, session, request) {
  const earlier = await paymentByRef(tx, request.payment_ref).executeTakeFirstOrThrow();
  const same =
    earlier.session_id === session.id &&
    earlier.amount_minor === request.amount_minor &&
    earlier.currency === request.currency;
  if (!same) throw moneyRefusals.reference_reused().at('payment_ref');
}

const recordAnyPayment = (context, sessionId, request) =>
  transact(context, async tx => {
    const session = await lockSession(tx, sessionId);
    const payment = await tx.db
      .insertInto('payments')
      .values({
        id: randomUUID(),
        session_id: session.id,
        payment_ref: request.payment_ref,
        amount_minor: request.amount_minor,
        currency: request.currency,
        received_at: tx.clock.now(),
        refund_reason: await reasonToReturn(tx, session, request),
      })
      .onConflict(conflict => conflict.column('payment_ref').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!payment) {
      await requireSamePayment(tx, session, request);
      return session;
    }

    await audit(tx, 'payment.recorded', payment.id);
    const earnings = payment.refund_reason ? [] : earningPostings(tx, session);
    await postForPayment(tx, session, payment, [{ event: 'payment_received' }, ...earnings]);
    if (payment.refund_reason) {
      await orderRefund(tx, session, payment, payment.refund_reason);
      return session;
    }
    return updateSession(tx, session, { payment_status: 'paid', payment_ref: payment.payment_ref });
  });

/** Gives the session. A payment that cannot pay for it is kept too, and reported back as a refund that is due. */
export const recordPayment = async (context, sessionId, request) =>
  (await recordPrepayment(context, sessionId, request)) ?? recordAnyPayment(context, sessionId, request);

/** Reversals stay pending for as long as the entries that they undo. */
async function reverseStandingPayment(tx, session, payment) {
  const reversals = (await earningsOf(tx, session)).map(earned => ({
    event: REVERSALS[earned.event],
    amount_minor: earned.amount_minor,
    available_at: new Date(Math.max(earned.available_at, tx.clock.now())),
  }));
  await postForPayment(tx, session, payment, [...reversals, { event: 'refund_owed' }]);
  return updateSession(tx, session, { payment_status: 'refunded' });
}

/** The patient app has returned a payment, by its own decision or on our word. Gives the session. */
export const recordRefund = (context, sessionId, request) =>
  transact(context, async tx => {
    const session = await lockSession(tx, sessionId);
    const payment = await oneOrNotFound(
      paymentByRef(tx, request.payment_ref).where('session_id', '=', session.id),
    );
    if (payment.refund_ref) return session;
    const taken = await tx.db
      .selectFrom('payments')
      .select('id')
      .where('refund_ref', '=', request.refund_ref)
      .executeTakeFirst();
    if (taken) throw moneyRefusals.reference_reused().at('refund_ref');

    const refunded = payment.refund_reason ? session : await reverseStandingPayment(tx, session, payment);
    await updatePayment(tx, payment, {
      refund_reason: payment.refund_reason ?? 'patient_app_decision',
      refund_ref: request.refund_ref,
    });
    await postForPayment(tx, session, payment, [{ event: 'refund_sent' }]);
    await audit(tx, 'payment.refunded', payment.id);
    return refunded;
  });

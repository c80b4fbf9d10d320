// Plays random histories against the server and against a model that shares no code with it.
// HISTORY_STEPS sets the length of the run, and HISTORY_SEED gives other histories.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { startClinic } from '#test/clinic.js';
import { moneySteps } from '#test/money.js';
import { checkBooks } from './books.js';
import { readBalances } from './ledger.js';

const STEPS = Number(process.env.HISTORY_STEPS ?? 100);
const SEED = Number(process.env.HISTORY_SEED ?? 1);
const STEPS_PER_HISTORY = 100;
// The books check reads a whole database, so a long run takes a new one now and then.
const HISTORIES_PER_DATABASE = 5;
const HOUR = 3_600_000;
const WEEK = 168 * HOUR;
const MINIMUM = 10_000;
const CURRENCIES = ['SAR', 'KWD'];

const clinic = {};
const { refund, verifiedAccount } = moneySteps(clinic);
const now = () => clinic.now().getTime();
const sum = rows => rows.reduce((total, row) => total + row.amount, 0);
const pick = (list, index) => list[index % list.length];

/** The model keeps no journal: a balance is the standing earnings less the payouts that have not failed. */
function expectedBalance({ sessions, payouts }, currency) {
  const earnings = sessions
    .filter(session => session.currency === currency && session.earning && session.paidBy)
    .map(session => session.earning);
  const taken = payouts.filter(payout => payout.currency === currency && payout.status !== 'failed');
  return {
    available: sum(earnings.filter(({ releasedAt }) => releasedAt <= now())) - sum(taken),
    pending: sum(earnings.filter(({ releasedAt }) => releasedAt > now())),
    inTransit: sum(taken.filter(({ status }) => status === 'requested' || status === 'processing')),
  };
}

function earnOnce(session) {
  if (session.completed && session.paidBy)
    session.earning ??= { amount: session.price - Math.floor(session.price / 5), releasedAt: now() + WEEK };
}

const upcoming = ({ sessions }) => sessions.filter(session => !session.cancelled && session.startsAt > now());

/** Sends a request, and keeps it for `repeat`. */
function sendRepeatably(world, send) {
  world.sent.push(send);
  return send();
}

async function settle(world, payout, status) {
  if (!payout) return false;
  const reply = await sendRepeatably(world, () =>
    clinic.operator.send('POST', `/operator/payouts/${payout.id}/settle`, { status, reason: 'Closed' }),
  );
  const refused = payout.status === 'failed' && status === 'paid';
  assert.equal(reply.body.error?.code, refused ? 'payout_already_failed' : undefined);
  if (!refused) payout.status = status;
  return true;
}

/** Each move changes the server and the model, and gives whether it had anything to act on. */
const MOVES = {
  async book(world, { amount: price, currency, hours }) {
    const startsAt = Math.max(now(), world.sessions.at(-1)?.startsAt ?? 0) + hours * HOUR;
    const inMinutes = (startsAt - now()) / 60_000;
    const record = await clinic.book(world.provider, { inMinutes, price, currency });
    world.sessions.push({ record, startsAt, price, currency });
    return true;
  },

  async pay(world, { index, unusual }) {
    const unpaid = world.sessions.filter(session => !session.paidBy && !session.cancelled);
    const session = pick(unusual ? world.sessions : unpaid, index);
    if (!session) return false;
    const short = unusual && index % 2 === 0;
    const fields = { payment_ref: randomUUID(), amount_minor: session.price - Number(short) };
    await sendRepeatably(world, () => clinic.pay(session.record, fields));
    world.payments.push({ session, ref: fields.payment_ref });
    if (!short && !session.cancelled && !session.earning) session.paidBy ??= fields.payment_ref;
    earnOnce(session);
    return true;
  },

  async complete(world) {
    const [session] = upcoming(world);
    if (!session) return false;
    await clinic.holdSession(world.provider, session.record);
    session.completed = true;
    earnOnce(session);
    return true;
  },

  async cancel(world, { index, unusual: byPatient }) {
    const session = pick(upcoming(world), index);
    if (!session) return false;
    const [client, prefix] = byPatient ? [clinic.patientApp, '/patient-service'] : [world.provider, ''];
    const path = `${prefix}/sessions/${session.record.id}/cancel`;
    const reply = await sendRepeatably(world, () => client.send('POST', path, { reason: 'Away' }));
    assert.equal(reply.body.status, 'cancelled');
    session.cancelled = true;
    return true;
  },

  async refund(world, { index }) {
    const { session, ref } = pick(world.payments, index) ?? {};
    if (!session) return false;
    await sendRepeatably(world, () => refund(session.record, ref));
    if (session.paidBy === ref) session.paidBy = null;
    return true;
  },

  async request(world, { index, currency, unusual }) {
    const { available } = expectedBalance(world, currency);
    const edges = unusual ? [MINIMUM - 1, available + 1] : [MINIMUM, Math.floor(available / 3), available];
    const amount = Math.max(1, pick(edges, index));
    const body = { id: randomUUID(), amount_minor: amount, currency, bank_account_id: world.accountId };
    const send = () => world.provider.send('POST', '/payouts', body);
    const tooMuch = amount > available ? 'payout_exceeds_balance' : undefined;
    const refusal = Math.min(amount, available) < MINIMUM ? 'payout_below_minimum' : tooMuch;
    assert.equal((await send()).body.error?.code, refusal);
    if (refusal) return false;
    world.sent.push(send);
    world.payouts.push({ id: body.id, amount, currency, status: 'requested' });
    return true;
  },

  async batch(world) {
    const waiting = world.payouts.filter(({ status }) => status === 'requested');
    if (waiting.length === 0) return false;
    const body = { id: randomUUID() };
    const batch = await sendRepeatably(world, () => clinic.operator.post('/operator/payout-batches', body));
    for (const payout of waiting) {
      assert.ok(batch.payout_ids.includes(payout.id));
      payout.status = 'processing';
    }
    return true;
  },

  settle: (world, { index, unusual }) =>
    settle(world, pick(world.payouts, index), unusual ? 'failed' : 'paid'),

  return(world, { index }) {
    const paid = world.payouts.filter(({ status }) => status === 'paid');
    return settle(world, pick(paid, index), 'failed');
  },

  async repeat({ sent }, { index }) {
    await pick(sent, index)?.();
    return sent.length > 0;
  },

  async wait(world, { index, hours, unusual }) {
    await clinic.advance(unusual ? hours * 3600 : WEEK / 1000 - (index % 2));
    return true;
  },
};

const WEIGHTS = {
  book: 4,
  cancel: 2,
  pay: 3,
  complete: 3,
  request: 3,
  settle: 3,
  return: 2,
  repeat: 2,
  batch: 2,
};

const anyStep = fc.record({
  move: fc.constantFrom(...Object.keys(MOVES).flatMap(move => Array(WEIGHTS[move] ?? 1).fill(move))),
  index: fc.nat(999),
  amount: fc.integer({ min: 5000, max: 90_000 }),
  currency: fc.constantFrom(...CURRENCIES),
  hours: fc.integer({ min: 1, max: 48 }),
  unusual: fc.constantFrom(false, false, true),
});

/** Earnings in each currency, past their hold, so that even a short history reaches payouts. */
const OPENING = [
  ...CURRENCIES.flatMap(currency => ['book', 'pay', 'complete'].map(move => ({ move, currency }))),
  { move: 'wait' },
].map(step => ({ index: 0, amount: 79_999, hours: 1, unusual: false, ...step }));

async function newWorld() {
  const provider = await clinic.provider();
  const account = await verifiedAccount(provider);
  return { provider, accountId: account.id, sessions: [], payments: [], payouts: [], sent: [] };
}

async function assertAgreement(world) {
  const { context } = clinic;
  const [items, books] = await Promise.all([readBalances(context, world.provider.id), checkBooks(context)]);
  assert.deepEqual(books.problems, []);
  for (const currency of CURRENCIES) {
    const balance = items.find(item => item.currency === currency);
    const actual = {
      available: balance?.available_minor ?? 0,
      pending: balance?.pending_minor ?? 0,
      inTransit: balance?.in_transit_minor ?? 0,
    };
    assert.deepEqual({ currency, ...actual }, { currency, ...expectedBalance(world, currency) });
  }
}

async function restartClinic() {
  await clinic.stop?.();
  Object.assign(clinic, await startClinic());
  // Only the history moves the clock, so that a hold can be tried at its last second.
  const { clock } = clinic.context;
  const start = Date.now();
  clock.now = () => new Date(start + clock.offsetMs);
}

test('after every step of a random history, balances equal the model’s and the books balance', async t => {
  t.after(() => clinic.stop());
  const played = Object.fromEntries(Object.keys(MOVES).map(move => [move, 0]));
  const histories = fc.sample(
    fc.array(anyStep, { minLength: STEPS_PER_HISTORY, maxLength: STEPS_PER_HISTORY }),
    {
      seed: SEED,
      numRuns: Math.ceil(STEPS / STEPS_PER_HISTORY),
      unbiased: true,
    },
  );
  for (const [number, steps] of histories.entries()) {
    if (number % HISTORIES_PER_DATABASE === 0) await restartClinic();
    const world = await newWorld();
    for (const step of OPENING) await MOVES[step.move](world, step);
    for (const [position, step] of steps.entries()) {
      try {
        if (await MOVES[step.move](world, step)) played[step.move] += 1;
        await assertAgreement(world);
      } catch (cause) {
        throw new Error(`Seed ${SEED}, history ${number + 1}, step ${position + 1}: ${step.move}`, { cause });
      }
    }
    if (number % 10 === 9) console.log(`Seed ${SEED}: ${(number + 1) * STEPS_PER_HISTORY} steps agree.`);
  }
  t.diagnostic(JSON.stringify(played));
  const missed = Object.keys(played).filter(move => played[move] === 0);
  // One history of another seed may miss a rare move by chance.
  if (SEED === 1 || histories.length > 1) assert.deepEqual(missed, [], 'Some moves never took effect.');
});

// Clients that sign, pay out and chat without pause, and repeat a step until it is acknowledged.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINIMUM_PAYOUT_MINOR } from '#rules/money/payouts.js';
import { PASSWORD } from '#test/clinic.js';
import { atEnd, eventually } from './machine.js';
import { assertVerifies, callersAt, draftFor, listAll, messageFromPatient, receive } from './practice.js';

const idsOf = records => records.map(({ id }) => id);
const byId = records => Object.fromEntries(records.map(record => [record.id, record]));

/** Each kind of work does one round, and gives what the server acknowledged. */
function roundsFor(doctor, { post, insist }) {
  let socket;
  let payouts = 0;
  return {
    async prescriptions() {
      const { id, revision } = await post('provider', '/prescriptions', draftFor(doctor.patient.id));
      return post('provider', `/prescriptions/${id}/sign`, { password: PASSWORD, revision });
    },
    async payouts() {
      const { id } = await post('provider', '/payouts', {
        id: randomUUID(),
        amount_minor: MINIMUM_PAYOUT_MINOR + payouts++,
        currency: 'SAR',
        bank_account_id: doctor.accountId,
      });
      await post('operator', '/operator/payout-batches', { id: randomUUID() });
      const outcome = payouts % 3 === 0 ? { status: 'failed', reason: 'Account closed' } : { status: 'paid' };
      return post('operator', `/operator/payouts/${id}/settle`, outcome);
    },
    fromPatient: () => post('patientApp', '/patient-service/messages', messageFromPatient(doctor)),
    fromProvider() {
      const frame = { type: 'message.send', id: randomUUID(), thread_id: doctor.threadId, body: 'Hello' };
      return insist(async callers => {
        socket ??= await callers.openSignedInSocket();
        try {
          socket.frames.length = 0;
          socket.send(frame);
          return (await receive(socket, 'message.new', ({ message }) => message.id === frame.id)).message;
        } catch (error) {
          socket.raw.terminate();
          socket = null;
          throw error;
        }
      });
    },
  };
}

async function assertNothingLostOrDoubled(callers, { doctors: [doctor], earnedMinor }, acknowledged) {
  const { provider, patientApp, operator } = callers;
  const events = await listAll(patientApp, '/patient-service/events');

  const signed = acknowledged.prescriptions;
  const essence = records => byId(records.map(({ id, serial, pdf_path: pdf }) => ({ id, serial, pdf })));
  assert.deepEqual(essence(await listAll(provider, '/prescriptions')), essence(signed));
  const announced = events.filter(
    ({ type, data }) => type === 'prescription.signed' && data.provider_id === doctor.id,
  );
  assert.deepEqual(
    announced.map(({ data }) => data.prescription_id),
    idsOf(signed),
  );
  for (const prescription of signed) await assertVerifies(callers, prescription);

  assert.deepEqual(byId(await listAll(provider, '/payouts')), byId(acknowledged.payouts));
  assert.equal((await listAll(operator, '/operator/payout-batches')).length, acknowledged.payouts.length);
  const paid = acknowledged.payouts.filter(({ status }) => status === 'paid');
  const [balance] = (await provider.get('/balances')).items;
  assert.equal(
    balance.available_minor,
    paid.reduce((left, payout) => left - payout.amount_minor, earnedMinor),
  );
  assert.equal(balance.in_transit_minor, 0);
  assert.deepEqual(await operator.get('/operator/books'), { balanced: true, problems: [] });

  const messages = await listAll(provider, `/chat-threads/${doctor.threadId}/messages`);
  const from = role => idsOf(messages.filter(message => message.sender_role === role));
  assert.deepEqual(from('patient'), idsOf(acknowledged.fromPatient));
  assert.deepEqual(from('provider'), idsOf(acknowledged.fromProvider));
  const thread = await provider.get(`/chat-threads/${doctor.threadId}`);
  assert.equal(thread.provider_unread, acknowledged.fromPatient.length);
}

/**
 * Works as the practice's first doctor, against whichever server `chooseServer` gives for each try.
 * Only a lost connection or a 503 is tried again; any other refusal fails the test.
 */
export function startWorkload(practice, chooseServer) {
  const callers = () => callersAt(chooseServer(), practice, practice.doctors[0]);
  const setbacks = { unavailable: 0, disconnected: 0 };
  let state = 'working';
  let failure;
  atEnd(() => (state = 'abandoned'));

  async function insist(attempt) {
    while (state !== 'abandoned') {
      try {
        return await attempt(callers());
      } catch (error) {
        if (error.refusal && error.refusal !== 'unavailable') throw error;
        setbacks[error.refusal ?? 'disconnected']++;
        await sleep(25);
      }
    }
    throw new Error('The test ended first.');
  }

  const post = (caller, path, body) =>
    insist(async clients => {
      const reply = await clients[caller].send('POST', path, body);
      if (reply.status === 200) return reply.body;
      const refusal = reply.body.error?.code ?? 'unknown';
      throw Object.assign(new Error(`${path} gave ${reply.status} ${refusal}`), { refusal });
    });

  const rounds = roundsFor(practice.doctors[0], { post, insist });
  const acknowledged = Object.fromEntries(Object.keys(rounds).map(kind => [kind, []]));
  const counts = () => Object.values(acknowledged).map(records => records.length);
  async function repeat([kind, round]) {
    while (state === 'working') acknowledged[kind].push(await round());
  }
  const working = Promise.all(Object.entries(rounds).map(repeat)).catch(error => (failure = error));

  return {
    setbacks,
    /** Waits until every kind of work has been acknowledged again. */
    progress() {
      const before = counts();
      return eventually('all the work moves on', () => {
        assert.ifError(failure);
        return counts().every((count, index) => count > before[index]);
      });
    },
    /** Finishes the rounds in hand, and compares the server's records with what it acknowledged. */
    async finish() {
      state = 'finishing';
      await working;
      assert.ifError(failure);
      await assertNothingLostOrDoubled(callers(), practice, acknowledged);
      return Object.entries(acknowledged)
        .map(([kind, records]) => `${kind} ${records.length}`)
        .join(', ');
    },
  };
}

// Passes announcements between servers by LISTEN/NOTIFY.
import pg from 'pg';
import { SECOND } from '#rules/time.js';

const CHANNEL = 'telepsych';
const GATHER_MS = 5;
const PATIENCE = 5 * SECOND;

/** A payload is capped at 8,000 bytes, so a batch travels in parts that count down to 0. */
function toParts(batch) {
  const parts = Buffer.from(JSON.stringify(batch))
    .toString('base64')
    .match(/.{1,7900}/g);
  return parts.map((part, index) => `${parts.length - index - 1} ${part}`);
}

/** Gives the function that takes each part in turn, and delivers a batch once it is whole. */
function joinParts(deliver, log) {
  let received = [];
  return payload => {
    const [remaining, part] = payload.split(' ');
    received.push(part);
    if (remaining !== '0') return;
    const batch = Buffer.from(received.join(''), 'base64');
    received = [];
    try {
      for (const [topic, message] of JSON.parse(batch)) deliver(topic, message);
    } catch (error) {
      log.error({ err: error }, 'announcement was not delivered');
    }
  };
}

/** What is sent while the connection is down is lost. `onRejoin` is called once it is back. */
export async function openRelay(connectionString, { deliver, onRejoin, log }) {
  let client = null;
  let retry;
  let closed = false;
  let outgoing = [];
  let sending = Promise.resolve();

  async function connect() {
    const candidate = new pg.Client({
      connectionString,
      keepAlive: true,
      keepAliveInitialDelayMillis: PATIENCE,
      connectionTimeoutMillis: PATIENCE,
      query_timeout: PATIENCE,
    });
    const receive = joinParts(deliver, log);
    candidate.on('error', error => log.warn({ err: error }, 'realtime connection lost'));
    candidate.on('notification', ({ processId, payload }) => {
      if (processId !== candidate.processID) receive(payload);
    });
    try {
      await candidate.connect();
      await candidate.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    } catch (error) {
      candidate.end();
      throw error;
    }
    candidate.once('end', reconnectSoon);
    client = candidate;
    if (closed) await candidate.end();
  }

  function reconnectSoon() {
    client = null;
    if (!closed) retry = setTimeout(() => connect().then(onRejoin, reconnectSoon), SECOND);
  }

  async function flush() {
    const [batch, sender] = [outgoing, client];
    outgoing = [];
    if (batch.length === 0 || !sender) return;
    try {
      // One statement is one transaction, so its parts arrive together and in order.
      await sender.query('select pg_notify($1, part) from unnest($2::text[]) as part', [
        CHANNEL,
        toParts(batch),
      ]);
    } catch (error) {
      log.warn({ err: error }, 'announcement was not relayed');
      // Rejoining makes up for what was missed.
      sender.end();
    }
  }

  await connect();
  return {
    send(topic, payload) {
      if (outgoing.push([topic, payload]) === 1) setTimeout(() => (sending = sending.then(flush)), GATHER_MS);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending.then(flush);
      await client?.end();
    },
  };
}

// Passes announcements between servers by LISTEN/NOTIFY.
import pg from 'pg';
import { SECOND } from '#rules/time.js';

const CHANNEL = 'telepsych';
const GATHER_MS = 5;

/** A payload is capped at 8,000 bytes, so a batch travels in parts that count down to 0. */
function toParts(batch) {
  const parts = Buffer.from(JSON.stringify(batch))
    .toString('base64')
    .match(/.{1,7900}/g);
  return parts.map((part, index) => `${parts.length - index - 1} ${part}`);
}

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
      connectionTimeoutMillis: 5 * SECOND,
    });
    let received = '';
    candidate.on('error', error => log.warn({ err: error }, 'realtime connection lost'));
    candidate.on('notification', ({ processId, payload }) => {
      if (processId === candidate.processID) return;
      const [remaining, part] = payload.split(' ');
      received += part;
      if (remaining !== '0') return;
      const batch = JSON.parse(Buffer.from(received, 'base64'));
      received = '';
      for (const [topic, message] of batch) deliver(topic, message);
    });
    await candidate.connect();
    await candidate.query(`set synchronous_commit = off; listen ${CHANNEL}`);
    candidate.once('end', reconnectSoon);
    client = candidate;
    if (closed) await candidate.end();
  }

  function reconnectSoon() {
    client = null;
    if (!closed) retry = setTimeout(() => connect().then(onRejoin, reconnectSoon), SECOND);
  }

  async function flush() {
    if (outgoing.length === 0) return;
    const parts = toParts(outgoing);
    outgoing = [];
    // One statement is one transaction, so its parts arrive together and in order.
    await client
      ?.query('select pg_notify($1, part) from unnest($2::text[]) as part', [CHANNEL, parts])
      .catch(error => log.warn({ err: error }, 'announcement was not relayed'));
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

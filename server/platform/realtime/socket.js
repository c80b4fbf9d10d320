// One WebSocket connection: reads its frames in order and hands each to the feature that declares it.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { generalRefusals } from '#rules/general-refusals.js';
import { MINUTE, SECOND } from '#rules/time.js';
import { describeRefusal, validate } from '#rules/validation.js';
import { requireAccess, STRANGER } from '../http/access.js';
import { toRefusal } from '../http/errors.js';
import { refuseDeepNesting } from '../http/nesting.js';
import { EVERYONE, RESYNC } from './bus.js';

export const MAX_FRAME_BYTES = 64 * 1024;
const PING_INTERVAL = 15 * SECOND;
const MAX_WAITING_FRAMES = 1000;
const TRY_AGAIN_LATER = 1013;

const envelope = z.looseObject({ type: z.string() });

function parseFrame(data) {
  try {
    return envelope.parse(JSON.parse(data));
  } catch {
    throw generalRefusals.malformed_request();
  }
}

function createConnection(socket, language) {
  const holds = new Map();
  return {
    id: randomUUID(),
    language,
    token: null,
    send: frame => socket.send(JSON.stringify(frame)),
    refuse(refusal, frameId) {
      this.send({ type: 'error', ...describeRefusal(refusal, this.language), id: frameId });
    },
    close: code => socket.close(code),
    /** Keeps something, such as a subscription, until it is replaced or the socket closes. */
    async hold(name, release) {
      await this.release(name);
      holds.set(name, release);
    },
    async release(name) {
      const release = holds.get(name);
      holds.delete(name);
      await release?.();
    },
    async releaseAll() {
      await Promise.all([...holds.keys()].map(name => this.release(name)));
    },
  };
}

function dropWhenSilent(socket) {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const pings = setInterval(() => {
    if (!answered) socket.terminate();
    answered = false;
    socket.ping();
  }, PING_INTERVAL);
  return () => clearInterval(pings);
}

function countFrames(perMinute) {
  let windowEnds = 0;
  let count = 0;
  return () => {
    if (Date.now() >= windowEnds) [windowEnds, count] = [Date.now() + MINUTE, 0];
    if (++count > perMinute) throw generalRefusals.too_fast();
  };
}

/** Serves a socket. The promise settles once it has closed and released what it held. */
export function serveSocket(context, socket, { frames, language }) {
  const connection = createConnection(socket, language);
  const countFrame = countFrames(context.settings.rateLimitPerMinute);
  connection.hold('pings', dropWhenSilent(socket));
  connection.hold(EVERYONE, context.bus.subscribe(EVERYONE, connection.send));
  connection.hold(
    RESYNC,
    context.bus.subscribe(RESYNC, () => connection.send({ type: RESYNC })),
  );

  async function handle(data) {
    let frame;
    try {
      frame = parseFrame(data);
      countFrame();
      refuseDeepNesting(frame);
      const declared = frames.get(frame.type);
      if (!declared) throw generalRefusals.malformed_request();

      const anonymous = declared.access === 'public' || !connection.token;
      const caller = anonymous ? STRANGER : await context.identify(connection.token);
      requireAccess(declared.access, caller);
      const { value, refusal } = validate(declared.schema, frame);
      if (refusal) throw refusal;
      await declared.handle({ ...context, caller, provider: caller.provider }, value, connection);
    } catch (error) {
      connection.refuse(toRefusal(error, context.log), typeof frame?.id === 'string' ? frame.id : undefined);
    }
  }

  let turn = Promise.resolve();
  let waiting = 0;
  socket.on('message', data => {
    if (++waiting > MAX_WAITING_FRAMES) return socket.close(TRY_AGAIN_LATER);
    turn = turn.then(() => handle(data)).then(() => waiting--);
  });

  return new Promise(resolve => socket.once('close', resolve))
    .then(() => turn)
    .then(() => connection.releaseAll())
    .catch(error => context.log.error({ err: error }, 'socket cleanup failed'));
}

// One WebSocket connection: reads its frames in order and hands each to the feature that declares it.
import { randomUUID } from 'node:crypto';
import { generalRefusals } from '#rules/general-refusals.js';
import { MINUTE } from '#rules/time.js';
import { describeRefusal, validate } from '#rules/validation.js';
import { requireAccess, STRANGER } from '../http/access.js';
import { toRefusal } from '../http/errors.js';
import { refuseDeepNesting } from '../http/nesting.js';

const MAX_WAITING_FRAMES = 32;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
const GOING_AWAY = 1001;
const POLICY_VIOLATION = 1008;

function parseFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** What a feature sees of the socket. */
class Connection {
  id = randomUUID();
  token = null;
  #socket;
  #holds = new Map();

  constructor(socket, language) {
    this.#socket = socket;
    this.language = language;
  }

  /** A peer that has stopped reading is dropped, or its frames would pile up in our memory. */
  send = frame => {
    if (this.#socket.bufferedAmount > MAX_UNREAD_BYTES) this.#socket.terminate();
    else this.#socket.send(JSON.stringify(frame));
  };

  refuse(refusal, frameId) {
    this.send({ type: 'error', ...describeRefusal(refusal, this.language), id: frameId });
  }

  close(code) {
    this.#socket.close(code);
  }

  /** Neither signed in nor in a call. */
  get isUnused() {
    return this.#holds.size === 0;
  }

  /** Keeps something, such as a subscription, until it is replaced or the socket closes. */
  async hold(name, release) {
    await this.release(name);
    this.#holds.set(name, release);
  }

  async release(name) {
    const release = this.#holds.get(name);
    this.#holds.delete(name);
    await release?.();
  }

  async releaseAll() {
    await Promise.all([...this.#holds.keys()].map(name => this.release(name)));
  }
}

/** Gives the check that drops a socket which was silent, or unused, since the check before. */
function watch(socket, connection) {
  let answered = true;
  let wasUnused = false;
  socket.on('pong', () => (answered = true));
  return () => {
    if (!answered) socket.terminate();
    else if (wasUnused && connection.isUnused) socket.close(POLICY_VIOLATION, 'Send auth or call.join.');
    else socket.ping();
    answered = false;
    wasUnused = connection.isUnused;
  };
}

function countFrames(perMinute) {
  let windowEnds = 0;
  let count = 0;
  return () => {
    if (Date.now() >= windowEnds) [windowEnds, count] = [Date.now() + MINUTE, 0];
    if (++count > perMinute) throw generalRefusals.too_fast();
  };
}

/** Serves a socket. `released` settles once it has closed and let go of what it held. */
export function serveSocket(context, socket, { frames, language }) {
  const connection = new Connection(socket, language);
  const countFrame = countFrames(context.settings.rateLimitPerMinute);

  async function handle(data) {
    const frame = parseFrame(data);
    try {
      countFrame();
      refuseDeepNesting(frame);
      const declared = frames.get(frame?.type);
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

  // A sender that runs ahead of us waits in its own buffers.
  let turn = Promise.resolve();
  let waiting = 0;
  socket.on('message', data => {
    if (++waiting === MAX_WAITING_FRAMES) socket.pause();
    turn = turn.then(async () => {
      await handle(data);
      if (--waiting === 0 && socket.isPaused) socket.resume();
    });
  });

  return {
    send: connection.send,
    inspect: watch(socket, connection),
    /** Closes the socket, once the frames in hand have their answers. */
    dismiss: () => turn.then(() => socket.close(GOING_AWAY)),
    released: new Promise(resolve => socket.once('close', resolve))
      .then(() => turn)
      .then(() => connection.releaseAll())
      .catch(error => context.log.error({ err: error }, 'socket cleanup failed')),
  };
}

// The signed-in account's WebSocket. It reconnects by itself, with backoff.
import { i18n } from '@config/i18n';
import { SERVER_ADDRESS } from '@config/server-address';
import { watchForeground } from '@device/foreground';
import { onConnectionChange, setOnline } from '@store/connection';
import { setServerTime } from '@store/server-clock';
import { generalRefusals } from '#rules/general-refusals.js';
import { SECOND } from '#rules/time.js';
import { Failure, failureFrom } from './failure';
import { queryClient, refetchResources } from './queries';
import { checkServer } from './reachability';
import { currentToken } from './tokens';

export const SOCKET_ADDRESS = `${SERVER_ADDRESS.replace(/^http/, 'ws')}/ws`;

const QUIET_FOR = 15 * SECOND;
const ANSWER_WITHIN = 10 * SECOND;
const RECEIPT_WITHIN = 15 * SECOND;

const backoff = failures => Math.min(15 * SECOND, 250 * 2 ** failures) * (0.5 + Math.random() / 2);

const listeners = new Set();
let signedInSocket = null;

function emit(frame) {
  for (const { type, listener } of [...listeners]) if (type === frame.type) listener(frame);
}

/**
 * Listens until the function that it gives is called. Beside the server's frames there is `closed`.
 * `ready` comes each time that the socket starts to carry the account's frames.
 */
export function onFrame(type, listener) {
  const entry = { type, listener };
  listeners.add(entry);
  return () => {
    listeners.delete(entry);
  };
}

/** Gives false, and sends nothing, while the socket is down. */
export function sendFrame(frame) {
  signedInSocket?.send(JSON.stringify(frame));
  return signedInSocket !== null;
}

// An error frame has no status. Any code of a feature's own is a refusal.
const failureOf = ({ type, id, ...error }) =>
  new Failure(generalRefusals[error.code]?.().status ?? 422, error);

/**
 * Sends a frame that has an `id`, as soon as the socket is up, and gives the first `receiptType` frame
 * that `isReceipt` accepts. It throws a Failure if the server refuses, the socket drops or nothing comes.
 */
export function exchangeFrames(frame, receiptType, isReceipt) {
  let stops;
  return new Promise((resolve, reject) => {
    let sent = sendFrame(frame);
    const timer = setTimeout(() => reject(failureFrom(generalRefusals.timed_out(), 0)), RECEIPT_WITHIN);
    stops = [
      () => clearTimeout(timer),
      onFrame('ready', () => (sent = sendFrame(frame))),
      onFrame(receiptType, reply => isReceipt(reply) && resolve(reply)),
      onFrame('error', error => error.id === frame.id && reject(failureOf(error))),
      onFrame('closed', ({ forGood }) => {
        if (sent || forGood) reject(failureFrom(generalRefusals.no_connection(), 0));
      }),
    ];
  }).finally(() => stops.forEach(stop => stop()));
}

onFrame('clock', ({ now }) => {
  setServerTime(now);
  queryClient.invalidateQueries();
});
onFrame('resync', () => queryClient.invalidateQueries());
onFrame('changed', ({ resources }) => refetchResources(...resources));

/** Keeps the socket open until the function that it gives is called. */
export function keepSocketOpen() {
  let socket = null;
  let token;
  let timer;
  let failures = 0;
  let missedFrames = false;

  function next(step, delay) {
    clearTimeout(timer);
    timer = setTimeout(step, delay);
  }

  function close({ forGood }) {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = signedInSocket = null;
    missedFrames = true;
    emit({ type: 'closed', forGood });
  }

  function drop() {
    close({ forGood: false });
    next(connect, backoff(failures++));
    checkServer();
  }

  /** Also the heartbeat: it needs an answer, which a half-open socket never gives, and keeps the token fresh. */
  async function signIn(refused) {
    const asking = socket;
    next(drop, ANSWER_WITHIN);
    try {
      token = await currentToken({ refused });
      if (socket === asking) socket.send(JSON.stringify({ type: 'auth', token, language: i18n.language }));
    } catch {
      if (socket === asking) drop();
    }
  }

  function becomeReady(frame) {
    setServerTime(frame.now);
    next(signIn, QUIET_FOR);
    if (signedInSocket) return;
    signedInSocket = socket;
    failures = 0;
    setOnline(true);
    if (missedFrames) queryClient.invalidateQueries();
    missedFrames = true;
    emit(frame);
  }

  function receive(frame) {
    if (frame.type === 'ready') return becomeReady(frame);
    if (frame.type === 'error' && frame.code === 'not_signed_in') {
      signedInSocket = null;
      signIn(token);
    }
    emit(frame);
  }

  function connect() {
    socket = new WebSocket(SOCKET_ADDRESS);
    socket.onopen = () => signIn();
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onclose = drop;
    next(drop, ANSWER_WITHIN);
  }

  function wake() {
    if (!socket) connect();
    else if (signedInSocket) signIn();
  }

  connect();
  const stops = [
    onConnectionChange(online => (online ? wake() : socket && drop())),
    watchForeground(inFront => inFront && wake()),
  ];
  return () => {
    stops.forEach(stop => stop());
    close({ forGood: true });
  };
}

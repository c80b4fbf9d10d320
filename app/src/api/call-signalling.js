// A call has a WebSocket of its own, so that it outlives the account's sign-in.
import { RETRY_CALL_FOR } from '#rules/sessions/call-time.js';
import { SECOND } from '#rules/time.js';
import { SOCKET_ADDRESS } from './socket';

const RETRY_EVERY = 2 * SECOND;
const PING_EVERY = 5 * SECOND;
const MAX_UNANSWERED_PINGS = 2;
const PASSING_ERRORS = ['server_error', 'unavailable', 'too_fast'];

/**
 * Stays in a room until `leave()`. `signal(data)` goes to the other side, and is lost while reconnecting.
 * `onClosed` is called at most once, with `ended`, `dropped` or the code of the server's refusal.
 */
export function enterRoom(token, { onPeers, onSignal, onReconnecting, onClosed }) {
  let socket;
  let seated = false;
  let unansweredPings;
  let pings;
  let retry;
  let deadline;

  const send = frame => socket.send(JSON.stringify(frame));

  function disconnect() {
    seated = false;
    clearInterval(pings);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function leave() {
    clearTimeout(retry);
    clearTimeout(deadline);
    disconnect();
  }

  function close(reason) {
    leave();
    onClosed(reason);
  }

  function reconnect() {
    disconnect();
    deadline ??= setTimeout(close, RETRY_CALL_FOR, 'dropped');
    retry = setTimeout(connect, RETRY_EVERY);
    onReconnecting();
  }

  // A lost network seldom closes a socket; it only goes quiet.
  function ping() {
    if (unansweredPings++ === MAX_UNANSWERED_PINGS) reconnect();
    else if (seated) send({ type: 'call.ping' });
  }

  const handlers = {
    'call.peers'({ count }) {
      seated = true;
      clearTimeout(deadline);
      deadline = undefined;
      onPeers(count);
    },
    'call.signal': ({ data }) => onSignal(data),
    'call.ended': () => close('ended'),
    resync: reconnect,
    error: ({ code }) => (PASSING_ERRORS.includes(code) ? reconnect() : close(code)),
  };

  function connect() {
    unansweredPings = 0;
    pings = setInterval(ping, PING_EVERY);
    socket = new WebSocket(SOCKET_ADDRESS);
    socket.onopen = () => send({ type: 'call.join', token });
    socket.onmessage = ({ data }) => {
      unansweredPings = 0;
      const frame = JSON.parse(data);
      handlers[frame.type]?.(frame);
    };
    socket.onclose = reconnect;
  }

  deadline = setTimeout(close, RETRY_CALL_FOR, 'dropped');
  connect();
  return { leave, signal: data => seated && send({ type: 'call.signal', data }) };
}

// A call has a WebSocket of its own, so that it outlives the account's sign-in.
import { SECOND } from '#rules/time.js';
import { SOCKET_ADDRESS } from './socket';

const RETRY_EVERY = 2 * SECOND;
const RETRY_FOR = 60 * SECOND;
const PASSING_ERRORS = ['server_error', 'unavailable', 'too_fast'];

/**
 * Stays in a room until the function that it gives is called.
 * `onClosed` is called at most once, with `ended`, `dropped` or the code of the server's refusal.
 */
export function enterRoom(token, { onPeers, onReconnecting, onClosed }) {
  let socket;
  let retry;
  let deadline;

  function leave() {
    clearTimeout(retry);
    clearTimeout(deadline);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function close(reason) {
    leave();
    onClosed(reason);
  }

  const handlers = {
    'call.peers'({ count }) {
      clearTimeout(deadline);
      deadline = undefined;
      onPeers(count);
    },
    'call.ended': () => close('ended'),
    error: ({ code }) => (PASSING_ERRORS.includes(code) ? socket.close() : close(code)),
  };

  function connect() {
    socket = new WebSocket(SOCKET_ADDRESS);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'call.join', token }));
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data);
      handlers[frame.type]?.(frame);
    };
    socket.onclose = () => {
      deadline ??= setTimeout(close, RETRY_FOR, 'dropped');
      retry = setTimeout(connect, RETRY_EVERY);
      onReconnecting();
    };
  }

  deadline = setTimeout(close, RETRY_FOR, 'dropped');
  connect();
  return leave;
}

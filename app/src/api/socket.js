// The signed-in account's WebSocket. It reconnects by itself, with backoff.
import { i18n } from '@config/i18n';
import { SERVER_ADDRESS } from '@config/server-address';
import { setServerTime } from '@store/server-clock';
import { SECOND } from '#rules/time.js';
import { queryClient, refetchResources } from './queries';
import { currentToken } from './tokens';

export const SOCKET_ADDRESS = `${SERVER_ADDRESS.replace(/^http/, 'ws')}/ws`;

const backoff = failures => Math.min(15 * SECOND, 250 * 2 ** failures) * (0.5 + Math.random() / 2);

/** Keeps the socket open until the function that it gives is called. */
export function keepSocketOpen() {
  let socket;
  let token;
  let retry;
  let failures = 0;
  let missedFrames = false;

  async function signIn(refused) {
    try {
      token = await currentToken({ refused });
      socket.send(JSON.stringify({ type: 'auth', token, language: i18n.language }));
    } catch {
      socket.close();
    }
  }

  const handlers = {
    ready({ now }) {
      failures = 0;
      setServerTime(now);
      if (missedFrames) queryClient.invalidateQueries();
      missedFrames = true;
    },
    clock({ now }) {
      setServerTime(now);
      queryClient.invalidateQueries();
    },
    resync: () => queryClient.invalidateQueries(),
    changed: ({ resources }) => refetchResources(...resources),
    error: ({ code }) => code === 'not_signed_in' && signIn(token),
  };

  function connect() {
    socket = new WebSocket(SOCKET_ADDRESS);
    socket.onopen = () => signIn();
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data);
      handlers[frame.type]?.(frame);
    };
    socket.onclose = () => {
      missedFrames = true;
      retry = setTimeout(connect, backoff(failures++));
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    socket.onclose = null;
    socket.close();
  };
}

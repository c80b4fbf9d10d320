import { once } from 'node:events';
import WebSocket from 'ws';

/** A test's WebSocket. `next(type, matches)` takes the first such frame, whether it has come yet or not. */
export async function openSocket(url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(data)));
  await once(socket, 'open');
  socket.on('error', () => {});

  return {
    raw: socket,
    frames,
    send: frame => socket.send(JSON.stringify(frame)),
    async next(type, matches = () => true) {
      const signal = AbortSignal.timeout(20_000);
      for (;;) {
        const index = frames.findIndex(frame => frame.type === type && matches(frame));
        if (index >= 0) return frames.splice(index, 1)[0];
        await once(socket, 'message', { signal }).catch(() => {
          throw new Error(`No ${type} frame came. Waiting: ${JSON.stringify(frames)}`);
        });
      }
    },
    async close() {
      if (socket.readyState === WebSocket.CLOSED) return;
      socket.close();
      await once(socket, 'close');
    },
  };
}

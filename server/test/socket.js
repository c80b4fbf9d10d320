import { once } from 'node:events';
import WebSocket from 'ws';

/**
 * A test's WebSocket. `next(type, matches)` takes the first such frame, whether it has come yet or not,
 * and `type` may be a list. `closed` gives the close code.
 */
export async function openSocket(url, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const frames = [];
  socket.on('message', data => {
    frames.push(JSON.parse(data));
    socket.emit('change');
  });
  socket.once('close', () => socket.emit('change'));
  const closed = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => {});

  return {
    raw: socket,
    frames,
    closed,
    send: frame => socket.send(JSON.stringify(frame)),
    async next(type, matches = () => true) {
      const signal = AbortSignal.timeout(20_000);
      for (;;) {
        const index = frames.findIndex(frame => [type].flat().includes(frame.type) && matches(frame));
        if (index >= 0) return frames.splice(index, 1)[0];
        if (signal.aborted || socket.readyState === WebSocket.CLOSED)
          throw new Error(`No ${type} frame came. Waiting: ${JSON.stringify(frames)}`);
        await once(socket, 'change', { signal }).catch(() => {});
      }
    },
    async close() {
      socket.close();
      await closed;
    },
  };
}

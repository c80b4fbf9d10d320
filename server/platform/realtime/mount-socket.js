// The /ws route, and what is done to all of its sockets at once.
import websocket from '@fastify/websocket';
import { SECOND } from '#rules/time.js';
import { STRANGER } from '../http/access.js';
import { languageOf } from '../http/errors.js';
import { EVERYONE, RESYNC } from './bus.js';
import { serveSocket } from './socket.js';

const MAX_FRAME_BYTES = 64 * 1024;
const INSPECTION_INTERVAL = 15 * SECOND;
const OPENING = { method: 'GET', url: '/ws', rateShare: 1 };

export async function mountSocket(app, context, limitRate) {
  const frames = new Map(context.features.flatMap(feature => Object.entries(feature.frames ?? {})));
  const open = new Set();
  let closing = false;
  const sendToAll = frame => open.forEach(served => served.send(frame));
  context.bus.subscribe(EVERYONE, sendToAll);
  context.bus.subscribe(RESYNC, () => sendToAll({ type: RESYNC }));
  const inspections = setInterval(
    () => open.forEach(served => served.inspect()),
    INSPECTION_INTERVAL,
  ).unref();

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES, closeTimeout: 2 * SECOND },
    // A frame that is too large, or not a frame at all, is the sender's fault. `ws` closes with the reason.
    errorHandler: (error, socket) => socket.close(),
    async preClose() {
      closing = true;
      open.forEach(served => served.dismiss());
    },
  });

  async function onRequest(request, reply) {
    request.caller = STRANGER;
    limitRate(OPENING, request, reply);
  }
  app.get(OPENING.url, { websocket: true, schema: { hide: true }, onRequest }, (socket, request) => {
    const served = serveSocket(context, socket, { frames, language: languageOf(request) });
    open.add(served);
    served.released.then(() => open.delete(served));
    if (closing) served.dismiss();
  });

  // Calls record their time as their sockets close, which needs the database still open.
  app.addHook('onClose', async () => {
    clearInterval(inspections);
    await Promise.all([...open].map(served => served.released));
  });
}

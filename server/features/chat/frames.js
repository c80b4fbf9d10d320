import { providerMessage, providerReadMark } from '#rules/chat/schemas.js';
import { markRead } from './reading.js';
import { sendMessage } from './sending.js';
import { ownThreadKey } from './threads.js';

async function send(context, request, connection) {
  const key = ownThreadKey(context, request.thread_id);
  const { frame, created } = await sendMessage(context, key, 'provider', request);
  // A new message reaches all of the provider's sockets. A repeat concerns only the one that asked.
  if (!created) connection.send(frame);
}

const read = (context, mark) =>
  markRead(context, ownThreadKey(context, mark.thread_id), 'provider', mark.up_to_seq);

export const frames = {
  'message.send': { access: 'practice', schema: providerMessage, handle: send },
  'message.read': { access: 'practice', schema: providerReadMark, handle: read },
};

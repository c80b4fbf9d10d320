import { z } from 'zod';
import { sessionRefusals } from '#rules/sessions/refusals.js';
import { roomTopic } from '../sessions/moves.js';
import { enterCall, leaveCall } from './presence.js';
import { redeemRoomToken } from './room-tokens.js';

const CALL = 'call';

async function join(context, { token }, connection) {
  const place = { ...(await redeemRoomToken(context, token)), connectionId: connection.id };
  await connection.release(CALL);

  const unsubscribe = context.bus.subscribe(roomTopic(place.sessionId), ({ frame, from, seated }) => {
    if (frame && from !== place.role) connection.send(frame);
    if (seated?.role === place.role && seated.connectionId !== connection.id) {
      unsubscribe();
      context.seatsHere.delete(connection.id);
      connection.refuse(sessionRefusals.joined_elsewhere());
    }
  });
  await connection.hold(CALL, () => {
    unsubscribe();
    return leaveCall(context, place);
  });
  await enterCall(context, place).catch(async error => {
    await connection.release(CALL);
    throw error;
  });
}

function signal({ bus, seatsHere }, { data }, connection) {
  const held = seatsHere.get(connection.id);
  if (!held) throw sessionRefusals.not_in_call();
  bus.publish(roomTopic(held.sessionId), { frame: { type: 'call.signal', data }, from: held.role });
}

export const frames = {
  'call.join': { access: 'public', schema: z.object({ token: z.string().max(1000) }), handle: join },
  'call.signal': { access: 'public', schema: z.object({ data: z.json() }), handle: signal },
  // An app cannot see the WebSocket's own pings, so it asks for a sign of life.
  'call.ping': {
    access: 'public',
    schema: z.object({}),
    handle: (context, frame, connection) => connection.send({ type: 'call.pong' }),
  },
  'call.leave': {
    access: 'public',
    schema: z.object({}),
    handle: (context, frame, connection) => connection.release(CALL),
  },
};

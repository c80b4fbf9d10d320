import { z } from 'zod';
import { string } from '#platform/http/replies.js';
import { post } from '#platform/http/route.js';
import { HEARTBEAT_INTERVAL } from '#rules/sessions/call-time.js';
import { frames } from './frames.js';
import { confirmPresence } from './presence.js';
import { issueRoomToken } from './room-tokens.js';
import { settings } from './turn.js';

const iceServer = z.object({
  urls: z.array(string),
  username: string,
  credential: string,
});
const roomToken = {
  summary: 'A token for the call, while Join is open',
  reply: z.object({
    token: string,
    room: string,
    ice_servers: z.array(iceServer),
    ice_transport_policy: z.enum(['all', 'relay']),
  }),
};
const issueFor =
  role =>
  (context, { params }) =>
    issueRoomToken(context, params.id, role);

function start(context) {
  context.seatsHere = new Map();
  const heartbeat = setInterval(
    () => confirmPresence(context).catch(error => context.log.warn({ err: error }, 'call heartbeat failed')),
    HEARTBEAT_INTERVAL,
  );
  return () => clearInterval(heartbeat);
}

export const calls = {
  name: 'calls',
  settings,
  start,
  frames,
  routes: [
    post('/sessions/:id/call-token', { access: 'practising', ...roomToken }, issueFor('provider')),
    post(
      '/patient-service/sessions/:id/call-token',
      { access: 'patient_service', ...roomToken },
      issueFor('patient'),
    ),
  ],
};

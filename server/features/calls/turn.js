// The operator's own coturn, run with `use-auth-secret`. Without one, calls connect only where no NAT is in the way.
import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { SECOND } from '#rules/time.js';

const ICE_URL = /^(stuns?|turns?):[^\s/?]+(\?transport=(udp|tcp))?$/;

const urlList = z
  .string()
  .transform(list => list.split(',').map(url => url.trim()))
  .refine(
    urls => urls.every(url => ICE_URL.test(url)),
    'must be addresses such as turn:turn.example.com:3478, with commas between',
  );

const needs = (name, other) => [
  env => !env[name] || env[other],
  { path: [other], error: `is required with ${name}` },
];

export const settings = () =>
  z
    .object({
      TURN_URLS: urlList.optional(),
      TURN_SECRET: z.string().min(16, 'needs at least 16 characters').optional(),
      TURN_RELAY_ONLY: z.stringbool({ error: 'must be true or false' }).default(false),
    })
    .refine(...needs('TURN_URLS', 'TURN_SECRET'))
    .refine(...needs('TURN_SECRET', 'TURN_URLS'))
    .refine(...needs('TURN_RELAY_ONLY', 'TURN_URLS'))
    .transform(env => ({ urls: env.TURN_URLS, secret: env.TURN_SECRET, relayOnly: env.TURN_RELAY_ONLY }));

/** How a side reaches the other, with credentials that last until the instant `expiresAt`. */
export function iceFor({ clock, settings: { calls: turn } }, user, expiresAt) {
  if (!turn.urls) return { ice_servers: [], ice_transport_policy: 'all' };
  // coturn reads the real time, which the demo's clock may have left behind.
  const expiry = Math.ceil((Date.now() + (expiresAt - clock.now())) / SECOND);
  const username = `${expiry}:${user}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return {
    ice_servers: [{ urls: turn.urls, username, credential }],
    ice_transport_policy: turn.relayOnly ? 'relay' : 'all',
  };
}

/**
 * The `data` of `call.signal`. The server passes it on unread, and a side ignores what it does not know.
 * server/demo/pages/patient-call.js is a whole patient's side.
 *
 * Only the provider offers, so offers never collide: the patient is the polite side, and answers each one.
 * A `link` is the provider's name for one peer connection.
 *
 *   patient   {kind: 'ready', link}                 on each `call.peers` of 2, with the link that it holds or null
 *   provider  {kind: 'offer', link, round, sdp}     a new link needs a new peer connection; a known one is an ICE restart
 *   patient   {kind: 'answer', link, round, sdp}    with both tracks in one stream
 *   either    {kind: 'candidate', link, candidate}  an RTCIceCandidateInit, after its offer or answer
 *   either    {kind: 'state', muted, camera_on}     on each `call.peers` of 2, and on each change
 *
 * On a `call.peers` of 1, close the link. A patient who never sends `ready` is present, without media.
 */
import { z } from 'zod';

const link = z.string();

const candidate = z.object({
  candidate: z.string(),
  sdpMid: z.string().nullish(),
  sdpMLineIndex: z.int().nullish(),
});

export const patientSignal = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ready'), link: link.nullish() }),
  z.object({ kind: z.literal('answer'), link, round: z.int(), sdp: z.string() }),
  z.object({ kind: z.literal('candidate'), link, candidate }),
  z.object({ kind: z.literal('state'), muted: z.boolean(), camera_on: z.boolean() }),
]);

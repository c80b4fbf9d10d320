import { readToken, signToken } from '#platform/tokens.js';
import { isPractising } from '#rules/accounts/licence.js';
import { generalRefusals } from '#rules/general-refusals.js';
import { joinClosesAt, whyNotJoin } from '#rules/sessions/moves.js';
import { sessionRefusals } from '#rules/sessions/refusals.js';
import { readProvider } from '../accounts/providers.js';
import { readSession } from '../sessions/queries.js';
import { iceFor } from './turn.js';

const ROOM_AUDIENCE = 'room';

/** The token and TURN credentials last as long as Join is open, so that a call outlives an access token. */
export async function issueRoomToken(context, sessionId, role) {
  const session = await readSession(context, sessionId);
  const refusal = whyNotJoin(session, context.clock.now());
  if (refusal) throw refusal;
  const claims = { sub: session.id, role, provider_id: session.provider_id };
  return {
    token: await signToken(context, ROOM_AUDIENCE, claims, joinClosesAt(session)),
    room: session.call_room_name,
    ...iceFor(context, `${session.call_room_name}-${role}`, joinClosesAt(session)),
  };
}

export async function redeemRoomToken(context, token) {
  const claims = await readToken(context, ROOM_AUDIENCE, token);
  if (!claims) throw sessionRefusals.room_token_invalid();
  if (claims.role === 'provider') {
    const provider = await readProvider(context, claims.provider_id);
    if (!isPractising(provider) || provider.closed_at) throw generalRefusals.not_allowed();
  }
  return { sessionId: claims.sub, role: claims.role };
}

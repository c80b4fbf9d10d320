// Turns a bearer token into a caller.
import { hash, timingSafeEqual } from 'node:crypto';
import { STRANGER } from '#platform/http/access.js';
import { readToken } from '#platform/tokens.js';
import { SECOND } from '#rules/time.js';
import { asOfNow, PROVIDER_COLUMNS } from './providers.js';
import { cacheSignIns } from './sign-in-cache.js';

export const ACCESS_AUDIENCE = 'access';

const digest = text => hash('sha256', text, 'buffer');
const isKey = (token, key) => token.length === key.length && timingSafeEqual(digest(token), digest(key));

async function loadSignIn(context, token) {
  const claims = await readToken(context, ACCESS_AUDIENCE, token);
  if (!claims) return null;
  const provider = await context.db
    .selectFrom('sign_ins')
    .innerJoin('providers', 'providers.id', 'sign_ins.provider_id')
    .select(PROVIDER_COLUMNS)
    .where('sign_ins.id', '=', claims.sid)
    .executeTakeFirst();
  return provider && { provider, id: claims.sid, expiresAt: claims.exp * SECOND };
}

export function createIdentifier(context) {
  const { clock, settings } = context;
  const keyHolders = [
    { kind: 'patient_service', key: settings.patientServiceKey },
    { kind: 'operator', key: settings.operatorKey },
  ];
  const findSignIn = cacheSignIns(context, token => loadSignIn(context, token));

  return async function identify(token) {
    const holder = keyHolders.find(({ key }) => isKey(token, key));
    if (holder) return { kind: holder.kind };
    const signIn = await findSignIn(token);
    const now = clock.now();
    if (!signIn || signIn.expiresAt <= now) return STRANGER;
    return { kind: 'provider', provider: asOfNow(signIn.provider, now), signInId: signIn.id };
  };
}

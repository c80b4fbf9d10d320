// Turns a bearer token into a caller.
import { hash, timingSafeEqual } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { STRANGER } from '#platform/http/access.js';
import { announce, announceChange, RESYNC } from '#platform/realtime/bus.js';
import { readToken } from '#platform/tokens.js';
import { SECOND } from '#rules/time.js';
import { asOfNow, PROVIDER_COLUMNS } from './providers.js';

export const ACCESS_AUDIENCE = 'access';
export const ACCOUNT_CHANGED = 'account-changed';

/** Call this after any change to a provider's row or sign-ins, so that every server sees it at once. */
export function announceAccountChange(context, providerId) {
  announce(context, ACCOUNT_CHANGED, providerId);
  announceChange(context, providerId, 'me');
}

const digest = text => hash('sha256', text, 'buffer');

export function createIdentifier(context) {
  const { db, bus, clock, settings } = context;
  const keyHolders = [
    { kind: 'patient_service', key: digest(settings.patientServiceKey) },
    { kind: 'operator', key: digest(settings.operatorKey) },
  ];

  // Spares most requests a signature check and a query. The short life covers a lost announcement.
  const recent = new LRUCache({ max: 20_000, ttl: 5 * SECOND });
  let changes = 0;
  function forget(providerId) {
    changes++;
    for (const [token, { provider }] of [...recent.entries()]) {
      if (!providerId || provider.id === providerId) recent.delete(token);
    }
  }
  bus.subscribe(ACCOUNT_CHANGED, forget);
  bus.subscribe(RESYNC, forget);

  async function loadSignIn(token) {
    const claims = await readToken(context, ACCESS_AUDIENCE, token);
    if (!claims) return null;
    const changesBefore = changes;
    const provider = await db
      .selectFrom('sign_ins')
      .innerJoin('providers', 'providers.id', 'sign_ins.provider_id')
      .select(PROVIDER_COLUMNS)
      .where('sign_ins.id', '=', claims.sid)
      .executeTakeFirst();
    const signIn = provider && { provider, id: claims.sid, expiresAt: claims.exp * SECOND };
    if (signIn && changes === changesBefore) recent.set(token, signIn);
    return signIn;
  }

  return async function identify(token) {
    let signIn = recent.get(token);
    if (!signIn) {
      const presented = digest(token);
      const holder = keyHolders.find(({ key }) => timingSafeEqual(key, presented));
      if (holder) return { kind: holder.kind };
      signIn = await loadSignIn(token);
    }
    const now = clock.now();
    if (!signIn || signIn.expiresAt <= now) return STRANGER;
    return { kind: 'provider', provider: asOfNow(signIn.provider, now), signInId: signIn.id };
  };
}

// Spares most requests a signature check and a query.
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { announce, announceChange, RESYNC } from '#platform/realtime/bus.js';
import { MINUTE, SECOND } from '#rules/time.js';

const ACCOUNT_CHANGED = 'account-changed';
const KEPT_MINUTES = 5;
// The longest that a change goes unseen when its announcement is lost.
const CATCH_UP_AFTER = 5 * SECOND;

/** Call this after any change to a provider's row or sign-ins, so that every server sees it at once. */
export function announceAccountChange(context, providerId) {
  announce(context, ACCOUNT_CHANGED, providerId);
  announceChange(context, providerId, 'me');
}

/** Wraps `load(token)`, which gives a sign-in with its `provider`, or nothing. */
export function cacheSignIns({ db, bus }, load) {
  const signIns = new LRUCache({ max: 20_000, ttl: KEPT_MINUTES * MINUTE });
  let generation = 0;

  function forget(hasChanged) {
    generation++;
    for (const [token, { provider }] of [...signIns.entries()]) {
      if (hasChanged(provider.id)) signIns.delete(token);
    }
  }
  bus.subscribe(ACCOUNT_CHANGED, providerId => forget(id => id === providerId));
  bus.subscribe(RESYNC, () => forget(() => true));

  async function catchUp() {
    const rows = await db.selectFrom('account_changes').select('provider_id').distinct().execute();
    const changed = new Set(rows.map(row => row.provider_id));
    if (changed.size > 0) forget(id => changed.has(id));
    return true;
  }
  const catchUps = new LRUCache({ max: 1, ttl: CATCH_UP_AFTER, fetchMethod: catchUp });

  return async token => {
    if (signIns.has(token)) await catchUps.fetch('latest');
    const known = signIns.get(token);
    if (known) return known;
    const generationBefore = generation;
    const signIn = await load(token);
    if (signIn && generation === generationBefore) signIns.set(token, signIn);
    return signIn;
  };
}

/** A change must outlive every sign-in that was cached before it. */
export const sweepAccountChanges = ({ db }) =>
  db
    .deleteFrom('account_changes')
    .where('at', '<', sql`now() - make_interval(mins => ${2 * KEPT_MINUTES})`)
    .execute();

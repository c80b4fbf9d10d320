import rateLimit from '@fastify/rate-limit';
import { generalRefusals } from '#rules/general-refusals.js';
import { MINUTE } from '#rules/time.js';

// The patient app speaks for all patients with one key.
const KEY_HOLDER_SHARE = 100;

const shareOf = ({ kind }) => (kind === 'stranger' || kind === 'provider' ? 1 : KEY_HOLDER_SHARE);

const keyOf = ({ caller, ip }) => caller.provider?.id ?? (caller.kind === 'stranger' ? ip : caller.kind);

/** Gives `limitRate(route, request, reply)`, which throws once the caller is over the limit. */
export async function createRateLimits(app, { rateLimitPerMinute }) {
  await app.register(rateLimit, { global: false });
  const limiterFor = share =>
    app.createRateLimit({
      timeWindow: MINUTE,
      keyGenerator: keyOf,
      max: request => Math.ceil(rateLimitPerMinute * share * shareOf(request.caller)),
    });
  const general = limiterFor(1);
  const own = new Map();

  return async (route, request, reply) => {
    if (route.rateShare && !own.has(route)) own.set(route, limiterFor(route.rateShare));
    const limit = await (own.get(route) ?? general)(request);
    if (!limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw generalRefusals.too_fast();
  };
}

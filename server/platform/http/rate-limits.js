import { normalizeIP } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import { generalRefusals } from '#rules/general-refusals.js';
import { MINUTE, SECOND } from '#rules/time.js';

// The patient app speaks for all patients with one key.
const KEY_HOLDER_SHARE = 100;
const MAX_CALLERS = 100_000;
const COUNTED = 'requests-counted';
const EXCHANGE_DELAY = SECOND / 4;

const shareOf = ({ kind }) => (kind === 'stranger' || kind === 'provider' ? 1 : KEY_HOLDER_SHARE);

/** An IPv6 subscriber holds a whole /64, which counts as one address. */
const nameOf = ({ caller, ip }) =>
  caller.provider?.id ?? (caller.kind === 'stranger' ? normalizeIP(ip ?? '') : caller.kind);

/** Counts in memory, and tells other servers in batches, so that no request waits for the database. */
function createCounter(bus) {
  const windows = new LRUCache({ max: MAX_CALLERS });
  const untold = new Map();

  function add(key, count) {
    let window = windows.get(key);
    if (!window || window.endsAt <= Date.now()) {
      window = { count: 0, endsAt: Date.now() + MINUTE };
      windows.set(key, window);
    }
    window.count += count;
    return window;
  }

  function tellOthers() {
    bus.relay(COUNTED, [...untold]);
    untold.clear();
  }
  bus.subscribe(COUNTED, counts => counts.forEach(([key, count]) => add(key, count)));

  return key => {
    if (untold.size === 0) setTimeout(tellOthers, EXCHANGE_DELAY).unref();
    untold.set(key, (untold.get(key) ?? 0) + 1);
    return add(key, 1);
  };
}

/** Gives `limitRate(route, request, reply)`, which throws once the caller is over the limit. */
export function createRateLimits({ settings, bus }) {
  const countRequest = createCounter(bus);

  return ({ method, url, rateShare }, request, reply) => {
    const name = nameOf(request);
    const { count, endsAt } = countRequest(rateShare ? `${name} ${method} ${url}` : name);
    if (count <= Math.ceil(settings.rateLimitPerMinute * (rateShare ?? 1) * shareOf(request.caller))) return;
    reply.header('retry-after', Math.ceil((endsAt - Date.now()) / SECOND));
    throw generalRefusals.too_fast();
  };
}

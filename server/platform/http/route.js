/**
 * Declares a route. `definition` holds:
 * - `access`: who may call it (see access.js), and `summary`: its line in the OpenAPI document
 * - `body`, `query`, `params`: request schemas. A parameter named `id` or `…Id` needs none
 * - `reply`: the JSON reply's schema; other fields are never sent. Or `produces`: a list of media types
 * - `consumes`, `bodyLimit`: for a body that is not JSON
 * - `rateShare`: its own rate limit, as a share of RATE_LIMIT_PER_MINUTE
 *
 * `handle(context, request, reply)` finds the caller in `context.caller` and `context.provider`.
 */
const declare = method => (url, definition, handle) => ({ method, url, ...definition, handle });

export const get = declare('GET');
export const post = declare('POST');

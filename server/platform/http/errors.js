import Negotiator from 'negotiator';
import { generalRefusals } from '#rules/general-refusals.js';
import { Refusal } from '#rules/refusal.js';
import { describeRefusal } from '#rules/validation.js';

// SQLSTATE classes 08 and 57P are a lost connection and a server that is stopping or starting.
// 53300 is too many connections, and 25006 a former primary that is now read-only.
const OUTAGE_CODE =
  /^(08|57P|53300|25006|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;
// The driver gives its own errors no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* is not queryable)/;
const LOST_RACE_CODES = ['23505', '23P01', '40001', '40P01'];
const RETRY_AFTER_SECONDS = 2;
const BY_STATUS = { 404: 'not_found', 413: 'too_large', 429: 'too_fast' };

/** A stopped PostgreSQL takes its Unix socket away, so connecting fails with ENOENT. */
const isOutage = ({ code, message, syscall }) =>
  OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) || syscall === 'connect';

export function toRefusal(error, log, route) {
  if (error instanceof Refusal) return error;
  if (error.statusCode < 500) return generalRefusals[BY_STATUS[error.statusCode] ?? 'malformed_request']();
  if (LOST_RACE_CODES.includes(error.code)) return generalRefusals.changed_meanwhile();
  if (isOutage(error)) {
    log.warn({ code: error.code, route }, 'database is unavailable');
    return generalRefusals.unavailable();
  }
  log.error({ err: error, route }, 'request failed');
  return generalRefusals.server_error();
}

export const languageOf = request => new Negotiator(request).language(['en', 'ar']) ?? 'en';

export function sendError(error, request, reply) {
  const refusal = toRefusal(error, request.log, request.routeOptions?.url);
  if (refusal.status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  return reply
    .code(refusal.status)
    .type('application/json')
    .send({ error: describeRefusal(refusal, languageOf(request)) });
}

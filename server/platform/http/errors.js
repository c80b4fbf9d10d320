import { generalRefusals } from '#rules/general-refusals.js';
import { Refusal } from '#rules/refusal.js';
import { describeRefusal } from '#rules/validation.js';

// SQLSTATE classes 08 and 57 are a lost connection and a server that is stopping or starting.
const OUTAGE_CODE = /^(08|57P|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;
const LOST_RACE_CODES = ['23505', '23P01', '40001', '40P01'];
const BY_STATUS = { 404: 'not_found', 413: 'too_large', 429: 'too_fast' };

export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.statusCode < 500) return generalRefusals[BY_STATUS[error.statusCode] ?? 'malformed_request']();
  if (LOST_RACE_CODES.includes(error.code)) return generalRefusals.changed_meanwhile();

  log.error({ err: error }, 'request failed');
  const outage = OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message);
  return outage ? generalRefusals.unavailable() : generalRefusals.server_error();
}

/** The first of our languages that Accept-Language lists. */
export const languageOf = request =>
  /(?:^|,)\s*(ar|en)\b/i.exec(request.headers['accept-language'] ?? '')?.[1].toLowerCase() ?? 'en';

export function sendError(error, request, reply) {
  const refusal = toRefusal(error, request.log.child({ route: request.routeOptions?.url }));
  return reply
    .code(refusal.status)
    .type('application/json')
    .send({ error: describeRefusal(refusal, languageOf(request)) });
}

import pino from 'pino';

/** An error's message and details can quote a row or a request, so only its kind and place are logged. */
const describeError = error => ({
  type: error.constructor?.name,
  code: error.code,
  constraint: error.constraint,
  routine: error.routine,
  frames: error.stack
    ?.split('\n')
    .filter(line => /^ {4}at .*:\d+:\d+\)?$/.test(line))
    .map(line => line.trim()),
});

export const createLog = ({ logLevel }, destination) =>
  pino({ level: logLevel, serializers: { err: describeError } }, destination);

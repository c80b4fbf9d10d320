import pg from 'pg';
import { SECOND } from '#rules/time.js';
import { COLUMN_PARSERS } from './column-parsers.js';

const MAX_PREPARED_STATEMENTS = 500;
const statementNames = new Map();

function nameOf(text) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Prepares each statement once per connection; planning costs more than most of our queries. */
class PreparingClient extends pg.Client {
  query(text, values, callback) {
    const preparable = typeof text === 'string' && values?.length > 0;
    return super.query(preparable ? { text, name: nameOf(text) } : text, values, callback);
  }
}

export function openPostgresPool(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    Client: PreparingClient,
    max: 16,
    connectionTimeoutMillis: 5 * SECOND,
    types: { getTypeParser: (oid, format) => COLUMN_PARSERS[oid] ?? pg.types.getTypeParser(oid, format) },
  });
  // Without listeners, a lost connection would end the process. A query in flight still fails by itself.
  pool.on('error', error => log.warn({ err: error }, 'idle database connection lost'));
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

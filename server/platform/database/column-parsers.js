const BIGINT = 20;
const DATE = 1082;

function parseSafeInteger(text) {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError('A bigint column is too large for a number');
  return value;
}

/** Both drivers read these types alike: integers as numbers, dates as YYYY-MM-DD. */
export const COLUMN_PARSERS = { [BIGINT]: parseSafeInteger, [DATE]: text => text };

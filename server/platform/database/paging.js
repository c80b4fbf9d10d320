import { sql } from 'kysely';
import { generalRefusals } from '#rules/general-refusals.js';

const DATA_EXCEPTION = '22';

const encodeCursor = values => Buffer.from(JSON.stringify(values)).toString('base64url');

function decodeCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (
      values.length === length &&
      values.every(value => ['string', 'number', 'boolean'].includes(typeof value))
    ) {
      return values;
    }
  } catch {
    // Refused below, like any other cursor that we did not write.
  }
  throw generalRefusals.invalid_cursor();
}

/**
 * One page of `query` as `{items, next_cursor}`. `by` names selected columns that order the rows
 * uniquely; with an index on them, every page costs the same.
 */
export async function readPage(query, { cursor, limit }, { by, order = 'asc' }) {
  let page = by.reduce((sorted, column) => sorted.orderBy(column, order), query).limit(limit + 1);
  if (cursor) {
    const columns = sql.join(by.map(column => sql.ref(column)));
    const values = sql.join(decodeCursor(cursor, by.length));
    page = page.where(sql`(${columns})`, order === 'asc' ? '>' : '<', sql`(${values})`);
  }

  const rows = await page.execute().catch(error => {
    throw cursor && error.code?.startsWith(DATA_EXCEPTION) ? generalRefusals.invalid_cursor() : error;
  });
  const items = rows.slice(0, limit);
  const keys = by.map(column => column.split('.').at(-1));
  return {
    items,
    next_cursor: rows.length > limit ? encodeCursor(keys.map(key => items.at(-1)[key])) : null,
  };
}

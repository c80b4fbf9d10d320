import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { generalRefusals } from '#rules/general-refusals.js';

/** The query's one row, or a 404. Someone else's record and a missing one look the same. */
export const oneOrNotFound = query => query.executeTakeFirstOrThrow(() => generalRefusals.not_found());

/** The row that an earlier request with this `id` made, if any. Other content under the id is a 409. */
export async function findRepeat({ db }, table, content) {
  if (!content.id) return undefined;
  const row = await db.selectFrom(table).selectAll().where('id', '=', content.id).executeTakeFirst();
  const differs = ([column, value]) => !isDeepStrictEqual(row[column], value);
  if (row && Object.entries(content).some(differs)) throw generalRefusals.id_reused();
  return row;
}

/** Inserts `content` and `derived`, unless the same `content` is there already. Gives `{row, created}`. */
export async function insertOnce(context, table, content, derived = {}) {
  const row = await context.db
    .insertInto(table)
    .values({ ...content, ...derived, id: content.id ?? randomUUID() })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ? { row, created: true } : { row: await findRepeat(context, table, content), created: false };
}

/**
 * Runs `work` with a context whose `db` is one transaction. Inside a transaction it joins that one.
 * Use only that context within `work`: the embedded database has a single connection.
 */
export async function transact(context, work) {
  if (context.committed) return work(context);

  const committed = [];
  const result = await context.db.transaction().execute(db => work({ ...context, db, committed }));
  for (const action of committed) action();
  return result;
}

export function afterCommit(context, action) {
  if (context.committed) context.committed.push(action);
  else action();
}

import { readdir, readFile } from 'node:fs/promises';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { StartError } from '../start-error.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

async function getMigrations() {
  const migrationOf = name => ({
    up: async db => sql.raw(await readFile(new URL(name, MIGRATIONS), 'utf8')).execute(db),
  });
  return Object.fromEntries((await readdir(MIGRATIONS)).map(name => [name, migrationOf(name)]));
}

/** Kysely migrates in one transaction under an advisory lock, so servers may start together. */
async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error)
    throw new StartError(`The database could not be prepared: ${error.message || error.code}`, {
      cause: error,
    });
}

export async function openDatabase(pool) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on the PostgreSQL at TEST_DATABASE_URL. */
export async function createTestDatabase() {
  const name = `telepsych_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

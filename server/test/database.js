import { randomUUID } from 'node:crypto';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);

export async function connectTo(url) {
  const client = new pg.Client(url);
  // A query in flight still fails by itself.
  client.on('error', () => {});
  await client.connect();
  return client;
}

/** Runs one statement on a connection of its own, and gives the rows. */
export async function query(url, statement, values) {
  const client = await connectTo(url);
  return (await client.query(statement, values).finally(() => client.end())).rows;
}

/** A new, empty database on the PostgreSQL at TEST_DATABASE_URL. */
export async function createTestDatabase() {
  if (!onPostgres) throw new Error('This test needs TEST_DATABASE_URL.');
  const name = `telepsych_test_${randomUUID().replaceAll('-', '')}`;
  await query(TEST_DATABASE_URL, `create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => query(TEST_DATABASE_URL, `drop database ${name} with (force)`) };
}

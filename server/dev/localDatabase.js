import { userInfo } from 'node:os';
import pg from 'pg';
import { connectClient } from '../src/db/checkDatabase.js';

const DUPLICATE_DATABASE_SQLSTATE = '42P04';

// pg takes its default user from $USER, which containers often leave unset.
export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/trosi_dev`;

/** Returns the address of another database on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceQuery(sql) {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl) {
  try {
    await runMaintenanceQuery(
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE_SQLSTATE) throw error;
  }
}

/**
 * PostgreSQL waits up to 5 s for the database's connections to close. The FORCE option would fail
 * for a role that is no superuser whenever an autovacuum worker is connected.
 */
export async function dropDatabase(databaseUrl) {
  await runMaintenanceQuery(`DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)}`);
}

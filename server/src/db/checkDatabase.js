import pg from 'pg';
import { listMigrationNames, MIGRATIONS_TABLE } from './migrationFiles.js';

const CONNECTION_TIMEOUT_MS = 5_000;
const UNDEFINED_TABLE_SQLSTATE = '42P01';

/** Returns a connected pg.Client, or throws an error that names the address but no password. */
export async function connectClient(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const address = `${client.user}@${client.host}:${client.port}`;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (${error.message || error.code}); start it or set DATABASE_URL.`,
      { cause: error },
    );
  }
  return client;
}

async function listAppliedMigrationNames(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    const { rows } = await client.query(`SELECT name FROM ${MIGRATIONS_TABLE}`);
    return rows.map((row) => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_SQLSTATE) return [];
    throw error;
  } finally {
    await client.end();
  }
}

/** Throws unless the database answers and has every migration. */
export async function assertDatabaseMigrated(databaseUrl) {
  const appliedNames = await listAppliedMigrationNames(databaseUrl);
  const pendingNames = (await listMigrationNames()).filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(
      `The database lacks the migrations ${pendingNames.join(', ')}; run \`npm run migrate\`.`,
    );
  }
}

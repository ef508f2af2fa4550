import { runner } from 'node-pg-migrate';
import { connectClient } from './checkDatabase.js';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './migrationFiles.js';

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: MIGRATIONS_TABLE,
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    await client.end();
  }
}

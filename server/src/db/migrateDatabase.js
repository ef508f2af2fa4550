import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'migrations';

export async function listMigrationNames() {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames.filter((name) => name.endsWith('.sql')).map((name) => path.parse(name).name);
}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATIONS_TABLE,
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}

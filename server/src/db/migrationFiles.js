import { readdir } from 'node:fs/promises';
import path from 'node:path';

export const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');
export const MIGRATIONS_TABLE = 'migrations';

export async function listMigrationNames() {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames.filter((name) => name.endsWith('.sql')).map((name) => path.parse(name).name);
}

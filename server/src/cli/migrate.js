import { cleanEnv, str } from 'envalid';
import { migrateDatabase } from '../db/migrateDatabase.js';

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: str() });

try {
  const names = await migrateDatabase(DATABASE_URL);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'No pending migrations.');
} catch (error) {
  console.error(`migrate failed. ${error.message}`);
  process.exitCode = 1;
}

import { cleanEnv, str } from 'envalid';
import { migrateDatabase } from '../db/migrateDatabase.js';

const { DATABASE_URL } = cleanEnv(process.env, { DATABASE_URL: str() });
const migrationNames = await migrateDatabase(DATABASE_URL);

console.log(
  migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}.` : 'No pending migrations.',
);

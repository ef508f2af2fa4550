import { createServer } from 'node:http';
import { readConfig } from '../config.js';
import { assertDatabaseMigrated } from '../db/checkDatabase.js';
import { createDatabase, createPool } from '../db/database.js';
import { createLogger } from '../logger.js';
import { createRealtimeServer } from '../realtime/realtimeServer.js';
import { parsePhone } from '../users/phoneNumbers.js';

async function runWithContext(operation) {
  const config = readConfig(process.env);
  await assertDatabaseMigrated(config.databaseUrl);
  const logger = createLogger('error');
  const pool = createPool({ databaseUrl: config.databaseUrl, poolSize: 1, logger });
  const database = createDatabase(pool);
  // It accepts no sockets: it only tells the running servers to close this user's.
  const realtime = await createRealtimeServer({ config, logger });
  realtime.attach(createServer());
  try {
    await operation({ config, logger, database, realtime });
  } finally {
    await realtime.close();
    await database.close();
  }
}

/** Calls `command(context, phone)` with the E.164 form of the process's phone number argument. */
export async function runAdminCommand(scriptName, command) {
  try {
    const phone = parsePhone(process.argv.slice(2).join(' '));
    if (!phone) {
      throw new Error(`Expected an Egyptian mobile number: npm run ${scriptName} -- 01XXXXXXXXX`);
    }
    await runWithContext((context) => command(context, phone));
  } catch (error) {
    console.error(`${scriptName} failed. ${error.message}`);
    process.exitCode = 1;
  }
}

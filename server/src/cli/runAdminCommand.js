import { createServer } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { readConfig } from '../config.js';
import { createDatabase, createPool } from '../db/database.js';
import { createLogger } from '../logger.js';
import { createRealtimeServer } from '../realtime/realtimeServer.js';
import { parsePhone } from '../users/phoneNumbers.js';

const CLOSE_TIMEOUT_MS = 3_000;

/** Calls `command(context, phone)` with the E.164 form of the process's argument, then exits. */
export async function runAdminCommand(scriptName, command) {
  const phone = parsePhone(process.argv.slice(2).join(' '));
  if (!phone) {
    console.error(`Expected an Egyptian mobile number: npm run ${scriptName} -- 01XXXXXXXXX`);
    process.exit(1);
  }

  const config = readConfig(process.env);
  const logger = createLogger('error');
  const pool = createPool({ databaseUrl: config.databaseUrl, poolSize: 1, logger });
  const database = createDatabase(pool);
  // It never listens: it only tells the running servers to close this user's sockets.
  const realtime = createRealtimeServer({ config, logger });
  realtime.attach(createServer());
  try {
    await command({ config, logger, database, realtime }, phone);
  } catch (error) {
    console.error(`${scriptName} failed: ${error.message || error.code}`);
    process.exitCode = 1;
  }
  // Closing flushes the disconnect. It never resolves if the adapter's listener is still connecting.
  await Promise.race([realtime.close(), setTimeout(CLOSE_TIMEOUT_MS)]);
  await database.close();
  process.exit();
}

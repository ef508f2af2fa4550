import { vi } from 'vitest';
import { sendTripCommand } from './tripFixtures.js';

/**
 * Sends a driver's `complete`, blocks its transaction between the trip and the earnings, and calls
 * `interrupt` at that point. Resolves to the response, or to the request's network error.
 */
export async function interruptCompletion(server, { driver, trip }, interrupt) {
  const { database } = server.context;
  const findBlockedQuery = () =>
    database.queryRow(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  let outcome;

  await database.runTransaction(async (transaction) => {
    await transaction.queryRows('SELECT FROM driver_profiles WHERE user_id = $1 FOR UPDATE', [
      driver.id,
    ]);
    outcome = sendTripCommand(driver, trip, 'complete').catch((error) => error);
    await vi.waitUntil(findBlockedQuery, { timeout: 15_000 });
    await interrupt();
  });
  return outcome;
}

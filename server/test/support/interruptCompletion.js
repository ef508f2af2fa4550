import { sendTripCommand } from './tripFixtures.js';
import { waitForLockedQuery } from './waitForLockedQuery.js';

/**
 * Sends a driver's `complete`, blocks its transaction between the trip and the earnings, and calls
 * `interrupt` at that point. Resolves to the response, or to the request's network error.
 */
export async function interruptCompletion(server, { driver, trip }, interrupt) {
  const { database } = server.context;
  let outcome;

  await database.runTransaction(async (transaction) => {
    await transaction.queryRows('SELECT FROM driver_profiles WHERE user_id = $1 FOR UPDATE', [
      driver.id,
    ]);
    outcome = sendTripCommand(driver, trip, 'complete').catch((error) => error);
    await waitForLockedQuery(database);
    await interrupt();
  });
  return outcome;
}

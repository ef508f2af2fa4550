import { setTimeout as delay } from 'node:timers/promises';
import { convertToE164 } from '../../src/users/phoneNumbers.js';
import { SIMULATED_DRIVERS } from '../seed/seedData.js';
import { createSimulatedDriver } from './simulatedDriver.js';

const STEP_INTERVAL_MS = 1_000;
const SIMULATED_PHONES = SIMULATED_DRIVERS.map(({ phone }) => convertToE164(phone));

/** Reads the database, since the API shows a driver only the orders within the search radius. */
function findOldestOrder(database) {
  return database.queryRow(
    `SELECT id AS trip_id, json_build_object('lat', pickup_lat, 'lng', pickup_lng) AS pickup,
       EXISTS (
         SELECT FROM users WHERE users.id = ANY(notified_driver_ids) AND phone <> ALL($1)
       ) AS has_human_driver
     FROM trips WHERE status = 'searching' ORDER BY created_at LIMIT 1`,
    [SIMULATED_PHONES],
  );
}

/** @param {import('../apiSession.js').DevServer} server */
export function createSimulation(server) {
  const { database, logger } = server.context;
  const drivers = SIMULATED_DRIVERS.map((login, index) =>
    createSimulatedDriver(server, login, index),
  );
  const loggedMessages = new Set();

  async function runForEachDriver(runAction) {
    for (const driver of drivers) {
      try {
        await runAction(driver);
      } catch (error) {
        // A driver whom an administrator blocked fails alike on every step.
        const message = `Simulated driver ${driver.phone} failed: ${error.message}`;
        if (!loggedMessages.has(message)) logger.warn(message);
        loggedMessages.add(message);
      }
    }
  }

  return {
    runStep: () =>
      runForEachDriver(async (driver) => driver.runStep(await findOldestOrder(database))),
    signOut: () => runForEachDriver((driver) => driver.signOut()),
  };
}

/** Repeats the simulation's step. `stop` resolves once the drivers are signed out. */
export function startSimulation(server) {
  const simulation = createSimulation(server);
  let isRunning = true;

  async function runUntilStopped() {
    while (isRunning) await Promise.all([simulation.runStep(), delay(STEP_INTERVAL_MS)]);
    await simulation.signOut();
  }

  const completion = runUntilStopped();
  return {
    stop() {
      isRunning = false;
      return completion;
    },
  };
}

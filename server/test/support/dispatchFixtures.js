import { runDispatchCycle } from '../../src/dispatch/dispatchJob.js';

/** Sets columns of the settings row, such as `{ max_drivers: 2 }`. */
export async function updateSettings(server, columns) {
  const assignments = Object.keys(columns).map((name, index) => `${name} = $${index + 1}`);
  await server.context.database.queryRows(
    `UPDATE settings SET ${assignments.join(', ')}`,
    Object.values(columns),
  );
}

/** Makes an order and its offers `seconds` older. Drivers stay as recently seen as they were. */
export async function backdateOrder(server, trip, seconds) {
  await server.context.database.runTransaction(async (transaction) => {
    const values = [trip.id, `${seconds} seconds`];
    await transaction.queryRows(
      `UPDATE trips SET created_at = created_at - $2::interval, expires_at = expires_at - $2
       WHERE id = $1`,
      values,
    );
    await transaction.queryRows(
      'SELECT FROM trip_offers WHERE trip_id = $1 ORDER BY driver_id FOR NO KEY UPDATE',
      [trip.id],
    );
    await transaction.queryRows(
      `UPDATE trip_offers SET sent_at = sent_at - $2::interval, expires_at = expires_at - $2
       WHERE trip_id = $1`,
      values,
    );
  });
}

export async function backdateOrders(server, seconds) {
  const trips = await server.context.database.queryRows('SELECT id FROM trips');
  await Promise.all(trips.map((trip) => backdateOrder(server, trip, seconds)));
}

export async function runDispatchCycleAfter(server, seconds) {
  await backdateOrders(server, seconds);
  await runDispatchCycle(server.context);
}

export async function setPositionAge(server, driver, seconds) {
  await server.context.database.queryRows(
    'UPDATE driver_profiles SET last_seen_at = now() - $2::interval WHERE user_id = $1',
    [driver.id, `${seconds} seconds`],
  );
}

/** Goes on duty at `position`, or off duty without one, and returns the pending request. */
export function setAvailability(driver, position) {
  return driver.api
    .put('/drivers/me/availability')
    .send({ available: Boolean(position), ...position });
}

export function reportLocation(driver, position) {
  return driver.api.put('/drivers/me/location').send(position);
}

export async function getDriverStats(driver) {
  const response = await driver.api.get('/drivers/me/stats').expect(200);
  return response.body;
}

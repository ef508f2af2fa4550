import { expect, it } from 'vitest';
import { findEligibleDrivers } from '../../src/dispatch/driverSearchQueries.js';
import { calculateDistanceMeters } from '../../src/map/geometry.js';
import { lockTrip } from '../../src/trips/tripStateQueries.js';
import {
  reportLocation,
  setAvailability,
  setPositionAge,
  updateSettings,
} from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createNearbyDriver,
  createNearbyDrivers,
  createPointNearPickup,
  createTrip,
  listOfferedTripIds,
  orderTrip,
  PICKUP,
} from '../support/tripFixtures.js';
import { createCustomer, createDriver } from '../support/userFixtures.js';

const server = setUpTestServer();

async function orderAndListNotifiedIds() {
  const trip = await orderTrip(await createCustomer(server));
  return trip.notifiedDrivers.map((driver) => driver.id);
}

it('offers a trip to the driver 2 km away and not to the one 8 km away', async () => {
  const nearDriver = await createNearbyDriver(server, 2_000);
  const farDriver = await createNearbyDriver(server, 8_000);

  const trip = await orderTrip(await createCustomer(server));

  expect(await listOfferedTripIds(nearDriver)).toEqual([trip.id]);
  expect(await listOfferedTripIds(farDriver)).toEqual([]);
});

it('applies the radius to within 10 m', async () => {
  const insideDriver = await createNearbyDriver(server, 4_990);
  await createNearbyDriver(server, 5_010);

  expect(await orderAndListNotifiedIds()).toEqual([insideDriver.id]);
});

it('notifies the nearest maxDrivers, nearest first', async () => {
  await updateSettings(server, { max_drivers: 3 });
  const drivers = await createNearbyDrivers(server, 5);

  expect(await orderAndListNotifiedIds()).toEqual(drivers.slice(0, 3).map((driver) => driver.id));
});

it('ranks by distance on the ground, where a degree of longitude is the shorter', async () => {
  const eastPosition = { lat: PICKUP.lat, lng: PICKUP.lng + 0.011 };
  const eastDriver = await createDriver(server, { location: eastPosition });
  await createDriver(server, { location: { lat: PICKUP.lat - 0.01, lng: PICKUP.lng } });

  const trip = await orderTrip(await createCustomer(server));

  expect(trip.notifiedDrivers[0]).toMatchObject({
    id: eastDriver.id,
    distanceMeters: Math.round(calculateDistanceMeters(PICKUP, eastPosition)),
  });
});

it.each([
  { seconds: 119, driverCount: 1 },
  { seconds: 121, driverCount: 0 },
])('finds $driverCount driver last seen $seconds s ago', async ({ seconds, driverCount }) => {
  const trip = await orderTrip(await createCustomer(server));
  await createNearbyDriver(server);

  // now() is constant within a transaction, so the age is exact.
  const drivers = await server.context.database.runTransaction(async (transaction) => {
    await transaction.queryRows('UPDATE driver_profiles SET last_seen_at = now() - $1::interval', [
      `${seconds} seconds`,
    ]);
    return findEligibleDrivers(transaction, await lockTrip(transaction, trip.id), 10);
  });

  expect(drivers).toHaveLength(driverCount);
});

it('notifies a driver who has reported the same position for 10 minutes', async () => {
  const driver = await createNearbyDriver(server, 500);
  await setPositionAge(server, driver, 600);
  await reportLocation(driver, createPointNearPickup(500)).expect(200);

  expect(await orderAndListNotifiedIds()).toEqual([driver.id]);
});

it('does not notify a driver who is off duty', async () => {
  await setAvailability(await createNearbyDriver(server)).expect(200);

  expect(await orderAndListNotifiedIds()).toEqual([]);
});

it.each(['accepted', 'started'])('does not notify a driver whose trip is %s', async (status) => {
  await createTrip(server, status);

  expect(await orderAndListNotifiedIds()).toEqual([]);
});

it('does not notify a blocked driver', async () => {
  await createNearbyDriver(server);
  await server.context.database.queryRows('UPDATE users SET blocked = true');

  expect(await orderAndListNotifiedIds()).toEqual([]);
});

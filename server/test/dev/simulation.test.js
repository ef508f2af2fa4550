import { beforeEach, describe, expect, it } from 'vitest';
import { SIMULATED_DRIVERS } from '../../dev/seed/seedData.js';
import { getRoutePosition } from '../../dev/simulation/routePosition.js';
import { createSimulation, startSimulation } from '../../dev/simulation/simulation.js';
import { runDispatchCycle } from '../../src/dispatch/dispatchJob.js';
import { setUpTestServer } from '../support/testServer.js';
import { createNearbyDriver, getTrip, orderTrip, PICKUP } from '../support/tripFixtures.js';
import { createCustomer, createDriver } from '../support/userFixtures.js';

const server = setUpTestServer();
let simulation;
let customer;

beforeEach(async () => {
  for (const { phone } of SIMULATED_DRIVERS) await createDriver(server, { localPhone: phone });
  customer = await createCustomer(server);
  simulation = createSimulation(server);
});

async function orderSimulatedTrip(fields) {
  const trip = await orderTrip(customer, fields);
  await simulation.runStep();
  await runDispatchCycle(server.context);
  return trip;
}

/** Makes the trip `seconds` older, runs one step, and returns the customer's view of the trip. */
async function advanceTrip(trip, seconds) {
  await server.context.database.queryRows(
    `WITH backdated_offers AS (UPDATE trip_offers SET sent_at = sent_at - $1::interval)
     UPDATE trips SET accepted_at = accepted_at - $1, started_at = started_at - $1`,
    [`${seconds} seconds`],
  );
  await simulation.runStep();
  return getTrip(customer, trip);
}

describe('simulated drivers', () => {
  it.each([
    ['in the city', PICKUP],
    ['in a distant district', { lat: 31.12, lng: 29.78, address: 'العجمي' }],
    ['far from any road', { lat: 31.3, lng: 29.9, address: 'البحر' }],
  ])('complete within a minute an order placed %s', async (_description, pickup) => {
    const trip = await orderSimulatedTrip({ pickup });

    const statuses = [];
    for (const seconds of [12, 20, 28]) statuses.push((await advanceTrip(trip, seconds)).status);

    expect(statuses).toEqual(['accepted', 'started', 'completed']);
  });

  it('pause before accepting', async () => {
    const trip = await advanceTrip(await orderSimulatedTrip(), 1);

    expect(trip.notifiedDrivers).toHaveLength(SIMULATED_DRIVERS.length);
  });

  it('leave a human driver time to accept first', async () => {
    await createNearbyDriver(server);

    const trip = await advanceTrip(await orderSimulatedTrip(), 15);

    expect(trip.status).toBe('searching');
  });

  it('accept an order that a human driver ignores', async () => {
    await createNearbyDriver(server);

    const trip = await advanceTrip(await orderSimulatedTrip(), 26);

    expect(trip.status).toBe('accepted');
  });

  it('approach the pick-up', async () => {
    const acceptedTrip = await advanceTrip(await orderSimulatedTrip(), 12);

    const { driver } = await advanceTrip(acceptedTrip, 10);

    expect(driver.location.distanceMeters).toBeLessThan(
      acceptedTrip.driver.location.distanceMeters / 2,
    );
  });

  it('continue a trip after a restart', async () => {
    const trip = await advanceTrip(await orderSimulatedTrip(), 12);

    await simulation.signOut();
    simulation = createSimulation(server);

    expect(await advanceTrip(trip, 20)).toMatchObject({ status: 'started' });
  });

  it('sign in again after their tokens are revoked', async () => {
    const trip = await advanceTrip(await orderSimulatedTrip(), 12);

    await server.context.database.queryRows(
      `UPDATE users SET session_id = NULL WHERE role = 'driver'`,
    );
    await simulation.runStep();

    expect(await advanceTrip(trip, 20)).toMatchObject({ status: 'started' });
  });

  it('get no orders once the simulation has stopped', async () => {
    const pickup = { ...server.context.cityMap.serviceArea.center, address: 'وسط المدينة' };

    await startSimulation(server).stop();

    expect(await orderTrip(customer, { pickup })).toMatchObject({ notifiedDrivers: [] });
  });
});

describe('getRoutePosition', () => {
  it('follows the route around a corner', () => {
    const coordinates = [
      { lat: 0, lng: 0 },
      { lat: 0.01, lng: 0 },
      { lat: 0.01, lng: 0.01 },
    ];

    const position = getRoutePosition({ coordinates, distanceMeters: 2_224 }, 0.75);

    expect(position).toEqual({ lat: 0.01, lng: expect.closeTo(0.005, 5), heading: 90 });
  });
});

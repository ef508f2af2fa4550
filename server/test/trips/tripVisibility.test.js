import { describe, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createNearbyDriver,
  createPointNearPickup,
  createTrip,
  DROPOFF,
  getTrip,
  PICKUP,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

it("shows a notified driver's phone to the customer while searching", async () => {
  const { trip, driver } = await createTrip(server, 'searching');

  expect(trip.notifiedDrivers).toEqual([
    { id: driver.id, name: driver.name, phone: driver.phone, verified: true, distanceMeters: 500 },
  ]);
});

it('hides the notified drivers once the search ends', async () => {
  const { trip, customer } = await createTrip(server, 'searching');

  const response = await sendTripCommand(customer, trip, 'cancel');

  expect(response.body.notifiedDrivers).toEqual([]);
});

describe.each([
  { status: 'accepted', nextStop: PICKUP },
  { status: 'started', nextStop: DROPOFF },
])('a trip that is $status', ({ status, nextStop }) => {
  it("shows each party the other's phone", async () => {
    const { trip, customer, driver } = await createTrip(server, status);

    expect(trip.driver.phone).toBe(driver.phone);
    expect((await getTrip(driver, trip)).customer.phone).toBe(customer.phone);
  });

  it("shows the driver's position, with the road distance and time to the next stop", async () => {
    const position = createPointNearPickup(500);
    const route = server.context.cityMap.findRoute(position, nextStop);

    const { trip } = await createTrip(server, status);

    expect(trip.driver.location).toMatchObject({
      ...position,
      distanceMeters: route.distanceMeters,
      etaMinutes: route.durationMinutes,
    });
  });
});

it('hides both phones and the position once the trip ends', async () => {
  const { trip, driver } = await createTrip(server, 'completed');
  const expected = { customer: { phone: null }, driver: { phone: null, location: null } };

  expect(trip).toMatchObject(expected);
  expect(await getTrip(driver, trip)).toMatchObject(expected);
});

it('shows no person to a driver who rejects, even after another accepts', async () => {
  const rejectingDriver = await createNearbyDriver(server);
  const { trip, driver } = await createTrip(server, 'searching');
  const firstResponse = await sendTripCommand(rejectingDriver, trip, 'reject');
  await sendTripCommand(driver, trip, 'accept').expect(200);

  const repeatedResponse = await sendTripCommand(rejectingDriver, trip, 'reject');

  const customer = { name: null, phone: null };
  const expected = { customer, driverId: null, driver: null, notifiedDrivers: [] };
  expect(firstResponse.body).toMatchObject(expected);
  expect(repeatedResponse.body).toMatchObject(expected);
});

it('returns 404 not_found to another customer', async () => {
  const { trip } = await createTrip(server, 'accepted');
  const otherCustomer = await createCustomer(server);

  expect(describeError(await otherCustomer.api.get(`/trips/${trip.id}`))).toBe('404 not_found');
});

it('returns 404 not_found to a driver who only has an offer', async () => {
  const { trip, driver } = await createTrip(server, 'searching');

  expect(describeError(await driver.api.get(`/trips/${trip.id}`))).toBe('404 not_found');
});

import { expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { getDriverStats, setAvailability } from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createNearbyDrivers,
  createTrip,
  createTripRequest,
  getTrip,
  listOfferedTripIds,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

function describeErrors(responses) {
  return responses.filter((response) => !response.ok).map(describeError);
}

it('gives a trip to one of ten drivers who accept at once, and already_taken to nine', async () => {
  const drivers = await createNearbyDrivers(server, 10);
  const { trip, customer } = await createTrip(server, 'searching', { driver: drivers[0] });

  const responses = await Promise.all(
    drivers.map((driver) => sendTripCommand(driver, trip, 'accept')),
  );

  expect(describeErrors(responses)).toEqual(Array(9).fill('409 already_taken'));
  const acceptingDriver = drivers[responses.findIndex((response) => response.ok)];
  expect((await getTrip(customer, trip)).driverId).toBe(acceptingDriver.id);
});

it('keeps one trip searching when a driver accepts two at once', async () => {
  const first = await createTrip(server, 'searching');
  const second = await createTrip(server, 'searching', { driver: first.driver });

  const responses = await Promise.all(
    [first, second].map(({ driver, trip }) => sendTripCommand(driver, trip, 'accept')),
  );

  expect(describeErrors(responses)).toEqual(['409 active_trip_exists']);
  const trips = await Promise.all(
    [first, second].map(({ customer, trip }) => getTrip(customer, trip)),
  );
  expect(trips.map((trip) => trip.status).sort()).toEqual(['accepted', 'searching']);
});

it.each([
  ['cancel', 'accept'],
  ['accept', 'cancel'],
])('lets exactly one of a simultaneous %s and %s succeed', async (...commands) => {
  const { trip, customer, driver } = await createTrip(server, 'searching');
  const callerByCommand = { cancel: customer, accept: driver };

  const responses = await Promise.all(
    commands.map((command) => sendTripCommand(callerByCommand[command], trip, command)),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  const { status } = responses.find((response) => response.ok).body;
  expect((await getTrip(customer, trip)).status).toBe(status);
});

it('creates one trip from a double tap on the order button', async () => {
  const customer = await createCustomer(server);
  const tripRequest = await createTripRequest(customer);
  const sendOrder = () => customer.api.post('/trips').send(tripRequest);

  const responses = await Promise.all([sendOrder(), sendOrder()]);

  expect(describeErrors(responses)).toEqual(['409 active_trip_exists']);
});

it('adds the fare once when a trip is completed twice at once', async () => {
  const { trip, driver } = await createTrip(server, 'started');
  const completeTrip = () => sendTripCommand(driver, trip, 'complete').expect(200);

  await Promise.all([completeTrip(), completeTrip()]);

  const stats = await getDriverStats(driver);
  expect(stats).toMatchObject({ totalEarnings: trip.fareEgp, completedTripCount: 1 });
});

it('leaves no offer with drivers who go off duty during an order', async () => {
  const drivers = await createNearbyDrivers(server, 10);
  const customer = await createCustomer(server);
  const tripRequest = await createTripRequest(customer);

  await Promise.all([
    customer.api.post('/trips').send(tripRequest).expect(201),
    ...drivers.map((driver) => setAvailability(driver).expect(200)),
  ]);

  expect((await Promise.all(drivers.map(listOfferedTripIds))).flat()).toEqual([]);
});

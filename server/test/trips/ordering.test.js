import { describe, expect, it } from 'vitest';
import { CANCELLED_ORDER_WINDOW_SEC, MAX_CANCELLED_ORDERS } from '../../src/trips/orderService.js';
import { describeError } from '../support/apiClient.js';
import { backdateOrders, updateSettings } from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createTrip,
  createTripRequest,
  DROPOFF,
  getTrip,
  orderTrip,
  PICKUP,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

it('creates a searching trip with the stops, note and estimated fare', async () => {
  const customer = await createCustomer(server);
  const tripRequest = await createTripRequest(customer, { loadNote: ' غسالة و٣ كراتين ' });

  const response = await customer.api.post('/trips').send(tripRequest).expect(201);

  expect(response.body).toMatchObject({
    status: 'searching',
    pickup: PICKUP,
    dropoff: DROPOFF,
    loadNote: 'غسالة و٣ كراتين',
    fareEgp: tripRequest.expectedFareEgp,
    baseFareEgp: 10,
    perKmEgp: 5,
    distanceSource: 'road',
  });
});

it('stores a blank load note as null', async () => {
  const trip = await orderTrip(await createCustomer(server), { loadNote: '  ' });

  expect(trip.loadNote).toBeNull();
});

it('sets the deadline from orderTimeoutSec', async () => {
  await updateSettings(server, { order_timeout_sec: 90 });

  const trip = await orderTrip(await createCustomer(server));

  expect(Date.parse(trip.expiresAt) - Date.parse(trip.createdAt)).toBe(90_000);
});

describe('a price change', () => {
  it('between estimate and order returns the new fare and creates no trip', async () => {
    const customer = await createCustomer(server);
    const tripRequest = await createTripRequest(customer);
    await updateSettings(server, { base_fare_egp: 13 });

    const response = await customer.api.post('/trips').send(tripRequest);

    expect(describeError(response)).toBe('409 fare_changed');
    expect(response.body.error.details).toEqual({ fareEgp: tripRequest.expectedFareEgp + 3 });
    expect((await customer.api.get('/trips')).body.items).toEqual([]);
  });

  it('after the order leaves the trip unchanged', async () => {
    const { trip, customer } = await createTrip(server, 'searching');

    await updateSettings(server, { base_fare_egp: 50, per_km_egp: 20 });

    expect(await getTrip(customer, trip)).toEqual(trip);
  });
});

it.each(['searching', 'accepted', 'started'])(
  'names the %s trip of a customer who orders again, whatever the fare',
  async (status) => {
    const { trip, customer } = await createTrip(server, status);
    const tripRequest = await createTripRequest(customer, { expectedFareEgp: 1 });

    const response = await customer.api.post('/trips').send(tripRequest);

    expect(describeError(response)).toBe('409 active_trip_exists');
    expect(response.body.error.details).toEqual({ tripId: trip.id });
  },
);

it.each([
  { dropoff: { ...DROPOFF, lat: 24.09, lng: 32.9 }, expected: '422 outside_service_area' },
  { dropoff: PICKUP, expected: '422 same_location' },
])('returns $expected for an unusable drop-off', async ({ dropoff, expected }) => {
  const customer = await createCustomer(server);

  const response = await customer.api
    .post('/trips')
    .send({ pickup: PICKUP, dropoff, expectedFareEgp: 26 });

  expect(describeError(response)).toBe(expected);
});

it('returns 409 profile_incomplete to a customer without a name', async () => {
  const customer = await createCustomer(server, { name: null });

  const response = await customer.api.post('/trips').send(await createTripRequest(customer));

  expect(describeError(response)).toBe('409 profile_incomplete');
});

describe('the cap on order-and-cancel loops', () => {
  async function createCustomerAtLimit() {
    const customer = await createCustomer(server);
    for (let count = 0; count < MAX_CANCELLED_ORDERS; count++) {
      await sendTripCommand(customer, await orderTrip(customer), 'cancel').expect(200);
    }
    return customer;
  }

  it('refuses the next order and says for how long', async () => {
    const customer = await createCustomerAtLimit();
    await backdateOrders(server, 600);

    const response = await customer.api.post('/trips').send(await createTripRequest(customer));

    expect(describeError(response)).toBe('429 rate_limited');
    expect(response.body.error.details.retryAfterSec).toBeCloseTo(
      CANCELLED_ORDER_WINDOW_SEC - 600,
      -2,
    );
  });

  it('allows an order once the window has passed', async () => {
    const customer = await createCustomerAtLimit();

    await backdateOrders(server, CANCELLED_ORDER_WINDOW_SEC);

    expect((await orderTrip(customer)).status).toBe('searching');
  });
});

import { METERS_PER_DEGREE } from '../../src/map/geometry.js';
import { createCustomer, createDriver } from './userFixtures.js';

export const PICKUP = { lat: 31.2156, lng: 29.9453, address: 'ميدان فيكتور عمانويل، سموحة' };
export const DROPOFF = { lat: 31.2009, lng: 29.9187, address: 'شارع أبو قير، الشاطبي' };

/** Returns the point that lies `distanceMeters` due south of PICKUP. */
export function createPointNearPickup(distanceMeters) {
  return { lat: PICKUP.lat - distanceMeters / METERS_PER_DEGREE, lng: PICKUP.lng };
}

export function createNearbyDriver(server, distanceMeters = 500) {
  return createDriver(server, { location: createPointNearPickup(distanceMeters) });
}

/** Inserts available drivers 100 m apart, nearest to PICKUP first. */
export function createNearbyDrivers(server, driverCount) {
  return Promise.all(
    Array.from({ length: driverCount }, (_, index) =>
      createNearbyDriver(server, 100 * (index + 1)),
    ),
  );
}

/** Returns a body for `POST /trips` with the current fare. `fields` replace its defaults. */
export async function createTripRequest(customer, fields = {}) {
  const { pickup = PICKUP, dropoff = DROPOFF } = fields;
  const { body: route } = await customer.api
    .get('/route')
    .query({ from: `${pickup.lat},${pickup.lng}`, to: `${dropoff.lat},${dropoff.lng}` })
    .expect(200);
  return { pickup, dropoff, expectedFareEgp: route.fareEgp, ...fields };
}

/** Orders a trip through the API and returns it. */
export async function orderTrip(customer, fields) {
  const tripRequest = await createTripRequest(customer, fields);
  const response = await customer.api.post('/trips').send(tripRequest).expect(201);
  return response.body;
}

/** Sends `accept`, `reject`, `start`, `complete` or `cancel`, and returns the pending request. */
export function sendTripCommand(user, trip, command, body) {
  return user.api.post(`/trips/${trip.id}/${command}`).send(body);
}

export async function getTrip(user, trip) {
  const response = await user.api.get(`/trips/${trip.id}`).expect(200);
  return response.body;
}

export async function listOfferedTripIds(driver) {
  const response = await driver.api.get('/drivers/me/trip-offers').expect(200);
  return response.body.items.map((tripOffer) => tripOffer.tripId);
}

const DRIVER_COMMANDS_BY_STATUS = {
  searching: [],
  accepted: ['accept'],
  started: ['accept', 'start'],
  completed: ['accept', 'start', 'complete'],
};

/**
 * Takes a trip to `status` through the API. The customer and a nearby driver are created unless
 * given; other options are fields of the order. `trip` is the customer's view.
 *
 * @param {'searching' | 'accepted' | 'started' | 'completed'} status
 * @returns {Promise<{ trip: object, customer: object, driver: object }>}
 */
export async function createTrip(server, status, { customer, driver, ...fields } = {}) {
  customer ??= await createCustomer(server);
  driver ??= await createNearbyDriver(server);
  const trip = await orderTrip(customer, fields);
  for (const command of DRIVER_COMMANDS_BY_STATUS[status]) {
    await sendTripCommand(driver, trip, command).expect(200);
  }
  return { trip: await getTrip(customer, trip), customer, driver };
}

import { beforeAll, beforeEach, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { backdateOrders, reportLocation } from '../support/dispatchFixtures.js';
import { setUpProductionServers } from '../support/productionServers.js';
import { connectSocket } from '../support/socketClient.js';
import {
  createNearbyDriver,
  createNearbyDrivers,
  createPointNearPickup,
  createTrip,
  orderTrip,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createAdmin, createCustomer, createDriver } from '../support/userFixtures.js';

const { startServer } = setUpProductionServers();
let customerServer;
let driverServer;
let customer;
let driver;
let customerClient;
let driverClient;

beforeAll(async () => {
  [customerServer, driverServer] = await Promise.all([startServer(), startServer()]);
});

beforeEach(async () => {
  await driverServer.context.database.queryRows('UPDATE driver_profiles SET available = false');
  await backdateOrders(customerServer, 120);
  customer = await createCustomer(customerServer);
  driver = await createNearbyDriver(driverServer);
  customerClient = await connectSocket(customerServer, customer.token);
  driverClient = await connectSocket(driverServer, driver.token);
});

it('delivers an offer to a driver on the other process', async () => {
  const trip = await orderTrip(customer);

  await expect
    .poll(() => driverClient.getPayloads('trip:offer'))
    .toMatchObject([{ tripId: trip.id }]);
});

it('delivers the acceptance to a customer on the other process', async () => {
  const { trip } = await createTrip(customerServer, 'accepted', { customer, driver });

  await expect.poll(() => customerClient.getPayloads('trip:accepted')).toEqual([trip]);
});

it('relays a position to a customer on the other process', async () => {
  await createTrip(customerServer, 'accepted', { customer, driver });
  const position = createPointNearPickup(200);

  await reportLocation(driver, position).expect(200);

  await expect.poll(() => customerClient.getPayloads('driver:location')).toMatchObject([position]);
});

it('gives a trip to one driver when drivers on both processes accept at once', async () => {
  const drivers = [driver, ...(await createNearbyDrivers(customerServer, 3))];
  const trip = await orderTrip(customer);

  const responses = await Promise.all(
    drivers.map((caller) => sendTripCommand(caller, trip, 'accept')),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
});

it('signs a blocked driver out of the other process', async () => {
  const admin = await createAdmin(customerServer);

  await admin.api.post(`/admin/users/${driver.id}/block`).send({ reason: 'مخالفة' }).expect(200);

  await expect.poll(() => driverClient.socket.connected).toBe(false);
  expect(describeError(await driver.api.get('/me'))).toBe('403 blocked');
});

it("applies a settings change to the other process's next order", async () => {
  const admin = await createAdmin(driverServer);

  await admin.api.patch('/admin/settings').send({ baseFareEgp: 17 }).expect(200);

  expect((await orderTrip(customer)).baseFareEgp).toBe(17);
});

it("delivers an event that exceeds NOTIFY's 8,000 bytes", async () => {
  const admin = await createAdmin(driverServer);
  await admin.api.patch('/admin/settings').send({ maxDrivers: 30 }).expect(200);
  const profile = { name: 'ع'.repeat(60), location: createPointNearPickup(900) };
  await Promise.all(Array.from({ length: 29 }, () => createDriver(driverServer, profile)));
  const trip = await orderTrip(customer, { loadNote: 'ح'.repeat(200) });

  await sendTripCommand(driver, trip, 'reject').expect(200);

  await expect.poll(() => customerClient.getPayloads('trip:status')).toHaveLength(2);
  const [, payload] = customerClient.getPayloads('trip:status');
  expect(Buffer.byteLength(JSON.stringify(payload))).toBeGreaterThan(8_000);
  expect(payload).toEqual({
    ...trip,
    version: trip.version + 1,
    notifiedDrivers: trip.notifiedDrivers.slice(1),
  });
});

it('expires each trip once', async () => {
  const trips = [];
  while (trips.length < 15) trips.push(await orderTrip(await createCustomer(customerServer)));
  const tripIds = trips.map((trip) => trip.id);

  await backdateOrders(customerServer, 120);

  await expect
    .poll(() =>
      driverClient
        .getPayloads('offer:closed')
        .map((payload) => payload.tripId)
        .sort(),
    )
    .toEqual(tripIds.toSorted());
  const storedTrips = await customerServer.context.database.queryRows(
    'SELECT status, version FROM trips WHERE id = ANY ($1) ORDER BY reference_number',
    [tripIds],
  );
  expect(storedTrips).toEqual(
    trips.map(({ version }) => ({ status: 'expired', version: version + 1 })),
  );
});

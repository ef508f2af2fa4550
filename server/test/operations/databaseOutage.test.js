import { once } from 'node:events';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { backdateOrders, getDriverStats } from '../support/dispatchFixtures.js';
import { interruptCompletion } from '../support/interruptCompletion.js';
import { setUpProductionServers } from '../support/productionServers.js';
import { connectSocket } from '../support/socketClient.js';
import {
  createNearbyDriver,
  createTrip,
  getTrip,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createCustomer } from '../support/userFixtures.js';

const { getDatabaseUrl, startServer } = setUpProductionServers();
let proxy;
let server;
let unaffectedServer;

beforeAll(async () => {
  proxy = await startDatabaseProxy(getDatabaseUrl());
  [server, unaffectedServer] = await Promise.all([
    startServer({ DATABASE_URL: proxy.url }),
    startServer(),
  ]);
});

afterEach(() => proxy.open());

afterAll(() => proxy.close());

it('makes clients reconnect after a cut, and exchanges events with other processes again', async () => {
  const driver = await createNearbyDriver(unaffectedServer);
  const driverClient = await connectSocket(unaffectedServer, driver.token);
  const customer = await createCustomer(server);
  const customerClient = await connectSocket(server, customer.token);
  // The handshake's queries have ended by this reply, so the cut itself leaves the socket open.
  await customer.api.get('/trips/active').expect(200);

  proxy.cutConnections();
  await once(customerClient.socket, 'connect');

  await createTrip(server, 'accepted', { customer, driver });
  await expect.poll(() => driverClient.getPayloads('trip:offer')).toHaveLength(1);
  await expect.poll(() => customerClient.getPayloads('trip:accepted')).toHaveLength(1);
});

it('returns 503 for a command whose connection is cut', async () => {
  const fixture = await createTrip(server, 'started');

  const response = await interruptCompletion(server, fixture, proxy.cutConnections);

  expect(describeError(response)).toBe('503 service_unavailable');
});

it('adds the fare once when a completion is repeated after its connection was cut', async () => {
  const { trip, driver } = await createTrip(server, 'started');
  await interruptCompletion(server, { trip, driver }, proxy.cutConnections);

  await sendTripCommand(driver, trip, 'complete').expect(200);

  expect((await getDriverStats(driver)).totalEarnings).toBe(trip.fareEgp);
});

it.each(['/trips/active', '/health'])(
  'returns 503 for %s while the database is unreachable',
  async (path) => {
    const customer = await createCustomer(server);

    await proxy.close();

    expect(describeError(await customer.api.get(path))).toBe('503 service_unavailable');
  },
);

it('returns 503 when the database stops replying', async () => {
  const customer = await createCustomer(server);
  await customer.api.get('/trips/active').expect(200);

  proxy.stall();

  expect(describeError(await customer.api.get('/trips/active'))).toBe('503 service_unavailable');
});

it('applies a deadline that passed during an outage', async () => {
  const { trip, customer } = await createTrip(server, 'searching');
  await unaffectedServer.kill('SIGTERM');
  await proxy.close();
  await backdateOrders(server, 120);

  await proxy.open();

  await expect.poll(() => getTrip(customer, trip)).toHaveProperty('status', 'expired');
});

it('lets a client whose handshake failed during an outage connect by itself', async () => {
  const customer = await createCustomer(server);
  await proxy.close();
  const connection = connectSocket(server, customer.token);
  await expect.poll(server.readLog).toContain('Socket handshake failed');

  await proxy.open();

  expect((await connection).socket.connected).toBe(true);
});

it('exits with 0 on SIGTERM during an outage', async () => {
  await proxy.close();

  expect(await server.kill('SIGTERM')).toBe(0);
});

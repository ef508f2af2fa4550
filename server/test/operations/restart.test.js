import { beforeAll, describe, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { getDriverStats, updateSettings } from '../support/dispatchFixtures.js';
import { interruptCompletion } from '../support/interruptCompletion.js';
import { setUpProductionServers } from '../support/productionServers.js';
import { connectSocket } from '../support/socketClient.js';
import {
  createTrip,
  DROPOFF,
  getTrip,
  orderTrip,
  PICKUP,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createCustomer } from '../support/userFixtures.js';

const { startServer } = setUpProductionServers();
let server;

beforeAll(async () => {
  server = await startServer();
  // Every driver is near PICKUP, so an order from DROPOFF has nobody in its radius.
  await updateSettings(server, { radius_km: 1, order_timeout_sec: 900 });
});

async function restartServer() {
  await server.kill('SIGKILL');
  server = await startServer(server.environment);
}

async function createTripWithoutDrivers() {
  const customer = await createCustomer(server);
  const trip = await orderTrip(customer, { pickup: DROPOFF, dropoff: PICKUP });
  expect(trip.notifiedDrivers).toEqual([]);
  return { customer, trip };
}

describe('after SIGKILL with a trip at each status', () => {
  const fixtures = {};

  beforeAll(async () => {
    fixtures.interrupted = await createTrip(server, 'started');
    for (const status of ['completed', 'started', 'accepted', 'searching']) {
      fixtures[status] = await createTrip(server, status);
    }
    fixtures.withoutDrivers = await createTripWithoutDrivers();
    await interruptCompletion(server, fixtures.interrupted, () => server.kill('SIGKILL'));
    await restartServer();
  });

  it.each([
    { status: 'searching', command: 'accept', nextStatus: 'accepted' },
    { status: 'accepted', command: 'start', nextStatus: 'started' },
    { status: 'started', command: 'complete', nextStatus: 'completed' },
    { status: 'completed', command: 'complete', nextStatus: 'completed' },
  ])(
    'a $status trip continues from its acknowledged state',
    async ({ status, command, nextStatus }) => {
      const { trip, customer, driver } = fixtures[status];
      expect(await getTrip(customer, trip)).toEqual(trip);

      const response = await sendTripCommand(driver, trip, command);

      expect(response.body.status).toBe(nextStatus);
    },
  );

  it('a completion that was in progress can be repeated, and earns once', async () => {
    const { trip, driver } = fixtures.interrupted;

    await sendTripCommand(driver, trip, 'complete').expect(200);

    expect((await getDriverStats(driver)).totalEarnings).toBe(trip.fareEgp);
  });

  it('an order with no available driver can be cancelled', async () => {
    const { trip, customer } = fixtures.withoutDrivers;

    const response = await sendTripCommand(customer, trip, 'cancel');

    expect(response.body.status).toBe('cancelled_by_customer');
  });
});

it('expires an order from before a restart on time, and tells the reconnected customer', async () => {
  const { trip, customer } = await createTripWithoutDrivers();
  const client = await connectSocket(server, customer.token);
  await restartServer();
  await expect.poll(() => client.socket.connected).toBe(true);

  await server.context.database.queryRows('UPDATE trips SET expires_at = now() WHERE id = $1', [
    trip.id,
  ]);

  await expect
    .poll(() => client.getPayloads('trip:status'))
    .toMatchObject([{ id: trip.id, status: 'expired' }]);
});

describe('on SIGTERM', () => {
  it('answers the request in progress, refuses new ones and exits with 0', async () => {
    const stoppingServer = await startServer();
    const fixture = await createTrip(stoppingServer, 'started');
    await connectSocket(stoppingServer, fixture.customer.token);
    const getHealthError = () =>
      createApiClient(stoppingServer)
        .get('/health')
        .catch((error) => error);

    const response = await interruptCompletion(stoppingServer, fixture, async () => {
      stoppingServer.kill('SIGTERM');
      await expect
        .poll(getHealthError)
        .toHaveProperty('message', expect.stringContaining('ECONNREFUSED'));
    });

    expect(response.body.status).toBe('completed');
    expect(await stoppingServer.exitCode).toBe(0);
  });
});

import { once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { publishTrip } from '../../src/trips/tripEvents.js';
import {
  reportLocation,
  runDispatchCycleAfter,
  setAvailability,
} from '../support/dispatchFixtures.js';
import { connectSocket } from '../support/socketClient.js';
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

const server = setUpTestServer();

it('sends trip:offer with the order, a 30 s limit and nothing about the customer', async () => {
  const driver = await createNearbyDriver(server, 700);
  const client = await connectSocket(server, driver.token);

  const { trip } = await createTrip(server, 'searching', { driver, loadNote: 'ثلاجة' });

  await expect
    .poll(() => client.getPayloads('trip:offer'))
    .toEqual([
      {
        tripId: trip.id,
        pickup: PICKUP,
        dropoff: DROPOFF,
        loadNote: 'ثلاجة',
        distanceKm: trip.distanceKm,
        fareEgp: trip.fareEgp,
        pickupDistanceMeters: 700,
        sentAt: trip.createdAt,
        expiresAt: new Date(Date.parse(trip.createdAt) + 30_000).toISOString(),
      },
    ]);
});

describe.each(['customer', 'driver'])('the %s', (role) => {
  it.each([
    { status: 'searching', command: 'accept', eventName: 'trip:accepted' },
    { status: 'accepted', command: 'start', eventName: 'trip:status' },
    { status: 'started', command: 'complete', eventName: 'trip:status' },
    {
      status: 'accepted',
      command: 'cancel',
      eventName: 'trip:cancelled',
      body: { reason: 'no_show' },
    },
  ])(
    'gets $eventName on $command, in their own view',
    async ({ status, command, eventName, body }) => {
      const { trip, ...parties } = await createTrip(server, status);
      const client = await connectSocket(server, parties[role].token);

      await sendTripCommand(parties.driver, trip, command, body).expect(200);

      const view = await getTrip(parties[role], trip);
      await expect.poll(() => client.getPayloads(eventName)).toEqual([view]);
    },
  );
});

describe('the customer of a searching trip', () => {
  async function createTripWithConnectedCustomer() {
    const fixture = await createTrip(server, 'searching');
    return { ...fixture, client: await connectSocket(server, fixture.customer.token) };
  }

  it('gets trip:cancelled on cancelling', async () => {
    const { trip, customer, client } = await createTripWithConnectedCustomer();

    await sendTripCommand(customer, trip, 'cancel').expect(200);

    await expect
      .poll(() => client.getPayloads('trip:cancelled'))
      .toMatchObject([{ status: 'cancelled_by_customer' }]);
  });

  it('gets trip:status on expiry', async () => {
    const { client } = await createTripWithConnectedCustomer();

    await runDispatchCycleAfter(server, 120);

    await expect
      .poll(() => client.getPayloads('trip:status'))
      .toMatchObject([{ status: 'expired' }]);
  });

  it('gets trip:status with a higher version when notifiedDrivers changes', async () => {
    const { trip, driver, client } = await createTripWithConnectedCustomer();

    await sendTripCommand(driver, trip, 'reject').expect(200);

    await expect
      .poll(() => client.getPayloads('trip:status'))
      .toMatchObject([{ version: trip.version + 1, notifiedDrivers: [] }]);
  });

  it('gets no event from a transaction that rolls back', async () => {
    const { trip, driver, client } = await createTripWithConnectedCustomer();
    const failedTransaction = server.context.database.runTransaction(async (transaction) => {
      await publishTrip(server.context, transaction, trip.id);
      throw new Error('Forced rollback');
    });
    await expect(failedTransaction).rejects.toThrow('Forced rollback');

    await sendTripCommand(driver, trip, 'accept').expect(200);

    await expect.poll(() => client.getPayloads('trip:accepted')).toHaveLength(1);
    expect(client.getPayloads('trip:status')).toEqual([]);
  });
});

it.each([
  ['accepted', ({ driver, trip }) => sendTripCommand(driver, trip, 'accept')],
  ['rejected', ({ driver, trip }) => sendTripCommand(driver, trip, 'reject')],
  ['taken', ({ otherDriver, trip }) => sendTripCommand(otherDriver, trip, 'accept')],
  ['cancelled', ({ customer, trip }) => sendTripCommand(customer, trip, 'cancel')],
  ['expired', () => runDispatchCycleAfter(server, 30)],
  ['unavailable', ({ driver }) => setAvailability(driver)],
])('sends offer:closed with the reason %s', async (reason, closeOffer) => {
  const otherDriver = await createNearbyDriver(server);
  const fixture = await createTrip(server, 'searching');
  const client = await connectSocket(server, fixture.driver.token);

  await closeOffer({ ...fixture, otherDriver });

  await expect
    .poll(() => client.getPayloads('offer:closed'))
    .toEqual([{ tripId: fixture.trip.id, reason }]);
});

it("relays a position to the trip's customer, with the minutes by road", async () => {
  const { trip, customer, driver } = await createTrip(server, 'accepted');
  const client = await connectSocket(server, customer.token);
  const position = { ...createPointNearPickup(1_200), heading: 12.5 };

  await reportLocation(driver, position).expect(200);

  const etaMinutes = server.context.cityMap.findRoute(position, PICKUP).durationMinutes;
  await expect
    .poll(() => client.getPayloads('driver:location'))
    .toMatchObject([{ tripId: trip.id, ...position, etaMinutes }]);
});

it('lets a customer whose socket was down through start and completion read the summary', async () => {
  const { trip, customer, driver } = await createTrip(server, 'accepted');
  const { socket } = await connectSocket(server, customer.token);
  socket.disconnect();
  await sendTripCommand(driver, trip, 'start').expect(200);
  await sendTripCommand(driver, trip, 'complete').expect(200);

  await once(socket.connect(), 'connect');

  const summary = await getTrip(customer, trip);
  expect(summary).toMatchObject({ status: 'completed', version: trip.version + 2 });
});

import { describe, expect, it } from 'vitest';
import { runDispatchCycle } from '../../src/dispatch/dispatchJob.js';
import { describeError } from '../support/apiClient.js';
import {
  backdateOrders,
  getDriverStats,
  reportLocation,
  runDispatchCycleAfter,
  setAvailability,
  updateSettings,
} from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createNearbyDriver,
  createPointNearPickup,
  createTrip,
  getTrip,
  listOfferedTripIds,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createDriver } from '../support/userFixtures.js';

const server = setUpTestServer();

async function listNotifiedIds(customer, trip) {
  const { notifiedDrivers } = await getTrip(customer, trip);
  return notifiedDrivers.map((driver) => driver.id);
}

/** Creates a trip with one offer slot, held by `driver`; `nextDriver` is next nearest. */
async function createTripWithOneSlot() {
  await updateSettings(server, { max_drivers: 1 });
  const nextDriver = await createNearbyDriver(server, 2_000);
  return { ...(await createTrip(server, 'searching')), nextDriver };
}

describe('a driver who becomes eligible gets an offer', () => {
  it('after going on duty', async () => {
    const { trip } = await createTrip(server, 'searching');
    const driver = await createDriver(server);
    await setAvailability(driver, createPointNearPickup(900)).expect(200);

    await runDispatchCycle(server.context);

    expect(await listOfferedTripIds(driver)).toEqual([trip.id]);
  });

  it('after driving into the radius', async () => {
    const driver = await createNearbyDriver(server, 6_000);
    const { trip } = await createTrip(server, 'searching', { driver });
    await reportLocation(driver, createPointNearPickup(4_000)).expect(200);

    await runDispatchCycle(server.context);

    expect(await listOfferedTripIds(driver)).toEqual([trip.id]);
  });

  it('after returning to duty', async () => {
    const { trip, driver } = await createTrip(server, 'searching');
    await setAvailability(driver).expect(200);
    await setAvailability(driver, createPointNearPickup(500)).expect(200);

    await runDispatchCycle(server.context);

    expect(await listOfferedTripIds(driver)).toEqual([trip.id]);
  });
});

describe('the next nearest driver', () => {
  it('gets no offer while maxDrivers offers are pending', async () => {
    const { nextDriver } = await createTripWithOneSlot();

    await runDispatchCycleAfter(server, 20);

    expect(await listOfferedTripIds(nextDriver)).toEqual([]);
  });

  it('gets no offer from a maxDrivers that was raised after the order', async () => {
    const { nextDriver } = await createTripWithOneSlot();
    await updateSettings(server, { max_drivers: 10 });

    await runDispatchCycle(server.context);

    expect(await listOfferedTripIds(nextDriver)).toEqual([]);
  });

  it('gets an offer at once after a rejection', async () => {
    const { trip, driver, nextDriver } = await createTripWithOneSlot();

    await sendTripCommand(driver, trip, 'reject').expect(200);

    expect(await listOfferedTripIds(nextDriver)).toEqual([trip.id]);
  });

  it('gets an offer after a miss, ahead of the driver who missed', async () => {
    const { trip, driver, nextDriver } = await createTripWithOneSlot();

    await runDispatchCycleAfter(server, 45);

    expect(await listOfferedTripIds(nextDriver)).toEqual([trip.id]);
    expect(await listOfferedTripIds(driver)).toEqual([]);
  });
});

describe('an offer that timed out', () => {
  it.each(['accept', 'reject'])('refuses %s even before the job closes it', async (command) => {
    const { trip, driver } = await createTrip(server, 'searching');

    await backdateOrders(server, 30);

    expect(describeError(await sendTripCommand(driver, trip, command))).toBe('409 offer_closed');
  });

  it('stays closed during the reopening delay', async () => {
    const { driver } = await createTrip(server, 'searching');

    await runDispatchCycleAfter(server, 40);

    expect(await listOfferedTripIds(driver)).toEqual([]);
  });

  it('reopens after 15 s when nobody new is eligible, and counts once', async () => {
    const { trip, driver } = await createTrip(server, 'searching');
    await runDispatchCycleAfter(server, 30);

    await runDispatchCycleAfter(server, 15);

    await sendTripCommand(driver, trip, 'accept').expect(200);
    const { adherence } = await getDriverStats(driver);
    expect(adherence).toMatchObject({ offersReceived: 1, offersAccepted: 1, offersMissed: 0 });
  });
});

it('never reopens a rejected offer', async () => {
  const { trip, driver } = await createTrip(server, 'searching');
  await sendTripCommand(driver, trip, 'reject').expect(200);

  await runDispatchCycleAfter(server, 60);

  expect(describeError(await sendTripCommand(driver, trip, 'accept'))).toBe('409 offer_closed');
});

it("ends an offer no later than its trip's deadline", async () => {
  await updateSettings(server, { order_timeout_sec: 20 });
  const { trip, driver } = await createTrip(server, 'searching');

  const { body } = await driver.api.get('/drivers/me/trip-offers');

  expect(body.items).toMatchObject([{ expiresAt: trip.expiresAt }]);
});

it("closes a driver's other offers on acceptance", async () => {
  const { trip, driver } = await createTrip(server, 'searching');
  const { trip: otherTrip } = await createTrip(server, 'searching', { driver });
  expect(await listOfferedTripIds(driver)).toEqual([trip.id, otherTrip.id]);

  await sendTripCommand(driver, otherTrip, 'accept').expect(200);

  expect(await listOfferedTripIds(driver)).toEqual([]);
});

describe('notifiedDrivers', () => {
  it('keeps a driver who missed, after the pending ones', async () => {
    const { trip, customer, driver } = await createTrip(server, 'searching');
    const fartherDriver = await createNearbyDriver(server, 3_000);

    await runDispatchCycleAfter(server, 30);

    expect(await listNotifiedIds(customer, trip)).toEqual([fartherDriver.id, driver.id]);
  });

  it('holds at most maxDrivers', async () => {
    const { trip, customer, nextDriver } = await createTripWithOneSlot();

    await runDispatchCycleAfter(server, 30);

    expect(await listNotifiedIds(customer, trip)).toEqual([nextDriver.id]);
  });

  it('drops a driver who rejected', async () => {
    const { trip, customer, driver } = await createTrip(server, 'searching');

    await sendTripCommand(driver, trip, 'reject').expect(200);

    expect(await listNotifiedIds(customer, trip)).toEqual([]);
  });

  it('drops a driver who accepted another trip', async () => {
    const { trip, customer, driver } = await createTrip(server, 'searching');
    await createTrip(server, 'accepted', { driver });

    await runDispatchCycle(server.context);

    expect(await listNotifiedIds(customer, trip)).toEqual([]);
  });

  it('leaves the version unchanged in a cycle that changes nothing', async () => {
    const { trip, customer } = await createTrip(server, 'searching');

    await runDispatchCycle(server.context);

    expect((await getTrip(customer, trip)).version).toBe(trip.version);
  });
});

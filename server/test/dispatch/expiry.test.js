import { describe, expect, it } from 'vitest';
import { DRIVER_UNREACHABLE_SEC, runDispatchCycle } from '../../src/dispatch/dispatchJob.js';
import { describeError } from '../support/apiClient.js';
import { runDispatchCycleAfter, setPositionAge } from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip, getTrip, orderTrip, sendTripCommand } from '../support/tripFixtures.js';

const server = setUpTestServer();

describe('an unaccepted order', () => {
  it.each([
    { seconds: 110, status: 'searching' },
    { seconds: 120, status: 'expired' },
  ])('is $status after $seconds s', async ({ seconds, status }) => {
    const { trip, customer } = await createTrip(server, 'searching');

    await runDispatchCycleAfter(server, seconds);

    expect((await getTrip(customer, trip)).status).toBe(status);
  });

  it('can be retried as a new trip once expired', async () => {
    const { trip, customer } = await createTrip(server, 'searching');
    await runDispatchCycleAfter(server, 120);

    expect((await orderTrip(customer)).id).not.toBe(trip.id);
  });

  it('cannot be accepted once expired', async () => {
    const { trip, driver } = await createTrip(server, 'searching');
    await runDispatchCycleAfter(server, 120);

    expect(describeError(await sendTripCommand(driver, trip, 'accept'))).toBe('409 offer_closed');
  });
});

describe('a trip whose driver is no longer seen', () => {
  async function getTripAfterUnseenSeconds(status, seconds) {
    const { trip, customer, driver } = await createTrip(server, status);
    await setPositionAge(server, driver, seconds);
    await runDispatchCycle(server.context);
    return { trip: await getTrip(customer, trip), customer };
  }

  it('is cancelled after 30 minutes, and the customer can order again', async () => {
    const { trip, customer } = await getTripAfterUnseenSeconds('accepted', DRIVER_UNREACHABLE_SEC);

    expect(trip).toMatchObject({
      status: 'cancelled_by_driver',
      cancelReason: 'driver_unreachable',
    });
    expect((await orderTrip(customer)).status).toBe('searching');
  });

  it('continues after 29 minutes', async () => {
    const { trip } = await getTripAfterUnseenSeconds('accepted', DRIVER_UNREACHABLE_SEC - 60);

    expect(trip.status).toBe('accepted');
  });

  it('continues once started, so that the driver can still complete it', async () => {
    const { trip } = await getTripAfterUnseenSeconds('started', 2 * DRIVER_UNREACHABLE_SEC);

    expect(trip.status).toBe('started');
  });
});

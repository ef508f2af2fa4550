import { describe, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createNearbyDriver,
  createTrip,
  getTrip,
  listOfferedTripIds,
  orderTrip,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

describe("a driver's commands", () => {
  const transitions = [
    { command: 'accept', from: 'searching', to: 'accepted', timestamp: 'acceptedAt' },
    { command: 'start', from: 'accepted', to: 'started', timestamp: 'startedAt' },
    { command: 'complete', from: 'started', to: 'completed', timestamp: 'completedAt' },
    {
      command: 'cancel',
      from: 'accepted',
      to: 'cancelled_by_driver',
      timestamp: 'cancelledAt',
      body: { reason: 'no_show' },
    },
  ];

  it.each(transitions)('$command moves a trip from $from to $to', async (transition) => {
    const { trip, driver } = await createTrip(server, transition.from);

    const response = await sendTripCommand(driver, trip, transition.command, transition.body);

    expect(response.body).toMatchObject({
      status: transition.to,
      driverId: driver.id,
      version: trip.version + 1,
      [transition.timestamp]: expect.any(String),
    });
  });

  it.each(transitions)('a repeated $command changes nothing', async ({ command, from, body }) => {
    const { trip, driver } = await createTrip(server, from);
    const firstResponse = await sendTripCommand(driver, trip, command, body).expect(200);

    const secondResponse = await sendTripCommand(driver, trip, command, body);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it.each(['accept', 'start'])(
    'a late repeat of %s returns the completed trip',
    async (command) => {
      const { trip, driver } = await createTrip(server, 'completed');

      const response = await sendTripCommand(driver, trip, command);

      expect(response.body).toMatchObject({ status: 'completed', version: trip.version });
    },
  );

  it('returns 409 invalid_status for completing before the start', async () => {
    const { trip, driver } = await createTrip(server, 'accepted');

    const response = await sendTripCommand(driver, trip, 'complete');

    expect(describeError(response)).toBe('409 invalid_status');
  });

  it('returns 409 invalid_status for cancelling after the start', async () => {
    const { trip, driver } = await createTrip(server, 'started');

    const response = await sendTripCommand(driver, trip, 'cancel', { reason: 'breakdown' });

    expect(describeError(response)).toBe('409 invalid_status');
  });

  it('requires a reason to cancel', async () => {
    const { trip, driver } = await createTrip(server, 'accepted');

    const response = await sendTripCommand(driver, trip, 'cancel');

    expect(response.body.error.details).toEqual({ fields: ['reason'] });
  });

  it('frees both parties by cancelling', async () => {
    const { trip, customer, driver } = await createTrip(server, 'accepted');
    await sendTripCommand(driver, trip, 'cancel', { reason: 'load_too_large' }).expect(200);

    const nextTrip = await orderTrip(customer);

    expect(await listOfferedTripIds(driver)).toEqual([nextTrip.id]);
  });

  it.each(['accept', 'reject', 'start', 'complete', 'cancel'])(
    'returns 404 not_found for %s from a driver who had no offer',
    async (command) => {
      const { trip } = await createTrip(server, 'accepted');
      const otherDriver = await createNearbyDriver(server);

      const response = await sendTripCommand(otherDriver, trip, command);

      expect(describeError(response)).toBe('404 not_found');
    },
  );
});

describe("a customer's cancellation", () => {
  it('ends a searching trip and withdraws its offers', async () => {
    const { trip, customer, driver } = await createTrip(server, 'searching');

    const response = await sendTripCommand(customer, trip, 'cancel');

    expect(response.body.status).toBe('cancelled_by_customer');
    expect(await listOfferedTripIds(driver)).toEqual([]);
  });

  it('changes nothing when repeated', async () => {
    const { trip, customer } = await createTrip(server, 'searching');
    const firstResponse = await sendTripCommand(customer, trip, 'cancel').expect(200);

    const secondResponse = await sendTripCommand(customer, trip, 'cancel');

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('returns 409 invalid_status after acceptance', async () => {
    const { trip, customer } = await createTrip(server, 'accepted');

    const response = await sendTripCommand(customer, trip, 'cancel');

    expect(describeError(response)).toBe('409 invalid_status');
    expect(await getTrip(customer, trip)).toEqual(trip);
  });

  it("returns 404 not_found for another customer's trip", async () => {
    const { trip } = await createTrip(server, 'searching');

    const response = await sendTripCommand(await createCustomer(server), trip, 'cancel');

    expect(describeError(response)).toBe('404 not_found');
  });
});

import { expect, it } from 'vitest';
import { runDispatchCycleAfter, setPositionAge } from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createNearbyDrivers, createTrip } from '../support/tripFixtures.js';
import { createAdmin, createCustomer, createDriver } from '../support/userFixtures.js';

const server = setUpTestServer();

async function getOverview() {
  const admin = await createAdmin(server);
  const response = await admin.api.get('/admin/overview').expect(200);
  return response.body;
}

async function createEndedTrips() {
  await createTrip(server, 'completed');
  await createTrip(server, 'searching');
  await runDispatchCycleAfter(server, 120);
}

it("counts today's completed and expired trips, and the active ones", async () => {
  await createEndedTrips();
  await server.context.database.queryRows(
    `UPDATE trips SET completed_at = completed_at - interval '2 days',
       cancelled_at = cancelled_at - interval '2 days'`,
  );
  await createEndedTrips();
  await createTrip(server, 'started');
  await createTrip(server, 'searching');

  expect(await getOverview()).toMatchObject({
    todayTripCount: 1,
    todayUnacceptedCount: 1,
    activeTripCount: 2,
  });
});

it('counts pending drivers, and available drivers who were seen within two minutes', async () => {
  const [staleDriver] = await createNearbyDrivers(server, 3);
  await setPositionAge(server, staleDriver, 121);
  await createDriver(server, { verification: 'pending' });

  expect(await getOverview()).toMatchObject({ availableDriverCount: 2, pendingDriverCount: 1 });
});

it('counts deletion requests, with the earliest due date', async () => {
  for (const requestedAt of ['2027-01-05T10:00Z', '2027-01-01T10:00Z']) {
    const customer = await createCustomer(server);
    await server.context.database.queryRows(
      'UPDATE users SET deletion_requested_at = $2 WHERE id = $1',
      [customer.id, requestedAt],
    );
  }

  expect(await getOverview()).toMatchObject({
    deletionRequestCount: 2,
    nextDeletionDueAt: '2027-01-31T10:00:00.000Z',
  });
});

import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { runDispatchCycle } from '../../src/dispatch/dispatchJob.js';
import { getDriverStats } from '../../src/drivers/driverStats.js';
import { createApiClient } from '../support/apiClient.js';
import { backdateOrder, setAvailability, updateSettings } from '../support/dispatchFixtures.js';
import { resetDatabase } from '../support/resetDatabase.js';
import { setUpTestServer } from '../support/testServer.js';
import { createNearbyDrivers, createTripRequest, PICKUP } from '../support/tripFixtures.js';
import { createAdmin } from '../support/userFixtures.js';
import { listViolatedInvariants } from './tripInvariants.js';

const server = setUpTestServer();
const CUSTOMER_COUNT = 3;
const USER_COUNT = 7;
const REASON = { reason: 'سبب' };

async function switchRole({ user }) {
  const { body } = await user.api.get('/me');
  return user.api.patch('/me').send({ role: body.role === 'driver' ? 'customer' : 'driver' });
}

/** Unblocks a user and signs them in again, in their initial role. */
async function restoreUser({ admin, user }) {
  await admin.api.post(`/admin/users/${user.id}/unblock`);
  const { body } = await createApiClient(server)
    .post('/auth/login')
    .send({ phone: user.localPhone, role: user.initialRole, consentVersion: 1 });
  if (body.token) user.api = createApiClient(server, body.token);
  return COMMANDS.startAvailability({ user });
}

async function runCycleAfter(trip, seconds) {
  await backdateOrder(server, trip, seconds);
  await runDispatchCycle(server.context);
}

const COMMANDS = {
  order: ({ customer, tripRequest }) => customer.api.post('/trips').send(tripRequest),
  accept: ({ driver, trip }) => driver.api.post(`/trips/${trip.id}/accept`),
  reject: ({ driver, trip }) => driver.api.post(`/trips/${trip.id}/reject`),
  start: ({ driver, trip }) => driver.api.post(`/trips/${trip.id}/start`),
  complete: ({ driver, trip }) => driver.api.post(`/trips/${trip.id}/complete`),
  cancelAsDriver: ({ driver, trip }) => driver.api.post(`/trips/${trip.id}/cancel`).send(REASON),
  cancelAsCustomer: ({ tripCustomer, trip }) => tripCustomer.api.post(`/trips/${trip.id}/cancel`),
  cancelAsAdmin: ({ admin, trip }) => admin.api.post(`/admin/trips/${trip.id}/cancel`).send(REASON),
  dispatch: () => runDispatchCycle(server.context),
  expireOffers: ({ trip }) => runCycleAfter(trip, 45),
  expireTrip: ({ trip }) => runCycleAfter(trip, 120),
  startAvailability: ({ user }) => setAvailability(user, { lat: PICKUP.lat, lng: PICKUP.lng }),
  endAvailability: ({ user }) => setAvailability(user),
  block: ({ admin, user }) => admin.api.post(`/admin/users/${user.id}/block`).send(REASON),
  switchRole,
  restoreUser,
};

// The commands that advance a trip are more frequent, so that trips reach every status.
const commandArbitrary = fc.record({
  name: fc.oneof(
    {
      weight: 2,
      arbitrary: fc.constantFrom('order', 'accept', 'start', 'complete', 'restoreUser'),
    },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(COMMANDS)) },
  ),
  userIndex: fc.nat(999),
  tripIndex: fc.nat(999),
});
const batchArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 14 });

/** Every user is an approved driver, so that each can work in both roles. */
async function createScenario() {
  await resetDatabase(server.context.database);
  await updateSettings(server, { max_drivers: 3, otp_enabled: false });
  const users = await createNearbyDrivers(server, USER_COUNT);
  const tripRequest = await createTripRequest(users[0]);
  for (const [index, user] of users.entries()) {
    user.initialRole = index < CUSTOMER_COUNT ? 'customer' : 'driver';
    await user.api.patch('/me').send({ role: user.initialRole }).expect(200);
  }
  await users[0].api.post('/trips').send(tripRequest).expect(201);
  return { admin: await createAdmin(server), users, tripRequest, successes: [] };
}

/** Sends a batch at once, and records in `scenario.successes` the commands that got a 2xx. */
async function runBatch(scenario, batch) {
  const { database } = server.context;
  const trips = await database.queryRows(
    `SELECT * FROM trips
     ORDER BY coalesce(completed_at, cancelled_at) DESC NULLS FIRST, reference_number LIMIT 3`,
  );
  const accounts = await database.queryRows('SELECT id, role FROM users ORDER BY phone');
  const findUser = (userId) => scenario.users.find((user) => user.id === userId);

  async function runCommand({ name, userIndex, tripIndex }) {
    const user = scenario.users[userIndex % USER_COUNT];
    const selectUser = (role) => {
      const candidates = accounts.filter((account) => account.role === role);
      return findUser(candidates[userIndex % candidates.length]?.id) ?? user;
    };
    const trip = trips[tripIndex % trips.length];
    const driver = findUser(trip.driverId) ?? selectUser('driver');
    const customers = { customer: selectUser('customer'), tripCustomer: findUser(trip.customerId) };

    const response = await COMMANDS[name]({ ...scenario, ...customers, user, driver, trip });
    expect(response?.serverError, `${name} got a 5xx`).not.toBe(true);
    if (response?.ok) scenario.successes.push({ name, driverId: driver.id, tripId: trip.id });
  }

  await Promise.all(batch.map(runCommand));
}

/** Compares a driver's stats with the replies and the push messages that the driver received. */
async function expectStatsToMatchReplies({ successes, tripRequest }, driverId) {
  const countTrips = (items) => new Set(items.map((item) => item.tripId)).size;
  const countSuccesses = (name) =>
    countTrips(
      successes.filter((success) => success.name === name && success.driverId === driverId),
    );

  expect(await getDriverStats(server.context.database, driverId, new Date())).toMatchObject({
    totalEarnings: countSuccesses('complete') * tripRequest.expectedFareEgp,
    completedTripCount: countSuccesses('complete'),
    adherence: {
      offersReceived: countTrips(server.context.pushGateway.getPayloads(driverId)),
      offersAccepted: countSuccesses('accept'),
      offersRejected: countSuccesses('reject'),
    },
  });
}

it('keeps every invariant under concurrent commands', { timeout: 180_000 }, async () => {
  const { database, logger } = server.context;
  const logError = vi.spyOn(logger, 'error');
  const reachedStatuses = new Set();
  const batchesArbitrary = fc.noBias(fc.array(batchArbitrary, { minLength: 14, maxLength: 14 }));

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const scenario = await createScenario();
      for (const batch of batches) {
        await runBatch(scenario, batch);
        expect(await listViolatedInvariants(database)).toEqual([]);
      }
      for (const user of scenario.users) await expectStatsToMatchReplies(scenario, user.id);
      // The dispatch job logs a trip that fails, and continues.
      expect(logError).not.toHaveBeenCalled();

      const trips = await database.queryRows('SELECT status FROM trips');
      trips.forEach((trip) => reachedStatuses.add(trip.status));
    }),
    { seed: 7, numRuns: 8, endOnFailure: true },
  );

  expect([...reachedStatuses]).toEqual(
    expect.arrayContaining(['completed', 'expired', 'cancelled_by_customer', 'cancelled_by_admin']),
  );
});

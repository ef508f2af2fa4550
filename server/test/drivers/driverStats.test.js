import { expect, it } from 'vitest';
import { getDriverStats as queryDriverStats } from '../../src/drivers/driverStats.js';
import { getDriverStats, runDispatchCycleAfter } from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip, sendTripCommand } from '../support/tripFixtures.js';
import { createDriver } from '../support/userFixtures.js';

const server = setUpTestServer();

it('has seven empty days and no adherence rate for a new driver', async () => {
  const stats = await getDriverStats(await createDriver(server));

  expect(stats).toMatchObject({
    totalEarnings: 0,
    lastSevenDays: Array(7).fill({ earningsEgp: 0, tripCount: 0 }),
    adherence: { ratePercent: null, offersReceived: 0 },
  });
});

it('sums the fares of completed trips only', async () => {
  const { trip, driver } = await createTrip(server, 'completed');
  await createTrip(server, 'completed', { driver });
  await createTrip(server, 'started', { driver });

  expect(await getDriverStats(driver)).toMatchObject({
    totalEarnings: 2 * trip.fareEgp,
    completedTripCount: 2,
    today: { earningsEgp: 2 * trip.fareEgp, tripCount: 2 },
  });
});

it('divides accepted offers by all offers for the adherence rate', async () => {
  const { driver } = await createTrip(server, 'completed');
  const { trip: rejectedTrip } = await createTrip(server, 'searching', { driver });
  await sendTripCommand(driver, rejectedTrip, 'reject').expect(200);
  await createTrip(server, 'searching', { driver });
  await runDispatchCycleAfter(server, 120);
  await createTrip(server, 'accepted');

  expect((await getDriverStats(driver)).adherence).toEqual({
    ratePercent: 25,
    offersReceived: 4,
    offersAccepted: 1,
    offersRejected: 1,
    offersMissed: 2,
    offersTakenByOthers: 1,
  });
});

it.each([
  { completedAt: '2027-07-01T21:30Z', date: '2027-07-02' },
  { completedAt: '2027-01-01T21:30Z', date: '2027-01-01' },
  // 30 April has no midnight, and 28 October has 25 hours.
  { completedAt: '2027-04-29T21:59Z', date: '2027-04-29' },
  { completedAt: '2027-04-29T22:00Z', date: '2027-04-30' },
  { completedAt: '2027-10-28T21:59Z', date: '2027-10-28' },
  { completedAt: '2027-10-28T22:00Z', date: '2027-10-29' },
])('counts a trip completed at $completedAt on $date', async ({ completedAt, date }) => {
  const { database } = server.context;
  const { trip, driver } = await createTrip(server, 'completed');
  await database.queryRows('UPDATE trips SET completed_at = $1', [completedAt]);
  const twoDaysLater = new Date(Date.parse(completedAt) + 48 * 3_600_000);

  const { lastSevenDays } = await queryDriverStats(database, driver.id, twoDaysLater);

  const workDays = lastSevenDays.filter((day) => day.tripCount > 0);
  expect(workDays).toEqual([{ date, earningsEgp: trip.fareEgp, tripCount: 1 }]);
});

import { describe, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { reportLocation, setAvailability } from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createNearbyDriver,
  createNearbyDrivers,
  createPointNearPickup,
  createTrip,
  getTrip,
} from '../support/tripFixtures.js';
import { createDriver } from '../support/userFixtures.js';
import { waitForLockedQuery } from '../support/waitForLockedQuery.js';

const server = setUpTestServer();
const POSITION = createPointNearPickup(300);

function getStoredProfile() {
  return server.context.database.queryRow('SELECT * FROM driver_profiles');
}

describe('PUT /drivers/me/availability', () => {
  it('puts an approved driver on duty', async () => {
    const response = await setAvailability(await createDriver(server), POSITION);

    expect(response.body.driverProfile).toMatchObject({
      available: true,
      lastSeenAt: expect.any(String),
    });
  });

  it.each(['none', 'pending', 'rejected'])(
    'returns 409 not_approved when verification is %s',
    async (verification) => {
      const driver = await createDriver(server, { verification });

      expect(describeError(await setAvailability(driver, POSITION))).toBe('409 not_approved');
    },
  );

  it('names a missing coordinate', async () => {
    const response = await setAvailability(await createDriver(server), { lat: POSITION.lat });

    expect(response.body.error.details).toEqual({ fields: ['lng'] });
  });

  it('keeps a driver outside the service area off duty', async () => {
    const response = await setAvailability(await createDriver(server), { lat: 24.09, lng: 32.9 });

    expect(describeError(response)).toBe('422 outside_service_area');
    expect(await getStoredProfile()).toMatchObject({ available: false, lastLat: null });
  });
});

describe('PUT /drivers/me/location', () => {
  it('returns the pending offers, for a driver whose socket lost one', async () => {
    const { trip, driver } = await createTrip(server, 'searching');

    const response = await reportLocation(driver, POSITION);

    expect(response.body.items).toMatchObject([{ tripId: trip.id, fareEgp: trip.fareEgp }]);
  });

  it('stores nothing from a late report after going off duty', async () => {
    const driver = await createNearbyDriver(server);
    await setAvailability(driver).expect(200);
    const profile = await getStoredProfile();

    const response = await reportLocation(driver, POSITION);

    expect(describeError(response)).toBe('409 not_available');
    expect(await getStoredProfile()).toEqual(profile);
  });

  it('stores the position of a driver who went off duty during a trip', async () => {
    const { trip, customer, driver } = await createTrip(server, 'started');
    await setAvailability(driver).expect(200);

    await reportLocation(driver, POSITION).expect(200);

    expect((await getTrip(customer, trip)).driver.location).toMatchObject(POSITION);
  });

  it("answers other drivers while one driver's report waits for a lock", async () => {
    const { database } = server.context;
    const [lockedDriver, otherDriver] = await createNearbyDrivers(server, 2);
    let lockedStatus;

    const otherResponse = await database.runTransaction(async (transaction) => {
      await transaction.queryRows('SELECT FROM driver_profiles WHERE user_id = $1 FOR UPDATE', [
        lockedDriver.id,
      ]);
      lockedStatus = reportLocation(lockedDriver, POSITION).then((response) => response.status);
      await waitForLockedQuery(database);
      return reportLocation(otherDriver, POSITION);
    });

    expect([otherResponse.status, await lockedStatus]).toEqual([200, 200]);
  });

  it.each([
    { lat: 90, lng: 180, heading: 360 },
    { lat: -90, lng: -180, heading: null },
    { lat: Number.MIN_VALUE, lng: Number.MIN_VALUE, heading: Number.MIN_VALUE },
  ])('accepts the extreme position %o during a trip', async (position) => {
    const { driver } = await createTrip(server, 'accepted');

    expect((await reportLocation(driver, position)).status).toBe(200);
  });
});

import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createApiSession } from '../../dev/apiSession.js';
import { TEST_LOGINS } from '../../dev/seed/seedData.js';
import { seedDatabase } from '../../dev/seed/seedDatabase.js';
import { calculateDistanceMeters } from '../../src/map/geometry.js';
import { createApiClient } from '../support/apiClient.js';
import { updateSettings } from '../support/dispatchFixtures.js';
import { startThrowawayServer } from '../support/throwawayServer.js';

let server;

beforeAll(async () => {
  server = await startThrowawayServer();
  await seedDatabase(server);
});
afterAll(() => server.stop());

const queryRows = (sql) => server.context.database.queryRows(sql);

async function fetchAs(loginName, path) {
  const session = await createApiSession(server, TEST_LOGINS[loginName]);
  return session.sendRequest('GET', path);
}

describe('seed data', () => {
  it('lets the customer sign in without a code', async () => {
    const { phone, name } = TEST_LOGINS.customer;

    const response = await createApiClient(server)
      .post('/auth/login')
      .send({ phone, role: 'customer', consentVersion: 1 });

    expect(response.body.user).toMatchObject({ name, role: 'customer' });
  });

  it.each([
    ['approvedDriver', 'approved'],
    ['pendingDriver', 'pending'],
    ['rejectedDriver', 'rejected'],
    ['newDriver', 'none'],
  ])('gives %s the verification %s', async (loginName, expectedVerification) => {
    const { driverProfile } = await fetchAs(loginName, '/me');

    expect(driverProfile.verification).toBe(expectedVerification);
  });

  it('gives the administrator one driver to review', async () => {
    expect(await fetchAs('admin', '/admin/overview')).toMatchObject({ pendingDriverCount: 1 });
  });

  it('sets both support numbers', async () => {
    expect(await fetchAs('customer', '/config')).toMatchObject({
      supportNumber: '+201000000100',
      contractingNumber: '+201000000200',
    });
  });

  it.each(['customer', 'approvedDriver'])('shows promotions to %s', async (loginName) => {
    const { items } = await fetchAs(loginName, '/promotions');

    expect(items).toHaveLength(2);
  });

  it('spreads the trips over the last seven days', async () => {
    const ages = await queryRows(
      'SELECT DISTINCT extract(day FROM now() - created_at) AS days FROM trips ORDER BY days',
    );

    expect(ages.map(({ days }) => days)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it('routes every trip by road', async () => {
    const { items } = await fetchAs('customer', '/trips');

    expect(new Set(items.map((trip) => trip.distanceSource))).toEqual(new Set(['road']));
  });
});

describe('seeding again', () => {
  function readSeededTables() {
    const tableNames = ['users', 'driver_profiles', 'trips', 'promotions', 'settings'];
    return Promise.all(tableNames.map((name) => queryRows(`SELECT * FROM ${name} ORDER BY 1`)));
  }

  it('changes nothing, and keeps later edits', async () => {
    await updateSettings(server, { per_km_egp: 9 });
    const expectedTables = await readSeededTables();

    await seedDatabase(server);

    expect(await readSeededTables()).toEqual(expectedTables);
  });
});

describe('seeding again on another map', () => {
  // In Agami, far from the starter map's centre.
  const center = { lat: 31.12, lng: 29.78 };

  beforeAll(async () => {
    const cityMap = { ...server.context.cityMap, serviceArea: { center } };
    await seedDatabase({ url: server.url, context: { ...server.context, cityMap } });
  });
  afterAll(() => seedDatabase(server));

  it('moves the trips to that map', async () => {
    const pickups = await queryRows('SELECT pickup_lat AS lat, pickup_lng AS lng FROM trips');

    const nearPickups = pickups.filter((pickup) => calculateDistanceMeters(pickup, center) < 1_000);

    expect(nearPickups).toHaveLength(20);
  });

  it('keeps the earnings equal to the fares', async () => {
    expect(await queryRows('SELECT sum(total_earnings_egp) FROM driver_profiles')).toEqual(
      await queryRows(`SELECT sum(fare_egp) FROM trips WHERE status = 'completed'`),
    );
  });
});

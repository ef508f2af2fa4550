import { describe, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createNearbyDriver, createTrip } from '../support/tripFixtures.js';
import { createAdmin, createCustomer, createDriver } from '../support/userFixtures.js';

const server = setUpTestServer();

async function updateProfile(user, changes) {
  return (await user.api.patch('/me').send(changes).expect(200)).body;
}

describe('name and plate', () => {
  it('saves both at profile setup without starting a review', async () => {
    const driver = await createDriver(server, { name: null, plate: null, verification: 'none' });

    expect(await updateProfile(driver, { name: 'سيد علي', plate: 'ق ل 73' })).toMatchObject({
      name: 'سيد علي',
      driverProfile: { plate: 'ق ل 73', verification: 'none' },
    });
  });

  it('removes direction marks and extra white space', async () => {
    const customer = await createCustomer(server);

    const { name } = await updateProfile(customer, { name: ' \u202eسيد \n علي\u200f ' });

    expect(name).toBe('سيد علي');
  });

  it.each([
    ['an invisible name', { name: '\u200f\u200b' }],
    ['a plate from a customer', { plate: 'ق ل 73' }],
  ])('refuses %s', async (_description, changes) => {
    const customer = await createCustomer(server);

    const { body } = await customer.api.patch('/me').send(changes).expect(400);

    expect(body.error.details.fields).toEqual(Object.keys(changes));
  });

  it.each(['name', 'plate'])('returns an approved driver to review on a new %s', async (field) => {
    const driver = await createNearbyDriver(server);

    const { driverProfile } = await updateProfile(driver, { [field]: 'جديد' });

    expect(driverProfile).toMatchObject({ verification: 'pending', available: false });
  });

  it('keeps the approval when the same values are saved again', async () => {
    const driver = await createDriver(server, { name: 'سيد علي', plate: 'ق ل 73' });

    const { driverProfile } = await updateProfile(driver, { name: 'سيد علي ', plate: 'ق ل 73' });

    expect(driverProfile.verification).toBe('approved');
  });

  it('returns a driver to review after a name change made as a customer', async () => {
    const driver = await createDriver(server);
    await updateProfile(driver, { role: 'customer' });

    const { driverProfile } = await updateProfile(driver, { name: 'اسم آخر' });

    expect(driverProfile.verification).toBe('pending');
  });
});

describe('switching role', () => {
  it('makes a customer an unverified driver', async () => {
    const customer = await createCustomer(server);

    expect(await updateProfile(customer, { role: 'driver', plate: 'م ن 15' })).toMatchObject({
      role: 'driver',
      driverProfile: { plate: 'م ن 15', verification: 'none' },
    });
  });

  it('ends availability and keeps the approval', async () => {
    const driver = await createNearbyDriver(server);

    const { driverProfile } = await updateProfile(driver, { role: 'customer' });

    expect(driverProfile).toMatchObject({ verification: 'approved', available: false });
  });

  it.each([
    ['customer', 'searching', 'driver'],
    ['driver', 'started', 'customer'],
  ])('is refused to the %s of a %s trip', async (party, status, role) => {
    const { trip, [party]: user } = await createTrip(server, status);

    const { body } = await user.api.patch('/me').send({ role }).expect(409);

    expect(body.error).toMatchObject({ code: 'active_trip_exists', details: { tripId: trip.id } });
  });

  it('is refused to an administrator', async () => {
    const admin = await createAdmin(server);

    const response = await admin.api.patch('/me').send({ role: 'customer' });

    expect(describeError(response)).toBe('403 forbidden');
  });

  it('never grants the admin role', async () => {
    const customer = await createCustomer(server);

    const response = await customer.api.patch('/me').send({ role: 'admin' });

    expect(describeError(response)).toBe('400 invalid_request');
  });
});

describe('consent', () => {
  it.each([
    ['rises to a newer policy', [3], 3],
    ['never decreases', [3, 2], 3],
    ['is capped at the current policy', [9], 3],
  ])('%s', async (_description, consentVersions, expectedVersion) => {
    await server.context.database.queryRows('UPDATE settings SET policy_version = 3');
    const customer = await createCustomer(server);

    for (const consentVersion of consentVersions) await updateProfile(customer, { consentVersion });

    expect((await customer.api.get('/me')).body.consentVersion).toBe(expectedVersion);
  });
});

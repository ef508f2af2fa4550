import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient, describeError } from '../support/apiClient.js';
import { disableOtp, PHONE, postLogin } from '../support/signInFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createNearbyDriver, createTrip } from '../support/tripFixtures.js';
import { createCustomer, readUser } from '../support/userFixtures.js';

const server = setUpTestServer();

beforeEach(() => disableOtp(server));

describe('the first sign-in with verification off', () => {
  it('creates a customer whose token works', async () => {
    const { token, user } = (await postLogin(server).expect(200)).body;

    expect(user).toMatchObject({ phone: '+201012345678', role: 'customer', name: null });
    expect((await createApiClient(server, token).get('/me')).body).toEqual(user);
  });

  it('gives a driver an unverified profile', async () => {
    const { user } = (await postLogin(server, { role: 'driver' })).body;

    expect(user.driverProfile).toMatchObject({ plate: null, verification: 'none' });
  });

  it('refuses the admin role', async () => {
    expect(describeError(await postLogin(server, { role: 'admin' }))).toBe('400 invalid_request');
  });

  it('creates one user for parallel requests', async () => {
    const responses = await Promise.all(Array.from({ length: 5 }, () => postLogin(server)));

    expect(new Set(responses.map((response) => response.body.user.id)).size).toBe(1);
  });

  it('records the consent with its version and time', async () => {
    await postLogin(server, { consentVersion: 1 });

    expect(await server.context.database.queryRows('SELECT * FROM consents')).toMatchObject([
      { policyVersion: 1, consentedAt: expect.any(Date) },
    ]);
  });
});

describe('a later sign-in', () => {
  it('revokes the earlier token', async () => {
    const customer = await createCustomer(server, { localPhone: PHONE });

    await postLogin(server);

    expect(describeError(await customer.api.get('/me'))).toBe('401 unauthorized');
  });

  it('closes the earlier socket', async () => {
    const customer = await createCustomer(server, { localPhone: PHONE });
    const { socket } = await connectSocket(server, customer.token);

    await postLogin(server);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('switches the role of the same user', async () => {
    const customer = await createCustomer(server, { localPhone: PHONE });

    const { user } = (await postLogin(server, { role: 'driver' })).body;

    expect(user).toMatchObject({ id: customer.id, name: customer.name, role: 'driver' });
  });

  it('ends availability', async () => {
    const driver = await createNearbyDriver(server);

    const { user } = (await postLogin(server, { phone: driver.localPhone, role: 'driver' })).body;

    expect(user.driverProfile).toMatchObject({ verification: 'approved', available: false });
  });

  it.each([
    ['customer', 'driver'],
    ['driver', 'customer'],
  ])('keeps the %s role during a trip', async (tripRole, role) => {
    const parties = await createTrip(server, 'accepted');

    const { user } = (await postLogin(server, { phone: parties[tripRole].localPhone, role })).body;

    expect(user.role).toBe(tripRole);
  });
});

describe('signing out', () => {
  let driver;

  beforeEach(async () => {
    driver = await createNearbyDriver(server);
  });

  it('revokes the token', async () => {
    await driver.api.post('/auth/logout').expect(204);

    expect(describeError(await driver.api.get('/me'))).toBe('401 unauthorized');
  });

  it('closes the socket', async () => {
    const { socket } = await connectSocket(server, driver.token);

    await driver.api.post('/auth/logout');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('ends availability', async () => {
    await driver.api.post('/auth/logout');

    expect((await readUser(server, driver)).driverProfile.available).toBe(false);
  });

  it('deletes the registered device token', async () => {
    const listTokens = () => server.context.database.queryRows('SELECT token FROM device_tokens');
    await driver.api.put('/me/device-token').send({ token: 'device-1', platform: 'android' });
    expect(await listTokens()).toEqual([{ token: 'device-1' }]);

    await driver.api.post('/auth/logout');

    expect(await listTokens()).toEqual([]);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient, describeError } from '../support/apiClient.js';
import { setAvailability } from '../support/dispatchFixtures.js';
import { PHONE, postLogin, requestCode } from '../support/signInFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createPointNearPickup, createTrip, getTrip } from '../support/tripFixtures.js';
import { createAdmin, createDriver, readUser } from '../support/userFixtures.js';

const DEFAULT_SETTINGS = {
  baseFareEgp: 10,
  perKmEgp: 5,
  orderTimeoutSec: 120,
  radiusKm: 5,
  maxDrivers: 10,
  otpEnabled: true,
  supportNumber: null,
  contractingNumber: null,
  policyVersion: 1,
};

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

const patchSettings = (changes) => admin.api.patch('/admin/settings').send(changes);
const getSettings = async () => (await admin.api.get('/admin/settings')).body;

it('starts with verification on and no support numbers', async () => {
  expect(await getSettings()).toEqual(DEFAULT_SETTINGS);
});

it('publishes what the app needs before sign-in at /config', async () => {
  await patchSettings({ supportNumber: '01011112222', contractingNumber: '01233334444' });

  expect((await createApiClient(server).get('/config')).body).toEqual({
    otpEnabled: true,
    policyVersion: 1,
    supportNumber: '+201011112222',
    contractingNumber: '+201233334444',
    serviceArea: server.context.cityMap.serviceArea,
    mapCredit: server.context.cityMap.credit,
  });
});

describe('updating', () => {
  it.each([
    { baseFareEgp: 0 },
    { baseFareEgp: 19.99 },
    { perKmEgp: 4.35 },
    { orderTimeoutSec: 90 },
    { radiusKm: 2.5 },
    { maxDrivers: 3 },
    { otpEnabled: false },
    { policyVersion: 2 },
  ])('changes only %j', async (changes) => {
    await patchSettings(changes).expect(200);

    expect(await getSettings()).toEqual({ ...DEFAULT_SETTINGS, ...changes });
  });

  it('clears one number with null and keeps the other', async () => {
    await patchSettings({ supportNumber: '01011112222', contractingNumber: '01233334444' });

    const { body } = await patchSettings({ supportNumber: null });

    expect(body).toMatchObject({ supportNumber: null, contractingNumber: '+201233334444' });
  });

  it.each(['baseFareEgp', 'perKmEgp'])('refuses a third decimal in %s', async (field) => {
    const { body } = await patchSettings({ [field]: 5.125 }).expect(400);

    expect(body.error.details.fields).toEqual([field]);
  });

  it('refuses a lower policyVersion', async () => {
    await patchSettings({ policyVersion: 3 });

    const { body } = await patchSettings({ policyVersion: 2 }).expect(400);

    expect(body.error.details.fields).toEqual(['policyVersion']);
  });

  it('leaves an existing trip unchanged', async () => {
    const { trip, customer } = await createTrip(server, 'searching');

    await patchSettings({ baseFareEgp: 50, perKmEgp: 20, orderTimeoutSec: 10 }).expect(200);

    expect(await getTrip(customer, trip)).toEqual(trip);
  });
});

describe('the example fare', () => {
  const getExampleFare = (prices) => admin.api.get('/admin/settings/example-fare').query(prices);

  it('is 26 EGP for 3.2 km at a base of 10 and 5 per km', async () => {
    const { body } = await getExampleFare({ baseFareEgp: 10, perKmEgp: 5 });

    expect(body).toEqual({ distanceKm: 3.2, fareEgp: 26 });
  });

  it('refuses a third decimal', async () => {
    const { body } = await getExampleFare({ baseFareEgp: 10, perKmEgp: 5.125 }).expect(400);

    expect(body.error.details.fields).toEqual(['perKmEgp']);
  });
});

describe('switching verification on', () => {
  beforeEach(async () => {
    await patchSettings({ otpEnabled: false });
  });

  async function signInAvailableDriver(code) {
    const { id } = await createDriver(server, { localPhone: PHONE });
    const { token } = (await postLogin(server, { role: 'driver', code })).body;
    const api = createApiClient(server, token);
    await setAvailability({ api }, createPointNearPickup(0)).expect(200);
    return { id, token, api };
  }

  it('revokes a token that was issued without a code', async () => {
    const driver = await signInAvailableDriver();

    await patchSettings({ otpEnabled: true });

    expect(describeError(await driver.api.get('/me'))).toBe('401 unauthorized');
  });

  it('leaves that token revoked when verification is switched off again', async () => {
    const driver = await signInAvailableDriver();
    await patchSettings({ otpEnabled: true });

    await patchSettings({ otpEnabled: false });

    expect(describeError(await driver.api.get('/me'))).toBe('401 unauthorized');
  });

  it('accepts a new token without a code once verification is off again', async () => {
    await patchSettings({ otpEnabled: true });
    await patchSettings({ otpEnabled: false });

    const driver = await signInAvailableDriver();

    expect((await driver.api.get('/me')).status).toBe(200);
  });

  it('deletes the device token of a revoked session', async () => {
    const { id } = await signInAvailableDriver();
    await server.context.pushGateway.registerToken(id, 'device-1', 'android');

    await patchSettings({ otpEnabled: true });

    expect(await server.context.database.queryRows('SELECT token FROM device_tokens')).toEqual([]);
  });

  it('closes the socket of a revoked token', async () => {
    const { socket } = await connectSocket(server, (await signInAvailableDriver()).token);

    await patchSettings({ otpEnabled: true });

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('ends the availability of a driver whose token is revoked', async () => {
    const driver = await signInAvailableDriver();

    await patchSettings({ otpEnabled: true });

    expect((await readUser(server, driver)).driverProfile.available).toBe(false);
  });

  it('keeps a driver who signed in with a code available', async () => {
    const driver = await signInAvailableDriver(await requestCode(server));

    await patchSettings({ otpEnabled: true }).expect(200);

    expect((await driver.api.get('/me')).body.driverProfile.available).toBe(true);
  });

  it('leaves no valid token from concurrent sign-ins without a code', async () => {
    const logins = Array.from({ length: 9 }, (_, index) =>
      postLogin(server, { phone: `0110000000${index}` }),
    );

    const responses = await Promise.all(
      logins.toSpliced(4, 0, patchSettings({ otpEnabled: true })),
    );

    const profileResponses = await Promise.all(
      responses.map(({ body }) => createApiClient(server, body.token).get('/me')),
    );
    expect(profileResponses.map(describeError)).toEqual(Array(10).fill('401 unauthorized'));
  });
});

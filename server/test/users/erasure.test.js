import { beforeEach, describe, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { readAllPages } from '../support/readAllPages.js';
import { disableOtp, postLogin, requestCode } from '../support/signInFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip, getTrip } from '../support/tripFixtures.js';
import { createAdmin, createDriver } from '../support/userFixtures.js';
import { listUploadedFiles, uploadDocuments } from '../verification/documentFixtures.js';

const PROFILE = { name: 'بسطاويسي', plate: 'ظ غ ذ 9137', localPhone: '01555443322' };
const POSITION = { lat: 31.213579, lng: 29.942468 };
const PICKUP = { lat: 31.214681, lng: 29.943579, address: 'منزل العائلة' };
const DROPOFF = { lat: 31.202468, lng: 29.917531, address: 'ورشة النجارة' };
const TEXTS = {
  loadNote: 'ثلاجة قديمة',
  deviceToken: 'personal-device-token',
  rejectReason: 'البطاقة منتهية',
  blockedReason: 'شكوى من الجيران',
};
const PERSONAL_VALUES = [PROFILE, POSITION, PICKUP, DROPOFF, TEXTS].flatMap(Object.values);

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

/** Creates a user who holds every kind of personal data, and completed a trip in each role. */
async function createUserWithHistory() {
  const user = await createDriver(server, { ...PROFILE, verification: 'none' });
  const { loadNote, deviceToken, rejectReason, blockedReason } = TEXTS;
  await uploadDocuments(user);
  await admin.api.post(`/admin/drivers/${user.id}/approve`);
  await user.api.put('/drivers/me/availability').send({ available: true, ...POSITION });
  const asDriver = await createTrip(server, 'completed', { driver: user });

  await user.api.patch('/me').send({ role: 'customer' });
  const order = { customer: user, pickup: PICKUP, dropoff: DROPOFF, loadNote };
  const asCustomer = await createTrip(server, 'completed', order);

  await user.api.put('/me/device-token').send({ token: deviceToken, platform: 'android' });
  await requestCode(server, user.localPhone);
  await admin.api.post(`/admin/drivers/${user.id}/reject`).send({ reason: rejectReason });
  // Set directly, because blocking through the API would already delete the device token.
  await server.context.database.queryRows('UPDATE users SET blocked_reason = $2 WHERE id = $1', [
    user.id,
    blockedReason,
  ]);
  return { user, asDriver, asCustomer };
}

async function eraseUser({ id }) {
  await admin.api.post(`/admin/users/${id}/deletion-request`).expect(200);
  await admin.api.delete(`/admin/users/${id}`).expect(204);
}

/** Returns those of `values` that occur in any column of any table. */
async function findInDatabase(values) {
  const { dump } = await server.context.database.queryRow(
    "SELECT schema_to_xml('public', false, false, '') AS dump",
  );
  return values.filter((value) => dump.includes(value));
}

it('leaves no personal data in any table', async () => {
  const { user, asCustomer } = await createUserWithHistory();
  const values = [...PERSONAL_VALUES, asCustomer.trip.polyline];
  expect(await findInDatabase(values)).toEqual(values);

  await eraseUser(user);

  expect(await findInDatabase(values)).toEqual([]);
});

it("deletes the user's files and no others", async () => {
  const [user, otherDriver] = await Promise.all([createDriver(server), createDriver(server)]);
  await uploadDocuments(otherDriver);
  const otherFiles = await listUploadedFiles(server);
  expect((await uploadDocuments(user)).status).toBe(200);

  await eraseUser(user);

  expect(await listUploadedFiles(server)).toEqual(otherFiles);
});

it('returns 409 invalid_status without a deletion request', async () => {
  const { id } = await createDriver(server);

  expect(describeError(await admin.api.delete(`/admin/users/${id}`))).toBe('409 invalid_status');
});

describe('after erasure', () => {
  let history;

  beforeEach(async () => {
    history = await createUserWithHistory();
    await eraseUser(history.user);
  });

  it("the other driver's history still adds up to the earnings", async () => {
    const { driver, trip } = history.asCustomer;

    expect(await readAllPages(driver.api, '/trips')).toMatchObject([
      { fareEgp: trip.fareEgp, pickup: null, customer: { name: null } },
    ]);
    expect((await driver.api.get('/drivers/me/stats')).body.totalEarnings).toBe(trip.fareEgp);
  });

  it('the other customer keeps the stops and fare of their trip', async () => {
    const { customer, trip } = history.asDriver;

    expect(await getTrip(customer, trip)).toMatchObject({
      pickup: trip.pickup,
      fareEgp: trip.fareEgp,
      driver: { name: null, plate: null },
    });
  });

  it('the number registers as a new user', async () => {
    await disableOtp(server);

    const { user } = (await postLogin(server, { phone: PROFILE.localPhone }).expect(200)).body;

    expect(user.id).not.toBe(history.user.id);
  });

  it('the old token is refused', async () => {
    expect(describeError(await history.user.api.get('/me'))).toBe('401 unauthorized');
  });

  it('the user is not found by id', async () => {
    const response = await admin.api.get(`/admin/users/${history.user.id}`);

    expect(describeError(response)).toBe('404 not_found');
  });

  it('the request leaves the deletion queue', async () => {
    expect(await readAllPages(admin.api, '/admin/deletion-requests')).toEqual([]);
  });
});

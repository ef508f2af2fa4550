import { beforeEach, describe, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { setAvailability } from '../support/dispatchFixtures.js';
import { readAllPages } from '../support/readAllPages.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createPointNearPickup,
  createTrip,
  listOfferedTripIds,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createAdmin, createCustomer, createDriver } from '../support/userFixtures.js';
import { uploadDocuments } from './documentFixtures.js';

const REASON = 'صورة البطاقة غير واضحة';

const server = setUpTestServer();
let admin;
let pendingDriver;

beforeEach(async () => {
  admin = await createAdmin(server);
  pendingDriver = await createDriver(server, { verification: 'pending' });
});

const approveDriver = ({ id }, body) => admin.api.post(`/admin/drivers/${id}/approve`).send(body);
const rejectDriver = ({ id }) =>
  admin.api.post(`/admin/drivers/${id}/reject`).send({ reason: REASON });

async function getDriverProfile({ id }) {
  return (await admin.api.get(`/admin/users/${id}`)).body.driverProfile;
}

describe.each([
  ['approval', approveDriver, { verification: 'approved', rejectReason: null }],
  ['rejection', rejectDriver, { verification: 'rejected', rejectReason: REASON }],
])('%s', (_description, sendDecision, driverProfile) => {
  it('reaches the open app as user:updated', async () => {
    const client = await connectSocket(server, pendingDriver.token);

    await sendDecision(pendingDriver).expect(200);

    await expect.poll(() => client.getPayloads('user:updated')).toMatchObject([{ driverProfile }]);
  });

  it('returns 409 invalid_status before a submission', async () => {
    const driver = await createDriver(server, { verification: 'none' });

    expect(describeError(await sendDecision(driver))).toBe('409 invalid_status');
  });

  it('returns 404 not_found for a customer', async () => {
    expect(describeError(await sendDecision(await createCustomer(server)))).toBe('404 not_found');
  });
});

it('lets a driver go available only after approval', async () => {
  const position = createPointNearPickup(0);
  expect(describeError(await setAvailability(pendingDriver, position))).toBe('409 not_approved');

  await approveDriver(pendingDriver);

  expect((await setAvailability(pendingDriver, position)).status).toBe(200);
});

it('approves the submission that the administrator reviewed', async () => {
  const { submittedAt } = await getDriverProfile(pendingDriver);

  expect((await approveDriver(pendingDriver, { submittedAt })).status).toBe(200);
});

it.each([
  ['new documents', uploadDocuments],
  ['a new name', (driver) => driver.api.patch('/me').send({ name: 'اسم آخر' })],
])('returns 409 submission_changed after %s', async (_description, changeSubmission) => {
  const { submittedAt } = await getDriverProfile(pendingDriver);
  await changeSubmission(pendingDriver);

  const response = await approveDriver(pendingDriver, { submittedAt });

  expect(describeError(response)).toBe('409 submission_changed');
});

it('clears the reason when a rejected driver resubmits', async () => {
  await rejectDriver(pendingDriver);

  const { body } = await uploadDocuments(pendingDriver);

  expect(body.driverProfile).toMatchObject({ verification: 'pending', rejectReason: null });
});

it('lists only pending drivers, oldest first, across pages', async () => {
  const expectedIds = [pendingDriver.id];
  await createDriver(server, { verification: 'approved' });
  while (expectedIds.length < 23) {
    expectedIds.push((await createDriver(server, { verification: 'pending' })).id);
  }
  await server.context.database.queryRows(
    `UPDATE driver_profiles
     SET submitted_at = now() + make_interval(secs => array_position($1, user_id))`,
    [expectedIds],
  );

  const drivers = await readAllPages(admin.api, '/admin/drivers');

  expect(drivers.map((driver) => driver.id)).toEqual(expectedIds);
});

describe('withdrawing an approval', () => {
  it('ends availability and closes the pending trip offers', async () => {
    const { driver } = await createTrip(server, 'searching');

    const { body } = await rejectDriver(driver);

    expect(body.driverProfile.available).toBe(false);
    expect(await listOfferedTripIds(driver)).toEqual([]);
  });

  it('lets a started trip finish', async () => {
    const { driver, trip } = await createTrip(server, 'started');

    await rejectDriver(driver).expect(200);

    expect((await sendTripCommand(driver, trip, 'complete')).body.status).toBe('completed');
  });
});

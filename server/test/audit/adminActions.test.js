import { beforeEach, expect, it } from 'vitest';
import { readAllPages } from '../support/readAllPages.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip } from '../support/tripFixtures.js';
import { createAdmin, createDriver } from '../support/userFixtures.js';
import { uploadDocuments } from '../verification/documentFixtures.js';

const REASON_REQUEST = { reason: 'مخالفة' };

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

const listActions = () => readAllPages(admin.api, '/admin/actions');

async function listActionNames() {
  return (await listActions()).map(({ action }) => action);
}

it('records who acted, on whom and when', async () => {
  const driver = await createDriver(server);

  await admin.api.post(`/admin/users/${driver.id}/block`).send(REASON_REQUEST);

  expect(await listActions()).toMatchObject([
    {
      adminId: admin.id,
      adminName: admin.name,
      targetId: driver.id,
      targetLabel: driver.name,
      createdAt: expect.any(String),
    },
  ]);
});

it('records every action on a user, newest first', async () => {
  const driver = await createDriver(server);
  await uploadDocuments(driver);

  await admin.api.get(`/admin/drivers/${driver.id}/documents/idImage`);
  await admin.api.post(`/admin/drivers/${driver.id}/approve`);
  await admin.api.post(`/admin/drivers/${driver.id}/reject`).send(REASON_REQUEST);
  await admin.api.post(`/admin/users/${driver.id}/block`).send(REASON_REQUEST);
  await admin.api.post(`/admin/users/${driver.id}/unblock`);
  await admin.api.post(`/admin/users/${driver.id}/deletion-request`);
  await admin.api.delete(`/admin/users/${driver.id}/deletion-request`);
  await admin.api.post(`/admin/users/${driver.id}/deletion-request`);
  await admin.api.delete(`/admin/users/${driver.id}`);

  expect(await listActionNames()).toEqual([
    'delete_user',
    'record_deletion_request',
    'dismiss_deletion_request',
    'record_deletion_request',
    'unblock_user',
    'block_user',
    'reject_driver',
    'approve_driver',
    'view_document',
  ]);
});

it('records every action on a promotion', async () => {
  const day = '2027-01-01';
  const fields = { audience: 'driver', title: 'حافز', body: 'نص', validFrom: day, validTo: day };

  const { id } = (await admin.api.post('/admin/promotions').send(fields)).body;
  await admin.api.put(`/admin/promotions/${id}`).send(fields);
  await admin.api.delete(`/admin/promotions/${id}`);

  expect(await listActionNames()).toEqual([
    'delete_promotion',
    'update_promotion',
    'create_promotion',
  ]);
});

it('labels a cancelled trip with its reference number', async () => {
  const { trip } = await createTrip(server, 'accepted');

  await admin.api.post(`/admin/trips/${trip.id}/cancel`).send(REASON_REQUEST);

  expect(await listActions()).toMatchObject([
    { action: 'cancel_trip', targetLabel: trip.referenceNumber },
  ]);
});

it.each([
  ['block_user', (id) => `/admin/users/${id}/block`],
  ['reject_driver', (id) => `/admin/drivers/${id}/reject`],
])('records a repeated %s once', async (action, getPath) => {
  const { id } = await createDriver(server);

  await admin.api.post(getPath(id)).send(REASON_REQUEST).expect(200);
  await admin.api.post(getPath(id)).send(REASON_REQUEST).expect(200);

  expect(await listActionNames()).toEqual([action]);
});

it('records nothing for a refused action', async () => {
  await admin.api.post(`/admin/users/${admin.id}/block`).send(REASON_REQUEST).expect(409);

  expect(await listActions()).toEqual([]);
});

it('lists settings changes across pages', async () => {
  for (let maxDrivers = 1; maxDrivers <= 22; maxDrivers += 1) {
    await admin.api.patch('/admin/settings').send({ maxDrivers });
  }

  expect(await listActionNames()).toEqual(Array(22).fill('update_settings'));
});

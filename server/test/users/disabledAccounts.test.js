import { beforeEach, describe, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { readAllPages } from '../support/readAllPages.js';
import { disableOtp, postLogin, postOtp } from '../support/signInFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createNearbyDriver,
  createTrip,
  getTrip,
  sendTripCommand,
} from '../support/tripFixtures.js';
import { createAdmin, createCustomer, readUser } from '../support/userFixtures.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = setUpTestServer();
let admin;
let customer;

beforeEach(async () => {
  admin = await createAdmin(server);
  customer = await createCustomer(server);
});

const blockUser = ({ id }) => admin.api.post(`/admin/users/${id}/block`).send({ reason: 'إساءة' });
const unblockUser = ({ id }) => admin.api.post(`/admin/users/${id}/unblock`);
const requestDeletion = ({ api }) => api.post('/me/deletion-request');
const recordDeletionRequest = ({ id }) => admin.api.post(`/admin/users/${id}/deletion-request`);
const dismissDeletionRequest = ({ id }) => admin.api.delete(`/admin/users/${id}/deletion-request`);

describe.each([
  ['a block', blockUser, unblockUser, 'blocked'],
  ['a deletion request', requestDeletion, dismissDeletionRequest, 'deletion_requested'],
  [
    'a recorded deletion request',
    recordDeletionRequest,
    dismissDeletionRequest,
    'deletion_requested',
  ],
])('%s', (_description, disableAccount, enableAccount, errorCode) => {
  it(`returns 403 ${errorCode} to the next request`, async () => {
    await disableAccount(customer);

    expect(describeError(await customer.api.get('/me'))).toBe(`403 ${errorCode}`);
  });

  it('refuses a sign-in before asking for a code', async () => {
    await disableAccount(customer);

    const response = await postLogin(server, { phone: customer.localPhone });

    expect(describeError(response)).toBe(`403 ${errorCode}`);
  });

  it('refuses to send a code', async () => {
    await disableAccount(customer);

    expect(describeError(await postOtp(server, customer.localPhone))).toBe(`403 ${errorCode}`);
  });

  it('closes the socket', async () => {
    const { socket } = await connectSocket(server, customer.token);

    await disableAccount(customer);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('refuses a new socket', async () => {
    await disableAccount(customer);

    await expect(connectSocket(server, customer.token)).rejects.toThrow(errorCode);
  });

  it('cancels a searching trip', async () => {
    const { trip } = await createTrip(server, 'searching', { customer });

    await disableAccount(customer);

    expect((await admin.api.get(`/admin/trips/${trip.id}`)).body.status).toMatch(/^cancelled_/);
  });

  it('ends availability', async () => {
    const driver = await createNearbyDriver(server);

    await disableAccount(driver);

    expect((await readUser(server, driver)).driverProfile.available).toBe(false);
  });

  it('allows a new sign-in once it is lifted', async () => {
    await disableOtp(server);
    await disableAccount(customer);

    await enableAccount(customer).expect(200);

    expect((await postLogin(server, { phone: customer.localPhone })).body.user.id).toBe(
      customer.id,
    );
  });

  it('leaves the earlier token revoked once it is lifted', async () => {
    await disableAccount(customer);

    await enableAccount(customer).expect(200);

    expect(describeError(await customer.api.get('/me'))).toBe('401 unauthorized');
  });
});

describe.each([
  ['blocking', blockUser],
  ['recording a deletion request', recordDeletionRequest],
])('%s', (_description, disableAccount) => {
  it('emits user:updated before the socket closes', async () => {
    const client = await connectSocket(server, customer.token);

    const { body: user } = await disableAccount(customer);

    await expect.poll(() => client.getPayloads('user:updated')).toEqual([user]);
  });

  it('returns 409 admin_protected for an administrator', async () => {
    expect(describeError(await disableAccount(admin))).toBe('409 admin_protected');
  });
});

describe('blocking a party to a trip', () => {
  it('cancels the started trip of a driver', async () => {
    const { trip, driver } = await createTrip(server, 'started', { customer });

    await blockUser(driver);

    expect(await getTrip(customer, trip)).toMatchObject({
      status: 'cancelled_by_admin',
      cancelReason: 'account_blocked',
    });
  });

  it('lets the driver complete the started trip of a customer', async () => {
    const { trip, driver } = await createTrip(server, 'started', { customer });

    await blockUser(customer);

    expect((await sendTripCommand(driver, trip, 'complete')).body.status).toBe('completed');
  });
});

describe('deletion requests', () => {
  it.each(['customer', 'driver'])('are refused to the %s of an accepted trip', async (party) => {
    const parties = await createTrip(server, 'accepted');

    expect(describeError(await requestDeletion(parties[party]))).toBe('409 active_trip_exists');
  });

  it('are due after 30 days', async () => {
    const { body: user } = await recordDeletionRequest(customer);

    const durationMs = Date.parse(user.deletionDueAt) - Date.parse(user.deletionRequestedAt);
    expect(Math.round(durationMs / DAY_MS)).toBe(30);
  });

  it('keep their deadline when recorded again', async () => {
    const { body: user } = await recordDeletionRequest(customer);

    expect((await recordDeletionRequest(customer)).body.deletionDueAt).toBe(user.deletionDueAt);
  });

  it('are listed oldest first, across pages', async () => {
    const newestFirst = await server.context.database.queryRows(
      `INSERT INTO users (phone, role, deletion_requested_at)
       SELECT '+2015000000' || hours, 'customer', now() - make_interval(hours => hours)
       FROM generate_series(10, 34) AS hours RETURNING id`,
    );

    const users = await readAllPages(admin.api, '/admin/deletion-requests');

    expect(users).toMatchObject(newestFirst.toReversed());
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip, listOfferedTripIds, orderTrip } from '../support/tripFixtures.js';
import { createAdmin } from '../support/userFixtures.js';

const server = setUpTestServer();
const REASON = 'الكابتن لا يرد';
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

function cancelAsAdmin(trip) {
  return admin.api.post(`/admin/trips/${trip.id}/cancel`).send({ reason: REASON });
}

describe('GET /admin/trips', () => {
  let completed;
  let accepted;

  beforeEach(async () => {
    completed = await createTrip(server, 'completed');
    accepted = await createTrip(server, 'accepted');
  });

  async function searchTripIds(query) {
    const response = await admin.api.get('/admin/trips').query(query).expect(200);
    return response.body.items.map((trip) => trip.id);
  }

  it('lists every trip, newest first', async () => {
    expect(await searchTripIds({})).toEqual([accepted.trip.id, completed.trip.id]);
  });

  it('filters by active status', async () => {
    expect(await searchTripIds({ status: 'active' })).toEqual([accepted.trip.id]);
  });

  it.each(['customer', 'driver'])('filters by the id of the %s', async (role) => {
    expect(await searchTripIds({ userId: completed[role].id })).toEqual([completed.trip.id]);
  });

  it('filters by reference number', async () => {
    const { id, referenceNumber } = completed.trip;

    expect(await searchTripIds({ referenceNumber })).toEqual([id]);
  });

  it('requires every filter to match', async () => {
    expect(await searchTripIds({ status: 'active', userId: completed.customer.id })).toEqual([]);
  });
});

it('shows both phones and when the driver was last seen', async () => {
  const { trip, customer, driver } = await createTrip(server, 'started');

  const response = await admin.api.get(`/admin/trips/${trip.id}`);

  expect(response.body).toMatchObject({
    customer: { phone: customer.phone },
    driver: { phone: driver.phone, location: { seenAt: expect.any(String) } },
  });
});

describe('POST /admin/trips/{id}/cancel', () => {
  it.each(['searching', 'accepted', 'started'])(
    'frees both parties of a %s trip',
    async (status) => {
      const { trip, customer, driver } = await createTrip(server, status);

      await cancelAsAdmin(trip).expect(200);

      const nextTrip = await orderTrip(customer);
      expect(await listOfferedTripIds(driver)).toEqual([nextTrip.id]);
    },
  );

  it.each(['customer', 'driver'])('tells the %s the reason', async (role) => {
    const fixture = await createTrip(server, 'started');
    const client = await connectSocket(server, fixture[role].token);

    await cancelAsAdmin(fixture.trip).expect(200);

    await expect
      .poll(() => client.getPayloads('trip:cancelled'))
      .toMatchObject([{ status: 'cancelled_by_admin', cancelReason: REASON }]);
  });

  it('is recorded once, however often it is repeated', async () => {
    const { trip } = await createTrip(server, 'accepted');

    await cancelAsAdmin(trip).expect(200);
    await cancelAsAdmin(trip).expect(200);

    const actions = await server.context.database.queryRows('SELECT * FROM admin_actions');
    expect(actions).toMatchObject([
      { adminId: admin.id, action: 'cancel_trip', targetId: trip.id },
    ]);
  });

  it('returns 409 invalid_status for a completed trip', async () => {
    const { trip } = await createTrip(server, 'completed');

    expect(describeError(await cancelAsAdmin(trip))).toBe('409 invalid_status');
  });
});

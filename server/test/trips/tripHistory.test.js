import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/http/pagination.js';
import { runDispatchCycleAfter } from '../support/dispatchFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createTrip, DROPOFF, orderTrip } from '../support/tripFixtures.js';
import { createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

async function createExpiredTrip(customer, fields) {
  const trip = await orderTrip(customer, fields);
  await runDispatchCycleAfter(server, 120);
  return trip;
}

describe('GET /trips', () => {
  it.each(['customer', 'driver'])(
    'lists only the trips of the %s, without phones',
    async (role) => {
      const ownTrip = await createTrip(server, 'completed');
      await createTrip(server, 'completed');

      const { body } = await ownTrip[role].api.get('/trips');

      expect(body.items).toMatchObject([
        { id: ownTrip.trip.id, polyline: null, customer: { phone: null }, driver: { phone: null } },
      ]);
    },
  );

  it('pages through every trip, newest first', async () => {
    const customer = await createCustomer(server);
    const expectedIds = [];
    while (expectedIds.length < PAGE_SIZE + 2) {
      expectedIds.unshift((await createExpiredTrip(customer)).id);
    }

    const { body: firstPage } = await customer.api.get('/trips');
    const { body: lastPage } = await customer.api
      .get('/trips')
      .query({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items].map((trip) => trip.id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('GET /trips/active', () => {
  it.each([
    { role: 'customer', status: 'searching' },
    { role: 'customer', status: 'started' },
    { role: 'driver', status: 'accepted' },
  ])('returns the $status trip of the $role', async ({ role, status }) => {
    const fixture = await createTrip(server, status);

    const { body } = await fixture[role].api.get('/trips/active');

    expect(body.trip).toMatchObject({ id: fixture.trip.id, status });
  });

  it('returns null once the trip has ended', async () => {
    const { customer } = await createTrip(server, 'completed');

    expect((await customer.api.get('/trips/active')).body).toEqual({ trip: null });
  });
});

it('lists the five latest distinct destinations', async () => {
  const customer = await createCustomer(server);
  for (const address of ['بحري', 'سموحة', 'المنشية', 'فلمنج', 'جليم', 'المنشية', 'كرموز']) {
    await createExpiredTrip(customer, { dropoff: { ...DROPOFF, address } });
  }

  const { body } = await customer.api.get('/trips/recent-destinations');

  const addresses = body.items.map((stop) => stop.address);
  expect(addresses).toEqual(['كرموز', 'المنشية', 'جليم', 'فلمنج', 'سموحة']);
});

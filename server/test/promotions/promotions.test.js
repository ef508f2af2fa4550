import { beforeEach, describe, expect, it } from 'vitest';
import { listCurrentPromotions } from '../../src/promotions/promotionQueries.js';
import { describeError } from '../support/apiClient.js';
import { readAllPages } from '../support/readAllPages.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdmin, createCustomer, createDriver } from '../support/userFixtures.js';

const PROMOTION = {
  audience: 'customer',
  title: 'عرض رمضان',
  body: 'خصم على أول مشوار',
  validFrom: '2020-01-01',
  validTo: '2999-12-31',
};

const server = setUpTestServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

function postPromotion(fields) {
  return admin.api.post('/admin/promotions').send({ ...PROMOTION, ...fields });
}

async function createPromotion(fields) {
  return (await postPromotion(fields).expect(201)).body;
}

describe('editing', () => {
  it('creates a promotion with trimmed text', async () => {
    const promotion = await createPromotion({ title: ' عرض رمضان\n' });

    expect(promotion).toEqual({ ...PROMOTION, id: expect.any(String) });
  });

  it('replaces a promotion', async () => {
    const { id } = await createPromotion();
    const replacement = { ...PROMOTION, audience: 'driver', title: 'حافز', validTo: '2020-01-01' };

    await admin.api.put(`/admin/promotions/${id}`).send(replacement).expect(200);

    expect(await readAllPages(admin.api, '/admin/promotions')).toEqual([{ ...replacement, id }]);
  });

  it('deletes a promotion', async () => {
    const { id } = await createPromotion();

    await admin.api.delete(`/admin/promotions/${id}`).expect(204);

    expect(await readAllPages(admin.api, '/admin/promotions')).toEqual([]);
  });

  it('returns 404 not_found when replacing a deleted promotion', async () => {
    const { id } = await createPromotion();
    await admin.api.delete(`/admin/promotions/${id}`);

    const response = await admin.api.put(`/admin/promotions/${id}`).send(PROMOTION);

    expect(describeError(response)).toBe('404 not_found');
  });

  it.each([
    ['an end before the start', { validTo: '2019-12-31' }, 'validTo'],
    ['a day that does not exist', { validFrom: '2027-02-29' }, 'validFrom'],
  ])('refuses %s', async (_description, fields, expectedField) => {
    const { body } = await postPromotion(fields).expect(400);

    expect(body.error.details.fields).toEqual([expectedField]);
  });
});

describe('listing', () => {
  it('shows each role only its own promotions', async () => {
    const customerPromotion = await createPromotion({ audience: 'customer' });
    const driverPromotion = await createPromotion({ audience: 'driver' });
    const [customer, driver] = await Promise.all([createCustomer(server), createDriver(server)]);

    expect(await readAllPages(customer.api, '/promotions')).toEqual([customerPromotion]);
    expect(await readAllPages(driver.api, '/promotions')).toEqual([driverPromotion]);
  });

  it('hides past and future promotions from customers', async () => {
    await createPromotion({ validTo: '2020-01-31' });
    await createPromotion({ validFrom: '2999-01-01' });
    const customer = await createCustomer(server);

    expect(await readAllPages(customer.api, '/promotions')).toEqual([]);
  });

  it.each([
    ['2027-01-02', '2027-01-01T21:59:59Z', 0],
    ['2027-01-02', '2027-01-01T22:00:00Z', 1],
    ['2027-07-02', '2027-07-01T21:00:00Z', 1],
    ['2027-07-02', '2027-07-02T20:59:59Z', 1],
    ['2027-07-02', '2027-07-02T21:00:00Z', 0],
  ])('lists a promotion for the Cairo day %s at %s %i times', async (day, now, expectedCount) => {
    await createPromotion({ validFrom: day, validTo: day });

    const filter = { audience: 'customer', now: new Date(now) };
    const { items } = await listCurrentPromotions(server.context.database, filter);

    expect(items).toHaveLength(expectedCount);
  });

  it('pages through all promotions, newest first', async () => {
    const promotions = [];
    for (let index = 0; index < 23; index += 1) promotions.unshift(await createPromotion());

    expect(await readAllPages(admin.api, '/admin/promotions')).toEqual(promotions);
  });
});

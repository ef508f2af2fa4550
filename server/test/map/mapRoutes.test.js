import { beforeEach, describe, expect, it } from 'vitest';
import { calculateFare } from '../../src/trips/fare.js';
import { describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCustomer } from '../support/userFixtures.js';

const SMOUHA = '31.2156,29.9453';
const MISR_STATION = '31.1925,29.9063';
const CAIRO = '30.0444,31.2357';

const server = setUpTestServer();
let api;

beforeEach(async () => {
  ({ api } = await createCustomer(server));
});

describe('GET /route', () => {
  it('prices the road distance at the current settings', async () => {
    const { body } = await api.get('/route').query({ from: SMOUHA, to: MISR_STATION }).expect(200);

    expect(body).toMatchObject({
      distanceSource: 'road',
      fareEgp: calculateFare({ baseFareEgp: 10, perKmEgp: 5 }, body.distanceKm),
    });
  });

  it('returns 422 same_location when both points coincide', async () => {
    const response = await api.get('/route').query({ from: SMOUHA, to: SMOUHA });

    expect(describeError(response)).toBe('422 same_location');
  });

  it('returns 422 outside_service_area for a point in another city', async () => {
    const response = await api.get('/route').query({ from: SMOUHA, to: CAIRO });

    expect(describeError(response)).toBe('422 outside_service_area');
  });
});

describe('GET /places', () => {
  it('finds a place by a spelling variant of its name', async () => {
    const { body } = await api.get('/places').query({ q: 'محطه مصر', near: SMOUHA }).expect(200);

    expect(body.items[0].name).toBe('محطة مصر');
  });

  it('returns no items for an empty query', async () => {
    const { body } = await api.get('/places').query({ q: '' }).expect(200);

    expect(body.items).toEqual([]);
  });
});

describe('GET /places/reverse', () => {
  it('names the quarter of the point', async () => {
    const { body } = await api.get('/places/reverse').query({ coordinates: SMOUHA }).expect(200);

    expect(body.address).toContain('سموحة');
  });

  it('returns 422 outside_service_area for a point in another city', async () => {
    const response = await api.get('/places/reverse').query({ coordinates: CAIRO });

    expect(describeError(response)).toBe('422 outside_service_area');
  });
});

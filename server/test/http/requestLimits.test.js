import { expect, it } from 'vitest';
import { createApiClient, describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createCustomer } from '../support/userFixtures.js';

const LIMIT = 3;

const server = setUpTestServer({
  USER_REQUESTS_PER_MINUTE: String(LIMIT),
  ADDRESS_REQUESTS_PER_MINUTE: String(LIMIT),
  TRUST_PROXY: '1',
});

/** Sends the allowed number of requests, and returns the response to one more. */
async function exceedLimit(sendRequest) {
  for (let count = 0; count < LIMIT; count++) await sendRequest().expect(200);
  return sendRequest();
}

function getConfigFrom(address) {
  return createApiClient(server).get('/config').set('X-Forwarded-For', address);
}

it('returns 429 with Retry-After to a user above the limit', async () => {
  const customer = await createCustomer(server);

  const response = await exceedLimit(() => customer.api.get('/trips'));

  expect(describeError(response)).toBe('429 rate_limited');
  expect(response.headers['retry-after']).toBe(String(response.body.error.details.retryAfterSec));
});

it('serves another user at the same address', async () => {
  const [customer, otherCustomer] = [await createCustomer(server), await createCustomer(server)];
  await exceedLimit(() => customer.api.get('/trips'));

  expect((await otherCustomer.api.get('/trips')).status).toBe(200);
});

it('limits public requests by the address that the proxy reports', async () => {
  const response = await exceedLimit(() => getConfigFrom('192.0.2.1'));

  expect(describeError(response)).toBe('429 rate_limited');
  expect((await getConfigFrom('192.0.2.2')).status).toBe(200);
});

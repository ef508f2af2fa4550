import { expect, it } from 'vitest';
import { HOURLY_OTP_REQUESTS_PER_ADDRESS } from '../../src/auth/authRoutes.js';
import { describeError } from '../support/apiClient.js';
import { postOtp } from '../support/signInFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

it('returns 429 rate_limited to an address that exceeds its hourly code requests', async () => {
  for (let index = 0; index < HOURLY_OTP_REQUESTS_PER_ADDRESS; index += 1) await postOtp(server);

  const response = await postOtp(server, '01112345678');

  expect(describeError(response)).toBe('429 rate_limited');
  expect(response.body.error.details.retryAfterSec).toBeGreaterThan(0);
});

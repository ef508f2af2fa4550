import { describe, expect, it, vi } from 'vitest';
import { requireLocalRequest } from '../../dev/localRequests.js';
import { createApiClient, describeError } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('GET /dev/latest-otp', () => {
  it('gives the preview the latest code', async () => {
    const api = createApiClient(server);
    await api.post('/auth/otp').send({ phone: '01012345678' }).expect(200);

    const response = await api.get('/dev/latest-otp').set('Origin', 'http://localhost:8082');

    expect(response.body).toEqual({
      phone: '+201012345678',
      code: server.context.otpSender.getLatestCode('+201012345678'),
    });
  });

  it.each([
    ['Origin', 'http://localhost.invalid'],
    ['Host', 'other-site.invalid'],
  ])('refuses a request whose %s is %s', async (header, value) => {
    const response = await createApiClient(server).get('/dev/latest-otp').set(header, value);

    expect(describeError(response)).toBe('403 forbidden');
  });
});

describe('requireLocalRequest', () => {
  it('refuses another machine', () => {
    const request = { headers: { host: 'localhost:3000' }, socket: { remoteAddress: '192.0.2.1' } };

    expect(() => requireLocalRequest(request, {}, vi.fn())).toThrow(
      expect.objectContaining({ code: 'forbidden' }),
    );
  });
});

import { expect, it } from 'vitest';
import { describeError } from '../support/apiClient.js';
import {
  advanceOtpClock,
  createWrongCode,
  disableOtp,
  PHONE,
  postLogin,
  requestCode,
} from '../support/signInFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdmin, createCustomer } from '../support/userFixtures.js';

const server = setUpTestServer();

function postWrongCodes(code, attemptCount) {
  const postWrongCode = () => postLogin(server, { code: createWrongCode(code) });
  return Promise.all(Array.from({ length: attemptCount }, postWrongCode));
}

it('returns 401 otp_required without a code on a fresh database', async () => {
  expect(describeError(await postLogin(server))).toBe('401 otp_required');
});

it('signs in with the code that was sent', async () => {
  const code = await requestCode(server);

  const { body } = await postLogin(server, { code }).expect(200);

  expect(body.user.phone).toBe('+201012345678');
});

it('creates no user until the code is verified', async () => {
  await postWrongCodes(await requestCode(server), 1);

  expect(await server.context.database.queryRows('SELECT id FROM users')).toEqual([]);
});

it('keeps the existing session after a wrong code', async () => {
  const customer = await createCustomer(server, { localPhone: PHONE });

  await postWrongCodes(await requestCode(server), 1);

  expect((await customer.api.get('/me')).status).toBe(200);
});

it('counts the attempts down and voids the code on the fifth wrong one', async () => {
  const wrongCode = createWrongCode(await requestCode(server));

  const errors = [];
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    errors.push((await postLogin(server, { code: wrongCode })).body.error);
  }

  expect(errors).toMatchObject([
    { code: 'otp_invalid', details: { attemptsLeft: 4 } },
    { code: 'otp_invalid', details: { attemptsLeft: 3 } },
    { code: 'otp_invalid', details: { attemptsLeft: 2 } },
    { code: 'otp_invalid', details: { attemptsLeft: 1 } },
    { code: 'otp_voided' },
  ]);
});

it('accepts the right code on the fifth attempt', async () => {
  const code = await requestCode(server);
  await postWrongCodes(code, 4);

  expect((await postLogin(server, { code })).status).toBe(200);
});

it('refuses the right code once it is voided', async () => {
  const code = await requestCode(server);
  await postWrongCodes(code, 5);

  expect(describeError(await postLogin(server, { code }))).toBe('401 otp_voided');
});

it('counts parallel wrong attempts one by one', async () => {
  const responses = await postWrongCodes(await requestCode(server), 12);

  expect(responses.map(describeError).sort()).toEqual([
    ...Array(4).fill('401 otp_invalid'),
    ...Array(8).fill('401 otp_voided'),
  ]);
});

it('accepts a resent code after the earlier one was voided', async () => {
  await postWrongCodes(await requestCode(server), 5);
  await advanceOtpClock(server, 60);

  const code = await requestCode(server);

  expect((await postLogin(server, { code })).status).toBe(200);
});

it('accepts a code once, even in parallel', async () => {
  const code = await requestCode(server);

  const responses = await Promise.all([postLogin(server, { code }), postLogin(server, { code })]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
});

it('accepts a code that is nine minutes old', async () => {
  const code = await requestCode(server);
  await advanceOtpClock(server, 9 * 60);

  expect((await postLogin(server, { code })).status).toBe(200);
});

it('returns 401 otp_expired after ten minutes', async () => {
  const code = await requestCode(server);
  await advanceOtpClock(server, 10 * 60);

  expect(describeError(await postLogin(server, { code }))).toBe('401 otp_expired');
});

it('refuses the code of another phone', async () => {
  const code = await requestCode(server, '01112345678');

  expect(describeError(await postLogin(server, { code }))).toBe('401 otp_expired');
});

it('stores a hash instead of the code', async () => {
  const code = await requestCode(server);

  const { codeHash } = await server.context.database.queryRow('SELECT code_hash FROM otp_codes');

  expect(codeHash).toHaveLength(32);
  expect(codeHash.includes(code)).toBe(false);
});

it('requires a code from an administrator while verification is off', async () => {
  await disableOtp(server);
  await createAdmin(server, { localPhone: PHONE });

  expect(describeError(await postLogin(server))).toBe('401 otp_required');
});

it('keeps the admin role whatever role the sign-in names', async () => {
  await createAdmin(server, { localPhone: PHONE });

  const { body } = await postLogin(server, { role: 'driver', code: await requestCode(server) });

  expect(body.user).toMatchObject({ role: 'admin', driverProfile: null });
});

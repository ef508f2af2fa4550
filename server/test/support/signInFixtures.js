import { convertToE164 } from '../../src/users/phoneNumbers.js';
import { createApiClient } from './apiClient.js';

export const PHONE = '01012345678';

export function postOtp(server, phone = PHONE) {
  return createApiClient(server).post('/auth/otp').send({ phone });
}

export function postLogin(server, fields) {
  return createApiClient(server)
    .post('/auth/login')
    .send({ phone: PHONE, role: 'customer', consentVersion: 1, ...fields });
}

/** Requests a code and returns it as the fake sender received it. */
export async function requestCode(server, phone = PHONE) {
  await postOtp(server, phone).expect(200);
  return server.context.otpSender.getLatestCode(convertToE164(phone));
}

export function createWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

export async function disableOtp(server) {
  await server.context.database.queryRows('UPDATE settings SET otp_enabled = false');
}

/** Moves every recorded send and code `seconds` into the past. */
export async function advanceOtpClock(server, seconds) {
  await server.context.database.queryRows(
    `WITH codes AS (UPDATE otp_codes SET expires_at = expires_at - make_interval(secs => $1))
     UPDATE otp_sends SET requested_at = requested_at - make_interval(secs => $1)`,
    [seconds],
  );
}

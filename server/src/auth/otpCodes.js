import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../http/apiError.js';

export const OTP_LIFETIME_MINUTES = 10;
const OTP_LENGTH = 6;
const MAX_ATTEMPTS = 5;

/** Keyed, because a plain hash of six digits is reversed by trying them all. */
function hashOtpCode({ sessionSecret }, phone, code) {
  return createHmac('sha256', sessionSecret).update(`otp:${phone}:${code}`).digest();
}

export function generateOtpCode() {
  return String(randomInt(10 ** OTP_LENGTH)).padStart(OTP_LENGTH, '0');
}

/** Makes `code` valid for `phone`, replacing the earlier code of the same `channel`. */
export async function storeOtpCode(config, queryable, { phone, code, channel }) {
  await queryable.queryRows(
    `INSERT INTO otp_codes (phone, channel, code_hash, attempts_left, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))
     ON CONFLICT (phone, channel) DO UPDATE SET code_hash = excluded.code_hash,
       attempts_left = excluded.attempts_left, expires_at = excluded.expires_at`,
    [phone, channel, hashOtpCode(config, phone, code), MAX_ATTEMPTS, OTP_LIFETIME_MINUTES],
  );
}

export async function deleteOtpCodes(queryable, phone) {
  await queryable.queryRows('DELETE FROM otp_codes WHERE phone = $1', [phone]);
}

export async function deleteExpiredOtpCodes(queryable) {
  await queryable.queryRows('DELETE FROM otp_codes WHERE expires_at <= now()');
}

/**
 * Consumes the codes of `phone` when `code` matches one, and one attempt otherwise. The error is
 * returned instead of thrown, because the transaction must commit the failed attempt.
 *
 * @returns {Promise<ApiError | undefined>}
 */
export async function redeemOtpCode(config, transaction, { phone, code }) {
  const unexpiredCodes = await transaction.queryRows(
    `SELECT code_hash, attempts_left FROM otp_codes
     WHERE phone = $1 AND expires_at > now() FOR UPDATE`,
    [phone],
  );
  if (unexpiredCodes.length === 0) return new ApiError('otp_expired');

  const codeHash = hashOtpCode(config, phone, code);
  const isMatch = (stored) => stored.attemptsLeft > 0 && timingSafeEqual(stored.codeHash, codeHash);
  if (unexpiredCodes.some(isMatch)) {
    await deleteOtpCodes(transaction, phone);
    return undefined;
  }

  await transaction.queryRows(
    `UPDATE otp_codes SET attempts_left = attempts_left - 1
     WHERE phone = $1 AND expires_at > now() AND attempts_left > 0`,
    [phone],
  );
  const attemptsLeft = Math.max(...unexpiredCodes.map((stored) => stored.attemptsLeft)) - 1;
  return attemptsLeft > 0
    ? new ApiError('otp_invalid', { details: { attemptsLeft } })
    : new ApiError('otp_voided');
}

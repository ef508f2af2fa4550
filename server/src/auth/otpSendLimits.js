import { ApiError } from '../http/apiError.js';

export const RESEND_INTERVAL_SEC = 60;
// The app's countdown may end slightly before the server's.
const RESEND_TOLERANCE_SEC = 2;

const HOURLY_LIMIT = { windowSec: 60 * 60, maxSendCount: 5 };
const DAILY_LIMIT = { windowSec: 24 * 60 * 60, maxSendCount: 10 };

function assertResendIntervalElapsed(latestSend) {
  if (latestSend && latestSend.ageSec < RESEND_INTERVAL_SEC - RESEND_TOLERANCE_SEC) {
    const retryAfterSec = Math.ceil(RESEND_INTERVAL_SEC - latestSend.ageSec);
    throw new ApiError('otp_resend_too_soon', { details: { retryAfterSec } });
  }
}

/** @param {{ ageSec: number }[]} sends Newest first. */
function assertWithinSendLimits(sends) {
  const delaysSec = [HOURLY_LIMIT, DAILY_LIMIT]
    .filter(({ maxSendCount }) => sends.length >= maxSendCount)
    .map(({ windowSec, maxSendCount }) => windowSec - sends[maxSendCount - 1].ageSec);
  const retryAfterSec = Math.ceil(Math.max(0, ...delaysSec));
  if (retryAfterSec > 0) throw new ApiError('rate_limited', { details: { retryAfterSec } });
}

/**
 * Records a send to `phone` and returns its id, or throws when a limit forbids it. The transaction
 * must hold the lock of lockAccountByPhone.
 */
export async function reserveOtpSend(transaction, phone) {
  const sends = await transaction.queryRows(
    `SELECT failed, greatest(0, extract(epoch FROM now() - requested_at)) AS age_sec
     FROM otp_sends WHERE phone = $1 ORDER BY requested_at DESC`,
    [phone],
  );
  assertResendIntervalElapsed(sends[0]);
  // Failed sends are exempt, so that a WhatsApp outage does not lock a number out for a day.
  assertWithinSendLimits(sends.filter((send) => !send.failed));

  const { id } = await transaction.queryRow(
    'INSERT INTO otp_sends (phone) VALUES ($1) RETURNING id',
    [phone],
  );
  return id;
}

export async function markOtpSendFailed(queryable, sendId) {
  await queryable.queryRows('UPDATE otp_sends SET failed = true WHERE id = $1', [sendId]);
}

export async function deleteOtpSends(queryable, phone) {
  await queryable.queryRows('DELETE FROM otp_sends WHERE phone = $1', [phone]);
}

export async function deleteExpiredOtpSends(queryable) {
  await queryable.queryRows(
    'DELETE FROM otp_sends WHERE requested_at < now() - make_interval(secs => $1)',
    [DAILY_LIMIT.windowSec],
  );
}

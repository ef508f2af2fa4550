import { ApiError } from '../http/apiError.js';
import { lockAccountByPhone } from '../users/accountQueries.js';
import { assertAccountEnabled } from './authentication.js';
import { deleteExpiredOtpCodes, generateOtpCode, storeOtpCode } from './otpCodes.js';
import {
  deleteExpiredOtpSends,
  markOtpSendFailed,
  RESEND_INTERVAL_SEC,
  reserveOtpSend,
} from './otpSendLimits.js';

/** Sends a code to an E.164 `phone`. No database connection is held while the sender runs. */
export async function sendOtp({ config, database, logger, otpSender }, phone) {
  const sendId = await database.runTransaction(async (transaction) => {
    const account = await lockAccountByPhone(transaction, phone);
    if (account) assertAccountEnabled(account);
    return reserveOtpSend(transaction, phone);
  });
  await deleteExpiredOtpCodes(database);
  await deleteExpiredOtpSends(database);

  const code = generateOtpCode();
  try {
    await otpSender.send(phone, code);
  } catch (error) {
    logger.error({ err: error }, 'OTP send failed');
    await markOtpSendFailed(database, sendId);
    throw new ApiError('otp_send_failed', { details: { retryAfterSec: RESEND_INTERVAL_SEC } });
  }
  // Stored only now, so that a failed send leaves the earlier code valid.
  await storeOtpCode(config, database, { phone, code, channel: 'whatsapp' });
  return { resendAfterSec: RESEND_INTERVAL_SEC };
}

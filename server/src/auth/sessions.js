import { endAvailability } from '../trips/tripParticipation.js';

/** Returns the id that the new token must carry. The transaction must hold the user's row lock. */
export async function startSession(transaction, userId, { isOtpVerified }) {
  const { sessionId } = await transaction.queryRow(
    `UPDATE users SET session_id = gen_random_uuid(), session_otp_verified = $2,
       session_generation = (SELECT session_generation FROM settings)
     WHERE id = $1 RETURNING session_id`,
    [userId, isOtpVerified],
  );
  return sessionId;
}

/**
 * Revokes the user's token and ends what depends on that device: availability, the push token and
 * the sockets. The transaction must hold the user's row lock.
 */
export async function endSession(context, transaction, userId) {
  await endAvailability(context, transaction, userId);
  await transaction.queryRows('DELETE FROM device_tokens WHERE user_id = $1', [userId]);
  const signedOutUser = await transaction.queryRow(
    'UPDATE users SET session_id = NULL WHERE id = $1 AND session_id IS NOT NULL RETURNING id',
    [userId],
  );
  if (signedOutUser) transaction.afterCommit(() => context.realtime.disconnectUser(userId));
}

import { endAvailabilityOfDrivers } from '../trips/tripParticipation.js';

/**
 * Ends every session that started without a code. The transaction must hold the settings lock,
 * which blocks new sign-ins.
 */
export async function revokeUnverifiedSessions(context, transaction) {
  await transaction.queryRows('UPDATE settings SET session_generation = session_generation + 1');
  const drivers = await transaction.queryRows(
    `SELECT id FROM users JOIN driver_profiles ON user_id = id
     WHERE available AND NOT session_otp_verified ORDER BY id FOR NO KEY UPDATE OF users`,
  );
  const driverIds = drivers.map((driver) => driver.id);
  await endAvailabilityOfDrivers(context, transaction, driverIds);
  await transaction.queryRows(
    'DELETE FROM device_tokens USING users WHERE user_id = users.id AND NOT session_otp_verified',
  );
  transaction.afterCommit(context.realtime.disconnectUnverifiedUsers);
}

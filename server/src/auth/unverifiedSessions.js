import { endAvailability } from '../trips/tripParticipation.js';

// Keeps each statement well under the query timeout, however many users are signed in.
const REVOCATION_BATCH_SIZE = 5_000;

async function revokeSessionBatch(transaction) {
  const users = await transaction.queryRows(
    `WITH revoked AS (
       UPDATE users SET session_id = NULL WHERE id IN (
         SELECT id FROM users WHERE session_id IS NOT NULL AND NOT session_otp_verified LIMIT $1
       ) RETURNING id
     ), deleted_device_tokens AS (
       DELETE FROM device_tokens USING revoked WHERE user_id = revoked.id
     )
     SELECT id FROM revoked`,
    [REVOCATION_BATCH_SIZE],
  );
  return users.map((user) => user.id);
}

/**
 * Revokes every token that was issued without a code. The transaction must hold the settings lock,
 * which keeps new sign-ins out.
 */
export async function revokeUnverifiedSessions({ realtime }, transaction) {
  for (;;) {
    const userIds = await revokeSessionBatch(transaction);
    if (userIds.length === 0) return;
    // Given a list of ids, Socket.IO disconnects them all with one message between processes.
    transaction.afterCommit(() => realtime.disconnectUser(userIds));
  }
}

/** Uses one transaction per driver, because locking several drivers' trip offers could deadlock. */
export async function endAvailabilityOfSignedOutDrivers(context) {
  const drivers = await context.database.queryRows(
    'SELECT id FROM users JOIN driver_profiles ON user_id = id WHERE available AND session_id IS NULL',
  );
  for (const { id } of drivers) {
    await context.database.runTransaction(async (transaction) => {
      const { sessionId } = await transaction.queryRow(
        'SELECT session_id FROM users WHERE id = $1 FOR NO KEY UPDATE',
        [id],
      );
      if (!sessionId) await endAvailability(context, transaction, id);
    });
  }
}

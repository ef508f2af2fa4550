/**
 * @typedef {object} PushGateway
 * @property {(userId: string, payload: object) => Promise<void>} send
 * @property {(userId: string, token: string, platform: 'android' | 'ios') => Promise<void>} registerToken
 */

/**
 * The PushGateway that needs no vendor. It delivers over the user's socket, so it does not reach an
 * app that was killed.
 *
 * @returns {PushGateway}
 */
export function createSocketPushGateway({ database, realtime }) {
  async function send(userId, payload) {
    realtime.emitToUser(userId, 'push:message', payload);
  }

  /** A user has one device, and a device has one user. */
  function registerToken(userId, token, platform) {
    return database.runTransaction(async (transaction) => {
      await transaction.queryRows('DELETE FROM device_tokens WHERE user_id = $1 OR token = $2', [
        userId,
        token,
      ]);
      await transaction.queryRows(
        `INSERT INTO device_tokens (user_id, token, platform) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [userId, token, platform],
      );
    });
  }

  return { send, registerToken };
}

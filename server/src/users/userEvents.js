import { findUser } from './userQueries.js';

/** Returns the user as changed so far, and emits it to that user's app after the commit. */
export async function publishUserUpdate({ realtime }, transaction, userId) {
  const user = await findUser(transaction, userId);
  transaction.afterCommit(() => realtime.emitToUser(userId, 'user:updated', user));
  return user;
}

import { recordAdminAction } from '../audit/auditQueries.js';
import { ApiError } from '../http/apiError.js';
import { endActiveTrip } from '../trips/tripParticipation.js';
import { lockActiveTrip } from '../trips/tripStateQueries.js';
import { lockAccount, updateBlock } from './accountQueries.js';
import { signOutDisabledUser } from './signOutDisabledUser.js';
import { findUser } from './userQueries.js';

/** A blocked customer's accepted trip continues, so that its driver can finish it and be paid. */
async function cancelTripOfBlockedUser(context, transaction, userId) {
  const trip = await lockActiveTrip(transaction, userId);
  if (trip && (trip.status === 'searching' || trip.driverId === userId)) {
    await endActiveTrip(context, transaction, trip, {
      status: 'cancelled_by_admin',
      reason: 'account_blocked',
    });
  }
}

export function blockUser(context, { adminId, userId, reason }) {
  return context.database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (account.role === 'admin') throw new ApiError('admin_protected');
    if (account.blockedReason === reason) return findUser(transaction, userId);

    await cancelTripOfBlockedUser(context, transaction, userId);
    await updateBlock(transaction, userId, reason);
    await recordAdminAction(transaction, { adminId, action: 'block_user', targetId: userId });
    return signOutDisabledUser(context, transaction, userId);
  });
}

export function unblockUser({ database }, { adminId, userId }) {
  return database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (account.blocked) {
      await updateBlock(transaction, userId, null);
      await recordAdminAction(transaction, { adminId, action: 'unblock_user', targetId: userId });
    }
    return findUser(transaction, userId);
  });
}

import { recordAdminAction } from '../audit/auditQueries.js';
import { lockCaller } from '../auth/authentication.js';
import { endSession } from '../auth/sessions.js';
import { ApiError } from '../http/apiError.js';
import { endActiveTrip } from '../trips/tripParticipation.js';
import { lockActiveTrip } from '../trips/tripStateQueries.js';
import { lockAccount, updateDeletionRequest } from './accountQueries.js';
import { signOutDisabledUser } from './signOutDisabledUser.js';
import { findUser } from './userQueries.js';

async function disableAccount(context, transaction, userId) {
  const trip = await lockActiveTrip(transaction, userId);
  if (trip?.status === 'searching') {
    await endActiveTrip(context, transaction, trip, { status: 'cancelled_by_customer' });
  } else if (trip) {
    throw new ApiError('active_trip_exists', { details: { tripId: trip.id } });
  }
  await updateDeletionRequest(transaction, userId, { isRequested: true });
}

export function requestDeletion(context, caller) {
  return context.database.runTransaction(async (transaction) => {
    await lockCaller(transaction, caller);
    await disableAccount(context, transaction, caller.id);
    await endSession(context, transaction, caller.id);
  });
}

/** Records a request received through support. Repeating it keeps the original deadline. */
export function recordDeletionRequest(context, { adminId, userId }) {
  return context.database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (account.role === 'admin') throw new ApiError('admin_protected');
    if (account.deletionRequestedAt) return findUser(transaction, userId);

    await disableAccount(context, transaction, userId);
    const action = 'record_deletion_request';
    await recordAdminAction(transaction, { adminId, action, targetId: userId });
    return signOutDisabledUser(context, transaction, userId);
  });
}

export function dismissDeletionRequest({ database }, { adminId, userId }) {
  return database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (account.deletionRequestedAt) {
      await updateDeletionRequest(transaction, userId, { isRequested: false });
      const action = 'dismiss_deletion_request';
      await recordAdminAction(transaction, { adminId, action, targetId: userId });
    }
    return findUser(transaction, userId);
  });
}

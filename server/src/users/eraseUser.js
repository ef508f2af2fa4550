import { recordAdminAction } from '../audit/auditQueries.js';
import { deleteOtpCodes } from '../auth/otpCodes.js';
import { deleteOtpSends } from '../auth/otpSendLimits.js';
import { ApiError } from '../http/apiError.js';
import { eraseTripData } from '../trips/eraseTripData.js';
import { deleteAllDocuments } from '../verification/documentStorage.js';
import { lockAccount } from './accountQueries.js';

async function eraseAccountRows(transaction, { id, phone }) {
  await transaction.queryRows(
    `UPDATE driver_profiles SET plate = NULL, selfie_file = NULL, id_image_file = NULL,
       verification = 'none', reject_reason = NULL, submitted_at = NULL,
       last_lat = NULL, last_lng = NULL, last_heading = NULL, last_seen_at = NULL
     WHERE user_id = $1`,
    [id],
  );
  await transaction.queryRows(
    `UPDATE users SET phone = NULL, name = NULL, search_name = NULL, blocked_reason = NULL,
       session_id = NULL, deleted_at = now()
     WHERE id = $1`,
    [id],
  );
  await transaction.queryRows('DELETE FROM device_tokens WHERE user_id = $1', [id]);
  await deleteOtpCodes(transaction, phone);
  await deleteOtpSends(transaction, phone);
}

/** Completes a deletion request, leaving an anonymous user row. */
export function eraseUser({ config, database }, { adminId, userId }) {
  return database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, userId);
    if (!account.deletionRequestedAt) {
      throw new ApiError('invalid_status', { message: 'The user has no deletion request' });
    }
    await eraseTripData(transaction, userId);
    await eraseAccountRows(transaction, account);
    await recordAdminAction(transaction, { adminId, action: 'delete_user', targetId: userId });
    // Before the commit: if the files cannot be deleted, the request stays open for a retry.
    await deleteAllDocuments(config, userId);
  });
}

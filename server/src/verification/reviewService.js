import { recordAdminAction } from '../audit/auditQueries.js';
import { ApiError } from '../http/apiError.js';
import { endAvailability } from '../trips/tripParticipation.js';
import { lockAccount } from '../users/accountQueries.js';
import { publishUserUpdate } from '../users/userEvents.js';
import { findUser } from '../users/userQueries.js';
import { findSubmission, updateDecision } from './verificationQueries.js';

/** Every change to a submission holds the user's row lock, so that lock is enough. */
async function lockSubmission(transaction, userId) {
  await lockAccount(transaction, userId);
  const submission = await findSubmission(transaction, userId);
  if (!submission) throw new ApiError('not_found');
  if (submission.verification === 'none') {
    throw new ApiError('invalid_status', { message: 'The driver has submitted no documents' });
  }
  return submission;
}

/** `submittedAt`, when given, identifies the submission that the administrator reviewed. */
export function approveDriver(context, { adminId, userId, submittedAt }) {
  return context.database.runTransaction(async (transaction) => {
    const submission = await lockSubmission(transaction, userId);
    if (submittedAt && Date.parse(submittedAt) !== submission.submittedAt.getTime()) {
      throw new ApiError('submission_changed');
    }
    if (submission.verification === 'approved') return findUser(transaction, userId);

    await updateDecision(transaction, userId, { verification: 'approved' });
    await recordAdminAction(transaction, { adminId, action: 'approve_driver', targetId: userId });
    return publishUserUpdate(context, transaction, userId);
  });
}

/** Rejects a submission or withdraws an approval. A trip in progress continues. */
export function rejectDriver(context, { adminId, userId, reason }) {
  return context.database.runTransaction(async (transaction) => {
    const submission = await lockSubmission(transaction, userId);
    if (submission.rejectReason === reason) return findUser(transaction, userId);

    await endAvailability(context, transaction, userId);
    await updateDecision(transaction, userId, { verification: 'rejected', rejectReason: reason });
    await recordAdminAction(transaction, { adminId, action: 'reject_driver', targetId: userId });
    return publishUserUpdate(context, transaction, userId);
  });
}

/** Returns undefined for a user who has never been a driver. */
export function findSubmission(queryable, userId) {
  return queryable.queryRow(
    `SELECT plate, verification, reject_reason, submitted_at, selfie_file, id_image_file
     FROM driver_profiles WHERE user_id = $1`,
    [userId],
  );
}

export async function updatePlate(transaction, userId, plate) {
  await transaction.queryRows('UPDATE driver_profiles SET plate = $2 WHERE user_id = $1', [
    userId,
    plate,
  ]);
}

export async function updateDocumentFiles(transaction, userId, { selfieFile, idImageFile }) {
  await transaction.queryRows(
    'UPDATE driver_profiles SET selfie_file = $2, id_image_file = $3 WHERE user_id = $1',
    [userId, selfieFile, idImageFile],
  );
}

/** Availability must have ended: a constraint allows it only for an approved driver. */
export async function markPending(transaction, userId) {
  await transaction.queryRows(
    `UPDATE driver_profiles SET verification = 'pending', reject_reason = NULL, submitted_at = now()
     WHERE user_id = $1`,
    [userId],
  );
}

export async function updateDecision(transaction, userId, { verification, rejectReason = null }) {
  await transaction.queryRows(
    'UPDATE driver_profiles SET verification = $2, reject_reason = $3 WHERE user_id = $1',
    [userId, verification, rejectReason],
  );
}

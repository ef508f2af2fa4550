import { ApiError } from '../http/apiError.js';
import { normalizeArabic } from '../text/normalizeArabic.js';

const SELECT_ACCOUNT = `
  SELECT id, phone, role, blocked, blocked_reason, deletion_requested_at
  FROM users WHERE deleted_at IS NULL`;

/** Locks a user's row, ahead of any trip or driver profile. Throws for an unknown or erased user. */
export async function lockAccount(transaction, userId) {
  const account = await transaction.queryRow(`${SELECT_ACCOUNT} AND id = $1 FOR NO KEY UPDATE`, [
    userId,
  ]);
  if (!account) throw new ApiError('not_found');
  return account;
}

/** Locks an E.164 `phone`, registered or not, and returns its locked account if it has one. */
export async function lockAccountByPhone(transaction, phone) {
  await transaction.queryRows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [phone]);
  return transaction.queryRow(`${SELECT_ACCOUNT} AND phone = $1 FOR NO KEY UPDATE`, [phone]);
}

async function insertDriverProfileIfAbsent(transaction, userId) {
  await transaction.queryRows(
    'INSERT INTO driver_profiles (user_id) VALUES ($1) ON CONFLICT DO NOTHING',
    [userId],
  );
}

/** Returns the new user's id. */
export async function insertAccount(transaction, { phone, role }) {
  const { id } = await transaction.queryRow(
    'INSERT INTO users (phone, role) VALUES ($1, $2) RETURNING id',
    [phone, role],
  );
  if (role === 'driver') await insertDriverProfileIfAbsent(transaction, id);
  return id;
}

export async function updateRole(transaction, userId, role) {
  await transaction.queryRows('UPDATE users SET role = $2 WHERE id = $1', [userId, role]);
  if (role === 'driver') await insertDriverProfileIfAbsent(transaction, userId);
}

export async function updateName(transaction, userId, name) {
  await transaction.queryRows('UPDATE users SET name = $2, search_name = $3 WHERE id = $1', [
    userId,
    name,
    normalizeArabic(name),
  ]);
}

/** A null `reason` unblocks. */
export async function updateBlock(transaction, userId, reason) {
  await transaction.queryRows('UPDATE users SET blocked = $2, blocked_reason = $3 WHERE id = $1', [
    userId,
    reason !== null,
    reason,
  ]);
}

export async function updateDeletionRequest(transaction, userId, { isRequested }) {
  await transaction.queryRows(
    'UPDATE users SET deletion_requested_at = CASE WHEN $2 THEN now() END WHERE id = $1',
    [userId, isRequested],
  );
}

/** Caps `consentVersion` at the current policy, since nobody can agree to an unpublished one. */
export async function recordConsent(transaction, userId, consentVersion) {
  await transaction.queryRows(
    `WITH new_consent AS (
       INSERT INTO consents (user_id, policy_version)
       SELECT $1, least($2, policy_version) FROM settings
       ON CONFLICT DO NOTHING RETURNING policy_version
     )
     UPDATE users SET consent_version = policy_version FROM new_consent
     WHERE id = $1 AND consent_version < policy_version`,
    [userId, consentVersion],
  );
}

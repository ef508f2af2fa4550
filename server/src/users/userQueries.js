export const DELETION_DEADLINE_DAYS = 30;

const SELECT_USERS = `
  SELECT users.id, phone, name, role, blocked, blocked_reason, consent_version, created_at,
    deletion_requested_at,
    deletion_requested_at + interval '${DELETION_DEADLINE_DAYS} days' AS deletion_due_at,
    plate, verification, reject_reason, submitted_at, available, last_seen_at
  FROM users
  LEFT JOIN driver_profiles ON driver_profiles.user_id = users.id
  WHERE deleted_at IS NULL`;

function convertRowToUser(row) {
  const { plate, verification, rejectReason, submittedAt, available, lastSeenAt, ...user } = row;
  const driverProfile = { plate, verification, rejectReason, submittedAt, available, lastSeenAt };
  return { ...user, driverProfile: verification ? driverProfile : null };
}

/** Returns the API's `User`, or undefined when the user is unknown or erased. */
export async function findUser(queryable, userId) {
  const row = await queryable.queryRow(`${SELECT_USERS} AND users.id = $1`, [userId]);
  return row && convertRowToUser(row);
}

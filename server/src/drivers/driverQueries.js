import { SELECT_ASSIGNED_TRIP_ID } from '../dispatch/driverEligibility.js';
import { IS_OFFER_OPEN } from '../dispatch/tripOfferQueries.js';

function buildPositionUpdate(lockClause) {
  return `
    UPDATE driver_profiles
    SET last_lat = lat, last_lng = lng, last_heading = heading, last_seen_at = now()
    FROM (
      SELECT batch.*
      FROM unnest($1::uuid[], $2::float8[], $3::float8[], $4::float8[]) AS batch (id, lat, lng, heading)
      JOIN driver_profiles ON user_id = batch.id ${lockClause}
    ) AS reports
    WHERE user_id = reports.id AND (available OR EXISTS (${SELECT_ASSIGNED_TRIP_ID}))
    RETURNING reports.id, (${SELECT_ASSIGNED_TRIP_ID}) AS assigned_trip_id,
      EXISTS (SELECT FROM trip_offers WHERE driver_id = user_id AND ${IS_OFFER_OPEN}) AS has_open_offers`;
}

// A batch never waits for a lock, which would delay every other driver's report.
const UPDATE_UNLOCKED_POSITIONS = buildPositionUpdate(
  'FOR NO KEY UPDATE OF driver_profiles SKIP LOCKED',
);
const UPDATE_POSITIONS = buildPositionUpdate('FOR NO KEY UPDATE OF driver_profiles');

/** Returns false, and changes nothing, when the driver is not approved. */
export async function markDriverAvailable(transaction, driverId, { lat, lng }) {
  const profile = await transaction.queryRow(
    `UPDATE driver_profiles
     SET available = true, last_lat = $2, last_lng = $3, last_heading = NULL, last_seen_at = now()
     WHERE user_id = $1 AND verification = 'approved' RETURNING user_id`,
    [driverId, lat, lng],
  );
  return profile !== undefined;
}

export async function markDriversUnavailable(transaction, driverIds) {
  await transaction.queryRows(
    'UPDATE driver_profiles SET available = false WHERE user_id = ANY ($1) AND available',
    [driverIds],
  );
}

/**
 * Stores the position of a driver who is available or on a trip; otherwise returns undefined.
 *
 * @returns {Promise<{ assignedTripId: string | null, hasOpenOffers: boolean } | undefined>}
 */
export async function updateDriverPosition(database, driverId, { lat, lng, heading = null }) {
  const values = [driverId, lat, lng, heading];
  const driverState = await database.queryRowInBatch(UPDATE_UNLOCKED_POSITIONS, values);
  const singleReportColumns = values.map((value) => [value]);
  return driverState ?? database.queryRow(UPDATE_POSITIONS, singleReportColumns);
}

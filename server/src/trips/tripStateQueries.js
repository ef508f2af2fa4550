/**
 * The part of a trip that the rules decide on.
 *
 * @typedef {object} TripState
 * @property {string} id
 * @property {string} status
 * @property {string} customerId
 * @property {string | null} driverId
 * @property {number} pickupLat
 * @property {number} pickupLng
 * @property {number} radiusKm
 * @property {number} maxDrivers
 * @property {Date | null} startedAt
 */
const STATE_COLUMNS = `
  id, status, customer_id, driver_id, pickup_lat, pickup_lng, radius_km, max_drivers, started_at`;

export const SELECT_TRIP_STATES = `SELECT ${STATE_COLUMNS} FROM trips`;

/** Matches the active trip of the user `$1`, as its customer or as its driver. */
const IS_ACTIVE_TRIP_OF_USER = 'active_customer_id = $1 OR active_driver_id = $1';

/** @returns {Promise<TripState | undefined>} */
export function lockTrip(transaction, tripId) {
  return transaction.queryRow(`${SELECT_TRIP_STATES} WHERE id = $1 FOR NO KEY UPDATE`, [tripId]);
}

/** @returns {Promise<TripState | undefined>} The active trip of a customer or driver. */
export function lockActiveTrip(transaction, userId) {
  return transaction.queryRow(
    `${SELECT_TRIP_STATES} WHERE ${IS_ACTIVE_TRIP_OF_USER} FOR NO KEY UPDATE`,
    [userId],
  );
}

export async function findActiveTripId(queryable, userId) {
  const trip = await queryable.queryRow(`SELECT id FROM trips WHERE ${IS_ACTIVE_TRIP_OF_USER}`, [
    userId,
  ]);
  return trip?.id;
}

/** @returns {Promise<TripState>} */
export function insertTrip(
  transaction,
  { customerId, pickup, dropoff, loadNote, route, settings },
) {
  return transaction.queryRow(
    `INSERT INTO trips (
       customer_id, pickup_lat, pickup_lng, pickup_address, dropoff_lat, dropoff_lng,
       dropoff_address, load_note, polyline, distance_km, distance_source, duration_minutes,
       fare_egp, base_fare_egp, per_km_egp, radius_km, max_drivers, expires_at
     ) VALUES (
       $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17,
       now() + make_interval(secs => $18)
     ) RETURNING ${STATE_COLUMNS}`,
    [
      customerId,
      pickup.lat,
      pickup.lng,
      pickup.address,
      dropoff.lat,
      dropoff.lng,
      dropoff.address,
      loadNote,
      route.polyline,
      route.distanceKm,
      route.distanceSource,
      route.durationMinutes,
      route.fareEgp,
      settings.baseFareEgp,
      settings.perKmEgp,
      settings.radiusKm,
      settings.maxDrivers,
      settings.orderTimeoutSec,
    ],
  );
}

export async function markTripAccepted(transaction, tripId, driverId) {
  await transaction.queryRows(
    `UPDATE trips
     SET status = 'accepted', driver_id = $2, accepted_at = now(), notified_driver_ids = '{}',
       version = version + 1
     WHERE id = $1`,
    [tripId, driverId],
  );
}

export async function markTripStarted(transaction, tripId) {
  await transaction.queryRows(
    `UPDATE trips SET status = 'started', started_at = now(), version = version + 1 WHERE id = $1`,
    [tripId],
  );
}

/** Also adds the fare to the driver's totals. */
export async function markTripCompleted(transaction, tripId) {
  await transaction.queryRows(
    `WITH trip AS (
       UPDATE trips SET status = 'completed', completed_at = now(), version = version + 1
       WHERE id = $1 RETURNING driver_id, fare_egp
     )
     UPDATE driver_profiles
     SET total_earnings_egp = total_earnings_egp + trip.fare_egp,
       completed_trip_count = completed_trip_count + 1
     FROM trip WHERE user_id = trip.driver_id`,
    [tripId],
  );
}

/** `status` is `expired` or one of the three cancellations. */
export async function markTripCancelled(transaction, tripId, { status, reason = null }) {
  await transaction.queryRows(
    `UPDATE trips
     SET status = $2, cancel_reason = $3, cancelled_at = now(), notified_driver_ids = '{}',
       version = version + 1
     WHERE id = $1`,
    [tripId, status, reason],
  );
}

// Any other cancel reason is typed text.
const CANCEL_REASON_CODES = [
  'no_show',
  'load_too_large',
  'breakdown',
  'driver_unreachable',
  'account_blocked',
];

/**
 * Erases the stops and notes of the trips that a user ordered, and the typed reasons of all their
 * trips. Distances, fares and times remain.
 */
export async function eraseTripData(transaction, userId) {
  await transaction.queryRows(
    'SELECT FROM trips WHERE customer_id = $1 OR driver_id = $1 ORDER BY id FOR NO KEY UPDATE',
    [userId],
  );
  await transaction.queryRows(
    `UPDATE trips
     SET pickup_lat = NULL, pickup_lng = NULL, pickup_address = NULL, dropoff_lat = NULL,
       dropoff_lng = NULL, dropoff_address = NULL, polyline = NULL, load_note = NULL,
       version = version + 1
     WHERE customer_id = $1`,
    [userId],
  );
  await transaction.queryRows(
    `UPDATE trips SET cancel_reason = NULL, version = version + 1
     WHERE (customer_id = $1 OR driver_id = $1) AND cancel_reason <> ALL ($2)`,
    [userId, CANCEL_REASON_CODES],
  );
}

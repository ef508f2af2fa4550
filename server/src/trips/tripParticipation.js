// What a change to an account does to its trips. A caller that acts on a user locks that user's
// row first; docs/dispatch.md states the lock order.
import { publishClosedOffers } from '../dispatch/tripOfferEvents.js';
import { closeOffersOfDrivers, closeOffersOfTrip } from '../dispatch/tripOfferQueries.js';
import { addOffersToTotals } from '../dispatch/tripOfferTotals.js';
import { markDriversUnavailable } from '../drivers/driverQueries.js';
import { ApiError } from '../http/apiError.js';
import { publishTrip } from './tripEvents.js';
import {
  findActiveTripId,
  IS_ACTIVE_TRIP_OF_USER,
  markTripCancelled,
  SELECT_TRIP_STATES,
} from './tripStateQueries.js';

// Any other cancel reason is typed text.
const CANCEL_REASON_CODES = [
  'no_show',
  'load_too_large',
  'breakdown',
  'driver_unreachable',
  'account_blocked',
];

/**
 * Locks and returns the searching, accepted or started trip of a customer or driver.
 *
 * @returns {Promise<import('./tripStateQueries.js').TripState | undefined>}
 */
export function findActiveTrip(transaction, userId) {
  return transaction.queryRow(
    `${SELECT_TRIP_STATES} WHERE ${IS_ACTIVE_TRIP_OF_USER} FOR NO KEY UPDATE`,
    [userId],
  );
}

export async function assertNoActiveTrip(queryable, userId) {
  const tripId = await findActiveTripId(queryable, userId);
  if (tripId) throw new ApiError('active_trip_exists', { details: { tripId } });
}

/** Makes locked drivers unavailable and closes their pending trip offers. */
export async function endAvailabilityOfDrivers(context, transaction, driverIds) {
  await markDriversUnavailable(transaction, driverIds);
  publishClosedOffers(context, transaction, await closeOffersOfDrivers(transaction, driverIds));
}

/** Like endAvailabilityOfDrivers, for one user. Does nothing unless that user is a driver. */
export function endAvailability(context, transaction, userId) {
  return endAvailabilityOfDrivers(context, transaction, [userId]);
}

/**
 * Cancels or expires a locked active trip, and tells everyone involved after the commit. Returns
 * the trip with nothing hidden.
 *
 * @param {{ status: string, reason?: string }} outcome
 */
export async function endActiveTrip(context, transaction, trip, outcome) {
  await markTripCancelled(transaction, trip.id, outcome);
  if (trip.status === 'searching') {
    const closeReason = outcome.status === 'expired' ? 'expired' : 'cancelled';
    const closedOffers = await closeOffersOfTrip(transaction, trip.id, closeReason);
    publishClosedOffers(context, transaction, closedOffers);
    await addOffersToTotals(transaction, trip.id);
  }
  return publishTrip(context, transaction, trip.id);
}

/**
 * Erases the stops and notes of the trips that a user ordered, the typed reasons of all their
 * trips, their last position and their device token. Distances, fares and times remain.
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
  await transaction.queryRows(
    `UPDATE driver_profiles
     SET last_lat = NULL, last_lng = NULL, last_heading = NULL, last_seen_at = NULL
     WHERE user_id = $1`,
    [userId],
  );
  await transaction.queryRows('DELETE FROM device_tokens WHERE user_id = $1', [userId]);
}

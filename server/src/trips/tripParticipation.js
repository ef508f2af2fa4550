// What a change to an account does to its trips. A caller that acts on a user locks that user's
// row first; docs/dispatch.md states the lock order.
import { publishClosedOffers } from '../dispatch/tripOfferEvents.js';
import { closeOffersOfDrivers, closeOffersOfTrip } from '../dispatch/tripOfferQueries.js';
import { addOffersToTotals } from '../dispatch/tripOfferTotals.js';
import { markDriversUnavailable } from '../drivers/driverQueries.js';
import { ApiError } from '../http/apiError.js';
import { publishTrip } from './tripEvents.js';
import { findActiveTripId, markTripCancelled } from './tripStateQueries.js';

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

import { publishTrip } from '../trips/tripEvents.js';
import { findEligibleDrivers } from './driverSearchQueries.js';
import { publishOpenedOffers } from './tripOfferEvents.js';
import { countPendingOffers, openOffers, updateNotifiedDrivers } from './tripOfferQueries.js';

/**
 * Offers a locked searching trip to up to `offerCount` more drivers.
 *
 * @returns {Promise<boolean>} Whether the trip's `notifiedDrivers` changed.
 */
export async function offerTripToNearestDrivers(context, transaction, trip, offerCount) {
  const drivers = await findEligibleDrivers(transaction, trip, offerCount);
  publishOpenedOffers(context, transaction, await openOffers(transaction, trip.id, drivers));
  return updateNotifiedDrivers(transaction, trip);
}

/** Brings a locked searching trip back to `maxDrivers` pending offers, and tells its customer. */
export async function continueDispatch(context, transaction, trip) {
  const offerCount = trip.maxDrivers - (await countPendingOffers(transaction, trip.id));
  const hasChanged = await offerTripToNearestDrivers(context, transaction, trip, offerCount);
  if (hasChanged) await publishTrip(context, transaction, trip.id);
}

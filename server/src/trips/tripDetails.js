import { ApiError } from '../http/apiError.js';
import { findTrip } from './tripQueries.js';

/**
 * Returns the API's `Trip` with nothing hidden, and with the driver's distance and time by road to
 * the next stop. Throws `not_found` for an unknown `tripId`.
 */
export async function getTripDetails({ cityMap }, queryable, tripId) {
  const trip = await findTrip(queryable, tripId);
  if (!trip) throw new ApiError('not_found');

  const location = trip.driver?.location;
  if (location) {
    const nextStop = trip.status === 'started' ? trip.dropoff : trip.pickup;
    const route = cityMap.findRoute(location, nextStop);
    location.etaMinutes = route.durationMinutes;
    location.distanceMeters = route.distanceMeters;
  }
  return trip;
}

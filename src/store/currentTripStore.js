import { create } from 'zustand';
import { isTripActive } from '../utils/tripStatus';
import { createPersistedStore } from './persistedStore';
import { resetWithSession } from './sessionStore';

/** @import { DriverLocation, Trip } from '../api/schema' */

/** The one owner of the trip on screen, for both roles. An ended trip stays until dismissed. */
export const useCurrentTripStore = createPersistedStore(
  {
    /** @type {Trip | null} */
    trip: null,
    versionsByTripId: {},
  },
  { name: 'currentTrip', partialize: ({ trip }) => ({ trip }) },
);

/** Apart from the trip, so that a position neither re-renders the trip nor writes to storage. */
export const useTripDriverLocationStore = create(() => ({
  /** @type {DriverLocation | null} */
  location: null,
}));

resetWithSession(useCurrentTripStore);
resetWithSession(useTripDriverLocationStore);

export const useCurrentTrip = () => useCurrentTripStore((state) => state.trip);

export const getCurrentTrip = () => useCurrentTripStore.getState().trip;

/** @param {DriverLocation} location */
export function applyDriverLocation(location) {
  const trip = getCurrentTrip();
  const { location: knownLocation } = useTripDriverLocationStore.getState();
  const isOutdated =
    knownLocation?.tripId === location.tripId && knownLocation.seenAt > location.seenAt;
  if (isTripActive(trip) && trip.id === location.tripId && !isOutdated) {
    useTripDriverLocationStore.setState({ location });
  }
}

/**
 * Takes a trip from a reply or an event. They can arrive in any order, so the higher version wins.
 *
 * @param {Trip} trip
 */
export function applyTrip(trip) {
  const { trip: currentTrip, versionsByTripId } = useCurrentTripStore.getState();
  if (trip.version < (versionsByTripId[trip.id] ?? 0)) return;

  const isShown = trip.id === currentTrip?.id || isTripActive(trip);
  useCurrentTripStore.setState({
    trip: isShown ? trip : currentTrip,
    versionsByTripId: { ...versionsByTripId, [trip.id]: trip.version },
  });
  if (!isShown) return;

  if (trip.driver?.location) applyDriverLocation(trip.driver.location);
  else useTripDriverLocationStore.setState({ location: null });
}

export function dismissEndedTrip() {
  if (!isTripActive(getCurrentTrip())) useCurrentTripStore.setState({ trip: null });
}

export function removeTrip(tripId) {
  if (getCurrentTrip()?.id === tripId) useCurrentTripStore.setState({ trip: null });
}

/** The statuses are literals, since the partial index on active trips cannot match a parameter. */
export const IS_TRIP_ACTIVE = `status IN ('searching', 'accepted', 'started')`;

/** True from acceptance until the trip ends. */
export function isTripAssigned(trip) {
  return trip.status === 'accepted' || trip.status === 'started';
}

/** True from the order until the trip ends. */
export function isTripActive(trip) {
  return trip.status === 'searching' || isTripAssigned(trip);
}

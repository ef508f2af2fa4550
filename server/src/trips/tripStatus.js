const ASSIGNED_STATUSES = ['accepted', 'started'];
const ACTIVE_STATUSES = ['searching', ...ASSIGNED_STATUSES];

// The statuses are literals in the SQL, since a partial index cannot match a parameter.
function buildStatusCondition(statuses) {
  return `trips.status IN (${statuses.map((status) => `'${status}'`).join(', ')})`;
}

export const IS_TRIP_ASSIGNED = buildStatusCondition(ASSIGNED_STATUSES);
export const IS_TRIP_ACTIVE = buildStatusCondition(ACTIVE_STATUSES);

/** True from acceptance until the trip ends. */
export function isTripAssigned(trip) {
  return ASSIGNED_STATUSES.includes(trip.status);
}

/** True from the order until the trip ends. */
export function isTripActive(trip) {
  return ACTIVE_STATUSES.includes(trip.status);
}

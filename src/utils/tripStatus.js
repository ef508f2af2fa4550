const ACTIVE_STATUSES = ['searching', 'accepted', 'started'];

/** @param {import('../api/schema').Trip | null} trip */
export function isTripActive(trip) {
  return ACTIVE_STATUSES.includes(trip?.status);
}

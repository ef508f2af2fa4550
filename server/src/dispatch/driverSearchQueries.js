import { convertToRadians, METERS_PER_DEGREE } from '../map/geometry.js';
import { IS_DRIVER_ELIGIBLE } from './driverEligibility.js';

export const OFFER_REOPEN_DELAY_SEC = 15;

const DRIVER_POSITION = 'project_position(last_lat, last_lng)';
const PICKUP_POSITION = 'project_position($2, $3)';
const SELECT_EARLIER_OFFER = 'SELECT FROM trip_offers WHERE trip_id = $1 AND driver_id = user_id';

// The share lock makes a driver's own commands wait until the offer is committed, so that they
// close it. A driver who is in such a command is skipped until the next dispatch cycle.
function buildSearchStatement(offerCondition) {
  return `
    SELECT user_id AS driver_id, ${DRIVER_POSITION} <-> ${PICKUP_POSITION} AS projected_distance
    FROM driver_profiles JOIN users ON users.id = user_id
    WHERE ${DRIVER_POSITION} <@ circle(${PICKUP_POSITION}, $4)
      AND ${IS_DRIVER_ELIGIBLE} AND NOT users.blocked AND ${offerCondition}
    ORDER BY projected_distance LIMIT $5
    FOR SHARE OF users SKIP LOCKED`;
}

const SEARCH_NEW_DRIVERS = buildSearchStatement(
  `NOT EXISTS (${SELECT_EARLIER_OFFER} AND close_reason IS DISTINCT FROM 'unavailable')`,
);

const SEARCH_TIMED_OUT_DRIVERS = buildSearchStatement(`EXISTS (
  ${SELECT_EARLIER_OFFER} AND close_reason = 'expired'
    AND expires_at <= now() - interval '${OFFER_REOPEN_DELAY_SEC} seconds'
)`);

async function searchDrivers(transaction, statement, trip, limit) {
  const metersPerProjectedUnit = METERS_PER_DEGREE * Math.cos(convertToRadians(trip.pickupLat));
  const projectedRadius = (trip.radiusKm * 1000) / metersPerProjectedUnit;
  const values = [trip.id, trip.pickupLat, trip.pickupLng, projectedRadius, limit];
  const rows = await transaction.queryRows(statement, values);
  return rows.map(({ driverId, projectedDistance }) => ({
    driverId,
    distanceMeters: Math.round(projectedDistance * metersPerProjectedUnit),
  }));
}

/**
 * Locks and returns up to `limit` drivers to offer a trip to, nearest first. Those whose offer timed
 * out take only the slots that no new driver fills; one who returns to duty counts as new.
 *
 * @returns {Promise<{ driverId: string, distanceMeters: number }[]>}
 */
export async function findEligibleDrivers(transaction, trip, limit) {
  const newDrivers = await searchDrivers(transaction, SEARCH_NEW_DRIVERS, trip, limit);
  const remainingCount = limit - newDrivers.length;
  if (remainingCount === 0) return newDrivers;
  return newDrivers.concat(
    await searchDrivers(transaction, SEARCH_TIMED_OUT_DRIVERS, trip, remainingCount),
  );
}

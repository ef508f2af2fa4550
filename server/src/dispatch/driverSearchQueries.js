import { convertToRadians, METERS_PER_DEGREE } from '../map/geometry.js';
import { IS_DRIVER_ELIGIBLE } from './driverEligibility.js';

const OFFER_REOPEN_DELAY_SEC = 15;

const PROJECTED_DISTANCE = 'project_position(last_lat, last_lng) <-> project_position($2, $3)';
const SELECT_EARLIER_OFFER = 'SELECT FROM trip_offers WHERE trip_id = $1 AND driver_id = user_id';

const IS_NEW_DRIVER = `
  NOT EXISTS (${SELECT_EARLIER_OFFER} AND close_reason IS DISTINCT FROM 'unavailable')`;

const HAS_OFFER_TO_REOPEN = `EXISTS (
  ${SELECT_EARLIER_OFFER} AND close_reason = 'expired'
    AND expires_at <= now() - interval '${OFFER_REOPEN_DELAY_SEC} seconds'
)`;

// The radius is applied last: as a condition of the index scan, it makes the planner read and sort
// every driver within it. `limit` is a literal, since a parameter there prevents a reusable plan.
// The share lock makes a driver's own commands wait until the offer is committed, so that they
// close it. A driver who is in such a command is left for the next dispatch cycle.
function buildSearchStatement(offerCondition, limit) {
  return `
    SELECT users.id AS driver_id, projected_distance
    FROM (
      SELECT user_id, ${PROJECTED_DISTANCE} AS projected_distance FROM driver_profiles
      WHERE ${IS_DRIVER_ELIGIBLE} AND ${offerCondition}
      ORDER BY projected_distance LIMIT ${limit}
    ) AS nearest
    JOIN users ON users.id = user_id
    WHERE projected_distance <= $4 AND NOT users.blocked
    FOR SHARE OF users SKIP LOCKED`;
}

async function searchDrivers(transaction, offerCondition, trip, limit) {
  const metersPerProjectedUnit = METERS_PER_DEGREE * Math.cos(convertToRadians(trip.pickupLat));
  const projectedRadius = (trip.radiusKm * 1000) / metersPerProjectedUnit;
  const values = [trip.id, trip.pickupLat, trip.pickupLng, projectedRadius];
  const rows = await transaction.queryRows(buildSearchStatement(offerCondition, limit), values);
  return rows.map(({ driverId, projectedDistance }) => ({
    driverId,
    distanceMeters: Math.round(projectedDistance * metersPerProjectedUnit),
  }));
}

/**
 * Locks and returns up to `limit` of the nearest drivers to offer a trip to. Those whose offer
 * timed out take only the slots that no new driver fills; one who returns to duty counts as new.
 *
 * @returns {Promise<{ driverId: string, distanceMeters: number }[]>}
 */
export async function findEligibleDrivers(transaction, trip, limit) {
  const newDrivers = await searchDrivers(transaction, IS_NEW_DRIVER, trip, limit);
  const remainingCount = limit - newDrivers.length;
  if (remainingCount === 0) return newDrivers;
  return newDrivers.concat(
    await searchDrivers(transaction, HAS_OFFER_TO_REOPEN, trip, remainingCount),
  );
}

import { convertRowToStops } from '../trips/tripQueries.js';
import { IS_DRIVER_ELIGIBLE } from './driverEligibility.js';

const OFFER_TIMEOUT_SEC = 30;

/** An overdue offer is no longer open, even before the dispatch job closes it. */
export const IS_OFFER_OPEN = `trip_offers.response = 'pending' AND trip_offers.expires_at > now()`;

const OFFER_COLUMNS = `
  trip_offers.driver_id, trip_id, pickup_lat, pickup_lng, pickup_address, dropoff_lat, dropoff_lng,
  dropoff_address, load_note, distance_km, fare_egp, pickup_distance_meters, sent_at,
  trip_offers.expires_at`;

function convertRowToTripOffer(row) {
  return {
    tripId: row.tripId,
    ...convertRowToStops(row),
    loadNote: row.loadNote,
    distanceKm: row.distanceKm,
    fareEgp: row.fareEgp,
    pickupDistanceMeters: row.pickupDistanceMeters,
    sentAt: row.sentAt,
    expiresAt: row.expiresAt,
  };
}

/** Returns a driver's open offers as the API's `TripOffer`, oldest first. */
export async function listOpenOffers(queryable, driverId) {
  const rows = await queryable.queryRows(
    `SELECT ${OFFER_COLUMNS} FROM trip_offers JOIN trips ON trips.id = trip_id
     WHERE trip_offers.driver_id = $1 AND ${IS_OFFER_OPEN} ORDER BY sent_at, trip_id`,
    [driverId],
  );
  return rows.map(convertRowToTripOffer);
}

/** @returns {Promise<{ response: string, isOpen: boolean } | undefined>} */
export function findOfferState(queryable, tripId, driverId) {
  return queryable.queryRow(
    `SELECT response, ${IS_OFFER_OPEN} AS is_open FROM trip_offers
     WHERE trip_id = $1 AND driver_id = $2`,
    [tripId, driverId],
  );
}

export async function countPendingOffers(queryable, tripId) {
  const { count } = await queryable.queryRow(
    `SELECT count(*) FROM trip_offers WHERE trip_id = $1 AND response = 'pending'`,
    [tripId],
  );
  return count;
}

/**
 * Opens or reopens an offer for each of the locked `drivers`. Eligibility is checked again, because
 * the search read its snapshot before it held their locks.
 *
 * @returns {Promise<{ driverId: string, tripOffer: object }[]>}
 */
export async function openOffers(transaction, tripId, drivers) {
  if (drivers.length === 0) return [];
  const rows = await transaction.queryRows(
    `WITH opened_offers AS (
       INSERT INTO trip_offers (trip_id, driver_id, pickup_distance_meters, expires_at)
       SELECT $1, user_id, distance_meters, least(
         now() + interval '${OFFER_TIMEOUT_SEC} seconds', (SELECT expires_at FROM trips WHERE id = $1)
       )
       FROM unnest($2::uuid[], $3::integer[]) AS drivers (user_id, distance_meters)
       JOIN driver_profiles USING (user_id)
       WHERE ${IS_DRIVER_ELIGIBLE}
       ON CONFLICT (trip_id, driver_id) DO UPDATE
       SET response = 'pending', close_reason = NULL, sent_at = excluded.sent_at,
         expires_at = excluded.expires_at, pickup_distance_meters = excluded.pickup_distance_meters
       RETURNING *
     )
     SELECT ${OFFER_COLUMNS} FROM opened_offers AS trip_offers JOIN trips ON trips.id = $1`,
    [
      tripId,
      drivers.map((driver) => driver.driverId),
      drivers.map((driver) => driver.distanceMeters),
    ],
  );
  return rows.map((row) => ({ driverId: row.driverId, tripOffer: convertRowToTripOffer(row) }));
}

/** Stores the drivers that a trip's customer may phone, and returns whether that list changed. */
export async function updateNotifiedDrivers(transaction, trip) {
  const changedTrip = await transaction.queryRow(
    `WITH notified AS MATERIALIZED (
       SELECT ARRAY(
         SELECT user_id FROM trip_offers JOIN driver_profiles ON user_id = trip_offers.driver_id
         WHERE trip_id = $1 AND response <> 'rejected' AND ${IS_DRIVER_ELIGIBLE}
         ORDER BY response <> 'pending', pickup_distance_meters, user_id LIMIT $2
       ) AS driver_ids
     )
     UPDATE trips SET notified_driver_ids = notified.driver_ids, version = version + 1
     FROM notified WHERE id = $1 AND notified_driver_ids <> notified.driver_ids
     RETURNING id`,
    [trip.id, trip.maxDrivers],
  );
  return changedTrip !== undefined;
}

/**
 * Closes the pending offers that match the SQL `condition`, with the SQL expression `reason`. They
 * are locked in key order, since a trip's offers and a driver's offers overlap.
 *
 * @returns {Promise<{ tripId: string, driverId: string, reason: string }[]>}
 */
function closeOffers(transaction, { condition, reason }, values) {
  return transaction.queryRows(
    `WITH closing AS (
       SELECT trip_id, driver_id, ${reason} AS reason FROM trip_offers
       WHERE response = 'pending' AND (${condition})
       ORDER BY trip_id, driver_id FOR NO KEY UPDATE
     )
     UPDATE trip_offers
     SET close_reason = reason,
       response = CASE WHEN reason IN ('accepted', 'rejected') THEN reason ELSE 'missed' END
     FROM closing
     WHERE trip_offers.trip_id = closing.trip_id AND trip_offers.driver_id = closing.driver_id
       AND response = 'pending'
     RETURNING closing.*`,
    values,
  );
}

export function closeOffersOfTrip(transaction, tripId, closeReason) {
  const condition = 'trip_id = $1';
  return closeOffers(transaction, { condition, reason: '$2::text' }, [tripId, closeReason]);
}

export function closeOffersOfDrivers(transaction, driverIds) {
  const condition = 'driver_id = ANY ($1)';
  return closeOffers(transaction, { condition, reason: `'unavailable'` }, [driverIds]);
}

export function closeOverdueOffers(transaction, tripId) {
  const condition = 'trip_id = $1 AND expires_at <= now()';
  return closeOffers(transaction, { condition, reason: `'expired'` }, [tripId]);
}

export function closeRejectedOffer(transaction, tripId, driverId) {
  const condition = 'trip_id = $1 AND driver_id = $2';
  return closeOffers(transaction, { condition, reason: `'rejected'` }, [tripId, driverId]);
}

/** Closes the accepted offer, the trip's other offers and the driver's other offers. */
export function closeOffersOnAcceptance(transaction, tripId, driverId) {
  const condition = 'trip_id = $1 OR driver_id = $2';
  const reason = `
    CASE WHEN trip_id <> $1 THEN 'unavailable' WHEN driver_id <> $2 THEN 'taken' ELSE 'accepted' END`;
  return closeOffers(transaction, { condition, reason }, [tripId, driverId]);
}

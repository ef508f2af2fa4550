import { createPage, PAGE_QUERY_LIMIT, parseCursor } from '../http/pagination.js';
import { IS_TRIP_ACTIVE, isTripAssigned } from './tripStatus.js';

const RECENT_DESTINATION_COUNT = 5;
const RECENT_TRIP_COUNT = 30;

const TRIP_COLUMNS = `
  trips.id, reference_number::text, version, status, customer_id, trips.driver_id,
  pickup_lat, pickup_lng, pickup_address, dropoff_lat, dropoff_lng, dropoff_address, load_note,
  distance_km, duration_minutes, distance_source, fare_egp, base_fare_egp, per_km_egp,
  trips.created_at, trips.expires_at, accepted_at, started_at, completed_at, cancelled_at,
  cancel_reason, customer.name AS customer_name, customer.phone AS customer_phone,
  driver.name AS driver_name, driver.phone AS driver_phone, plate, verification,
  completed_trip_count, last_lat, last_lng, last_heading, last_seen_at`;

const JOIN_PARTIES = `
  JOIN users AS customer ON customer.id = trips.customer_id
  LEFT JOIN users AS driver ON driver.id = trips.driver_id
  LEFT JOIN driver_profiles ON driver_profiles.user_id = trips.driver_id`;

const SELECT_NOTIFIED_DRIVERS = `
  SELECT json_agg(json_build_object(
    'id', users.id, 'name', users.name, 'phone', users.phone,
    'verified', profile.verification = 'approved', 'distanceMeters', pickup_distance_meters
  ) ORDER BY notified.rank)
  FROM unnest(notified_driver_ids) WITH ORDINALITY AS notified (id, rank)
  JOIN users ON users.id = notified.id
  JOIN driver_profiles AS profile ON profile.user_id = notified.id AND profile.available
  JOIN trip_offers ON trip_offers.trip_id = trips.id AND trip_offers.driver_id = notified.id`;

const NEWEST_PAGE = `ORDER BY trips.created_at DESC, trips.id DESC LIMIT ${PAGE_QUERY_LIMIT}`;

/** Returns a row's `{ pickup, dropoff }`, which are null once the customer's data is erased. */
export function convertRowToStops(row) {
  if (row.pickupAddress === null) return { pickup: null, dropoff: null };
  return {
    pickup: { lat: row.pickupLat, lng: row.pickupLng, address: row.pickupAddress },
    dropoff: { lat: row.dropoffLat, lng: row.dropoffLng, address: row.dropoffAddress },
  };
}

function convertRowToDriverLocation(row) {
  if (!isTripAssigned(row) || row.lastSeenAt === null) return null;
  return {
    tripId: row.id,
    lat: row.lastLat,
    lng: row.lastLng,
    heading: row.lastHeading,
    seenAt: row.lastSeenAt,
    etaMinutes: null,
    distanceMeters: null,
  };
}

function convertRowToDriver(row) {
  if (row.driverId === null) return null;
  return {
    id: row.driverId,
    name: row.driverName,
    phone: row.driverPhone,
    plate: row.plate,
    verified: row.verification === 'approved',
    completedTripCount: row.completedTripCount ?? 0,
    location: convertRowToDriverLocation(row),
  };
}

function convertRowToTrip(row) {
  return {
    id: row.id,
    referenceNumber: row.referenceNumber,
    version: row.version,
    status: row.status,
    customerId: row.customerId,
    driverId: row.driverId,
    ...convertRowToStops(row),
    loadNote: row.loadNote,
    distanceKm: row.distanceKm,
    durationMinutes: row.durationMinutes,
    distanceSource: row.distanceSource,
    polyline: row.polyline ?? null,
    fareEgp: row.fareEgp,
    baseFareEgp: row.baseFareEgp,
    perKmEgp: row.perKmEgp,
    createdAt: row.createdAt,
    expiresAt: row.expiresAt,
    acceptedAt: row.acceptedAt,
    startedAt: row.startedAt,
    completedAt: row.completedAt,
    cancelledAt: row.cancelledAt,
    cancelReason: row.cancelReason,
    customer: { id: row.customerId, name: row.customerName, phone: row.customerPhone },
    driver: convertRowToDriver(row),
    notifiedDrivers: row.notifiedDrivers ?? [],
  };
}

/** Returns the API's `Trip` with nothing hidden; pass it through tripViews.js before sending. */
export async function findTrip(queryable, tripId) {
  const row = await queryable.queryRow(
    `SELECT ${TRIP_COLUMNS}, polyline, (${SELECT_NOTIFIED_DRIVERS}) AS notified_drivers
     FROM trips ${JOIN_PARTIES} WHERE trips.id = $1`,
    [tripId],
  );
  return row && convertRowToTrip(row);
}

/**
 * Returns one page of trips with nothing hidden, newest first. A trip matches `customerId` or
 * `driverId` when both are given, and every other filter.
 *
 * @param {{ customerId?: string, driverId?: string, isActive?: boolean, referenceNumber?: string }} filters
 * @param {string} [cursor]
 */
export async function listTrips(queryable, filters, cursor) {
  const { timestamp, id } = parseCursor(cursor);
  const values = [];
  const bindValue = (value) => `$${values.push(value)}`;

  const conditions = ['true'];
  if (filters.isActive) conditions.push(IS_TRIP_ACTIVE);
  if (filters.referenceNumber) {
    conditions.push(`reference_number = ${bindValue(filters.referenceNumber)}`);
  }
  if (id) conditions.push(`(created_at, id) < (${bindValue(timestamp)}, ${bindValue(id)})`);

  // One subquery per party reads only a page from that party's index; OR would read every trip.
  const partyConditions = [];
  if (filters.customerId) partyConditions.push(`customer_id = ${bindValue(filters.customerId)}`);
  if (filters.driverId) partyConditions.push(`driver_id = ${bindValue(filters.driverId)}`);
  if (partyConditions.length === 0) partyConditions.push('true');
  const subqueries = partyConditions.map(
    (party) => `(SELECT * FROM trips WHERE ${[party, ...conditions].join(' AND ')} ${NEWEST_PAGE})`,
  );

  const rows = await queryable.queryRows(
    `SELECT ${TRIP_COLUMNS} FROM (${subqueries.join(' UNION ALL ')}) AS trips ${JOIN_PARTIES}
     ${NEWEST_PAGE}`,
    values,
  );
  return createPage(rows.map(convertRowToTrip), (trip) => trip.createdAt);
}

export function listRecentDestinations(queryable, customerId) {
  return queryable.queryRows(
    `WITH recent_stops AS (
       SELECT dropoff_lat AS lat, dropoff_lng AS lng, dropoff_address AS address, created_at
       FROM trips WHERE customer_id = $1
       ORDER BY created_at DESC LIMIT ${RECENT_TRIP_COUNT}
     ), distinct_stops AS (
       SELECT DISTINCT ON (address) * FROM recent_stops ORDER BY address, created_at DESC
     )
     SELECT lat, lng, address FROM distinct_stops
     ORDER BY created_at DESC LIMIT ${RECENT_DESTINATION_COUNT}`,
    [customerId],
  );
}

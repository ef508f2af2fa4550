import { estimateTrip } from '../../src/trips/tripEstimate.js';
import { findNearbyRoute } from '../nearbyRoutes.js';
import { LOAD_NOTES } from './seedData.js';

// The last entry is today.
const OUTCOMES_BY_DAY = [
  ['completed', 'completed'],
  ['completed', 'rejected', 'completed', 'completed'],
  ['completed'],
  ['completed', 'completed', 'noShow', 'completed', 'completed'],
  ['completed', 'completed'],
  ['completed', 'completed', 'cancelled', 'completed'],
  ['completed', 'completed'],
];

const COMMANDS_BY_OUTCOME = {
  completed: [
    { role: 'driver', name: 'accept' },
    { role: 'driver', name: 'start' },
    { role: 'driver', name: 'complete' },
  ],
  cancelled: [{ role: 'customer', name: 'cancel' }],
  rejected: [
    { role: 'driver', name: 'reject' },
    { role: 'customer', name: 'cancel' },
  ],
  noShow: [
    { role: 'driver', name: 'accept' },
    { role: 'driver', name: 'cancel', body: { reason: 'no_show' } },
  ],
};

const PLANNED_TRIPS = OUTCOMES_BY_DAY.flatMap((outcomes, dayIndex) =>
  outcomes.map((outcome, index) => ({
    outcome,
    ageHours: 24 * (OUTCOMES_BY_DAY.length - 1 - dayIndex) + outcomes.length - index,
  })),
);

const PICKUP_DISTANCE_METERS = 500;
const DROPOFF_DISTANCES_METERS = [1_800, 3_200, 2_400, 4_000];

function chooseStops(cityMap, tripIndex) {
  function chooseStop(distanceMeters, directionIndex) {
    const { center } = cityMap.serviceArea;
    const route = findNearbyRoute(cityMap, center, { distanceMeters, directionIndex });
    const [point] = route.coordinates;
    return { ...point, address: cityMap.findAddress(point) };
  }

  const dropoffMeters = DROPOFF_DISTANCES_METERS[tripIndex % DROPOFF_DISTANCES_METERS.length];
  return {
    pickup: chooseStop(PICKUP_DISTANCE_METERS, tripIndex),
    dropoff: chooseStop(dropoffMeters, tripIndex + 1),
  };
}

async function orderTrip(cityMap, { customer, driver }, tripIndex) {
  const { pickup, dropoff } = chooseStops(cityMap, tripIndex);
  const { center } = cityMap.serviceArea;
  await driver.sendRequest('PUT', '/drivers/me/availability', { available: true, ...center });
  const { fareEgp } = await customer.sendRequest(
    'GET',
    `/route?from=${pickup.lat},${pickup.lng}&to=${dropoff.lat},${dropoff.lng}`,
  );
  return customer.sendRequest('POST', '/trips', {
    pickup,
    dropoff,
    loadNote: LOAD_NOTES[tripIndex % LOAD_NOTES.length],
    expectedFareEgp: fareEgp,
  });
}

/** Also spreads the trip's timestamps over a realistic duration. Those that are NULL stay NULL. */
function backdateTrip(database, tripId, ageHours) {
  return database.queryRows(
    `WITH backdated_offers AS (
       UPDATE trip_offers SET sent_at = sent_at - $2::interval, expires_at = expires_at - $2
       WHERE trip_id = $1
     )
     UPDATE trips SET
       created_at = created_at - $2,
       expires_at = expires_at - $2,
       accepted_at = accepted_at - $2 + interval '20 seconds',
       cancelled_at = cancelled_at - $2 + interval '90 seconds',
       started_at = started_at - $2 + interval '5 minutes',
       completed_at = completed_at - $2 + make_interval(mins => 5 + duration_minutes)
     WHERE id = $1`,
    [tripId, `${ageHours} hours`],
  );
}

/** Makes a week of ended trips between `sessions.customer` and `sessions.driver`; returns the ids. */
export async function seedTrips({ cityMap, database }, sessions) {
  const tripIds = [];
  for (const [tripIndex, { outcome, ageHours }] of PLANNED_TRIPS.entries()) {
    const { id } = await orderTrip(cityMap, sessions, tripIndex);
    for (const { role, name, body } of COMMANDS_BY_OUTCOME[outcome]) {
      await sessions[role].sendRequest('POST', `/trips/${id}/${name}`, body);
    }
    await backdateTrip(database, id, ageHours);
    tripIds.push(id);
  }
  return tripIds;
}

function updateTripRoute(database, trip, { pickup, dropoff, route }) {
  return database.queryRows(
    `WITH updated_trip AS (
       UPDATE trips SET
         pickup_lat = $3, pickup_lng = $4, pickup_address = $5,
         dropoff_lat = $6, dropoff_lng = $7, dropoff_address = $8,
         polyline = $9, distance_km = $10, distance_source = $11, duration_minutes = $12,
         fare_egp = $13
       WHERE id = $1 RETURNING driver_id, status, fare_egp
     )
     UPDATE driver_profiles SET total_earnings_egp = total_earnings_egp - $2 + fare_egp
     FROM updated_trip WHERE user_id = driver_id AND status = 'completed'`,
    [
      trip.id,
      trip.fareEgp,
      ...[pickup, dropoff].flatMap(({ lat, lng, address }) => [lat, lng, address]),
      route.polyline,
      route.distanceKm,
      route.distanceSource,
      route.durationMinutes,
      route.fareEgp,
    ],
  );
}

/**
 * Moves the seeded trips to the loaded map, which changes nothing on the map they were made on. It
 * uses SQL, since by now their customer or driver may be signed in, blocked or on a trip.
 */
export async function relocateTrips({ cityMap, database }, tripIds) {
  const trips = await database.queryRows(
    `SELECT id, fare_egp, base_fare_egp, per_km_egp FROM trips
     WHERE id = ANY($1) AND pickup_lat IS NOT NULL`,
    [tripIds],
  );
  for (const trip of trips) {
    const stops = chooseStops(cityMap, tripIds.indexOf(trip.id));
    const route = estimateTrip({ cityMap, settings: trip, ...stops });
    await updateTripRoute(database, trip, { ...stops, route });
  }
}

import { CAIRO_TIME_ZONE } from '../db/cairoTime.js';

const CHART_DAY_COUNT = 7;

function listDailyEarnings(queryable, driverId, now) {
  return queryable.queryRows(
    `WITH days AS (
       SELECT ($2::timestamptz AT TIME ZONE '${CAIRO_TIME_ZONE}')::date - days_ago AS date
       FROM generate_series(0, ${CHART_DAY_COUNT - 1}) AS days_ago
     )
     SELECT date, earnings_egp, trip_count FROM days, LATERAL (
       SELECT coalesce(sum(fare_egp), 0) AS earnings_egp, count(*) AS trip_count FROM trips
       WHERE driver_id = $1 AND status = 'completed'
         AND completed_at >= date::timestamp AT TIME ZONE '${CAIRO_TIME_ZONE}'
         AND completed_at < (date + 1)::timestamp AT TIME ZONE '${CAIRO_TIME_ZONE}'
     ) AS totals
     ORDER BY date`,
    [driverId, now],
  );
}

function getLifetimeTotals(queryable, driverId) {
  return queryable.queryRow(
    `SELECT total_earnings_egp AS total_earnings, completed_trip_count, offer_counts.*
     FROM driver_profiles, (
       SELECT count(*) AS offers_received,
         count(*) FILTER (WHERE response = 'accepted') AS offers_accepted,
         count(*) FILTER (WHERE response = 'rejected') AS offers_rejected,
         count(*) FILTER (WHERE response = 'missed') AS offers_missed,
         count(*) FILTER (WHERE close_reason = 'taken') AS offers_taken_by_others
       FROM trip_offers WHERE driver_id = $1
     ) AS offer_counts
     WHERE user_id = $1`,
    [driverId],
  );
}

/** Returns the API's `DriverStats`, with days in Cairo that end on the day of the Date `now`. */
export async function getDriverStats(queryable, driverId, now) {
  const [lastSevenDays, { totalEarnings, completedTripCount, ...offerCounts }] = await Promise.all([
    listDailyEarnings(queryable, driverId, now),
    getLifetimeTotals(queryable, driverId),
  ]);
  const { offersAccepted, offersReceived } = offerCounts;
  const ratePercent =
    offersReceived > 0 ? Math.round((100 * offersAccepted) / offersReceived) : null;
  return {
    totalEarnings,
    completedTripCount,
    today: lastSevenDays.at(-1),
    lastSevenDays,
    adherence: { ratePercent, ...offerCounts },
  };
}

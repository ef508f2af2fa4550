import { CAIRO_TIME_ZONE } from '../db/cairoTime.js';
import { getOfferCounts } from '../dispatch/tripOfferTotals.js';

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

function getTripTotals(queryable, driverId) {
  return queryable.queryRow(
    `SELECT total_earnings_egp AS total_earnings, completed_trip_count FROM driver_profiles
     WHERE user_id = $1`,
    [driverId],
  );
}

/** Returns the API's `DriverStats`, with days in Cairo that end on the day of the Date `now`. */
export async function getDriverStats(queryable, driverId, now) {
  const [lastSevenDays, tripTotals, offerCounts] = await Promise.all([
    listDailyEarnings(queryable, driverId, now),
    getTripTotals(queryable, driverId),
    getOfferCounts(queryable, driverId),
  ]);
  const { offersAccepted, offersReceived } = offerCounts;
  const ratePercent =
    offersReceived > 0 ? Math.round((100 * offersAccepted) / offersReceived) : null;
  return {
    ...tripTotals,
    today: lastSevenDays.at(-1),
    lastSevenDays,
    adherence: { ratePercent, ...offerCounts },
  };
}

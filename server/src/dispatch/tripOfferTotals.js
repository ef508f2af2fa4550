// A driver's offers are counted once their outcome is final, which is when their trip stops
// searching. Reading the counts then costs the same however long the driver's history is.

/** Call once, when the trip stops searching and all its offers are closed. */
export async function addOffersToTotals(transaction, tripId) {
  await transaction.queryRows(
    `INSERT INTO trip_offer_totals AS totals (driver_id, close_reason, offer_count)
     SELECT driver_id, close_reason, 1 FROM trip_offers WHERE trip_id = $1 ORDER BY driver_id
     ON CONFLICT (driver_id, close_reason) DO UPDATE SET offer_count = totals.offer_count + 1`,
    [tripId],
  );
}

/** Counts all of a driver's offers, those of trips that are still searching included. */
export function getOfferCounts(queryable, driverId) {
  const sumOffers = (condition) => `coalesce(sum(offer_count) FILTER (WHERE ${condition}), 0)`;
  return queryable.queryRow(
    `SELECT ${sumOffers('true')} AS offers_received,
       ${sumOffers(`close_reason = 'accepted'`)} AS offers_accepted,
       ${sumOffers(`close_reason = 'rejected'`)} AS offers_rejected,
       ${sumOffers(`close_reason NOT IN ('accepted', 'rejected')`)} AS offers_missed,
       ${sumOffers(`close_reason = 'taken'`)} AS offers_taken_by_others
     FROM (
       SELECT close_reason, offer_count FROM trip_offer_totals WHERE driver_id = $1
       UNION ALL
       SELECT close_reason, 1 FROM trips JOIN trip_offers ON trip_id = trips.id
       WHERE status = 'searching' AND trip_offers.driver_id = $1
     ) AS counts`,
    [driverId],
  );
}

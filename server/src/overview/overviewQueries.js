import { CAIRO_TIME_ZONE } from '../db/cairoTime.js';
import { IS_DRIVER_ONLINE } from '../dispatch/driverEligibility.js';
import { IS_TRIP_ACTIVE } from '../trips/tripStatus.js';
import { DELETION_DEADLINE_DAYS } from '../users/userQueries.js';

const START_OF_TODAY = `date_trunc('day', now(), '${CAIRO_TIME_ZONE}')`;

/** Returns the API's `AdminOverview`. */
export function getOverview(queryable) {
  return queryable.queryRow(
    `SELECT
       (SELECT count(*) FROM trips WHERE status = 'completed' AND completed_at >= ${START_OF_TODAY})
         AS today_trip_count,
       (SELECT count(*) FROM trips WHERE status = 'expired' AND cancelled_at >= ${START_OF_TODAY})
         AS today_unaccepted_count,
       (SELECT count(*) FROM trips WHERE ${IS_TRIP_ACTIVE}) AS active_trip_count,
       (SELECT count(*) FROM driver_profiles WHERE ${IS_DRIVER_ONLINE}) AS available_driver_count,
       (SELECT count(*) FROM driver_profiles WHERE verification = 'pending') AS pending_driver_count,
       count(*) AS deletion_request_count,
       min(deletion_requested_at) + interval '${DELETION_DEADLINE_DAYS} days' AS next_deletion_due_at
     FROM users WHERE deletion_requested_at IS NOT NULL AND deleted_at IS NULL`,
  );
}

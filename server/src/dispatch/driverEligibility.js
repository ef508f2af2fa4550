// SQL conditions on a row of driver_profiles.
import { IS_TRIP_ASSIGNED } from '../trips/tripStatus.js';

const MAX_POSITION_AGE_SEC = 120;

export const SELECT_ASSIGNED_TRIP_ID = `
  SELECT trips.id FROM trips
  WHERE trips.driver_id = driver_profiles.user_id AND ${IS_TRIP_ASSIGNED}`;

/** A CHECK constraint ensures that an available driver is approved. */
export const IS_DRIVER_ONLINE = `
  driver_profiles.available
  AND driver_profiles.last_seen_at >= now() - interval '${MAX_POSITION_AGE_SEC} seconds'`;

export const IS_DRIVER_ELIGIBLE = `${IS_DRIVER_ONLINE} AND (${SELECT_ASSIGNED_TRIP_ID}) IS NULL`;

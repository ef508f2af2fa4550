// SQL fragments about the current row of driver_profiles.

const MAX_POSITION_AGE_SEC = 120;

export const SELECT_ASSIGNED_TRIP_ID = `
  SELECT id FROM trips WHERE active_driver_id = driver_profiles.user_id`;

/**
 * A CHECK constraint ensures that an available driver is approved. The age is a subtraction so that
 * the planner ignores the statistics of last_seen_at, which are always out of date.
 */
export const IS_DRIVER_ONLINE = `
  available AND now() - last_seen_at <= interval '${MAX_POSITION_AGE_SEC} seconds'`;

export const IS_DRIVER_ELIGIBLE = `${IS_DRIVER_ONLINE} AND NOT EXISTS (${SELECT_ASSIGNED_TRIP_ID})`;

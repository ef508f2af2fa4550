const SETTINGS_COLUMNS = `
  base_fare_egp, per_km_egp, order_timeout_sec, radius_km, max_drivers, otp_enabled,
  support_number, contracting_number, policy_version`;

/** Read on each use, so that a change reaches every server process at once. */
export function getSettings(queryable) {
  return queryable.queryRow(`SELECT ${SETTINGS_COLUMNS} FROM settings`);
}

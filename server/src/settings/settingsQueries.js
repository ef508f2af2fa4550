const SETTINGS_COLUMNS = `
  base_fare_egp, per_km_egp, order_timeout_sec, radius_km, max_drivers, otp_enabled,
  support_number, contracting_number, policy_version`;

/** Read on each use, so that a change reaches every server process at once. */
export function getSettings(queryable) {
  return queryable.queryRow(`SELECT ${SETTINGS_COLUMNS} FROM settings`);
}

/** Returns the settings and holds off changes to them. It precedes the lock of any user. */
export function lockSettingsForShare(transaction) {
  return transaction.queryRow(`SELECT ${SETTINGS_COLUMNS} FROM settings FOR SHARE`);
}

export function lockSettingsForUpdate(transaction) {
  return transaction.queryRow(`SELECT ${SETTINGS_COLUMNS} FROM settings FOR UPDATE`);
}

export function saveSettings(transaction, settings) {
  return transaction.queryRow(
    `UPDATE settings SET (${SETTINGS_COLUMNS}) = ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${SETTINGS_COLUMNS}`,
    [
      settings.baseFareEgp,
      settings.perKmEgp,
      settings.orderTimeoutSec,
      settings.radiusKm,
      settings.maxDrivers,
      settings.otpEnabled,
      settings.supportNumber,
      settings.contractingNumber,
      settings.policyVersion,
    ],
  );
}

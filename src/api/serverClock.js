let clockOffsetMs = 0;

export function synchronizeServerClock(serverTimeMs) {
  clockOffsetMs = serverTimeMs - Date.now();
}

/** Returns the server's current time in epoch milliseconds, whatever the phone's clock is set to. */
export function getServerTime() {
  return Date.now() + clockOffsetMs;
}

/** Returns the time left until the ISO 8601 `deadline`, and 0 once it has passed. */
export function getRemainingMs(deadline) {
  return Math.max(0, Date.parse(deadline) - getServerTime());
}

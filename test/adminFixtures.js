/** @returns {import('../src/api/schema').Settings} */
export function buildSettings(overrides) {
  return {
    baseFareEgp: 10,
    perKmEgp: 5,
    orderTimeoutSec: 120,
    radiusKm: 5,
    maxDrivers: 10,
    otpEnabled: true,
    supportNumber: '+201000000100',
    contractingNumber: null,
    policyVersion: 1,
    ...overrides,
  };
}

/** @returns {import('../src/api/schema').AdminOverview} */
export function buildOverview() {
  return {
    todayTripCount: 148,
    todayUnacceptedCount: 6,
    availableDriverCount: 37,
    pendingDriverCount: 1,
    activeTripCount: 0,
    deletionRequestCount: 0,
    nextDeletionDueAt: null,
  };
}

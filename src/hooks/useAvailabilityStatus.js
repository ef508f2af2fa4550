import { useSyncExternalStore } from 'react';
import { getServerTime } from '../api/serverClock';
import { MAX_POSITION_AGE_MS } from '../constants/dispatch';
import { useIsOnline } from '../store/connectionStore';
import { useAvailabilityStore, useDriverPositionStore, useDutyStatus } from '../store/dutyStore';
import { getCurrentUser } from '../store/sessionStore';

const AGE_CHECK_INTERVAL_MS = 1_000;

function isPositionRecent() {
  const lastSeenAt = getCurrentUser()?.driverProfile?.lastSeenAt;
  const { reportedAtMs } = useDriverPositionStore.getState();
  const seenAtMs = Math.max(reportedAtMs, lastSeenAt ? Date.parse(lastSeenAt) : 0);
  return getServerTime() - seenAtMs < MAX_POSITION_AGE_MS;
}

function subscribeToPositionAge(listener) {
  const timer = setInterval(listener, AGE_CHECK_INTERVAL_MS);
  const unsubscribe = useDriverPositionStore.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/**
 * Returns what the Available switch shows. An `unreachable` driver is on duty but gets no orders,
 * and is `available` again with the next accepted position report.
 *
 * @returns {'off' | 'starting' | 'available' | 'unreachable'}
 */
export function useAvailabilityStatus() {
  const dutyStatus = useDutyStatus();
  const isStarting = useAvailabilityStore((state) => state.isStarting);
  const isOnline = useIsOnline();
  const hasRecentPosition = useSyncExternalStore(subscribeToPositionAge, isPositionRecent);

  if (isStarting) return 'starting';
  if (dutyStatus !== 'available') return 'off';
  return isOnline && hasRecentPosition ? 'available' : 'unreachable';
}

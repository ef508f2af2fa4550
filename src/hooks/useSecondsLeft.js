import { useSyncExternalStore } from 'react';
import { getRemainingMs } from '../api/serverClock';

// Under a second, so that no value is skipped. An unchanged value causes no render.
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down to the ISO `deadline` on the server's clock. Call it in the component that shows it. */
export function useSecondsLeft(deadline) {
  return useSyncExternalStore(subscribeToTicks, () => Math.ceil(getRemainingMs(deadline) / 1000));
}

/** Whether the ISO `deadline` has passed on the server's clock. Renders only when that changes. */
export function useHasPassed(deadline) {
  return useSyncExternalStore(subscribeToTicks, () => getRemainingMs(deadline) === 0);
}

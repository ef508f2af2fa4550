import { useEffect } from 'react';
import { cancelAnimation, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const HALF_PERIOD_MS = 900;

/** Returns a shared value that oscillates between 0 and 1. Reanimated stops it under reduced motion. */
export function usePulse() {
  const pulse = useSharedValue(0);

  useEffect(() => {
    pulse.set(withRepeat(withTiming(1, { duration: HALF_PERIOD_MS }), -1, true));
    return () => cancelAnimation(pulse);
  }, [pulse]);

  return pulse;
}

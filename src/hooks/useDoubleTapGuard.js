import { useEffect, useState } from 'react';

export const DOUBLE_TAP_GUARD_MS = 1_000;

/**
 * Returns true for `DOUBLE_TAP_GUARD_MS` after mounting. An irreversible button that appears in the
 * position of the previous screen's button ignores presses during that time.
 */
export function useDoubleTapGuard() {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);

  return isGuarded;
}

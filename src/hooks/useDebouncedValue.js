import { useEffect, useState } from 'react';

export const DEBOUNCE_DELAY_MS = 250;

/** Returns `value` once it has stopped changing, so that typing sends one search, not many. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}

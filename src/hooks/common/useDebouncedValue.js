import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 120;

/** Returns `value` once it has stopped changing, so that fast typing queues no queries. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timerId = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [value]);
  return debouncedValue;
}

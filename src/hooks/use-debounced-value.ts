import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Follows `value` once it has stopped changing, so that typing does not send a request per keystroke. */
export function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, debouncedValue]);
  return debouncedValue;
}

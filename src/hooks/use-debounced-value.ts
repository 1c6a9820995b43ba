import { useDebounce } from 'use-debounce';

const DEBOUNCE_DELAY_MS = 250;

/** Follows `value` once it has stopped changing, so that typing does not send a request per keystroke. */
export function useDebouncedValue(value: string): string {
  const [debouncedValue] = useDebounce(value, DEBOUNCE_DELAY_MS);
  return debouncedValue;
}

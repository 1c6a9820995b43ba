import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

/** Returns the same reference while `value` stays deeply equal, for use as a hook's dependency. */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}

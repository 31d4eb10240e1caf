import { useEffect, useState } from 'react';

/** The value once it has stopped changing, so that a search does not ask on every key. */
export function useDebounced<Value>(value: Value, delayMs: number = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

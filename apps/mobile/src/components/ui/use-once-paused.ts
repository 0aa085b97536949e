import { useEffect, useState } from 'react';

/** The value as it stood at the last pause in its changes, and `first` until there has been one. */
export function useOncePaused<Value>(value: Value, pauseMs: number, first = value): Value {
  const [paused, setPaused] = useState(first);
  useEffect(() => {
    const waiting = setTimeout(() => setPaused(value), pauseMs);
    return () => clearTimeout(waiting);
  }, [value, pauseMs]);
  return paused;
}

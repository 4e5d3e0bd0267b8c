import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The value as it was when it last stopped changing, so that typing does not search per letter. */
export function useDebounced(value, pauseMs = PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}

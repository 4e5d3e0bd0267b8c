import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The value as it was when it last stopped changing, so that typing does not search per letter. */
export function useDebounced(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

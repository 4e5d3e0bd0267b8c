import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useConnection } from '@/stores/connection';

/** Tells the offline banner how old the data in front of the member is. */
export function useShownAt({ meta }, result, isInFront) {
  const shownAt = isInFront && meta?.keptOffline ? result.dataUpdatedAt : 0;
  useEffect(() => {
    if (shownAt) useConnection.setState({ shownAt });
  }, [shownAt]);
}

/** A query that rests while its screen is hidden, and refetches when the screen returns. */
export function useRead(options) {
  const isInFront = useIsInFront();
  const result = useQuery({ ...options, subscribed: isInFront });
  useShownAt(options, result, isInFront);
  return result;
}

export const useRecord = (name, api, id) =>
  useRead({ queryKey: [name, 'record', id], queryFn: () => api.get(id), enabled: Boolean(id) });

import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { noteMounted, useCleanings } from '@/data/queries/erasures';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useConnection } from '@/stores/connection';

/** Keeps erased words off this screen, even while it is covered. */
export function useErasable({ queryKey }) {
  const queryHash = hashKey(queryKey);
  useEffect(() => noteMounted(queryHash), [queryHash]);
  useCleanings();
}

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
  useErasable(options);
  useShownAt(options, result, isInFront);
  return result;
}

export const useRecord = (name, api, id) =>
  useRead({ queryKey: [name, 'record', id], queryFn: () => api.get(id), enabled: Boolean(id) });

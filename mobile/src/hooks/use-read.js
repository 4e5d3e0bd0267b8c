import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useConnection } from '@/stores/connection';

/** Tells the offline banner how old the data in front of the member is. */
export function useShownAt({ meta }, result, isFocused) {
  const shownAt = isFocused && meta?.keptOffline ? result.dataUpdatedAt : 0;
  useEffect(() => {
    if (shownAt) useConnection.setState({ shownAt });
  }, [shownAt]);
}

/** A query that rests while its screen is hidden, and refetches when the screen returns. */
export function useRead(options) {
  const isFocused = useIsFocused();
  const result = useQuery({ ...options, subscribed: isFocused });
  useShownAt(options, result, isFocused);
  return result;
}

export const useRecord = (name, api, id) =>
  useRead({ queryKey: [name, 'record', id], queryFn: () => api.get(id), enabled: Boolean(id) });

import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { queryClient } from '@/data/queries/client';
import { rowsOf } from '@/data/queries/pages';
import { useShownAt } from '@/hooks/use-read';
import { useConnection } from '@/stores/connection';

/**
 * Fills a list from a page that is kept on the device, until the list has loaded and while it
 * can't. Whoever owns `copyQuery` keeps it fresh. `matches` must not change between renders.
 */
export function useStoredRows(list, copyQuery, matches) {
  const online = useConnection((connection) => connection.online);
  const copy = useInfiniteQuery({ ...copyQuery, enabled: false, subscribed: list.isInFront });
  const items = useMemo(() => rowsOf(copy.data).filter(matches), [copy.data, matches]);
  useShownAt(copyQuery, copy, list.isInFront);

  const [wasNeeded, setNeeded] = useState(false);
  const isNewer = copy.dataUpdatedAt > queryClient.getQueryState(list.queryKey)?.dataUpdatedAt;
  // A reader who has scrolled down keeps whichever rows they began with.
  const isNeeded = !list.hasData || (!online && isNewer && (wasNeeded || !list.isHeld));
  if (isNeeded !== wasNeeded) setNeeded(isNeeded);

  // "None" is said only when the server can't be asked, and the copy is the whole list.
  const mayMislead = items.length === 0 && (online || copy.hasNextPage);
  if (!copy.data || !isNeeded || mayMislead) return list;
  return { ...list, items, hasData: true, isPending: false, hasMore: copy.hasNextPage };
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '@/data/queries/client';
import { rowsOf } from '@/data/queries/pages';
import { useShownAt } from '@/hooks/use-read';
import { useConnection } from '@/stores/connection';

/** Whether the copy is newer, and can replace the list's rows without losing the reader's place. */
const supersedes = (copy, list) =>
  !list.isHeld && copy.dataUpdatedAt > queryClient.getQueryState(list.queryKey).dataUpdatedAt;

/**
 * Fills a list from a page that is kept on the device, until the list has loaded and while it
 * can't. Whoever owns `copyQuery` keeps it fresh. `matches` must not change between renders.
 */
export function useStoredRows(list, copyQuery, matches) {
  const online = useConnection((connection) => connection.online);
  const copy = useInfiniteQuery({ ...copyQuery, enabled: false, subscribed: list.isInFront });
  const items = useMemo(() => rowsOf(copy.data).filter(matches), [copy.data, matches]);
  useShownAt(copyQuery, copy, list.isInFront);

  const isNeeded = !list.hasData || (!online && supersedes(copy, list));
  // While the server may yet find some, it is too early to say that there are none.
  const isTooEarly = items.length === 0 && online;
  if (!copy.data || !isNeeded || isTooEarly) return list;
  return { ...list, items, hasData: true, isPending: false, hasMore: copy.hasNextPage };
}

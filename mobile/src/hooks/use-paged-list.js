import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { compact, queryClient, settled } from '@/data/queries/client';
import { afterRefetches, MORE, pagedQuery, rewind, rowsOf, slicePages } from '@/data/queries/pages';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useErasable, useShownAt } from '@/hooks/use-read';

/** A list holds this many pages; scrolling on drops the furthest, and scrolling back refetches it. */
const PAGES_HELD = 8;

/** Takes the options of `pagedQuery`, and gives what `PagedList` shows. */
export function usePagedList(options) {
  const isInFront = useIsInFront();
  const result = useInfiniteQuery({ ...options, subscribed: isInFront });
  const { data, error, refetch, fetchNextPage, fetchPreviousPage } = result;
  const id = hashKey(options.queryKey);
  const queryKey = useMemo(() => JSON.parse(id), [id]);
  useErasable(options);
  useShownAt(options, result, isInFront);

  // Whoever comes to this list next starts at its top.
  useEffect(() => () => rewind(queryKey), [queryKey]);

  // A render after the new page, not with it as maxPages would: FlashList keeps its place only
  // when the number of rows changes.
  const grewUpwards = useRef(false);
  const isOverfull = data?.pages.length > PAGES_HELD;
  useEffect(() => {
    if (isOverfull)
      slicePages(queryKey, ...(grewUpwards.current ? [0, PAGES_HELD] : [-PAGES_HELD]));
  }, [isOverfull, queryKey]);

  const items = useMemo(() => rowsOf(data), [data]);

  return {
    id,
    queryKey,
    items,
    error,
    isPending: result.isPending,
    hasData: Boolean(data),
    isInFront,
    hasMore: result.hasNextPage,
    hasAbove: result.hasPreviousPage,
    refetch,
    rewind: () => rewind(queryKey),

    async loadMore() {
      await afterRefetches(queryKey);
      grewUpwards.current = false;
      // The rest of a page that was stored in part comes by reading that page again.
      const isPartial = queryClient.getQueryData(queryKey)?.pages.at(-1).nextCursor === MORE;
      await (isPartial ? refetch : fetchNextPage)({ cancelRefetch: false });
    },

    async loadAbove() {
      await afterRefetches(queryKey);
      grewUpwards.current = true;
      const loaded = (await fetchPreviousPage({ cancelRefetch: false })).data;
      // Rows added since that page was dropped leave a gap between it and the next.
      const second = loaded?.pageParams[1];
      if (second && loaded.pages[0].nextCursor !== second.cursor) await refetch();
    },

    async refresh() {
      await settled(queryKey);
      rewind(queryKey);
      return refetch({ cancelRefetch: false });
    },
  };
}

/** The list of a collection's records that match `query`. */
export function useCollection(name, api, query, options) {
  const filter = compact(query);
  const fetchPage = (page) => api.list({ ...filter, ...page });
  return usePagedList({
    ...pagedQuery({ queryKey: [name, 'list', filter], fetchPage }),
    ...options,
  });
}

import { matchesResponseFilter } from '@domain/responses';
import { responsesApi } from '@/data/api/responses';
import { liveQuery } from '@/data/live-list/store';
import { compact, queryClient } from '@/data/queries/client';
import { keptOffline } from '@/data/queries/offline';
import { pagedQuery, startingFromRow } from '@/data/queries/pages';
import { useLiveList } from '@/hooks/use-live-list';
import { useRead } from '@/hooks/use-read';
import { useTimeZone } from '@/stores/session';

const ARRIVALS = { event: 'response:new', onlyGrows: true };

/** Each filter is a query of its own, so a slow reply for an old one has nowhere to land. */
function feedQuery(filter) {
  const queryKey = ['responses', filter];
  const fetchPage = (page) => responsesApi.list({ ...filter, ...page });
  return {
    ...pagedQuery({ queryKey, fetchPage }),
    ...keptOffline(queryKey, { pinned: Object.keys(filter).length === 0 }),
  };
}

/** Asks for a new filter's rows ahead of its render. Loaded rows may be being read, so they stay. */
export function prefetchFeed(query) {
  const options = liveQuery(feedQuery(compact(query)), ARRIVALS);
  if (!queryClient.getQueryData(options.queryKey)) queryClient.prefetchQuery(options);
}

export function useFeed(query) {
  const timeZone = useTimeZone();
  const filter = compact(query);
  return useLiveList(feedQuery(filter), {
    ...ARRIVALS,
    matches: (response) => matchesResponseFilter(response, filter, timeZone),
  });
}

export function useResponse(id) {
  const queryKey = ['response', id];
  const options = { queryKey, queryFn: () => responsesApi.get(id), ...keptOffline(queryKey) };
  return useRead({ ...startingFromRow(options, ['responses'], id), enabled: Boolean(id) });
}

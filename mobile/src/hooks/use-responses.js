import { matchesResponseFilter } from '@domain/responses';
import { responsesApi } from '@/data/api/responses';
import { compact } from '@/data/queries/client';
import { keptOffline } from '@/data/queries/offline';
import { pagedQuery, startingFromRow } from '@/data/queries/pages';
import { useLiveList } from '@/hooks/use-live-list';
import { useRead } from '@/hooks/use-read';
import { useTimeZone } from '@/stores/session';

/** Each filter is a query of its own, so a slow reply for an old one has nowhere to land. */
export function useFeed(query) {
  const timeZone = useTimeZone();
  const filter = compact(query);
  const queryKey = ['responses', filter];
  const fetchPage = (page) => responsesApi.list({ ...filter, ...page });
  return useLiveList(
    {
      ...pagedQuery({ queryKey, fetchPage, keepsFirstPage: true }),
      ...keptOffline(queryKey, { pinned: Object.keys(filter).length === 0 }),
    },
    {
      event: 'response:new',
      matches: (response) => matchesResponseFilter(response, filter, timeZone),
      onlyGrows: true,
    },
  );
}

export function useResponse(id) {
  const queryKey = ['response', id];
  const options = { queryKey, queryFn: () => responsesApi.get(id), ...keptOffline(queryKey) };
  return useRead({ ...startingFromRow(options, ['responses'], id), enabled: Boolean(id) });
}

import { DEFAULT_PERIOD } from '@domain/calendar';
import { kpisApi } from '@/data/api/kpis';
import { compact } from '@/data/queries/client';
import { keptOffline } from '@/data/queries/offline';
import { pagedQuery } from '@/data/queries/pages';
import { usePagedList } from '@/hooks/use-paged-list';
import { useRead } from '@/hooks/use-read';

function useFigures(name, query) {
  const filter = compact(query);
  const queryKey = ['kpis', name, filter];
  const pinned = filter.period === DEFAULT_PERIOD && !filter.surveyId && !filter.siteId;
  return useRead({
    queryKey,
    queryFn: () => kpisApi[name](filter),
    ...keptOffline(queryKey, { pinned }),
  });
}

export const useKpis = (query) => useFigures('cards', query);

export const useTrend = (query) => useFigures('trend', query);

export function useSiteKpis(query) {
  const filter = compact(query);
  const queryKey = ['kpis', 'bySite', filter];
  return usePagedList({
    ...pagedQuery({ queryKey, fetchPage: (page) => kpisApi.bySite({ ...filter, ...page }) }),
    ...keptOffline(queryKey),
  });
}

import { DEFAULT_PERIOD } from '@domain/calendar';
import { kpisApi, ticketSummaryApi } from '@/data/api/kpis';
import { compact } from '@/data/queries/client';
import { keptOffline } from '@/data/queries/offline';
import { pagedQuery } from '@/data/queries/pages';
import { usePagedList } from '@/hooks/use-paged-list';
import { useRead } from '@/hooks/use-read';

const APIS = { kpis: kpisApi, 'ticket-summary': ticketSummaryApi };

function useFigures(subject, name, query) {
  const filter = compact(query);
  const queryKey = [subject, name, filter];
  const isNarrowed = filter.surveyId || filter.regionId || filter.siteId;
  return useRead({
    queryKey,
    queryFn: () => APIS[subject][name](filter),
    ...keptOffline(queryKey, { pinned: filter.period === DEFAULT_PERIOD && !isNarrowed }),
  });
}

function useFigureList(subject, name, query) {
  const filter = compact(query);
  const queryKey = [subject, name, filter];
  return usePagedList({
    ...pagedQuery({ queryKey, fetchPage: (page) => APIS[subject][name]({ ...filter, ...page }) }),
    ...keptOffline(queryKey),
  });
}

export const useKpis = (query) => useFigures('kpis', 'cards', query);

export const useTrend = (query) => useFigures('kpis', 'trend', query);

/** `place` is 'site' or 'region'. */
export const useRanking = (place, query) =>
  useFigureList('kpis', place === 'site' ? 'bySite' : 'byRegion', query);

export const useTicketFigures = (query) => useFigures('ticket-summary', 'total', query);

export const useSiteTicketFigures = (query) => useFigureList('ticket-summary', 'bySite', query);

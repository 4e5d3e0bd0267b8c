import { regionsApi } from '@/data/api/regions';
import { useCollection } from '@/hooks/use-paged-list';
import { useRecord } from '@/hooks/use-read';
import { showRecord, useSaveRecord, useWrite } from '@/hooks/use-write';
import { useMember } from '@/stores/session';

export const useRegions = (query, options) => useCollection('regions', regionsApi, query, options);

/** An organisation that has made no region is shown nothing about them. */
export const useHasRegions = () => useRegions({ limit: 1 }).items.length > 0;

/** Whether to filter and compare by region, which a member who is confined to one has no use for. */
export function useSpansRegions() {
  const { scope } = useMember();
  return useHasRegions() && (!scope || scope.regionIds.length + scope.siteIds.length > 1);
}

export const useRegion = (id) => useRecord('regions', regionsApi, id);

export const useSaveRegion = () => useSaveRecord('regions', regionsApi);

export const useChangeRegionSites = () =>
  useWrite(regionsApi.changeSites, {
    refreshes: ['sites'],
    onSuccess: (region) => showRecord('regions', region),
  });

export const useDeleteRegion = () =>
  useWrite(regionsApi.remove, { refreshes: ['regions', 'list'] });

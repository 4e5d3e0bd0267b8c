import { regionsApi } from '@/data/api/regions';
import { useCollection } from '@/hooks/use-paged-list';
import { useRecord } from '@/hooks/use-read';
import { showRecord, useSaveRecord, useWrite } from '@/hooks/use-write';
import { useMember } from '@/stores/session';

export const useRegions = (query, options) => useCollection('regions', regionsApi, query, options);

const useFirstRegions = () => useRegions({ limit: 2 }).items;

/** An organisation that has made no region is shown nothing about them. */
export const useHasRegions = () => useFirstRegions().length > 0;

/** Whether to filter and compare by region, which a member who is confined to one has no use for. */
export function useSpansRegions() {
  const { scope } = useMember();
  return useFirstRegions().length > (scope ? 1 : 0);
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

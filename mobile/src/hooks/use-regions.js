import { regionsApi } from '@/data/api/regions';
import { useCollection } from '@/hooks/use-paged-list';
import { useRecord } from '@/hooks/use-read';
import { showRecord, useSaveRecord, useWrite } from '@/hooks/use-write';

export const useRegions = (query, options) => useCollection('regions', regionsApi, query, options);

/** An organisation that has made no region is shown nothing about them. */
export const useHasRegions = () => useRegions({ limit: 1 }).items.length > 0;

export const useRegion = (id) => useRecord('regions', regionsApi, id);

export const useSaveRegion = () => useSaveRecord('regions', regionsApi);

export const useChangeRegionSites = () =>
  useWrite(regionsApi.changeSites, {
    refreshes: ['sites'],
    onSuccess: (region) => showRecord('regions', region),
  });

export const useDeleteRegion = () =>
  useWrite(regionsApi.remove, { refreshes: ['regions', 'list'] });

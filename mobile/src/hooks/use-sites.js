import { sitesApi } from '@/data/api/sites';
import { useCollection } from '@/hooks/use-paged-list';
import { useRecord } from '@/hooks/use-read';
import { useSaveRecord, useWrite } from '@/hooks/use-write';

export const useSites = (query, options) => useCollection('sites', sitesApi, query, options);

export const useSite = (id) => useRecord('sites', sitesApi, id);

export const useSaveSite = () => useSaveRecord('sites', sitesApi);

export const useAddSites = () => useWrite(sitesApi.addMany, { refreshes: ['sites'] });

/** Reads every page of a list when it is asked to. */
export const useFindAllSites = () => useWrite(sitesApi.listAll);

/** With one site there is nothing to group, compare or share out, so none of that is offered. */
export const useHasSeveralSites = () => useSites({ limit: 2 }).items.length > 1;

/** Sites are optional. True once it is known that there is none to filter by, archived or not. */
export function useHasNoSites() {
  const { hasData, items } = useSites({ archived: 'any', limit: 1 });
  return hasData && items.length === 0;
}

import { sitesApi } from '@/data/api/sites';
import { useCollection } from '@/hooks/use-paged-list';
import { useRecord } from '@/hooks/use-read';
import { useSaveRecord } from '@/hooks/use-write';

export const useSites = (query, options) => useCollection('sites', sitesApi, query, options);

export const useSite = (id) => useRecord('sites', sitesApi, id);

export const useSaveSite = () => useSaveRecord('sites', sitesApi);

import { regionsApi } from '@/data/api/regions';
import { useCollection } from '@/hooks/use-paged-list';

export const useRegions = (query, options) => useCollection('regions', regionsApi, query, options);

/** An organisation that has made no region is shown nothing about them. */
export const useHasRegions = () => useRegions({ limit: 1 }).items.length > 0;

import { LIMITS } from '@domain/limits';
import { regionsApi } from '@/data/api/regions';
import { sitesApi } from '@/data/api/sites';
import { useRead } from '@/hooks/use-read';
import { countScope, nameScope } from '@/utils/scope-words';

async function named(api, ids) {
  if (ids.length === 0) return [];
  const { items } = await api.list({ ids: ids.join(), archived: 'any', limit: LIMITS.scopeIds });
  return items.map(({ id, name }) => ({ id, name }));
}

/** Its `data` is the scope's `regions` and `sites`, each as `{ id, name }`. */
export const useNamedScope = (scope) =>
  useRead({
    queryKey: ['sites', 'scope', scope],
    queryFn: async () => ({
      regions: await named(regionsApi, scope.regionIds),
      sites: await named(sitesApi, scope.siteIds),
    }),
    enabled: Boolean(scope),
  });

/** The names in a scope, or until they have come, how many there are. Null for no scope. */
export function useScopeWords(scope) {
  const { data } = useNamedScope(scope);
  if (!scope) return null;
  return data ? nameScope(data) : countScope(scope);
}

import { QueryClient } from '@tanstack/react-query';

/** However fast changes come, what shows them rests this long between reads. */
export const REFETCH_REST_MS = 500;

// When to try again is decided in data/realtime: sync.js when offline, else failed-reads.js.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      gcTime: 15 * 60_000,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Resolves once nothing under this key is being fetched. */
export const settled = (queryKey) =>
  Promise.allSettled(
    queryClient
      .getQueryCache()
      .findAll({ queryKey, fetchStatus: 'fetching' })
      .map((query) => query.promise),
  );

/**
 * Refetches what is shown under this key. A fetch under way may predate the change, so it is
 * followed by another; cancelling it instead would show nothing new for as long as a burst lasts.
 */
export async function refresh(queryKey) {
  await settled(queryKey);
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

export const emptyQuery = (query) =>
  query.setState({ data: undefined, dataUpdatedAt: 0, error: null, status: 'pending' });

/** Unlike resetQueries, this does not go back to the cached data that a query started from. */
export async function startQueriesAfresh() {
  await queryClient.cancelQueries();
  queryClient.getQueryCache().getAll().forEach(emptyQuery);
  await queryClient.invalidateQueries();
}

/** Unset values are left out, so that equal filters have equal keys. */
export const compact = (query = {}) =>
  Object.fromEntries(
    Object.entries(query).filter(
      ([, value]) => value !== undefined && value !== null && value !== '',
    ),
  );

import { replaceEqualDeep } from '@tanstack/react-query';
import { queryClient, settled } from '@/data/queries/client';

// Cursors only lead forwards, so each page's position also holds the position of the one above.
export const FIRST_PAGE = { cursor: null, above: null };

/** Says that a list goes on, where the cursor that leads there is not at hand. */
export const MORE = 'more';

export const asPages = (page) => ({ pages: [page], pageParams: [FIRST_PAGE] });

export const firstPageOf = (data) =>
  data?.pageParams[0].cursor === null ? data.pages[0] : undefined;

/** `fetchPage` takes `{ cursor, limit? }` and gives the server's page as it came. */
export const pagedQuery = ({ queryKey, fetchPage }) => ({
  queryKey,
  fetchPage,
  queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam.cursor }),
  initialPageParam: FIRST_PAGE,
  getPreviousPageParam: (page, pages, position) => position.above,
  getNextPageParam: (page, pages, position) =>
    page.nextCursor && { cursor: page.nextCursor, above: position },
});

export const isRefetch = ({ state }) => !state.fetchMeta?.fetchMore;

/** A page asked for during a refetch is never fetched, and one refetch can be waiting on another. */
export async function afterRefetches(queryKey) {
  do await settled(queryKey);
  while (queryClient.isFetching({ queryKey, predicate: isRefetch }));
}

/** Keeps the pages that `Array.slice` would. */
export function slicePages(queryKey, ...range) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey);
  const kept = { pages: data.pages.slice(...range), pageParams: data.pageParams.slice(...range) };
  queryClient.setQueryData(queryKey, kept, { updatedAt: dataUpdatedAt });
}

/** Cuts a list back to its first page, so that the next fetch starts from the top. */
export function rewind(queryKey) {
  const query = queryClient.getQueryCache().find({ queryKey });
  const data = query?.state.data;
  if (!data || (data.pages.length === 1 && firstPageOf(data))) return;
  // Far down a list its first page has been dropped, but the device may still have it.
  const page = firstPageOf(data) ?? firstPageOf(query.options.initialData?.());
  query.setState(page ? { data: asPages(page) } : { data: undefined, status: 'pending' });
}

export const keyOfRow = (row) => row.id ?? row.userId ?? row.siteId ?? row.regionId ?? 'none';

/** A row whose sort key changed between two fetches can be on two pages; the first counts. */
export function rowsOf(data) {
  const seen = new Set();
  return (data?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((row) => !seen.has(keyOfRow(row)) && seen.add(keyOfRow(row)));
}

/** Edits the loaded rows of every list under a key, without claiming that they are any fresher. */
export function editRows(queryKey, edit) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt } = query.state;
    if (!data) continue;
    const pages = data.pages.map((page, index) => ({
      ...page,
      items: edit(page.items, {
        filter: query.queryKey.at(-1),
        isFirstPage: data.pageParams[index].cursor === null,
      }),
    }));
    const edited = replaceEqualDeep(data, { ...data, pages });
    if (edited !== data)
      queryClient.setQueryData(query.queryKey, edited, { updatedAt: dataUpdatedAt });
  }
}

/** A record's query that starts from its row in a loaded list, so it opens at once and offline. */
export function startingFromRow(options, listKey, id) {
  const holdsRow = ({ state }) => rowsOf(state.data).some((row) => row.id === id);
  const listed = () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: listKey, predicate: holdsRow })
      .map(({ state }) => state)
      .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
  return {
    ...options,
    initialData: () => rowsOf(listed()?.data).find((row) => row.id === id) ?? options.initialData(),
    initialDataUpdatedAt: () => listed()?.dataUpdatedAt ?? options.initialDataUpdatedAt(),
  };
}

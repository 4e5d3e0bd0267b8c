// Joins queries to the device's cache: marked ones start from it and are saved to it.
import { hashKey } from '@tanstack/react-query';
import { queryClient } from '@/data/queries/client';
import { asPages, firstPageOf, isRefetch, MORE } from '@/data/queries/pages';
import { CACHE_LIMITS, forgetCached, readCached, saveCached } from '@/data/storage/cache';

/** Query options. `pinned` is for what the app opens on, which outlasts everything else. */
export const keptOffline = (queryKey, { pinned = false } = {}) => ({
  meta: { keptOffline: true, pinned },
  initialData: () => readCached(hashKey(queryKey))?.data,
  initialDataUpdatedAt: () => readCached(hashKey(queryKey))?.savedAt,
});

/** A page of very long rows is kept in part rather than not at all. */
function withinEntryLimit(page) {
  const data = asPages(page);
  const fits = JSON.stringify(data).length < CACHE_LIMITS.entryCharacters - 100;
  if (fits || page.items.length === 0) return data;
  const items = page.items.slice(0, Math.floor(page.items.length / 2));
  return withinEntryLimit({ ...page, items, nextCursor: MORE });
}

function save({ queryHash, meta, state }) {
  const options = { pinned: meta.pinned, savedAt: state.dataUpdatedAt };
  if (!state.data.pages) return saveCached(queryHash, state.data, options);
  const page = firstPageOf(state.data);
  if (page) saveCached(queryHash, withinEntryLimit(page), options);
}

/** Takes a query's data out of memory and off the device. */
export function forgetQuery(queryKey) {
  queryClient.removeQueries({ queryKey });
  forgetCached(hashKey(queryKey));
}

const withheld = new WeakSet();

/** Keeps the query's data off the device, however it is edited, until it has been read afresh. */
export const withholdUntilRead = (query) => withheld.add(query);

function onData(query, { manual }) {
  if (!manual && isRefetch(query)) withheld.delete(query);
  if (!withheld.has(query)) save(query);
}

export const saveQueriesOffline = () =>
  queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (type !== 'updated' || !query.meta?.keptOffline) return;
    if (action.type === 'success') onData(query, action);
    else if (action.type === 'error' && action.error.isRefusal) forgetCached(query.queryHash);
  });

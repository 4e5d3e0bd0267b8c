// Takes erased responses off the device. Their words can be in alerts, tickets and timelines too,
// and nothing says which, so all that was read before an erasure is dropped or read again.
import { create } from 'zustand';
import { queryClient, settled } from '@/data/queries/client';
import { hint, onHint } from '@/data/realtime/hints';
import { clearCache, readCached, saveCached } from '@/data/storage/cache';
import { useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

/** The cache's entry for the organisation's count of erasures, as of when it was last cleaned. */
const CLEAN_AS_OF = 'erasures';
const REST_MS = 1_000;

/** Covered screens don't observe their queries, so they render again when this count changes. */
export const useCleanings = create(() => 0);

const mounted = new Set();

/** Says that a screen, in front or covered, has this query's data, until the result is called. */
export function noteMounted(queryHash) {
  const screen = { queryHash };
  mounted.add(screen);
  return () => void mounted.delete(screen);
}

const isInUse = (query) =>
  query.getObserversCount() > 0 ||
  [...mounted].some(({ queryHash }) => queryHash === query.queryHash);

const hasRead = ({ state }) => state.data !== undefined;

const dropUnused = () => queryClient.removeQueries({ predicate: (query) => !isInUse(query) });

/** Resolves to whether everything could be read again. */
async function clean() {
  const cache = queryClient.getQueryCache();
  // A reply that is on its way may be from before the erasure.
  await settled([]);
  dropUnused();
  await clearCache();
  hint('erased');

  // Emptying these instead would cost the reader their place, and a form what was typed in it.
  const reads = await Promise.allSettled(cache.findAll({ predicate: hasRead }).map(readAgain));
  for (const query of cache.findAll({ predicate: ({ state }) => state.error?.isRefusal })) {
    query.setState({ data: undefined });
  }
  useCleanings.setState((count) => count + 1);
  return reads.every(({ reason }) => !reason || reason.isRefusal);
}

async function readAgain(query) {
  await settled(query.queryKey);
  await query.fetch();
}

export function forgetErased() {
  let cleanAsOf = readCached(CLEAN_AS_OF)?.data ?? 0;
  let stopped = false;

  // An account that an earlier release stored has no count.
  const erasures = () => useSession.getState().organisation.erasures ?? 0;
  const isDue = () => !stopped && erasures() !== cleanAsOf;

  const cleanSoon = throttle(async () => {
    const count = erasures();
    if (!isDue() || !(await clean()) || stopped) return;
    cleanAsOf = count;
    saveCached(CLEAN_AS_OF, count, { pinned: true });
  }, REST_MS);
  const check = () => isDue() && cleanSoon();

  const stops = [useSession.subscribe(check), onHint('resync', check)];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}

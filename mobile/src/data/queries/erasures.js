// Takes erased responses off the device. Their words can be in alerts, tickets and timelines too,
// and nothing says which, so all that was read before an erasure is dropped or read again.
import { create } from 'zustand';
import { queryClient, settled } from '@/data/queries/client';
import { withholdUntilRead } from '@/data/queries/offline';
import { hint, onHint } from '@/data/realtime/hints';
import { clearCache, readCacheStamp, stampCache } from '@/data/storage/cache';
import { erasuresOf, useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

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

/** Drops those of the queries that no screen has, and gives the others that hold data. */
function dropUnused(queries) {
  const cache = queryClient.getQueryCache();
  for (const query of queries) if (!isInUse(query)) cache.remove(query);
  return cache.findAll({ predicate: (query) => queries.includes(query) && hasRead(query) });
}

/**
 * Gives those that must be tried again. Emptying the queries instead would cost the reader their
 * place, and a form what was typed in it.
 */
async function readAgain(queries) {
  const reads = await Promise.allSettled(
    queries.map((query) => settled(query.queryKey).then(() => query.fetch())),
  );
  const failed = queries.filter((query, index) => reads[index].reason);
  const refused = queries.filter((query, index) => reads[index].reason?.isRefusal);
  // An emptied record starts again from its row, so it is gone only once every list has been read.
  for (const query of refused) query.setState({ data: undefined });
  return failed.length > refused.length ? failed : [];
}

export function forgetErased() {
  let wipedAsOf = readCacheStamp();
  /** Queries that have yet to be read since the last wipe. */
  let outdated = [];
  let stopped = false;

  const erasures = () => erasuresOf(useSession.getState());
  const isWipeDue = () => erasures() !== wipedAsOf;

  async function wipe() {
    wipedAsOf = erasures();
    // A reply that is on its way may be from before the erasure.
    await settled([]);
    if (stopped) return;
    outdated = dropUnused(queryClient.getQueryCache().getAll());
    outdated.forEach(withholdUntilRead);
    await clearCache();
    stampCache(wipedAsOf);
    hint('erased');
  }

  const cleanSoon = throttle(async () => {
    if (isWipeDue()) await wipe();
    if (stopped) return;
    outdated = await readAgain(dropUnused(outdated));
    useCleanings.setState((count) => count + 1);
  }, REST_MS);

  const stops = [
    useSession.subscribe(() => isWipeDue() && cleanSoon()),
    onHint('resync', () => (isWipeDue() || outdated.length > 0) && cleanSoon()),
  ];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}

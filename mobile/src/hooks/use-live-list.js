import { useEffect, useRef, useState } from 'react';
import { queryClient } from '@/data/queries/client';
import { FIRST_PAGE, isRefetch } from '@/data/queries/pages';
import { onHint } from '@/data/realtime/hints';
import { REFETCH_REST_MS } from '@/data/realtime/live-queries';
import { usePagedList } from '@/hooks/use-paged-list';
import { throttle } from '@/utils/throttle';

export const MAX_WAITING = 1000;

/**
 * A list that follows a socket event. At its top it refetches as matching records arrive; scrolled
 * down it holds still and counts them in `waiting`, so that nothing moves under the reader.
 */
export function useLiveList(options, { event, matches, onlyGrows = false }) {
  const [heldId, setHeldId] = useState(null);
  const [waiting, setWaiting] = useState(0);
  /** Ids of matching records that no fetch has brought yet. */
  const unseen = useRef(new Set());
  const newestShown = useRef(null);
  const listId = JSON.stringify(options.queryKey);
  const isHeld = heldId === listId;
  const list = usePagedList({ ...options, enabled: !isHeld });

  async function pullIn() {
    if (isHeld || !list.isInFront) return;
    const brought = [...unseen.current];
    const { isSuccess } = await list.refresh();
    if (isSuccess) brought.forEach((id) => unseen.current.delete(id));
  }

  function note(records) {
    // A covered list that is at its top fetches these when it is next in front.
    if (!isHeld && !list.isInFront) return false;
    const matching = records.filter(matches);
    for (const { id } of matching) if (unseen.current.size < MAX_WAITING) unseen.current.add(id);
    if (isHeld) setWaiting(unseen.current.size);
    return matching.length > 0;
  }

  async function catchUpWhileHeld() {
    if (!isHeld) return;
    if (!onlyGrows) return list.refetch();
    const page = await options.queryFn({ pageParam: FIRST_PAGE }).catch(() => ({ items: [] }));
    const known = page.items.findIndex(({ id }) => id === newestShown.current);
    note(known === -1 ? page.items : page.items.slice(0, known));
  }

  // Hints arrive between renders, and must find the present filter and scroll position.
  const current = useRef(null);
  useEffect(() => {
    current.current = { pullIn, note, catchUpWhileHeld };
  });

  useEffect(() => {
    unseen.current.clear();
    const pullInSoon = throttle(() => current.current.pullIn(), REFETCH_REST_MS);
    const stops = [
      onHint(event, (records) => current.current.note(records) && pullInSoon()),
      onHint('resync', () => current.current.catchUpWhileHeld()),
    ];
    return () => {
      stops.forEach((stop) => stop());
      setHeldId(null);
    };
  }, [event, listId]);

  function hold() {
    // A refetch that landed now would replace the rows being read.
    queryClient.cancelQueries({ queryKey: list.queryKey, exact: true, predicate: isRefetch });
    newestShown.current = list.items[0]?.id;
    if (onlyGrows) list.items.forEach(({ id }) => unseen.current.delete(id));
    setWaiting(unseen.current.size);
    setHeldId(listId);
  }

  function release() {
    unseen.current.clear();
    list.refresh();
    setHeldId(null);
  }

  return {
    ...list,
    waiting: isHeld ? waiting : 0,
    setScrolledDown(isScrolledDown) {
      if (isScrolledDown !== isHeld) (isScrolledDown ? hold : release)();
    },
  };
}

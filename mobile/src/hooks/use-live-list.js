import { hashKey } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasAbove, isDrained, pillCount } from '@/data/live-list/state';
import { liveListOf, liveQuery } from '@/data/live-list/store';
import { onHint } from '@/data/realtime/hints';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { useRead } from '@/hooks/use-read';

const NO_ROWS = [];

const hasData = (list) => Boolean(list.rows) && !isDrained(list);

const shownOf = (list) => ({
  items: list.rows ?? NO_ROWS,
  error: list.error,
  isPending: !hasData(list) && !list.error,
  hasData: hasData(list),
  hasMore: hasData(list) && list.hasMore,
  hasAbove: hasAbove(list),
  isHeld: list.isHeld,
  waiting: pillCount(list),
});

/**
 * Like `usePagedList`, for a list that follows the socket's `event`. `matches` says whether a record
 * belongs in it, and `onlyGrows` that the event never tells of a change to an earlier record.
 */
export function useLiveList(paged, { event, matches, onlyGrows }) {
  const options = liveQuery(paged, { event, onlyGrows });
  const isInFront = useIsInFront();
  const { data, refetch } = useRead(options);
  const list = liveListOf(options);
  const shown = useStore(list.store, useShallow(shownOf));

  useLayoutEffect(() => list.takeEdits(), [list, data]);
  useEffect(() =>
    onHint(event, (records) => {
      const changes = new Map(records.map((row) => [row.id, matches(row) ? row : null]));
      list.send({ type: 'arrived', changes });
    }),
  );
  useEffect(() => onHint('erased', () => list.send({ type: 'erased' })), [list]);
  // A covered list reads again when it is next in front.
  useEffect(() => (isInFront ? list.follow() : undefined), [list, isInFront]);
  useEffect(() => list.attend(), [list]);

  return {
    ...shown,
    id: hashKey(options.queryKey),
    queryKey: options.queryKey,
    isInFront,
    loadMore: () => list.send({ type: 'neared', name: 'below' }),
    loadAbove: () => list.send({ type: 'neared', name: 'above' }),
    onScroll: (place) => list.send({ type: 'scrolled', ...place }),
    rewind: list.rewind,
    refresh() {
      list.rewind();
      return refetch({ cancelRefetch: false });
    },
  };
}

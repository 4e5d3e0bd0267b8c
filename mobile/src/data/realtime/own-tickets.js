// Staff work where there is no signal, so their tickets are stored before they are opened.
import { InfiniteQueryObserver } from '@tanstack/react-query';
import { SEGMENTS } from '@domain/tickets';
import { queryClient, REFETCH_REST_MS, refresh } from '@/data/queries/client';
import { rowsOf } from '@/data/queries/pages';
import {
  isStoredSegment,
  storedTicketsQuery,
  ticketBelongsIn,
  timelineQuery,
} from '@/data/queries/tickets';
import { onHint, RETRY } from '@/data/realtime/hints';
import { CACHE_LIMITS } from '@/data/storage/cache';
import { useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

const STORED_TIMELINES = CACHE_LIMITS.entries / 2;

/** A ticket that was opened earlier would otherwise open again, offline, as it was then. */
function updateClosedScreens({ data, dataUpdatedAt }) {
  const rows = new Map(rowsOf(data).map((row) => [row.id, row]));
  const closed = queryClient.getQueryCache().findAll({ queryKey: ['ticket'], type: 'inactive' });
  for (const { queryKey, state } of closed) {
    if (state.dataUpdatedAt >= dataUpdatedAt) continue;
    queryClient.setQueryData(queryKey, rows.get(queryKey[1]), { updatedAt: dataUpdatedAt });
  }
}

function keepSegment(segment, onChange) {
  const query = storedTicketsQuery(segment);
  const isKept = () => isStoredSegment(segment);
  const belongs = (ticket) => ticketBelongsIn({ segment }, ticket, useSession.getState().member);
  const refreshSoon = throttle(() => refresh(query.queryKey), REFETCH_REST_MS);
  return [
    // Being observed, it is refetched along with what is on screen.
    new InfiniteQueryObserver(queryClient, { ...query, enabled: isKept }).subscribe((result) => {
      updateClosedScreens(result);
      if (result.isSuccess && !result.isFetching) onChange();
    }),
    onHint('ticket:updated', (tickets) => isKept() && tickets.some(belongs) && refreshSoon()),
  ];
}

export function keepOwnTicketsOffline() {
  /** Ids of the tickets whose timelines have not changed since they were stored. */
  const upToDate = new Set();
  /** A timeline that failed goes last, so that it holds up no other. */
  const failedAt = new Map();
  const byFailure = (a, b) => (failedAt.get(a.id) ?? 0) - (failedAt.get(b.id) ?? 0);
  let stopped = false;

  const storeTimelines = throttle(async () => {
    const mine = rowsOf(queryClient.getQueryData(storedTicketsQuery('mine').queryKey));
    for (const { id } of mine.slice(0, STORED_TIMELINES).sort(byFailure)) {
      if (stopped || upToDate.has(id)) continue;
      upToDate.add(id);
      try {
        await queryClient.fetchInfiniteQuery(timelineQuery(id));
      } catch (error) {
        upToDate.delete(id);
        failedAt.set(id, Date.now());
        // The resync that follows any other failure takes this up again.
        if (!error.isRefusal) return;
      }
    }
  }, REFETCH_REST_MS);

  const stops = [
    ...SEGMENTS.flatMap((segment) => keepSegment(segment, storeTimelines)),
    onHint('event:new', (events) => {
      const own = events.filter(({ ticketId }) => upToDate.delete(ticketId));
      if (own.length > 0) storeTimelines();
    }),
    // This also refetches the tickets, and their timelines follow. A ticket's row does not show
    // whether a comment was missed, so after a break all are read.
    onHint('resync', (causes) => causes.every((cause) => cause === RETRY) || upToDate.clear()),
    onHint('erased', () => {
      upToDate.clear();
      storeTimelines();
    }),
  ];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}

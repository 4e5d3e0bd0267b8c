import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ticketsApi } from '@/data/api/tickets';
import { compact, queryClient, REFETCH_REST_MS, refresh } from '@/data/queries/client';
import { startingFromRow } from '@/data/queries/pages';
import {
  answersQuery,
  isInSight,
  responseTicketsQuery,
  showTickets,
  storedTicketsFor,
  ticketBelongsIn,
  ticketListQuery,
  ticketQuery,
  timelineQuery,
} from '@/data/queries/tickets';
import { onHint } from '@/data/realtime/hints';
import { useLiveList } from '@/hooks/use-live-list';
import { usePagedList } from '@/hooks/use-paged-list';
import { useRead } from '@/hooks/use-read';
import { useStoredRows } from '@/hooks/use-stored-rows';
import { useSave, useWrite } from '@/hooks/use-write';
import { useMember } from '@/stores/session';
import { throttle } from '@/utils/throttle';

export function useTickets(query) {
  const member = useMember();
  const filter = useShallow(compact)(query);
  const matches = useCallback((row) => ticketBelongsIn(filter, row, member), [filter, member]);
  const list = useLiveList(ticketListQuery(filter), { event: 'ticket:updated', matches });
  return useStoredRows(list, storedTicketsFor(filter), matches);
}

/** Once the ticket `isLost` to the member it has no `data`, and `lastSeen` is how it was shown. */
export function useTicket(id) {
  const member = useMember();
  const {
    data: known,
    error,
    refetch,
  } = useRead(startingFromRow(ticketQuery(id), ['tickets'], id));
  const isLost = Boolean(error?.isRefusal || (known && !isInSight(known, member)));
  const data = isLost ? undefined : known;
  const [last, setLast] = useState(data);
  if (data && data !== last) setLast(data);
  return { data, error, refetch, isLost, lastSeen: last?.id === id ? last : undefined };
}

/** Its `data` is the tickets made from a response, resolved ones included, oldest first. */
export function useResponseTickets(responseId) {
  useEffect(
    () =>
      onHint('ticket:updated', (tickets) => {
        if (!tickets.some((ticket) => ticket.isGone || ticket.responseId === responseId)) return;
        refresh(responseTicketsQuery(responseId).queryKey);
      }),
    [responseId],
  );
  return useRead(responseTicketsQuery(responseId));
}

export const useTimeline = (id) => usePagedList(timelineQuery(id));

/** The answers behind a ticket, newest first. They are read again as their count changes. */
export function useTicketAnswers({ id, responseCount }) {
  const options = answersQuery(id);
  const refreshSoon = useMemo(
    () => throttle(() => refresh(answersQuery(id).queryKey), REFETCH_REST_MS),
    [id],
  );
  const counted = useRef(responseCount);
  useEffect(() => {
    if (counted.current !== responseCount) refreshSoon();
    counted.current = responseCount;
  }, [responseCount, refreshSoon]);
  const list = usePagedList(options);
  return { ...list, kind: queryClient.getQueryData(options.queryKey)?.pages[0].kind };
}

/** Never queued: only the server can say who was first. */
export const useTakeTicket = (id) =>
  useWrite(
    () =>
      ticketsApi.take(id).catch((error) => {
        if (error.isRefusal) refresh(['ticket', id]);
        throw error;
      }),
    { refreshes: ['timeline', id], onSuccess: (ticket) => showTickets([ticket]) },
  );

/** Creates a ticket or changes its details. Status changes go through the queue instead. */
export const useSaveTicket = () =>
  useSave(ticketsApi, {
    refreshes: ['timeline'],
    onSuccess(ticket) {
      queryClient.setQueryData(['ticket', ticket.id], (known) => known ?? ticket);
      showTickets([ticket]);
    },
  });

import { useCallback, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ticketsApi } from '@/data/api/tickets';
import { compact, queryClient, refresh } from '@/data/queries/client';
import { startingFromRow } from '@/data/queries/pages';
import {
  responseTicketsQuery,
  showTickets,
  storedTicketsQuery,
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
import { useSave } from '@/hooks/use-write';
import { useMember } from '@/stores/session';

export function useTickets(query) {
  const member = useMember();
  const filter = useShallow(compact)(query);
  const matches = useCallback((row) => ticketBelongsIn(filter, row, member), [filter, member]);
  const list = useLiveList(ticketListQuery(filter), { event: 'ticket:updated', matches });
  return useStoredRows(list, storedTicketsQuery(filter.segment), matches);
}

export const useTicket = (id) => useRead(startingFromRow(ticketQuery(id), ['tickets'], id));

/** Its `data` is the tickets made from a response, resolved ones included, oldest first. */
export function useResponseTickets(responseId) {
  useEffect(
    () =>
      onHint('ticket:updated', (tickets) => {
        if (!tickets.some((ticket) => ticket.responseId === responseId)) return;
        refresh(responseTicketsQuery(responseId).queryKey);
      }),
    [responseId],
  );
  return useRead(responseTicketsQuery(responseId));
}

export const useTimeline = (id) => usePagedList(timelineQuery(id));

/** Creates a ticket or changes its details. Status changes go through the queue instead. */
export const useSaveTicket = () =>
  useSave(ticketsApi, {
    refreshes: ['timeline'],
    onSuccess(ticket) {
      queryClient.setQueryData(['ticket', ticket.id], (known) => known ?? ticket);
      showTickets([ticket]);
    },
  });

import { ticketsApi } from '@/data/api/tickets';
import { compact, queryClient } from '@/data/queries/client';
import { startingFromRow } from '@/data/queries/pages';
import {
  showTickets,
  ticketBelongsIn,
  ticketListQuery,
  ticketQuery,
  timelineQuery,
} from '@/data/queries/tickets';
import { useLiveList } from '@/hooks/use-live-list';
import { usePagedList } from '@/hooks/use-paged-list';
import { useRead } from '@/hooks/use-read';
import { useRepeatableWrite } from '@/hooks/use-write';
import { useMember } from '@/stores/session';

export function useTickets(query) {
  const member = useMember();
  const filter = compact(query);
  return useLiveList(ticketListQuery(filter), {
    event: 'ticket:updated',
    matches: (ticket) => ticketBelongsIn(filter, ticket, member),
  });
}

export const useTicket = (id) => useRead(startingFromRow(ticketQuery(id), ['tickets'], id));

export const useTimeline = (id) => usePagedList(timelineQuery(id));

/** Creates a ticket or changes its details. Status changes go through the queue instead. */
export const useSaveTicket = () =>
  useRepeatableWrite(ticketsApi.save, {
    refreshes: ['timeline'],
    onSuccess(ticket) {
      queryClient.setQueryData(['ticket', ticket.id], (known) => known ?? ticket);
      showTickets([ticket]);
    },
  });

import { maySeeTicket } from '@domain/roles';
import { matchesTicketFilter } from '@domain/tickets';
import { ticketsApi } from '@/data/api/tickets';
import { queryClient } from '@/data/queries/client';
import { keptOffline } from '@/data/queries/offline';
import { editRows, pagedQuery, rowsOf } from '@/data/queries/pages';
import { useSession } from '@/stores/session';

export function ticketListQuery(filter) {
  const queryKey = ['tickets', filter];
  return {
    ...pagedQuery({ queryKey, fetchPage: (page) => ticketsApi.list({ ...filter, ...page }) }),
    ...keptOffline(queryKey, { pinned: Object.keys(filter).length === 1 }),
  };
}

/** Replies and socket events can cross, so the higher version wins. */
const newer = (known, arrived) => (known && known.version > arrived.version ? known : arrived);

export function ticketQuery(id) {
  const queryKey = ['ticket', id];
  return {
    queryKey,
    async queryFn() {
      const ticket = await ticketsApi.get(id);
      return newer(queryClient.getQueryData(queryKey), ticket);
    },
    ...keptOffline(queryKey),
  };
}

export function responseTicketsQuery(responseId) {
  const queryKey = ['response-tickets', responseId];
  const fetchSegment = (segment) => ticketsApi.list({ responseId, segment });
  return {
    queryKey,
    async queryFn() {
      const pages = await Promise.all(['open', 'resolved'].map(fetchSegment));
      return rowsOf({ pages }).sort((a, b) => a.number - b.number);
    },
    ...keptOffline(queryKey),
  };
}

export function timelineQuery(id) {
  const queryKey = ['timeline', id];
  return {
    ...pagedQuery({ queryKey, fetchPage: (page) => ticketsApi.events({ id, ...page }) }),
    ...keptOffline(queryKey),
  };
}

export const ticketBelongsIn = (filter, ticket, member) =>
  maySeeTicket(member, ticket) && matchesTicketFilter(ticket, filter, member);

/** Shows changed tickets wherever they are already loaded. Their order waits for a refetch. */
export function showTickets(tickets) {
  const { member } = useSession.getState();
  const latest = new Map();
  for (const ticket of tickets) {
    latest.set(ticket.id, newer(latest.get(ticket.id), ticket));
    if (queryClient.getQueryState(['ticket', ticket.id])) {
      queryClient.setQueryData(['ticket', ticket.id], (known) => newer(known, ticket));
    }
  }
  editRows(['tickets'], (rows, { filter }) =>
    rows.flatMap((row) => {
      if (!latest.has(row.id)) return [row];
      const ticket = newer(row, latest.get(row.id));
      return ticketBelongsIn(filter, ticket, member) ? [ticket] : [];
    }),
  );
}

export function showEvent(event) {
  editRows(['timeline', event.ticketId], (rows, { isFirstPage }) =>
    isFirstPage && !rows.some(({ id }) => id === event.id)
      ? [event, ...rows].sort((a, b) => b.seq - a.seq)
      : rows,
  );
}

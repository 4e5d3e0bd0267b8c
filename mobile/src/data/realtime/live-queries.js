// Turns hints into fresh data. Lists that can be scrolled follow theirs in hooks/use-live-list.js.
import { may, maySeeTicket } from '@domain/roles';
import { queryClient, refresh } from '@/data/queries/client';
import { showEvent, showTickets } from '@/data/queries/tickets';
import { onHint } from '@/data/realtime/hints';
import { useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

export const REFETCH_REST_MS = 500;

const refresher = (queryKey) => throttle(() => refresh(queryKey), REFETCH_REST_MS);

export function keepQueriesLive() {
  const refreshKpis = refresher(['kpis']);
  const refreshUnread = refresher(['unread']);
  const refreshAlerts = refresher(['alerts']);
  const refreshTimelines = refresher(['timeline']);

  function onTickets(tickets) {
    const { member } = useSession.getState();
    showTickets(tickets);
    // Staff gain and lose a ticket's alerts with the ticket.
    if (!may(member, 'manageTickets')) {
      refreshAlerts();
      refreshUnread();
    }
    for (const ticket of tickets) {
      if (!maySeeTicket(member, ticket)) refresh(['ticket', ticket.id]);
      if (queryClient.getQueryState(['response', ticket.responseId])) {
        refresh(['response', ticket.responseId]);
      }
    }
  }

  function onEvents(events) {
    const loaded = events.filter(({ ticketId }) =>
      queryClient.getQueryState(['timeline', ticketId]),
    );
    loaded.forEach(showEvent);
    if (loaded.length > 0) refreshTimelines();
  }

  const stops = [
    onHint('response:new', refreshKpis),
    onHint('alert:new', refreshUnread),
    onHint('ticket:updated', onTickets),
    onHint('event:new', onEvents),
    onHint('resync', refresher([])),
  ];
  return () => stops.forEach((stop) => stop());
}

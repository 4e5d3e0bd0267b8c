import { queryClient } from '@/data/queries/client';
import { keepOffline } from '@/data/queries/offline';
import { ticketListQuery, ticketQuery, timelineQuery } from '@/data/queries/tickets';
import { onHint } from '@/data/realtime/hints';
import { REFETCH_REST_MS } from '@/data/realtime/live-queries';
import { useSession } from '@/stores/session';
import { throttle } from '@/utils/throttle';

/** Staff work where there is no signal, so their tickets are stored before they are opened. */
export function keepOwnTicketsOffline() {
  const { userId } = useSession.getState().member;
  /** Ids of the tickets that have not changed since they were stored. */
  const upToDate = new Set();
  let stopped = false;

  async function store() {
    if (stopped) return;
    const { pages } = await queryClient.fetchInfiniteQuery(ticketListQuery({ segment: 'mine' }));
    for (const ticket of pages[0].items) {
      if (stopped || upToDate.has(ticket.id)) continue;
      upToDate.add(ticket.id);
      keepOffline(ticketQuery(ticket.id).queryKey, ticket);
      await queryClient.fetchInfiniteQuery(timelineQuery(ticket.id));
    }
  }

  // A failed fetch has marked the app offline, and coming back online starts this over.
  const storeSoon = throttle(() => store().catch(() => {}), REFETCH_REST_MS);

  const stops = [
    onHint('event:new', (events) => {
      const own = events.filter(({ ticketId }) => upToDate.delete(ticketId));
      if (own.length > 0) storeSoon();
    }),
    onHint('ticket:updated', (tickets) => {
      if (tickets.some(({ assigneeId }) => assigneeId === userId)) storeSoon();
    }),
    onHint('resync', () => {
      upToDate.clear();
      storeSoon();
    }),
  ];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}
